import { byPrice, isObtainable } from '../offers.js';
import { CONTAINER_UNITS } from '../records/catalogue.js';
import { LACKING } from './bestPair.js';
import { findItem, MOST_PACKS } from './lists.js';

const SWAP_KINDS = ['size', 'alternative'];
const MOST_OF_A_KIND = 2;
const MOST_PRICED = 12;

// Two containers hold the same only if the register says what each holds.
const hasSameUnits = (a, b) =>
  a.unit === b.unit &&
  a.content?.unit === b.content?.unit &&
  a.content?.amount === b.content?.amount &&
  (a.content !== null || !CONTAINER_UNITS.includes(a.unit));

/** How many of `other` hold exactly as much as an item, or null if no whole number does. */
const packsForSameAmount = ({ pack, quantity }, other) => {
  const count = Number(((pack.size * quantity) / other.size).toFixed(6));
  return hasSameUnits(pack, other) && Number.isInteger(count) ? count : null;
};

/** Of `{product, pack}` options, those that could stand in for `items[at]`, each with its `quantity`. */
export const swapsFor = (items, at, options) =>
  options
    .map(option => ({
      ...option,
      quantity: packsForSameAmount(items[at], option.pack),
    }))
    .filter(
      ({ pack, quantity }) =>
        quantity &&
        quantity + (findItem(items, pack)?.quantity ?? 0) <= MOST_PACKS &&
        pack.id !== items[at].pack.id &&
        pack.lowestPriceMinor !== null &&
        (items[at].pack.rxRequired || !pack.rxRequired),
    )
    .sort(
      (a, b) =>
        a.pack.lowestPriceMinor * a.quantity -
        b.pack.lowestPriceMinor * b.quantity,
    );

const costNow = ({ shopsById, cheapest }, at) =>
  cheapest[0]?.lines[at].costMinor ??
  [...shopsById.values()].reduce(
    (least, { costs }) => Math.min(least, costs[at]),
    LACKING,
  );

/**
 * The few swaps whose offers are worth loading, judged by their lowest price in the country. Each has
 * its item's index `at`, and a `kind`: `size` or `alternative`. `optionsOf` gives an item's options.
 */
export const shortlistSwaps = (solution, items, optionsOf) =>
  items
    .flatMap((item, at) => {
      const cost = costNow(solution, at);
      const swaps = swapsFor(items, at, optionsOf(item))
        .map(swap => ({
          ...swap,
          at,
          kind: swap.product.id === item.product.id ? 'size' : 'alternative',
          hope: cost - swap.pack.lowestPriceMinor * swap.quantity,
        }))
        .filter(({ hope }) => hope > 0 && cost < LACKING);
      return SWAP_KINDS.flatMap(kind =>
        swaps.filter(swap => swap.kind === kind).slice(0, MOST_OF_A_KIND),
      );
    })
    .sort((a, b) => b.hope - a.hope)
    .slice(0, MOST_PRICED);

/**
 * Which of `swaps` (`{quantity, offers}`) for the item `at` lowers the cheapest one-stop total most:
 * `{swap, pharmacy, offer, savingMinor}`, or null. Where no shop has everything, the item is priced alone.
 */
export const bestSwap = ({ shopsById, cheapest }, at, swaps) => {
  const restAt = ({ offers, costs, lackCount, priceMinor }) => {
    if (cheapest.length === 0) {
      return 0;
    }
    if (lackCount === 0) {
      return priceMinor - costs[at];
    }
    return lackCount === 1 && !offers[at] ? priceMinor : Infinity;
  };

  let before = Infinity;
  shopsById.forEach(shop => {
    if (shop.offers[at]) {
      before = Math.min(before, restAt(shop) + shop.costs[at]);
    }
  });

  let best = null;
  for (const swap of swaps) {
    for (const offer of swap.offers.filter(isObtainable)) {
      const shop = shopsById.get(offer.pharmacyId);
      const after = shop && {
        swap,
        offer,
        pharmacy: shop.pharmacy,
        metres: shop.metres,
        priceMinor: restAt(shop) + offer.priceMinor * swap.quantity,
      };
      if (after?.priceMinor < before && (!best || byPrice(after, best) < 0)) {
        best = after;
      }
    }
  }
  return best && before < Infinity
    ? { ...best, savingMinor: before - best.priceMinor }
    : null;
};

/** Each item's best swap of each kind, from a shortlist with its `offers`. The largest saving is first. */
export const suggestSwaps = (solution, items, shortlist) =>
  items
    .flatMap((item, at) =>
      SWAP_KINDS.map(kind => {
        const swaps = shortlist.filter(
          swap => swap.at === at && swap.kind === kind,
        );
        const best = swaps.length > 0 && bestSwap(solution, at, swaps);
        return best && { ...best, item };
      }),
    )
    .filter(Boolean)
    .sort((a, b) => b.savingMinor - a.savingMinor);
