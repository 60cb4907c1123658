import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/ActionButton';
import CardList from '../../../components/CardList';
import EmptyState from '../../../components/EmptyState';
import ScreenFrame from '../../../components/ScreenFrame';
import SectionTitle from '../../../components/SectionTitle';
import Typography from '../../../components/Typography';
import { space } from '../../../styles/layout';
import { isOutOfRange } from '../markerText';
import SheetFooter from '../sheet/SheetFooter';
import { useEntitlement } from '../subscription/useEntitlement';
import MarkerCard from './MarkerCard';
import ReadOnlyBanner from './ReadOnlyBanner';
import ReportFacts from './ReportFacts';

const GROUPS = ['toCheck', 'outOfRange', 'normal', 'unknown'];

const groupOf = marker => {
  if (marker.needsCheck) {
    return 'toCheck';
  }
  return isOutOfRange(marker) ? 'outOfRange' : marker.flag;
};

const rowsOf = markers =>
  GROUPS.flatMap(group => {
    const members = markers.filter(marker => groupOf(marker) === group);
    return members.length > 0
      ? [{ id: group, count: members.length }, ...members]
      : [];
  });

const ReportDetail = ({ report, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useEntitlement().isActive;

  const renderRow = ({ item }) =>
    item.count ? (
      <View>
        <SectionTitle>{`${t(`lab.report.groups.${item.id}`)} · ${item.count}`}</SectionTitle>
        {item.id === 'toCheck' && (
          <Typography kind="detail">{t('lab.report.whyCheck')}</Typography>
        )}
      </View>
    ) : (
      <MarkerCard report={report} marker={item} canEdit={canEdit} />
    );

  return (
    <ScreenFrame
      title={t('lab.report.title')}
      actions={actions}
      footer={<SheetFooter report={report} />}
    >
      <CardList
        data={rowsOf(report.markers)}
        keyExtractor={row => row.id}
        getItemType={row => (row.count ? 'title' : 'marker')}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>
            {!canEdit && <ReadOnlyBanner />}
            <ReportFacts report={report} canEdit={canEdit} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="flask-empty-outline"
            title={t('lab.report.empty')}
          />
        }
        ListFooterComponent={
          canEdit ? (
            <ActionButton
              look="outlined"
              icon="plus"
              title={t('lab.marker.add')}
              onPress={() =>
                navigation.navigate('MarkerForm', { reportId: report.id })
              }
              style={styles.add}
            />
          ) : null
        }
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.m, paddingBottom: space.l },
  add: { marginTop: space.m },
});

export default ReportDetail;
