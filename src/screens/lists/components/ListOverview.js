import { useCallback, useState } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import GlyphButton from '../../../components/GlyphButton';
import ScreenFrame from '../../../components/ScreenFrame';
import SegmentTabs from '../../../components/SegmentTabs';
import { showToast } from '../../../components/ToastHost';
import { chooseList } from '../../../redux/slices/shoppingListsSlice';
import { useServices } from '../../../services/context';
import Comparison from '../comparison/Comparison';
import StopFooter from '../comparison/StopFooter';
import { useComparison } from '../comparison/useComparison';
import { useListText } from '../useListText';
import ItemCard from './ItemCard';
import ListMenu from './ListMenu';

const ListOverview = ({ list }) => {
  const { t } = useTranslation();
  const text = useListText();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { otherApps } = useServices();
  const [tab, setTab] = useState('where');
  const [filters, setFilters] = useState([]);
  const comparison = useComparison(list, filters);
  const best = comparison.solution?.cheapest[0];
  const firstStop = best ?? comparison.solution?.split?.stops[0];
  const { id, items } = list;

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseList(id));
    }, [dispatch, id]),
  );

  const addMedicine = {
    icon: 'plus',
    title: t('lists.addMedicine'),
    onPress: () => navigation.push('MedicineSearch'),
  };
  const share = () =>
    otherApps
      .shareText(text.toShare(list, best, Date.now()))
      .catch(() => showToast(t('lists.share.failed'), { isError: true }));

  if (items.length === 0) {
    return (
      <ScreenFrame scrolls title={list.name} actions={<ListMenu list={list} />}>
        <EmptyState
          icon="basket-outline"
          title={t('lists.empty')}
          text={t('lists.emptyText')}
          action={addMedicine}
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      scrolls
      title={list.name}
      actions={
        <>
          <GlyphButton
            icon="share-variant-outline"
            label={t('lists.share.action')}
            onPress={share}
          />
          <ListMenu list={list} />
        </>
      }
      footer={
        tab === 'where' ? (
          firstStop && (
            <StopFooter stop={firstStop} isOnlyStop={Boolean(best)} />
          )
        ) : (
          <ActionButton {...addMedicine} />
        )
      }
    >
      <SegmentTabs
        tabs={[
          { key: 'where', title: t('lists.tabs.where') },
          {
            key: 'items',
            title: t('lists.tabs.items', { number: items.length }),
          },
        ]}
        selected={tab}
        onSelect={setTab}
      />
      {tab === 'where' ? (
        <Comparison
          list={list}
          comparison={comparison}
          filters={filters}
          onFilter={setFilters}
        />
      ) : (
        items.map(item => (
          <ItemCard key={item.pack.id} listId={id} item={item} />
        ))
      )}
    </ScreenFrame>
  );
};

export default ListOverview;
