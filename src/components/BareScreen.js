import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';

/** The ground of what is shown outside the navigator. */
const BareScreen = ({ children }) => (
  <View style={styles.ground}>{children}</View>
);

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});

export default BareScreen;
