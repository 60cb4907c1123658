import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout, radius, space } from '../styles/layout';
import GlyphButton from './GlyphButton';

const SIZE = 56;

/** The round button that floats over a list's lower corner. */
const AddButton = props => (
  <GlyphButton icon="plus" size={28} style={styles.button} {...props} />
);

/** Ends a list, so that its last card can be scrolled clear of the button. */
export const AddButtonRoom = () => <View style={styles.room} />;

const styles = StyleSheet.create({
  button: {
    ...layout.floating,
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
  room: { height: SIZE + space.l },
});

export default AddButton;
