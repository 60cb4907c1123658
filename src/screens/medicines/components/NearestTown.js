import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useFormat } from '../../../hooks/useFormat';

/** The distance is in whole kilometres, since it may be only to the town's centre. */
const NearestTown = ({ town, metres, priceMinor, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Banner
      icon="map-marker-distance"
      title={t('prices.filters.nearestTown', { town: town.name })}
      text={t('prices.filters.nearestTownText', {
        kilometres: Math.max(1, Math.round(metres / 1000)),
        price: format.money(priceMinor),
      })}
      onPress={() => onChoose(town)}
    />
  );
};

export default NearestTown;
