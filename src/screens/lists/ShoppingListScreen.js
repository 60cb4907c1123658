import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScreenFrame from '../../components/ScreenFrame';
import ListOverview from './components/ListOverview';
import { useLists } from './useLists';

/** Route params: `listId`. */
const ShoppingListScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const list = useLists().records.find(({ id }) => id === params.listId);
  return list ? (
    <ListOverview key={list.id} list={list} />
  ) : (
    <ScreenFrame title={t('lists.title')}>
      <EmptyState icon="basket-off-outline" title={t('lists.deleted')} />
    </ScreenFrame>
  );
};

export default ShoppingListScreen;
