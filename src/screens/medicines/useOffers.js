import { useEffect, useMemo } from 'react';
import {
  bestNearbyOffer,
  bestOffer,
  locateOffers,
  nearestOffer,
  sortByDistance,
  sortByPrice,
} from '@neven/domain/offers';
import { useSelector } from 'react-redux';
import { getOffers } from '../../api/medicines';
import { useAnswer } from '../../hooks/useAnswer';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';
import { usePollingWhileShown } from '../../hooks/usePollingWhileShown';
import { selectPosition } from '../../redux/slices/locationSlice';

/** A pack's offers in the order of `sort`, with the highlighted ones first. `rows` is null until they are known. */
export const useOffers = (packId, sort) => {
  const position = useSelector(selectPosition);
  const answer = useAnswer(getOffers, packId, {
    skip: !packId,
    ...usePollingWhileShown(),
  });
  const directory = usePharmacyDirectory();
  const { byId, retry: refreshDirectory } = directory;
  const offers = directory.value && answer.value;

  const located = useMemo(
    () => offers && locateOffers(offers, byId, position),
    [offers, byId, position],
  );

  // A shop may be newer than our copy of the directory.
  const unknownPharmacyId = located?.find(
    ({ pharmacy }) => !pharmacy,
  )?.pharmacyId;
  useEffect(() => {
    if (unknownPharmacyId) {
      refreshDirectory();
    }
  }, [unknownPharmacyId, refreshDirectory]);

  const highlights = useMemo(
    () =>
      located && {
        best: bestOffer(located),
        bestNearby: bestNearbyOffer(located),
        nearest: nearestOffer(located),
      },
    [located],
  );

  const rows = useMemo(() => {
    if (!located) {
      return null;
    }
    const { best, bestNearby, nearest } = highlights;
    return sort === 'distance'
      ? sortByDistance(located, position)
      : [
          ...new Set([best, bestNearby, nearest, ...sortByPrice(located)]),
        ].filter(Boolean);
  }, [located, highlights, sort, position]);

  return { answer, directory, rows, highlights };
};
