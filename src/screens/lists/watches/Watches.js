import { StyleSheet, View } from 'react-native';
import { newsOf } from '@neven/domain/basket/watches';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import GlyphButton from '../../../components/GlyphButton';
import StoredPending from '../../../components/StoredPending';
import { reportingFailure } from '../../../components/ToastHost';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useCollection } from '../../../hooks/useCollection';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { markSeen } from '../../../redux/slices/watchesSlice';
import { watches } from '../../../storage/collections/lists';
import { colors } from '../../../styles/colors';
import { layout, space, TOUCH_SIZE } from '../../../styles/layout';
import PackLine from '../components/PackLine';
import { useListText } from '../useListText';
import { useNewsText } from './useNews';
import { useUnwatch } from './useUnwatch';

const WatchCard = ({ watch }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useListText();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const stop = useUnwatch();
  const news = useNewsText()(watch);
  const { product, pack, town, latest, updatedAt } = watch;
  const isOffered = latest.priceMinor !== null;

  const open = () => {
    if (news) {
      reportingFailure(dispatch(markSeen(watch)));
    }
    navigation.push('MedicineDetail', {
      productId: product.id,
      packId: pack.id,
      area: town,
    });
  };

  return (
    <Card testID="watch" isHighlighted={Boolean(news)} style={styles.card}>
      <Touchable onPress={open} style={styles.summary}>
        <PackLine
          product={product}
          pack={pack}
          price={
            isOffered &&
            t('medicines.from', { price: format.money(latest.priceMinor) })
          }
        />
        {news && <Badge tone="good" title={news} style={styles.badge} />}
        {!isOffered && (
          <Badge
            tone="caution"
            title={t('lists.watch.notOffered')}
            style={styles.badge}
          />
        )}
      </Touchable>
      <View style={layout.row}>
        <Typography kind="detail" style={layout.fill}>
          {t('lists.watch.checked', {
            area: text.area(town),
            ago: format.ago(updatedAt, now),
          })}
        </Typography>
        <GlyphButton
          icon="eye-off-outline"
          color={colors.secondary}
          label={`${t('lists.watch.stop')}: ${text.name(watch)}`}
          onPress={() => stop(watch)}
        />
      </View>
    </Card>
  );
};

const newsFirst = (a, b) =>
  Boolean(newsOf(b)) - Boolean(newsOf(a)) ||
  a.product.name.localeCompare(b.product.name);

const Watches = () => {
  const { t } = useTranslation();
  const collection = useCollection(watches);

  if (collection.status !== 'ready') {
    return <StoredPending collection={collection} />;
  }
  if (collection.records.length === 0) {
    return (
      <EmptyState
        icon="eye-outline"
        title={t('lists.watch.none')}
        text={`${t('lists.watch.noneText')} ${t('lists.watch.when')}.`}
      />
    );
  }
  return (
    <>
      <Banner
        tone="neutral"
        title={t('lists.watch.when')}
        text={t('lists.watch.whenText')}
      />
      {[...collection.records].sort(newsFirst).map(watch => (
        <WatchCard key={watch.id} watch={watch} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  summary: { gap: space.s, minHeight: TOUCH_SIZE },
  badge: { alignSelf: 'flex-start' },
});

export default Watches;
