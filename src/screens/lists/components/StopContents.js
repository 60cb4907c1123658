import { StyleSheet, View } from 'react-native';
import { isConfirmed, isStale } from '@neven/domain/offers';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { useListText } from '../useListText';
import Doubts from './Doubts';

const Line = ({ item, offer, costMinor, namesStock }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useListText();
  const now = useNow();
  const notes = [
    text.packs(item),
    namesStock && t(`medicines.stock.${offer.stock}`).toLowerCase(),
    isStale(offer, now) && format.ago(offer.updatedAt, now),
  ];
  return (
    <View style={styles.line}>
      <View style={layout.fill}>
        <Typography kind="detail" color={colors.text}>
          {text.name(item)}
        </Typography>
        <Typography kind="caption">
          {notes.filter(Boolean).join(' · ')}
        </Typography>
      </View>
      <Typography kind="label">{format.money(costMinor)}</Typography>
    </View>
  );
};

/** What stands behind a stop's total: what is lacking or in doubt and, if `isItemised`, each line. */
const StopContents = ({ stop: { lines, lacking }, isItemised }) => {
  const { t } = useTranslation();
  const text = useListText();
  const confirmedCount = lines.filter(({ offer }) => isConfirmed(offer)).length;
  const isLow = lines.some(({ offer }) => offer.stock === 'low');
  return (
    <>
      {isItemised &&
        lines.map(line => (
          <Line
            key={line.item.pack.id}
            {...line}
            namesStock={confirmedCount > 0 && line.offer.stock !== 'in_stock'}
          />
        ))}
      <View style={layout.wrap}>
        {lacking.length > 0 && (
          <Badge
            tone="bad"
            title={t('lists.lacks', {
              names: lacking.map(text.name).join(', '),
            })}
          />
        )}
        {lacking.length === 0 && confirmedCount === lines.length && !isLow && (
          <Badge tone="good" title={t('medicines.stock.in_stock')} />
        )}
        <Doubts lines={lines} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.m,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});

export default StopContents;
