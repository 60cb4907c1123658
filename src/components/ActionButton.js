import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { colors } from '../styles/colors';
import { layout, radius, space } from '../styles/layout';
import Glyph from './icons/Glyph';
import Touchable from './Touchable';
import Typography from './Typography';

const LOOKS = {
  filled: {
    color: colors.text,
    backgroundColor: colors.brand,
    borderColor: colors.brand,
  },
  outlined: {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.text,
  },
  plain: {
    color: colors.brandText,
    backgroundColor: colors.clear,
    borderColor: colors.clear,
  },
  destructive: {
    color: colors.bad,
    backgroundColor: colors.surface,
    borderColor: colors.bad,
  },
};

const ActionButton = ({
  title,
  icon,
  look = 'filled',
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}) => {
  const { color, ...surface } = LOOKS[look];
  const isCramped = useIsCramped();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, surface, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !isCramped && <Glyph name={icon} size={20} color={color} />
      )}
      <Typography
        kind="strong"
        color={color}
        align="center"
        style={layout.shrink}
      >
        {title}
      </Typography>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});

export default ActionButton;
