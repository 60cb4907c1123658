import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';

const ReadOnlyBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-outline"
      title={t('subscription.readOnly.title')}
      text={t('subscription.readOnly.text')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
};

export default ReadOnlyBanner;
