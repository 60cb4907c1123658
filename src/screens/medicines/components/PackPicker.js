import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCramped } from '../../../hooks/useIsCramped';

const MOST_WRAPPED = 6;

/** Registers list many sizes that nobody sells, so those on sale come first. */
const PackPicker = ({ packs, selected, onSelect }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const ordered = [
    ...packs.filter(pack => pack.pharmacyCount > 0),
    ...packs.filter(pack => pack.pharmacyCount === 0),
  ];

  return (
    <ChipRow
      scrolls={isCramped || packs.length > MOST_WRAPPED}
      role="radiogroup"
      aria-label={t('medicines.packSize')}
    >
      {ordered.map(pack => (
        <Chip
          key={pack.id}
          role="radio"
          title={format.pack(pack)}
          isSelected={pack === selected}
          onPress={() => onSelect(pack.id)}
        />
      ))}
    </ChipRow>
  );
};

export default PackPicker;
