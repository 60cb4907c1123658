import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Pending from '../../../components/Pending';

/** Says why there is nothing to show: still loading, failed, an empty catalogue, or the filters. */
const NoPharmacies = ({ answer, skeletonCount, onClearFilters }) => {
  const { t } = useTranslation();
  if (!answer.isWhole) {
    return <Pending answers={[answer]} count={skeletonCount} />;
  }
  return answer.value.length > 0 ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('pharmacies.filters.none')}
      text={t('pharmacies.filters.noneText')}
      action={{ title: t('pharmacies.filters.clear'), onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('pharmacies.list.empty')}
      text={t('pharmacies.list.emptyText')}
      action={{ title: t('common.retry'), onPress: () => answer.retry() }}
    />
  );
};

export default NoPharmacies;
