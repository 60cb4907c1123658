import { useMemo, useState } from 'react';
import { soonestFirst, STATUSES, statusOf } from '@neven/domain/cabinet/expiry';
import { useTranslation } from 'react-i18next';
import { AddButtonRoom } from '../../../components/AddButton';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import SectionTitle from '../../../components/SectionTitle';
import { useToday } from '../useToday';
import DeleteDialog from './DeleteDialog';
import ItemCard from './ItemCard';

const rowsOf = (items, today) => {
  const statuses = items.map(item => statusOf(item, today));
  return STATUSES.flatMap(status => {
    const group = soonestFirst(
      items.filter((_, at) => statuses[at] === status),
    );
    return group.length > 0
      ? [{ id: status, total: group.length }, ...group]
      : [];
  });
};

const ItemGroups = ({ items, header }) => {
  const { t } = useTranslation();
  const today = useToday();
  const rows = useMemo(() => rowsOf(items, today), [items, today]);
  const [usedUp, setUsedUp] = useState(null);

  return (
    <>
      <CardList
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.total ? 'title' : 'item')}
        renderItem={({ item: row }) =>
          row.total ? (
            <SectionTitle>{`${t(`cabinet.groups.${row.id}`)} · ${row.total}`}</SectionTitle>
          ) : (
            <ItemCard item={row} today={today} onUsedUp={setUsedUp} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('cabinet.noMatch')}
            text={t('cabinet.noMatchText')}
          />
        }
        ListFooterComponent={AddButtonRoom}
      />
      {usedUp && (
        <DeleteDialog
          item={usedUp}
          title={t('cabinet.delete.usedUp', { label: usedUp.label })}
          onClose={() => setUsedUp(null)}
        />
      )}
    </>
  );
};

export default ItemGroups;
