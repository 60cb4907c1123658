import { useEffect, useMemo } from 'react';
import { isInArea, nearestTownWith } from '@neven/domain/basket/area';
import {
  bestNearbyOffer,
  bestOffer,
  locateOffers,
  NEARBY_METRES,
  nearestOffer,
  sortByDistance,
  sortByPrice,
} from '@neven/domain/offers';
import { useSelector } from 'react-redux';
import { getOffers } from '../../api/medicines';
import { useAnswer } from '../../hooks/useAnswer';
import { usePharmacyDirectory } from '../../hooks/usePharmacyDirectory';
import { usePharmacyFilter } from '../../hooks/usePharmacyFilter';
import { usePollingWhileShown } from '../../hooks/usePollingWhileShown';
import { selectPosition } from '../../redux/slices/locationSlice';

export const OFFER_FILTERS = ['openNow', 'nhifContract', 'greenRx'];

export const countLimits = ({ area, filters }) =>
  filters.length + (area ? 1 : 0);

/**
 * A pack's offers within a scope, in the order of `sort`, with the highlighted ones first. `rows` is null
 * until they are known. `located` are all of them, and `nearestTown` is set when none is near.
 */
export const useOffers = (packId, sort, { area, filters }) => {
  const passes = usePharmacyFilter(filters);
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

  const shown = useMemo(() => {
    if (!located) {
      return { rows: null };
    }
    const passing = located.filter(({ pharmacy }) => passes(pharmacy));
    const inScope = passing.filter(offer => isInArea(offer, area));
    const highlights = {
      best: bestOffer(inScope),
      bestNearby: bestNearbyOffer(inScope),
      nearest: nearestOffer(inScope),
    };
    const isNoneNear =
      position && !(area ? highlights.best : highlights.bestNearby);
    const nearestTown = isNoneNear && nearestTownWith(passing, position);
    return {
      highlights,
      // Unplaced shops of the user's own town are among the rows, unless a distance hides them.
      nearestTown:
        area || nearestTown?.metres > NEARBY_METRES ? nearestTown : null,
      rows:
        sort === 'distance'
          ? sortByDistance(inScope, position)
          : [
              ...new Set([
                ...Object.values(highlights),
                ...sortByPrice(inScope),
              ]),
            ].filter(Boolean),
    };
  }, [located, passes, area, sort, position]);

  return { answer, directory, located, ...shown };
};
