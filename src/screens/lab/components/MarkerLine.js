import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import SplitLine from '../../../components/SplitLine';
import Typography from '../../../components/Typography';
import { layout, space } from '../../../styles/layout';
import { useMarkerText } from '../markerText';
import FlagBadge from './FlagBadge';

/** A result with its flag and range, under the marker's name or another `heading`. */
const MarkerLine = ({ marker, heading, figureKind = 'price' }) => {
  const { t } = useTranslation();
  const text = useMarkerText();
  const range = text.range(marker);
  return (
    <View style={styles.lines}>
      <SplitLine end={<FlagBadge marker={marker} />}>
        {heading ?? <Typography kind="strong">{text.name(marker)}</Typography>}
      </SplitLine>
      <View style={styles.figures}>
        <Typography
          kind={marker.value === null ? 'strong' : figureKind}
          style={layout.shrink}
        >
          {text.result(marker) || '?'}{' '}
          <Typography kind="detail">{text.unit(marker)}</Typography>
        </Typography>
        <Typography kind="detail" style={layout.shrink}>
          {range ? t('lab.marker.range', { range }) : t('lab.marker.noRange')}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  figures: {
    ...layout.wrap,
    rowGap: 0,
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});

export default MarkerLine;
