import moment from 'moment';
import { useTranslation } from 'react-i18next';
import DatedLineChart from '../../../components/chart/DatedLineChart';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { isOutOfRange, useMarkerText } from '../markerText';

const SHAPES = { '<': 'below', '>': 'above' };

const toChartPoint = point => ({
  time: moment(point.date).valueOf(),
  value: point.value,
  low: point.refLow,
  high: point.refHigh,
  color: isOutOfRange(point) ? colors.bad : colors.brand,
  shape: SHAPES[point.comparator?.[0]],
});

const TrendChart = ({ trend: { points, unit } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useMarkerText();
  const values = points
    .map(point => `${format.date(point.date)}: ${text.resultWithUnit(point)}`)
    .join('; ');
  const notes = [
    points.some(({ refLow, refHigh }) => refLow !== null || refHigh !== null) &&
      t('lab.trend.band'),
    points.some(point => point.comparator) && t('lab.trend.bound'),
    points.some(point => point.isConverted) &&
      t('lab.trend.converted', { unit: text.unit({ unit }) }),
    points.length === 1 && t('lab.trend.onePoint'),
  ];

  return (
    <>
      <DatedLineChart
        label={t('lab.trend.chart', { values })}
        lines={[
          {
            color: colors.brand,
            hasMarks: true,
            points: points.map(toChartPoint),
          },
        ]}
        formatValue={value => format.number(Number(value.toPrecision(4)))}
        formatTime={time => moment(time).format('DD.MM.YY')}
      />
      <Typography kind="caption">{notes.filter(Boolean).join(' ')}</Typography>
    </>
  );
};

export default TrendChart;
