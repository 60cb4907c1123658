import { useTranslation } from 'react-i18next';
import ScreenFrame from '../../components/ScreenFrame';

const MapScreen = () => (
  <ScreenFrame title={useTranslation().t('common.tabs.map')} />
);

export default MapScreen;
