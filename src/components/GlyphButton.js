import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../styles/layout';
import Glyph from './icons/Glyph';
import Touchable from './Touchable';

const GlyphButton = ({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Glyph name={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default GlyphButton;
