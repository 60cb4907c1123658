import { StyleSheet, View } from 'react-native';
import Glyph from '../../../components/icons/Glyph';
import Typography from '../../../components/Typography';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';

/** A short orange line with an icon, such as why a card stands out. */
const Highlight = ({ icon, title }) => (
  <View style={styles.line}>
    <Glyph name={icon} size={16} color={colors.brandText} />
    <Typography kind="label" color={colors.brandText} style={layout.shrink}>
      {title}
    </Typography>
  </View>
);

const styles = StyleSheet.create({
  line: { ...layout.row, gap: space.xs },
});

export default Highlight;
