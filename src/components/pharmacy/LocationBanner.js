import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAskForLocation } from '../../hooks/useAskForLocation';
import {
  selectIsLocating,
  selectLocationStatus,
} from '../../redux/slices/locationSlice';
import Banner from '../Banner';

const ICONS = {
  unknown: 'crosshairs',
  refused: 'crosshairs-gps',
  off: 'crosshairs-off',
  slow: 'crosshairs-question',
  abroad: 'earth',
};

/** Says why there are no distances, and asks for the position when tapped. Draws nothing once that is known. */
const LocationBanner = bannerProps => {
  const { t } = useTranslation();
  const askForLocation = useAskForLocation();
  const status = useSelector(selectLocationStatus);
  const isLocating = useSelector(selectIsLocating);
  if (status === 'found') {
    return null;
  }
  const shown = isLocating ? 'unknown' : status;
  return (
    <Banner
      icon={ICONS[shown]}
      title={t(`pharmacies.location.${shown}`)}
      onPress={shown === 'abroad' ? undefined : askForLocation}
      {...bannerProps}
    />
  );
};

export default LocationBanner;
