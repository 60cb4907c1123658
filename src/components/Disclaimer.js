import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { space } from '../styles/layout';
import Typography from './Typography';

const Disclaimer = ({ text, style }) => {
  const { t } = useTranslation();
  return (
    <Typography kind="caption" align="center" style={[styles.text, style]}>
      {text ?? t('common.disclaimer')}
    </Typography>
  );
};

const styles = StyleSheet.create({
  text: { paddingVertical: space.m },
});

export default Disclaimer;
