import { useEffect, useMemo } from 'react';
import { isInArea } from '@neven/domain/basket/area';
import { solveBasket, stopsOf } from '@neven/domain/basket/solve';
import { useDispatch, useSelector } from 'react-redux';
import { usePharmacyFilter } from '../../../hooks/usePharmacyFilter';
import { selectPosition } from '../../../redux/slices/locationSlice';
import { keepComparison } from '../../../redux/slices/shoppingListsSlice';
import { useListPrices } from '../useListPrices';

/** What `useListPrices` gives, and the list's `solution`. That is null while it `needsPlace` or prices. */
export const useComparison = (list, filters) => {
  const dispatch = useDispatch();
  const position = useSelector(selectPosition);
  const passes = usePharmacyFilter(filters);
  const { prices, isKept, answers } = useListPrices(list);
  const { id, area } = list;
  const needsPlace = Boolean(area.metres) && !position;

  const solution = useMemo(
    () =>
      prices && !needsPlace
        ? solveBasket(prices.items, {
            pharmaciesById: prices.pharmaciesById,
            position,
            accepts: shop => isInArea(shop, area) && passes(shop.pharmacy),
          })
        : null,
    [prices, needsPlace, position, area, passes],
  );

  const isLive = answers.every(
    ({ offlineSince, isFetching }) => !offlineSince && !isFetching,
  );
  useEffect(() => {
    if (isLive && solution && stopsOf(solution).length > 0) {
      // Like the cache, this is a convenience, and its failure is not worth a message.
      dispatch(keepComparison(id, prices.items, solution, Date.now())).catch(
        () => {},
      );
    }
  }, [dispatch, id, isLive, prices, solution]);

  return { solution, needsPlace, isKept, answers };
};
