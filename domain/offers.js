import { createReach, metresToPharmacy } from './distance.js';

export const NEARBY_METRES = 5000;
export const OFFER_MAX_AGE_DAYS = 14;
const DAY_MS = 24 * 60 * 60 * 1000;

const daysOld = (offer, now) => (now - Date.parse(offer.updatedAt)) / DAY_MS;

export const isStale = (offer, now) => daysOld(offer, now) > 1;
export const isObtainable = offer => offer.stock !== 'out';
export const isConfirmed = offer =>
  offer.stock === 'in_stock' || offer.stock === 'low';

/**
 * Kept offers without those that a server would have stopped serving: the same array if that is
 * none, and null if it is all, since no offers would say that nobody sells the pack.
 */
export const unexpiredOffers = (offers, now) => {
  const left = offers.filter(
    offer => daysOld(offer, now) <= OFFER_MAX_AGE_DAYS,
  );
  if (left.length === offers.length) {
    return offers;
  }
  return left.length > 0 ? left : null;
};

/** Adds `pharmacy` (null if not in the Map) and `metres`, which the rules below read. */
export const locateOffers = (offers, pharmaciesById, position) =>
  offers.map(offer => {
    const pharmacy = pharmaciesById.get(offer.pharmacyId) ?? null;
    return { ...offer, pharmacy, metres: metresToPharmacy(position, pharmacy) };
  });

const isUnplaced = offer => offer.pharmacy?.approximate ?? true;

export const byPrice = (a, b) =>
  a.priceMinor - b.priceMinor ||
  isUnplaced(a) - isUnplaced(b) ||
  (a.metres ?? 0) - (b.metres ?? 0) ||
  isConfirmed(b) - isConfirmed(a);
const byDistance = (a, b) => a.metres - b.metres || byPrice(a, b);
const obtainableFirst = (a, b) => isObtainable(b) - isObtainable(a);

const least = (offers, compare) =>
  offers.reduce(
    (best, offer) => (best && compare(best, offer) <= 0 ? best : offer),
    null,
  );

export const bestOffer = offers => least(offers.filter(isObtainable), byPrice);

export const bestNearbyOffer = offers =>
  bestOffer(
    offers.filter(({ metres }) => metres !== null && metres <= NEARBY_METRES),
  );

/** Unconfirmed stock counts only when no placed pharmacy confirms any. */
export const nearestOffer = offers => {
  const placed = offers.filter(offer => offer.metres !== null);
  return (
    least(placed.filter(isConfirmed), byDistance) ??
    least(placed.filter(isObtainable), byDistance)
  );
};

export const sortByPrice = offers =>
  [...offers].sort((a, b) => obtainableFirst(a, b) || byPrice(a, b));

/** An unplaced shop goes where its town is, after that town's placed shops. */
export const sortByDistance = (offers, position) => {
  const reachOf = createReach(offers, position);
  return offers
    .map(offer => ({ offer, reach: reachOf(offer) }))
    .sort(
      (a, b) =>
        obtainableFirst(a.offer, b.offer) ||
        a.reach - b.reach ||
        isUnplaced(a.offer) - isUnplaced(b.offer) ||
        byPrice(a.offer, b.offer),
    )
    .map(({ offer }) => offer);
};
