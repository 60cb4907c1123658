const EARTH_RADIUS_METRES = 6371008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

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
