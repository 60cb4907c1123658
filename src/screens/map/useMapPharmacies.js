import { useEffect, useState } from 'react';
import { areaAround } from '@neven/domain/pharmacies/area';
import { getAreaPharmacies } from '../../api/pharmacies';
import { useAnswer } from '../../hooks/useAnswer';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';

const AREA_HEAD_START_MS = 1500;

/** An answer with the pharmacies around `origin`, and then with the country's, when `isWhole` turns true. */
export const useMapPharmacies = origin => {
  const [isCountryDue, setIsCountryDue] = useState(false);
  const country = usePharmacyDirectory({ skip: !isCountryDue });
  const area = useAnswer(getAreaPharmacies, areaAround(origin), {
    skip: Boolean(country.value),
  });
  const hasAreaSettled = Boolean(area.value || area.problem);

  useEffect(() => {
    const timer = setTimeout(
      () => setIsCountryDue(true),
      hasAreaSettled ? 0 : AREA_HEAD_START_MS,
    );
    return () => clearTimeout(timer);
  }, [hasAreaSettled]);

  return country.value
    ? { ...country, isWhole: true }
    : {
        ...country,
        value: area.value?.length > 0 ? area.value : undefined,
        offlineSince: country.problem && area.offlineSince,
        isWhole: false,
      };
};
