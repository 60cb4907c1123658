import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { space } from '../styles/layout';
import Typography from './Typography';

/** In a footer it never scrolls away, so it grows only a little with large text. */
const Disclaimer = ({ text, isInFooter = false }) => {
  const { t } = useTranslation();
  return (
    <Typography
      kind="caption"
      align="center"
      maxFontSizeMultiplier={isInFooter ? 1.2 : undefined}
      style={!isInFooter && styles.text}
    >
      {text ?? t('common.disclaimer')}
    </Typography>
  );
};

const styles = StyleSheet.create({
  text: { paddingVertical: space.m },
});

export default Disclaimer;
