import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  oldestFirst,
  readingsByCode,
  trendOf,
} from '@neven/domain/labReports/trend';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import CardList from '../../../components/CardList';
import DamagedNotice from '../../../components/DamagedNotice';
import EmptyState from '../../../components/EmptyState';
import MemberFilter from '../../../components/household/MemberFilter';
import {
  EVERYONE,
  useMemberFilter,
} from '../../../components/household/useMemberFilter';
import ScreenFrame from '../../../components/ScreenFrame';
import SegmentTabs from '../../../components/SegmentTabs';
import { space } from '../../../styles/layout';
import { isOutOfRange, useMarkerText } from '../markerText';
import LabDisclaimer from './LabDisclaimer';
import ReadOnlyBanner from './ReadOnlyBanner';
import ReportCard from './ReportCard';
import TrendCard from './TrendCard';

const EMPTY_ICONS = { reports: 'flask-outline', markers: 'chart-line' };

/** Each marker's trend. Those out of range come first. */
const useTrends = ({ records, selected }) => {
  const text = useMarkerText();
  return useMemo(
    () =>
      [...readingsByCode(records, selected).values()]
        .map(trendOf)
        .sort(
          ({ latest: a }, { latest: b }) =>
            isOutOfRange(b) - isOutOfRange(a) ||
            text.name(a).localeCompare(text.name(b)),
        ),
    [records, selected, text],
  );
};

const LabHome = ({ reports: { records, damagedCount }, isEntitled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('reports');
  // Reports can be listed for the whole household. Trends are always one person's.
  const filters = {
    reports: useMemberFilter(records, { offersEveryone: true }),
    markers: useMemberFilter(records),
  };
  const trends = useTrends(filters.markers);
  const { selected, choices } = filters[tab];

  const select = memberId =>
    Object.values(filters).forEach(filter => filter.select(memberId));
  const startReport = () =>
    navigation.navigate('LabReport', {
      reportId: nanoid(),
      memberId: selected === EVERYONE ? null : selected,
    });

  const list =
    tab === 'reports'
      ? {
          data: oldestFirst(filters.reports.records).reverse(),
          keyExtractor: report => report.id,
          renderItem: ({ item }) => (
            <ReportCard report={item} showsMember={choices.length > 0} />
          ),
        }
      : {
          data: trends,
          keyExtractor: trend => trend.latest.code,
          renderItem: ({ item }) => (
            <TrendCard trend={item} memberId={selected} />
          ),
        };

  return (
    <ScreenFrame
      title={t('common.tabs.lab')}
      footer={
        <>
          <ActionButton
            icon="plus"
            title={t('lab.newReport')}
            disabled={!isEntitled}
            onPress={startReport}
          />
          <LabDisclaimer isInFooter />
        </>
      }
    >
      <CardList
        {...list}
        getItemType={() => tab}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isEntitled && <ReadOnlyBanner />}
            <DamagedNotice count={damagedCount} />
            <SegmentTabs
              tabs={Object.keys(filters).map(key => ({
                key,
                title: t(`lab.home.${key}.tab`),
              }))}
              selected={tab}
              onSelect={setTab}
            />
            <MemberFilter filter={{ ...filters[tab], select }} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[tab]}
            title={t(`lab.home.${tab}.empty`)}
            text={t(`lab.home.${tab}.emptyText`)}
          />
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.s, paddingBottom: space.m },
});

export default LabHome;
