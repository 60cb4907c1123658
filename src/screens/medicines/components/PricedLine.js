import { StyleSheet, View } from 'react-native';
import Typography from '../../../components/Typography';
import { layout, space } from '../../../styles/layout';

/** A name with its details, and a price with its notes beside them. */
const PricedLine = ({ title, details, price, notes = [] }) => (
  <View style={styles.line}>
    <View style={layout.fill}>
      <Typography kind="strong">{title}</Typography>
      {details.filter(Boolean).map((detail, at) => (
        <Typography key={at} kind="detail" numberOfLines={3}>
          {detail}
        </Typography>
      ))}
    </View>
    {price ? (
      <View style={styles.price}>
        <Typography kind="price" align="right">
          {price}
        </Typography>
        {notes.filter(Boolean).map(note => (
          <Typography key={note} kind="detail" align="right">
            {note}
          </Typography>
        ))}
      </View>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.m },
  price: { maxWidth: '48%' },
});

export default PricedLine;
