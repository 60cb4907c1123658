import { groupBy } from '../collections.js';
import { weightedMedian } from './median.js';

export const MEDIAN_FACTOR = 3;
// Of two prices far apart, with no ceiling to vouch for either, nothing tells which is wrong.
const FEWEST_OFFERS_WITHOUT_CEILING = 3;
// Between as many chains on either side, those with more shops decide.
const VOTE_OF_A_SHOP = 1e-6;

const countOffers = points => points.reduce((sum, { count }) => sum + count, 0);

const pricePointsOf = ({ chain, shopCount, lowest, median, highest }) =>
  [
    { chain, value: lowest, count: 1 },
    { chain, value: highest, count: 1 },
    { chain, value: median, count: shopCount - 2 },
  ].slice(0, shopCount);

/** Each chain has one vote, so that a large chain's mistake can't outvote everyone else. */
const medianOfChains = points =>
  weightedMedian(
    [...groupBy(points, ({ chain }) => chain).values()].flatMap(own => {
      const vote = 1 / countOffers(own) + VOTE_OF_A_SHOP;
      return own.map(({ value, count }) => ({ value, weight: count * vote }));
    }),
  );

export const mostLegalPrice = ceilingMinor =>
  ceilingMinor ? Math.floor((ceilingMinor * 11) / 10) : Infinity;

/**
 * The prices that are believed for a pack: from a third of its median to three times it, and at
 * most 10% over its ceiling. `listings` are `{chain, shopCount, lowest, median, highest}`.
 */
export const boundsOf = (listings, ceilingMinor) => {
  const mostLegal = mostLegalPrice(ceilingMinor);
  const points = listings.flatMap(pricePointsOf);
  const legal = points.filter(({ value }) => value <= mostLegal);
  const medianMinor =
    countOffers(legal) >= (ceilingMinor ? 1 : FEWEST_OFFERS_WITHOUT_CEILING)
      ? Math.round(medianOfChains(legal))
      : null;
  const least = Math.ceil(medianMinor / MEDIAN_FACTOR);
  const most = Math.min(mostLegal, (medianMinor ?? Infinity) * MEDIAN_FACTOR);
  return {
    medianMinor,
    least,
    most,
    hasOutliers: points.some(({ value }) => value < least || value > most),
  };
};
