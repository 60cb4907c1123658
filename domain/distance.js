const EARTH_RADIUS_METRES = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const FARTHEST = Number.MAX_SAFE_INTEGER;

/** Great-circle distance between two `{lat, lng}` points. */
export const metresBetween = (from, to) => {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

/** Null without a position, and for a shop known only by its settlement. */
export const metresToPharmacy = (position, pharmacy) =>
  position && pharmacy && !pharmacy.approximate
    ? metresBetween(position, pharmacy)
    : null;

const townOf = ({ ekatte, city }) => ekatte ?? city;

/**
 * Gives the distance to sort each `{pharmacy, metres}` row by. An unplaced shop counts as being
 * as far as its town's centre, or as that town's farthest placed shop.
 */
export const createReach = (rows, position) => {
  const farthestInTown = new Map();
  for (const { pharmacy, metres } of rows) {
    if (metres !== null) {
      const town = townOf(pharmacy);
      farthestInTown.set(town, Math.max(metres, farthestInTown.get(town) ?? 0));
    }
  }
  return ({ pharmacy, metres }) =>
    pharmacy
      ? (metres ??
        Math.max(
          metresBetween(position, pharmacy),
          farthestInTown.get(townOf(pharmacy)) ?? 0,
        ))
      : FARTHEST;
};
