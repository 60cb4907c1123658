import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius, space } from '../styles/layout';
import Touchable from './Touchable';

const Card = ({ isHighlighted = false, style, ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
};

/** The space between a list's cards. */
export const CardGap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
  card: {
    gap: space.s,
    padding: space.l - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.brand },
  gap: { height: space.m },
});

export default Card;
