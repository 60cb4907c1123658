import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import GlyphButton from '../GlyphButton';
import Glyph from '../icons/Glyph';
import { inputStyle } from './inputStyle';

const SearchField = ({ label, value, onChangeText, style, ...inputProps }) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Glyph name="magnify" size={22} color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={1.3}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <GlyphButton
          icon="close-circle"
          size={20}
          color={colors.secondary}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    ...layout.row,
    paddingLeft: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brandText },
  input: { ...inputStyle, minHeight: 46 },
});

export default SearchField;
