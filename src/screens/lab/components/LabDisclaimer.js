import { useTranslation } from 'react-i18next';
import Disclaimer from '../../../components/Disclaimer';

const LabDisclaimer = props => {
  const { t } = useTranslation();
  return <Disclaimer text={t('lab.disclaimer')} {...props} />;
};

export default LabDisclaimer;
