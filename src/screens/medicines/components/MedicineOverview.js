import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { packWithId } from '@neven/domain/records/catalogue';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardList from '../../../components/CardList';
import Disclaimer from '../../../components/Disclaimer';
import EmptyState from '../../../components/EmptyState';
import OfflineLabel from '../../../components/OfflineLabel';
import Pending from '../../../components/Pending';
import LocationBanner from '../../../components/pharmacy/LocationBanner';
import ScreenFrame from '../../../components/ScreenFrame';
import SegmentTabs from '../../../components/SegmentTabs';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { selectPosition } from '../../../redux/slices/locationSlice';
import { layout, space } from '../../../styles/layout';
import AddToCabinetButton from '../../cabinet/components/AddToCabinetButton';
import AtHomeNotice from '../../cabinet/components/AtHomeNotice';
import AddToListButton from '../../lists/components/AddToListButton';
import WatchButton from '../../lists/watches/WatchButton';
import { countLimits, useOffers } from '../useOffers';
import Alternatives from './Alternatives';
import ClosedNotice from './ClosedNotice';
import MedicineHeading from './MedicineHeading';
import MissingNotice from './MissingNotice';
import NearestTown from './NearestTown';
import OfferCard from './OfferCard';
import { ActiveFilters, OfferFilterButton } from './OfferFilters';
import PackPicker from './PackPicker';

const EVERYWHERE = { area: null, filters: [] };

const mostWidelySold = packs =>
  packs.reduce(
    (best, pack) => (pack.pharmacyCount > best.pharmacyCount ? pack : best),
    packs[0],
  );

const MedicineOverview = ({
  product,
  packs,
  firstPackId,
  firstArea = null,
  answers,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const position = useSelector(selectPosition);
  const [packId, setPackId] = useState(
    () => firstPackId ?? mostWidelySold(packs)?.id,
  );
  const [chosenTab, setChosenTab] = useState('price');
  const [scope, setScope] = useState({ ...EVERYWHERE, area: firstArea });

  const pack = packWithId(packs, packId) ?? mostWidelySold(packs);
  const tabKeys = position
    ? ['price', 'distance', 'alternatives']
    : ['price', 'alternatives'];
  const tab = tabKeys.includes(chosenTab) ? chosenTab : 'price';
  const offers = useOffers(pack?.id, tab, scope);
  const isMissing = !product.inCatalogue && !offers.located?.length;
  const rows = tab === 'alternatives' ? [] : (offers.rows ?? []);
  const likeliest = offers.highlights?.bestNearby ?? offers.highlights?.best;
  const showOpen = () =>
    setScope({ ...scope, filters: [...scope.filters, 'openNow'] });
  const openProduct = ({ id, cheapestPack }) =>
    navigation.push('MedicineDetail', {
      productId: id,
      packId: cheapestPack?.id,
    });

  const header = (
    <View style={styles.header}>
      <OfflineLabel answers={[...answers, offers.answer, offers.directory]} />
      <MedicineHeading product={product} pack={pack} />
      <AtHomeNotice product={product} />
      <PackPicker packs={packs} selected={pack} onSelect={setPackId} />
      {!isMissing && (
        <SegmentTabs
          tabs={tabKeys.map(key => ({
            key,
            title: t(`medicines.tabs.${key}`),
          }))}
          selected={tab}
          onSelect={setChosenTab}
        />
      )}
      {!isMissing && tab !== 'alternatives' && (
        <>
          <ActiveFilters scope={scope} onChange={setScope} />
          {offers.nearestTown && (
            <NearestTown
              {...offers.nearestTown}
              onChoose={area => setScope({ ...scope, area })}
            />
          )}
        </>
      )}
      {rows.length > 0 && <LocationBanner tone="neutral" />}
    </View>
  );

  const renderWithoutOffers = () => {
    if (isMissing) {
      return <MissingNotice product={product} onOpen={openProduct} />;
    }
    if (tab === 'alternatives') {
      return <Alternatives product={product} onOpen={openProduct} />;
    }
    if (offers.located?.length > 0) {
      return (
        <EmptyState
          icon="filter-off-outline"
          title={t('pharmacies.filters.none')}
          action={{
            title: t('pharmacies.filters.clear'),
            onPress: () => setScope(EVERYWHERE),
          }}
        />
      );
    }
    return offers.rows ? (
      <EmptyState
        icon="package-variant"
        title={t('medicines.offers.none')}
        text={t('medicines.offers.noneText')}
      />
    ) : (
      <Pending answers={[offers.answer, offers.directory]} />
    );
  };

  return (
    <ScreenFrame
      title={format.productName(product)}
      actions={
        <>
          {pack && (
            <WatchButton
              product={product}
              pack={pack}
              offers={offers.located}
              offlineSince={offers.answer.offlineSince}
            />
          )}
          {!isMissing && (
            <OfferFilterButton
              scope={scope}
              offerCount={offers.rows?.length}
              onChange={setScope}
            />
          )}
        </>
      }
      footer={
        <>
          <View style={layout.wrap}>
            {pack && (
              <AddToListButton
                productId={product.id}
                packId={pack.id}
                style={layout.paired}
              />
            )}
            <AddToCabinetButton
              product={product}
              pack={pack}
              style={layout.paired}
            />
          </View>
          <Disclaimer isInFooter />
        </>
      }
    >
      <CardList
        data={rows}
        keyExtractor={offer => offer.pharmacyId}
        renderItem={({ item }) => (
          <>
            <OfferCard
              offer={item}
              pack={pack}
              highlights={offers.highlights}
              isFiltered={countLimits(scope) > 0}
              now={now}
            />
            {item === likeliest && (
              <ClosedNotice pharmacy={item.pharmacy} onShowOpen={showOpen} />
            )}
          </>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderWithoutOffers()}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.s, marginBottom: space.m },
});

export default MedicineOverview;
