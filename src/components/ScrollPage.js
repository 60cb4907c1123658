import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../styles/layout';

/** A scrolling page of cards. It takes focus, so that a keyboard can scroll plain text. */
const ScrollPage = ({ contentContainerStyle, ...scrollProps }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    style={layout.fill}
    contentContainerStyle={[styles.page, contentContainerStyle]}
    {...scrollProps}
  />
);

const styles = StyleSheet.create({
  page: { ...layout.page, flexGrow: 1 },
});

export default ScrollPage;
