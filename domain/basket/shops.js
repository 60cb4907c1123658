import { metresToPharmacy } from '../distance.js';
import { isConfirmed, isObtainable } from '../offers.js';
import { LACKING } from './bestPair.js';

// More than any two distances in the country, so that an unplaced shop loses ties.
const UNPLACED_EFFORT = 1e8;

/**
 * What each accepted pharmacy has of `items` (`{quantity, offers}`), by id. A shop reads as one
 * located offer for all that it has, so the rules for offers order shops too.
 * `accepts` is asked about `{pharmacy, metres}`.
 */
export const gatherShops = (items, { pharmaciesById, position, accepts }) => {
  const noOffers = items.map(() => null);
  const noCosts = items.map(() => LACKING);
  const shops = new Map();

  pharmaciesById.forEach((pharmacy, id) => {
    const metres = metresToPharmacy(position, pharmacy);
    if (accepts({ pharmacy, metres })) {
      shops.set(id, {
        pharmacy,
        metres,
        effort: pharmacy.approximate ? UNPLACED_EFFORT : (metres ?? 0),
        offers: noOffers.slice(),
        costs: noCosts.slice(),
        lackCount: items.length,
        priceMinor: 0,
        stock: 'in_stock',
      });
    }
  });

  items.forEach(({ quantity, offers }, at) => {
    for (const offer of offers) {
      const shop = shops.get(offer.pharmacyId);
      if (shop && isObtainable(offer)) {
        shop.offers[at] = offer;
        shop.costs[at] = offer.priceMinor * quantity;
        shop.priceMinor += offer.priceMinor * quantity;
        shop.lackCount--;
        if (!isConfirmed(offer)) {
          shop.stock = 'unknown';
        }
      }
    }
  });
  return shops;
};

/** A visit to a shop for the items whose index `isBought` accepts: its lines, their total, and what it lacks. */
export const stopAt = (shop, items, isBought = () => true) => {
  const wanted = items
    .map((item, at) => ({
      item,
      offer: shop.offers[at],
      costMinor: shop.costs[at],
    }))
    .filter((line, at) => isBought(at));
  const lines = wanted.filter(({ offer }) => offer);
  return {
    pharmacy: shop.pharmacy,
    metres: shop.metres,
    lines,
    lacking: wanted.filter(({ offer }) => !offer).map(({ item }) => item),
    totalMinor: lines.reduce((total, { costMinor }) => total + costMinor, 0),
  };
};
