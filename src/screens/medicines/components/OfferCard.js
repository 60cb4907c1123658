import { StyleSheet, View } from 'react-native';
import { isStale, NEARBY_METRES } from '@neven/domain/offers';
import { fullAddress } from '@neven/domain/pharmacies/links';
import { useNavigation } from '@react-navigation/native';
import lowerFirst from 'lodash/lowerFirst';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Glyph from '../../../components/icons/Glyph';
import Typography from '../../../components/Typography';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenStatus } from '../../../hooks/useOpenStatus';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import PricedLine from './PricedLine';

const STOCK_TONES = {
  in_stock: 'good',
  low: 'caution',
  out: 'bad',
  unknown: 'neutral',
};
const HIGHLIGHT_ICONS = {
  best: 'tag-outline',
  bestNearby: 'tag-outline',
  nearest: 'map-marker-outline',
};

const highlightsOf = (offer, highlights) =>
  Object.keys(highlights).filter(
    kind =>
      highlights[kind] === offer &&
      !(kind === 'bestNearby' && highlights.best === offer),
  );

const OfferCard = ({ offer, pack, highlights, now }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { pharmacy, pharmacyId, metres } = offer;
  const status = useOpenStatus(pharmacy);
  const kinds = highlightsOf(offer, highlights);

  return (
    <Card
      testID={kinds.includes('best') ? 'best-offer' : 'offer'}
      isHighlighted={kinds.length > 0}
      onPress={
        pharmacy
          ? () => navigation.push('PharmacyDetail', { pharmacyId })
          : undefined
      }
    >
      {kinds.map(kind => (
        <View key={kind} style={styles.highlight}>
          <Glyph
            name={HIGHLIGHT_ICONS[kind]}
            size={16}
            color={colors.brandText}
          />
          <Typography
            kind="label"
            color={colors.brandText}
            style={layout.shrink}
          >
            {t(`medicines.offers.${kind}`, {
              kilometres: NEARBY_METRES / 1000,
            })}
          </Typography>
        </View>
      ))}
      <PricedLine
        title={pharmacy?.name ?? t('medicines.offers.pharmacy')}
        details={[
          [
            metres !== null && format.distance(metres),
            status && status.state !== 'unknown' && lowerFirst(status.title),
          ]
            .filter(Boolean)
            .join(' · '),
          pharmacy && fullAddress(pharmacy),
          status?.holidayNote,
        ]}
        price={format.money(offer.priceMinor)}
        notes={[format.unitPrice(offer.priceMinor, pack)]}
      />
      <View style={styles.foot}>
        <Badge
          tone={STOCK_TONES[offer.stock]}
          title={t(`medicines.stock.${offer.stock}`)}
        />
        <Typography kind="detail">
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
  highlight: { ...layout.row, gap: space.xs },
  foot: { ...layout.wrap, justifyContent: 'space-between' },
});

export default OfferCard;
