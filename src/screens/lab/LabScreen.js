import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

const LabScreen = () => (
  <ScreenFrame title={useTranslation().t('common.tabs.lab')} />
);

export default LabScreen;
