import { fullAddress } from '@neven/domain/pharmacies/links';
import lowerFirst from 'lodash/lowerFirst';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenStatus } from '../../../hooks/useOpenStatus';
import PricedLine from './PricedLine';

/** A PricedLine for a pharmacy, with how far it is and when it is open. */
const PharmacyLine = ({
  pharmacy,
  metres,
  hasAddress = true,
  priceMinor,
  notes,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const status = useOpenStatus(pharmacy);
  const hours = status && status.state !== 'unknown' && status.title;
  return (
    <PricedLine
      title={pharmacy?.name ?? t('medicines.offers.pharmacy')}
      details={[
        metres === null
          ? hours
          : [format.distance(metres), hours && lowerFirst(hours)]
              .filter(Boolean)
              .join(' · '),
        hasAddress && pharmacy && fullAddress(pharmacy),
        status?.holidayNote,
      ]}
      price={format.money(priceMinor)}
      notes={notes}
    />
  );
};

export default PharmacyLine;
