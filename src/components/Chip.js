import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout, radius, space, TOUCH_SIZE } from '../styles/layout';
import Glyph from './icons/Glyph';
import Touchable from './Touchable';
import Typography from './Typography';

/** With the role `checkbox` or `radio` it shows `isSelected`. Otherwise it is a button. */
const Chip = ({
  title,
  icon,
  isSelected,
  role = 'button',
  ...touchableProps
}) => {
  const color = isSelected ? colors.brandText : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Glyph name={icon} size={16} color={color} />}
        <Typography
          kind={isSelected ? 'label' : 'detail'}
          color={color}
          style={layout.shrink}
        >
          {title}
        </Typography>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    ...layout.row,
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandWash },
});

export default Chip;
