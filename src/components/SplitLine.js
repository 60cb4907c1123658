import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../hooks/useIsCramped';
import { layout, space } from '../styles/layout';

/** Text with a badge or a figure at its `end`, which moves below it when text is large. */
const SplitLine = ({ end, style, children }) => {
  const isCramped = useIsCramped();
  return (
    <View style={[isCramped ? styles.stacked : layout.row, style]}>
      <View style={isCramped ? styles.wide : layout.fill}>{children}</View>
      {end}
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-start', gap: space.xs },
  wide: { alignSelf: 'stretch' },
});

export default SplitLine;
