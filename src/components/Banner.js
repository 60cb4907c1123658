import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { tones } from '../styles/colors';
import { layout, radius, space, TOUCH_SIZE } from '../styles/layout';
import Glyph from './icons/Glyph';
import Touchable from './Touchable';
import Typography from './Typography';

/** A tinted notice. With `onPress`, all of it is a button. */
const Banner = ({
  title,
  text,
  icon = 'information-outline',
  tone = 'caution',
  actionIcon = 'chevron-right',
  onPress,
  style,
}) => {
  const { color, backgroundColor } = tones[tone];
  const isCramped = useIsCramped();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      {...(onPress ? { onPress } : { role: 'status' })}
      style={[styles.banner, { backgroundColor }, style]}
    >
      {!isCramped && <Glyph name={icon} size={20} color={color} />}
      <View style={layout.fill}>
        <Typography kind="label" color={color}>
          {title}
        </Typography>
        {text ? <Typography kind="detail">{text}</Typography> : null}
      </View>
      {onPress && <Glyph name={actionIcon} size={20} color={color} />}
    </Surface>
  );
};

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: space.m,
    minHeight: TOUCH_SIZE,
    padding: space.m,
    borderRadius: radius.card,
  },
});

export default Banner;
