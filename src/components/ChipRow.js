import { ScrollView, StyleSheet, View } from 'react-native';
import { layout, space } from '../styles/layout';

/** Chips that wrap onto more lines or, with `scrolls`, run sideways past a page's padding. */
const ChipRow = ({ scrolls = false, style, ...props }) =>
  scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bleed, style]}
      contentContainerStyle={styles.line}
      {...props}
    />
  ) : (
    <View style={[styles.lines, style]} {...props} />
  );

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.l },
  line: { ...layout.row, paddingHorizontal: space.l },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});

export default ChipRow;
