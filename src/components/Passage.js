import { StyleSheet, View } from 'react-native';
import { space } from '../styles/layout';
import Typography from './Typography';

/** A heading over `body`, which is one paragraph or a list of them. */
const Passage = ({ heading, body }) => (
  <View style={styles.passage}>
    <Typography kind="strong" role="heading" aria-level={2}>
      {heading}
    </Typography>
    {[body].flat().map(text => (
      <Typography key={text} selectable>
        {text}
      </Typography>
    ))}
  </View>
);

const styles = StyleSheet.create({
  passage: { gap: space.s },
});

export default Passage;
