import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Disclaimer from '../../../components/Disclaimer';

const LabDisclaimer = ({ isInFooter = false }) => {
  const { t } = useTranslation();
  return (
    <Disclaimer text={t('lab.disclaimer')} style={isInFooter && styles.tight} />
  );
};

const styles = StyleSheet.create({ tight: { paddingVertical: 0 } });

export default LabDisclaimer;
