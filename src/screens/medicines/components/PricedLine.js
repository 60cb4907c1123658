import { StyleSheet, View } from 'react-native';
import SplitLine from '../../../components/SplitLine';
import Typography from '../../../components/Typography';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { layout } from '../../../styles/layout';

/** A name with its details, and a price with its notes beside them. */
const PricedLine = ({ title, details, price, notes = [] }) => {
  const isCramped = useIsCramped();
  const align = isCramped ? 'left' : 'right';
  const figures = price ? (
    <View style={isCramped ? styles.below : styles.beside}>
      <Typography kind="price" align={align}>
        {price}
      </Typography>
      {notes.filter(Boolean).map(note => (
        <Typography key={note} kind="detail" align={align}>
          {note}
        </Typography>
      ))}
    </View>
  ) : null;

  return (
    <SplitLine end={figures} style={styles.line}>
      <Typography kind="strong">{title}</Typography>
      {details.filter(Boolean).map((detail, at) => (
        <Typography key={at} kind="detail" numberOfLines={3}>
          {detail}
        </Typography>
      ))}
    </SplitLine>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  beside: { maxWidth: '48%' },
  below: {
    ...layout.wrap,
    alignSelf: 'stretch',
    alignItems: 'baseline',
    rowGap: 0,
  },
});

export default PricedLine;
