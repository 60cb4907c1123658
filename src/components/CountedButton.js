import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, space } from '../styles/layout';
import GlyphButton from './GlyphButton';
import Typography from './Typography';

/** A GlyphButton with a number in its corner, unless that is zero. Its `label` should say the number too. */
const CountedButton = ({ count, ...buttonProps }) => (
  <View>
    <GlyphButton {...buttonProps} />
    {count > 0 && (
      <View aria-hidden style={styles.count}>
        <Typography kind="badge" align="center" maxFontSizeMultiplier={1.2}>
          {count}
        </Typography>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 17,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});

export default CountedButton;
