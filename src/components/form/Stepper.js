import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import GlyphButton from '../GlyphButton';
import Typography from '../Typography';

/** An amount between two buttons. `less` and `more` each hold a GlyphButton's props. */
const Stepper = ({ text, less, more }) => (
  <View style={styles.stepper}>
    <GlyphButton
      icon="minus-circle-outline"
      color={colors.brandText}
      {...less}
    />
    <Typography
      kind="label"
      align="center"
      aria-live="polite"
      style={layout.shrink}
    >
      {text}
    </Typography>
    <GlyphButton
      icon="plus-circle-outline"
      color={colors.brandText}
      {...more}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: { ...layout.row, gap: 0, maxWidth: '100%', marginLeft: -space.s },
});

export default Stepper;
