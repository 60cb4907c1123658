import { FILTER_NAMES } from '@neven/domain/pharmacies/filters';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip';

/** Chips for a ChipRow. `filters` is the list that `passesFilters` takes, and `names` are those on offer. */
const FilterChips = ({ names = FILTER_NAMES, filters, onChange }) => {
  const { t } = useTranslation();
  return names.map(name => {
    const isSelected = filters.includes(name);
    return (
      <Chip
        key={name}
        role="checkbox"
        title={t(`pharmacies.filters.${name}`)}
        isSelected={isSelected}
        onPress={() =>
          onChange(
            isSelected
              ? filters.filter(other => other !== name)
              : [...filters, name],
          )
        }
      />
    );
  });
};

export default FilterChips;
