import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

const CabinetScreen = () => (
  <ScreenFrame title={useTranslation().t('common.tabs.cabinet')} />
);

export default CabinetScreen;
