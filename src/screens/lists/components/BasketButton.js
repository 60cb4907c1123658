import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CountedButton from '../../../components/CountedButton';
import { useNewsCount } from '../watches/useNews';

/** Opens the lists, and counts the watches that have news. */
const BasketButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNewsCount();
  return (
    <CountedButton
      icon="basket-outline"
      count={count}
      label={t('lists.basket', { count })}
      onPress={() => navigation.navigate('ShoppingLists', {}, { pop: true })}
    />
  );
};

export default BasketButton;
