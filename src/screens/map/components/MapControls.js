import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import OfflineLabel from '../../../components/OfflineLabel';
import FilterChips from '../../../components/pharmacy/FilterChips';
import LocationBanner from '../../../components/pharmacy/LocationBanner';
import { space } from '../../../styles/layout';

/** The chips and notices above both the map and the list. */
const MapControls = ({
  answer,
  mapStart,
  town,
  onLeaveTown,
  filters,
  onFilter,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <ChipRow scrolls>
        {town && (
          <Chip
            isSelected
            icon="close"
            title={town.name}
            aria-label={t('pharmacies.town.clear', { name: town.name })}
            onPress={onLeaveTown}
          />
        )}
        <FilterChips filters={filters} onChange={onFilter} />
      </ChipRow>
      <OfflineLabel answers={[answer]} />
      {answer.value && answer.problem && (
        <Banner
          title={t('pharmacies.list.partial')}
          actionIcon="refresh"
          onPress={() => answer.retry()}
        />
      )}
      {!town && <LocationBanner />}
      {mapStart.status === 'failed' && (
        <Banner
          icon="map-outline"
          title={t('pharmacies.map.failed')}
          actionIcon="refresh"
          onPress={mapStart.retry}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    pointerEvents: 'box-none',
  },
});

export default MapControls;
