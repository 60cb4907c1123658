import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useListText } from '../useListText';

const AreaChips = ({ label, areas, selected, onSelect }) => {
  const text = useListText();
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {areas.map(area => (
        <Chip
          key={text.area(area)}
          role="radio"
          title={text.area(area)}
          isSelected={text.area(area) === text.area(selected)}
          onPress={() => onSelect(area)}
        />
      ))}
    </ChipRow>
  );
};

export default AreaChips;
