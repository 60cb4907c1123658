import { byPrice, nearestOffer } from '../offers.js';
import { bestPair, LACKING } from './bestPair.js';
import { gatherShops, stopAt } from './shops.js';

export const MOST_LISTED = 5;

/** The first few in an order, without sorting thousands. */
const firstFew = (shops, compare) => {
  const few = [];
  for (const shop of shops) {
    if (few.length < MOST_LISTED || compare(shop, few[MOST_LISTED - 1]) < 0) {
      few.push(shop);
      few.sort(compare).splice(MOST_LISTED);
    }
  }
  return few;
};

const byFewestLacking = (a, b) => a.lackCount - b.lackCount || byPrice(a, b);

const splitOver = (pair, items, oneStop) => {
  const [near, far] = [...pair].sort((a, b) => a.effort - b.effort);
  const isCheaperFar = at => far.costs[at] < near.costs[at];
  const stops = [
    stopAt(near, items, at => !isCheaperFar(at)),
    stopAt(far, items, isCheaperFar),
  ];
  const totalMinor = stops[0].totalMinor + stops[1].totalMinor;
  return {
    stops,
    totalMinor,
    savingMinor: oneStop ? oneStop.priceMinor - totalMinor : null,
  };
};

/**
 * Where to buy `items`, with the arguments of `gatherShops`.
 * - `cheapest` and `nearest` have everything. `incomplete` lack something, and never compete with them.
 * - `split` is null unless two stops cost less than any one. Its saving is null when no one stop would do.
 */
export const solveBasket = (items, surroundings) => {
  const shopsById = gatherShops(items, surroundings);
  const shops = [...shopsById.values()].filter(
    ({ lackCount }) => lackCount < items.length,
  );
  const complete = shops.filter(({ lackCount }) => lackCount === 0);
  const incomplete = shops.filter(({ lackCount }) => lackCount > 0);
  const cheapest = firstFew(complete, byPrice);
  const nearest = nearestOffer(complete);
  const pair = bestPair(shops, cheapest[0]?.priceMinor ?? LACKING);
  const toStop = shop => stopAt(shop, items);

  return {
    shopsById,
    cheapest: cheapest.map(toStop),
    nearest: nearest && toStop(nearest),
    split: pair && splitOver(pair, items, cheapest[0]),
    incomplete: firstFew(incomplete, byFewestLacking).map(toStop),
  };
};

/** Every stop that a solution shows. */
export const stopsOf = ({ cheapest, nearest, split, incomplete }) =>
  [...cheapest, nearest, ...(split?.stops ?? []), ...incomplete].filter(
    Boolean,
  );

/** What `items` cost at one pharmacy. */
export const quoteAt = (pharmacy, items) =>
  stopAt(
    gatherShops(items, {
      pharmaciesById: new Map([[pharmacy.id, pharmacy]]),
      accepts: () => true,
    }).get(pharmacy.id),
    items,
  );
