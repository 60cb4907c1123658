import { View } from 'react-native';
import { priceLine } from '@neven/domain/priceHistory';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { getHistory } from '../../../api/medicines';
import DatedLineChart from '../../../components/chart/DatedLineChart';
import Glyph from '../../../components/icons/Glyph';
import OfflineLabel from '../../../components/OfflineLabel';
import Pending from '../../../components/Pending';
import Typography from '../../../components/Typography';
import { useAnswer } from '../../../hooks/useAnswer';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';

const LOOKS = [
  { field: 'lowestMinor', color: colors.brand, isDashed: false },
  { field: 'medianMinor', color: colors.secondary, isDashed: true },
];

const PriceHistory = ({ pack }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const answer = useAnswer(getHistory, pack.id);
  const history = answer.value;

  if (!history) {
    return <Pending answers={[answer]} count={3} />;
  }
  if (history.length === 0) {
    return <Typography kind="detail">{t('prices.history.none')}</Typography>;
  }

  const lines = LOOKS.map(look => ({
    ...look,
    points: priceLine(history, look.field),
  }));
  const describe = ({ field }) => {
    const prices = history.map(day => day[field]);
    return t('prices.history.span', {
      line: t(`prices.history.${field}`),
      least: format.money(Math.min(...prices)),
      most: format.money(Math.max(...prices)),
    });
  };

  return (
    <>
      <OfflineLabel answers={[answer]} />
      <DatedLineChart
        label={LOOKS.map(describe).join('. ')}
        lines={lines}
        formatValue={value => format.money(value)}
        formatTime={time => moment.utc(time).format('DD.MM')}
      />
      <View aria-hidden style={layout.wrap}>
        {LOOKS.map(({ field, color, isDashed }) => (
          <View key={field} style={layout.row}>
            <Glyph
              name={isDashed ? 'dots-horizontal' : 'minus-thick'}
              color={color}
            />
            <Typography kind="detail">
              {t(`prices.history.${field}`)}
            </Typography>
          </View>
        ))}
      </View>
      {lines[0].points.some(({ value }) => value === null) && (
        <Typography kind="caption">{t('prices.history.gaps')}</Typography>
      )}
    </>
  );
};

export default PriceHistory;
