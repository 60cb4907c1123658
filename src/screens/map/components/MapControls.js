import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FilterChips from '../../../components/pharmacy/FilterChips';
import { space } from '../../../styles/layout';

/** The chips above both the map and the list. The children follow them. */
const MapControls = ({ town, onLeaveTown, filters, onFilter, children }) => {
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
      {children}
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
