import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import Typography from '../Typography';
import { inputStyle } from './inputStyle';

/** A field whose label floats up once it has focus or text. Its children stand at the end. */
const TextField = ({
  label,
  value,
  error,
  hint,
  placeholder,
  onFocus,
  onBlur,
  style,
  children,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const isRaised = isFocused || Boolean(value);
  const accent = error ? colors.bad : isFocused && colors.brandText;

  return (
    <View style={[styles.block, style]}>
      <View style={[styles.field, { borderColor: accent || colors.border }]}>
        <View style={styles.entry}>
          <View aria-hidden style={[styles.label, isRaised && styles.raised]}>
            <Typography
              kind={isRaised ? 'caption' : 'body'}
              color={accent || colors.secondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Typography>
          </View>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            value={value}
            placeholder={isFocused ? placeholder : undefined}
            placeholderTextColor={colors.secondary}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {children}
      </View>
      {error || hint ? (
        <Typography
          kind="detail"
          role={error ? 'alert' : undefined}
          color={error ? colors.bad : undefined}
          style={styles.note}
        >
          {error || hint}
        </Typography>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  block: { gap: space.xs },
  field: {
    ...layout.row,
    gap: 0,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  entry: { flex: 1, flexDirection: 'row' },
  label: {
    position: 'absolute',
    top: 17,
    left: space.l,
    right: space.s,
    pointerEvents: 'none',
  },
  raised: { top: 6 },
  input: {
    ...inputStyle,
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingTop: space.xl,
    paddingBottom: space.s,
  },
  note: { paddingHorizontal: space.xs },
});

export default TextField;
