import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import Card from './Card';

/** A card of rows with dividers between them. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card style={styles.group} {...cardProps}>
    {Children.toArray(children).map((row, at) => (
      <View key={row.key} style={at > 0 && styles.divided}>
        {row}
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
});

export default RowGroup;
