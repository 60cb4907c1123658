import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStale, NEARBY_METRES } from '@neven/domain/offers';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import Highlight from './Highlight';
import PharmacyLine from './PharmacyLine';

const STOCK_TONES = {
  in_stock: 'good',
  low: 'caution',
  out: 'bad',
  unknown: 'neutral',
};

const OfferCard = ({ offer, pack, highlights, isFiltered, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { pharmacy, pharmacyId, metres } = offer;
  const isBest = offer === highlights.best;
  const isHighlighted = isBest || offer === highlights.bestNearby;
  const bestTitle = t(
    isFiltered ? 'prices.filters.best' : 'medicines.offers.best',
  );

  return (
    <Card
      testID={isBest ? 'best-offer' : 'offer'}
      isHighlighted={isHighlighted}
      style={styles.card}
      onPress={
        pharmacy
          ? () => navigation.push('PharmacyDetail', { pharmacyId })
          : undefined
      }
    >
      {isHighlighted && (
        <Highlight
          icon="tag-outline"
          title={
            isBest
              ? bestTitle
              : t('medicines.offers.bestNearby', {
                  kilometres: NEARBY_METRES / 1000,
                })
          }
        />
      )}
      <PharmacyLine
        pharmacy={pharmacy}
        metres={metres}
        hasAddress={isHighlighted || metres === null || metres > NEARBY_METRES}
        priceMinor={offer.priceMinor}
        notes={[format.unitPrice(offer.priceMinor, pack)]}
      />
      <View style={styles.foot}>
        <Badge
          tone={STOCK_TONES[offer.stock]}
          title={t(`medicines.stock.${offer.stock}`)}
        />
        {offer === highlights.nearest && (
          <Badge title={t('medicines.offers.nearest')} />
        )}
        <Typography kind="detail" align="right" style={styles.age}>
          {format.ago(offer.updatedAt, now)}
        </Typography>
      </View>
      {isStale(offer, now) && (
        <Typography kind="detail" color={colors.brandText}>
          {t('medicines.offers.stale')}
        </Typography>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.m - 1 },
  foot: { ...layout.wrap, rowGap: space.xs, marginTop: space.xs / 2 },
  age: { flexGrow: 1, flexShrink: 1 },
});

export default memo(OfferCard);
