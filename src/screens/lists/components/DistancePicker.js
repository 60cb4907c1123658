import { DISTANCES_METRES } from '@neven/domain/basket/area';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import LocationBanner from '../../../components/pharmacy/LocationBanner';
import SectionTitle from '../../../components/SectionTitle';
import { selectPosition } from '../../../redux/slices/locationSlice';
import AreaChips from './AreaChips';

const AREAS = DISTANCES_METRES.map(metres => ({ metres }));

/** The distances to choose from or, without a position, why there are none. */
const DistancePicker = ({ hasCountry = false, ...chipsProps }) => {
  const { t } = useTranslation();
  const position = useSelector(selectPosition);
  return (
    <>
      <SectionTitle>{t('lists.area.distance')}</SectionTitle>
      {position ? (
        <AreaChips
          label={t('lists.area.distance')}
          areas={hasCountry ? [...AREAS, null] : AREAS}
          {...chipsProps}
        />
      ) : (
        <LocationBanner tone="neutral" />
      )}
    </>
  );
};

export default DistancePicker;
