import { useMemo } from 'react';
import { shortlistSwaps, suggestSwaps } from '@neven/domain/basket/swaps';
import { getAlternatives, getOffers, getPacks } from '../../../api/medicines';
import { useAnswers } from '../../../hooks/useAnswers';

const MOST_ALTERNATIVES = 4;

const isSettled = ({ answers }) =>
  answers.every(({ value, problem }) => value || problem);

/** Cheaper pack sizes and true alternatives for a solved list, as they become known. */
export const useSwaps = (items, solution) => {
  const alternatives = useAnswers(
    getAlternatives,
    items.map(({ product }) => product.id),
  );
  const products = useMemo(
    () =>
      items.flatMap((item, at) =>
        [
          item.product,
          ...(alternatives.values[at] ?? [])
            .filter(({ lowestPriceMinor }) => lowestPriceMinor !== null)
            .slice(0, MOST_ALTERNATIVES),
        ].map(product => ({ item, product })),
      ),
    [items, alternatives.values],
  );
  const packs = useAnswers(
    getPacks,
    products.map(({ product }) => product.id),
  );

  const isReady = isSettled(alternatives) && isSettled(packs);
  const shortlist = useMemo(() => {
    const optionsOf = wanted =>
      products.flatMap(({ item, product }, at) =>
        item === wanted
          ? (packs.values[at] ?? []).map(pack => ({ product, pack }))
          : [],
      );
    return isReady ? shortlistSwaps(solution, items, optionsOf) : [];
  }, [isReady, solution, items, products, packs.values]);
  const offers = useAnswers(
    getOffers,
    shortlist.map(({ pack }) => pack.id),
  );

  const suggestions = useMemo(
    () =>
      suggestSwaps(
        solution,
        items,
        shortlist.map((swap, at) => ({
          ...swap,
          offers: offers.values[at] ?? [],
        })),
      ),
    [solution, items, shortlist, offers.values],
  );
  // A saving between prices of different days is not one to promise.
  return offers.answers.some(({ offlineSince }) => offlineSince)
    ? []
    : suggestions;
};
