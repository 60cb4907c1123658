import {
  inUnit,
  readingsByCode,
  trendOf,
} from '@neven/domain/labReports/trend';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import { useMembers } from '../../components/household/useMembers';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScreenFrame from '../../components/ScreenFrame';
import Typography from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import DirectionLine from './components/DirectionLine';
import FlagBadge from './components/FlagBadge';
import MarkerLine from './components/MarkerLine';
import StepBack from './components/StepBack';
import TrendChart from './components/TrendChart';
import { useMarkerText } from './markerText';
import SheetFooter from './sheet/SheetFooter';
import { useReports } from './useReports';

/** Route params: the marker's `code`, and the `memberId` of the one person whose results it shows. */
const MarkerTrendScreen = ({
  navigation,
  route: {
    params: { code, memberId },
  },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useMarkerText();
  const { nameOf } = useMembers();
  const { records } = useReports();
  const readings = readingsByCode(records, memberId).get(code);
  if (!readings) {
    return <StepBack />;
  }
  const trend = trendOf(readings);
  const { latest } = trend;
  const joined = (...parts) => parts.filter(Boolean).join(' · ');

  return (
    <ScreenFrame
      scrolls
      title={joined(memberId && nameOf(memberId), text.name(latest))}
      footer={
        <SheetFooter
          report={records.find(({ id }) => id === latest.reportId)}
        />
      }
    >
      <Card>
        <MarkerLine
          marker={latest}
          figureKind="figure"
          heading={
            <Typography kind="detail">
              {joined(t('lab.trend.latest'), format.date(latest.date))}
            </Typography>
          }
        />
        <DirectionLine direction={trend.direction} />
        {trend.points.length > 0 && <TrendChart trend={trend} />}
      </Card>
      <Card>
        <Typography kind="strong" role="heading" aria-level={2}>
          {t('lab.trend.measures')}
        </Typography>
        <Typography>{text.explanation(latest)}</Typography>
      </Card>
      <RowGroup>
        {[...readings].reverse().map(reading => (
          <ListRow
            key={reading.id}
            testID="reading"
            title={joined(
              format.date(reading.date),
              text.resultWithUnit(reading),
            )}
            text={joined(
              text.range(reading) &&
                t('lab.marker.range', { range: text.range(reading) }),
              !inUnit(reading, trend.unit) && t('lab.trend.leftOut'),
            )}
            onPress={() =>
              navigation.push('LabReport', {
                reportId: reading.reportId,
                memberId,
              })
            }
          >
            <FlagBadge marker={reading} />
          </ListRow>
        ))}
      </RowGroup>
    </ScreenFrame>
  );
};

export default MarkerTrendScreen;
