import { StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import ScrollPage from './ScrollPage';

/** The ground of what is shown outside the navigator. */
const BareScreen = ({ children }) => (
  <ScrollPage contentContainerStyle={styles.ground}>{children}</ScrollPage>
);

const styles = StyleSheet.create({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});

export default BareScreen;
