import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import OfflineLabel from '../../../components/OfflineLabel';
import LocationBanner from '../../../components/pharmacy/LocationBanner';

/** What is amiss with the data, the position or the map. Each notice takes `style`. */
const MapNotices = ({ answer, mapStart, town, style }) => {
  const { t } = useTranslation();
  return (
    <>
      <OfflineLabel answers={[answer]} style={style} />
      {answer.value && answer.problem && (
        <Banner
          title={t('pharmacies.list.partial')}
          actionIcon="refresh"
          onPress={() => answer.retry()}
          style={style}
        />
      )}
      {!town && <LocationBanner style={style} />}
      {mapStart.status === 'failed' && (
        <Banner
          icon="map-outline"
          title={t('pharmacies.map.failed')}
          actionIcon="refresh"
          onPress={mapStart.retry}
          style={style}
        />
      )}
    </>
  );
};

export default MapNotices;
