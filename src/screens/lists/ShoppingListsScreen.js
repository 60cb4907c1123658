import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import DamagedNotice from '../../components/DamagedNotice';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import SegmentTabs from '../../components/SegmentTabs';
import StoredPending from '../../components/StoredPending';
import { useFormat } from '../../hooks/useFormat';
import ListNameDialog from './components/ListNameDialog';
import { useLists } from './useLists';
import { useNewsCount } from './watches/useNews';
import Watches from './watches/Watches';

const MOST_NAMED = 3;

const Lists = ({ lists, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const contentsOf = ({ items }) => {
    const names = items
      .slice(0, MOST_NAMED)
      .map(({ product }) => format.productName(product))
      .join(', ');
    return items.length > MOST_NAMED
      ? t('lists.andMore', { names, number: items.length - MOST_NAMED })
      : names || t('lists.empty');
  };

  if (lists.status !== 'ready') {
    return <StoredPending collection={lists} />;
  }
  return lists.records.length > 0 ? (
    <RowGroup>
      {lists.records.map(list => (
        <ListRow
          key={list.id}
          testID="list"
          icon="basket-outline"
          title={list.name}
          text={contentsOf(list)}
          onPress={() => onOpen(list)}
        />
      ))}
    </RowGroup>
  ) : (
    <EmptyState
      icon="basket-outline"
      title={t('lists.none')}
      text={t('lists.noneText')}
    />
  );
};

/** Route params: optionally the `tab`, which is `lists` or `watches`. */
const ShoppingListsScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const lists = useLists();
  const newsCount = useNewsCount();
  const [isNaming, setIsNaming] = useState(false);
  const tab = params?.tab ?? 'lists';
  const open = ({ id }) => navigation.push('ShoppingList', { listId: id });

  return (
    <ScreenFrame
      scrolls
      title={t('lists.title')}
      footer={
        tab === 'lists' &&
        lists.status === 'ready' && (
          <ActionButton
            icon="plus"
            title={t('lists.create')}
            onPress={() => setIsNaming(true)}
          />
        )
      }
    >
      <SegmentTabs
        tabs={[
          { key: 'lists', title: t('lists.tabs.lists') },
          {
            key: 'watches',
            title: t('lists.tabs.watches', { count: newsCount }),
          },
        ]}
        selected={tab}
        onSelect={key => navigation.setParams({ tab: key })}
      />
      <DamagedNotice count={lists.damagedCount} />
      {tab === 'lists' ? <Lists lists={lists} onOpen={open} /> : <Watches />}
      {isNaming && (
        <ListNameDialog onCreated={open} onClose={() => setIsNaming(false)} />
      )}
    </ScreenFrame>
  );
};

export default ShoppingListsScreen;
