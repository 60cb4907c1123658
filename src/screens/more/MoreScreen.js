import { useTranslation } from 'react-i18next';
import Disclaimer from '../../components/Disclaimer';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import SubscriptionRows from '../lab/subscription/SubscriptionRows';
import LanguageRow from './components/LanguageRow';

const MoreScreen = () => {
  const { t } = useTranslation();
  return (
    <ScreenFrame scrolls title={t('common.tabs.more')}>
      <RowGroup>
        <LanguageRow />
      </RowGroup>
      <SubscriptionRows />
      <Disclaimer />
    </ScreenFrame>
  );
};

export default MoreScreen;
