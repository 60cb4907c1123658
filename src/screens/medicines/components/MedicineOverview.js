import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useOffers } from '../useOffers';
import Alternatives from './Alternatives';
import MedicineHeading from './MedicineHeading';
import MissingNotice from './MissingNotice';
import OfferCard from './OfferCard';
import PackPicker from './PackPicker';

const mostWidelySold = packs =>
  packs.reduce(
    (best, pack) => (pack.pharmacyCount > best.pharmacyCount ? pack : best),
    packs[0],
  );

const MedicineOverview = ({ product, packs, firstPackId, answers }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const position = useSelector(selectPosition);
  const [packId, setPackId] = useState(
    () => firstPackId ?? mostWidelySold(packs)?.id,
  );
  const [chosenTab, setChosenTab] = useState('price');

  const pack = packs.find(({ id }) => id === packId) ?? mostWidelySold(packs);
  const tabKeys = position
    ? ['price', 'distance', 'alternatives']
    : ['price', 'alternatives'];
  const tab = tabKeys.includes(chosenTab) ? chosenTab : 'price';
  const offers = useOffers(pack?.id, tab);
  const isMissing = !product.inCatalogue && !offers.rows?.length;
  const rows = tab === 'alternatives' ? [] : (offers.rows ?? []);
  const openProduct = ({ id, cheapestPack }) =>
    navigation.push('MedicineDetail', {
      productId: id,
      packId: cheapestPack?.id,
    });

  const header = (
    <View style={styles.header}>
      <OfflineLabel answers={[...answers, offers.answer]} />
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
      footer={
        <>
          <View style={layout.row}>
            <AddToCabinetButton
              product={product}
              pack={pack}
              style={layout.fill}
            />
          </View>
          <Disclaimer style={styles.disclaimer} />
        </>
      }
    >
      <CardList
        data={rows}
        keyExtractor={offer => offer.pharmacyId}
        renderItem={({ item }) => (
          <OfferCard
            offer={item}
            pack={pack}
            highlights={offers.highlights}
            now={now}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderWithoutOffers()}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.s, marginBottom: space.m },
  disclaimer: { paddingVertical: 0 },
});

export default MedicineOverview;
