import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radius, space } from '../styles/layout';
import Typography from './Typography';

/** `tone` is `good`, `caution`, `bad` or `neutral`. */
const Badge = ({ title, tone = 'neutral', style }) => (
  <View
    style={[
      styles.badge,
      { backgroundColor: tones[tone].backgroundColor },
      style,
    ]}
  >
    <Typography kind="badge" color={tones[tone].color}>
      {title}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
});

export default Badge;
