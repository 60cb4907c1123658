import { Switch } from 'react-native';
import { colors } from '../../styles/colors';
import ListRow from '../ListRow';

const TRACK_COLORS = { false: colors.secondary, true: colors.brand };

const SwitchRow = ({ value, onValueChange, ...rowProps }) => (
  <ListRow
    role="none"
    accessible={false}
    tabIndex={-1}
    onPress={() => onValueChange(!value)}
    {...rowProps}
  >
    <Switch
      // A phone's Switch ignores aria-label.
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onValueChange}
      trackColor={TRACK_COLORS}
      thumbColor={colors.surface}
      activeThumbColor={colors.surface}
    />
  </ListRow>
);

export default SwitchRow;
