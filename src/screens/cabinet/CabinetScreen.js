import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { searchItems } from '@neven/domain/cabinet/search';
import { useTranslation } from 'react-i18next';
import AddButton from '../../components/AddButton';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/form/SearchField';
import GlyphButton from '../../components/GlyphButton';
import MemberFilter from '../../components/household/MemberFilter';
import {
  EVERYONE,
  useMemberFilter,
} from '../../components/household/useMemberFilter';
import ScreenFrame from '../../components/ScreenFrame';
import UnreadScreen from '../../components/UnreadScreen';
import { useCollection } from '../../hooks/useCollection';
import { cabinetItems } from '../../storage/collections/cabinet';
import { space } from '../../styles/layout';
import CabinetNotices from './components/CabinetNotices';
import ItemGroups from './components/ItemGroups';

/** With the route param `itemIds` it shows only those items. */
const CabinetScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const cabinet = useCollection(cabinetItems);
  const filter = useMemberFilter(cabinet.records, { offersEveryone: true });
  const [query, setQuery] = useState(null);
  const itemIds = params?.itemIds;
  const shown = useMemo(
    () =>
      searchItems(filter.records, query ?? '').filter(
        ({ id }) => !itemIds || itemIds.includes(id),
      ),
    [filter.records, itemIds, query],
  );

  const title = itemIds ? t('cabinet.some') : t('common.tabs.cabinet');
  if (cabinet.status !== 'ready') {
    return <UnreadScreen title={title} collection={cabinet} />;
  }

  const isSearching = query !== null;
  const add = scans =>
    navigation.push('CabinetItem', {
      scans,
      draft: {
        memberId: filter.selected === EVERYONE ? null : filter.selected,
      },
    });
  const scanButton = (
    <GlyphButton
      icon="data-matrix-scan"
      label={t('cabinet.scan.start')}
      onPress={() => add(true)}
    />
  );

  if (cabinet.records.length === 0) {
    return (
      <ScreenFrame scrolls title={title} actions={scanButton}>
        <CabinetNotices cabinet={cabinet} />
        <EmptyState
          icon="medical-bag"
          title={t('cabinet.empty')}
          text={t('cabinet.emptyText')}
          action={{
            title: t('cabinet.add'),
            icon: 'plus',
            onPress: () => add(false),
          }}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={title}
      actions={
        !itemIds && (
          <>
            {scanButton}
            <GlyphButton
              icon={isSearching ? 'close' : 'magnify'}
              label={
                isSearching ? t('cabinet.closeSearch') : t('cabinet.search')
              }
              onPress={() => setQuery(isSearching ? null : '')}
            />
          </>
        )
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          label={t('cabinet.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <ItemGroups
        items={shown}
        header={
          <View>
            <CabinetNotices cabinet={cabinet} style={styles.spaced} />
            {!itemIds && <MemberFilter filter={filter} style={styles.spaced} />}
          </View>
        }
      />
      {!itemIds && (
        <AddButton label={t('cabinet.add')} onPress={() => add(false)} />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: space.l, marginTop: space.l },
  spaced: { marginBottom: space.s },
});

export default CabinetScreen;
