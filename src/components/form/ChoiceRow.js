import { colors } from '../../styles/colors';
import Glyph from '../icons/Glyph';
import ListRow from '../ListRow';

const ChoiceRow = ({ isSelected, ...rowProps }) => (
  <ListRow role="radio" aria-checked={isSelected} {...rowProps}>
    <Glyph
      name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      color={isSelected ? colors.brandText : colors.secondary}
    />
  </ListRow>
);

export default ChoiceRow;
