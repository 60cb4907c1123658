import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  daysLeftOf,
  dueDayOf,
  lastDayOf,
  statusOf,
} from '@neven/domain/cabinet/expiry';
import { MOST_QUANTITY } from '@neven/domain/cabinet/item';
import { writeDate } from '@neven/domain/text/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Stepper from '../../../components/form/Stepper';
import { useMembers } from '../../../components/household/useMembers';
import Glyph from '../../../components/icons/Glyph';
import GlyphTile from '../../../components/icons/GlyphTile';
import SplitLine from '../../../components/SplitLine';
import { reportingFailure } from '../../../components/ToastHost';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { changeQuantity } from '../../../redux/slices/cabinetSlice';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { findReplacement } from '../findReplacement';

const ICONS = {
  ml: 'bottle-tonic-plus-outline',
  bottle: 'bottle-tonic-plus-outline',
  vial: 'eyedropper',
  g: 'lotion-outline',
  tube: 'lotion-outline',
  ampoule: 'needle',
  syringe: 'needle',
  pen: 'needle',
  patch: 'bandage',
  dose: 'spray',
};

const StatusMark = ({ item, status, today }) => {
  const { t } = useTranslation();
  if (status === 'expired') {
    return <Badge tone="bad" title={t('cabinet.expired')} />;
  }
  if (status === 'expiring') {
    const count = daysLeftOf(item, today);
    return <Badge tone="caution" title={t('cabinet.days', { count })} />;
  }
  return (
    item.remind && (
      <View role="img" aria-label={t('cabinet.hasReminder')}>
        <Glyph name="bell-outline" size={20} color={colors.secondary} />
      </View>
    )
  );
};

const ItemCard = ({ item, today, onUsedUp }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const { nameOf } = useMembers();
  const { id, label, quantity, opened } = item;
  const status = statusOf(item, today);
  const dueDay = dueDayOf(item);
  const details = [
    t('cabinet.until', {
      date: writeDate(dueDay === lastDayOf(item.expiry) ? item.expiry : dueDay),
    }),
    opened && t('cabinet.openedOn', { date: writeDate(opened.on) }),
    item.memberId && nameOf(item.memberId),
  ];
  const step = by => reportingFailure(dispatch(changeQuantity(id, by)));

  return (
    <Card testID="cabinet-item" style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.push('CabinetItem', { itemId: id })}
      >
        {!isCramped && <GlyphTile name={ICONS[item.unit] ?? 'pill'} />}
        <SplitLine
          style={layout.fill}
          end={<StatusMark item={item} status={status} today={today} />}
        >
          <Typography kind="strong">{label}</Typography>
          <Typography kind="detail">
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </SplitLine>
      </Touchable>
      <View style={styles.controls}>
        <Stepper
          text={format.amount(quantity, item.unit)}
          less={{
            label: t('cabinet.less', { label }),
            onPress: () => (quantity > 1 ? step(-1) : onUsedUp(item)),
          }}
          more={{
            label: t('cabinet.more', { label }),
            disabled: quantity + 1 > MOST_QUANTITY,
            onPress: () => step(1),
          }}
        />
        {status !== 'ok' && (
          <Chip
            title={t('cabinet.replace')}
            onPress={() => findReplacement(navigation, item)}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: {
    ...layout.row,
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  controls: {
    ...layout.wrap,
    gap: 0,
    justifyContent: 'space-between',
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});

export default memo(ItemCard);
