import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../styles/colors';

/** A Material Design icon. Screen readers skip it, so its meaning belongs in a label nearby. */
const Glyph = ({ size = 24, color = colors.text, ...iconProps }) => (
  <MaterialDesignIcons aria-hidden size={size} color={color} {...iconProps} />
);

export default Glyph;
