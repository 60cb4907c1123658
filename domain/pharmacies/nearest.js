import { createReach, metresBetween, metresToPharmacy } from '../distance.js';
import { isOpen } from './openStatus.js';

/** Nearest first. An unplaced shop goes where its town is, after that town's placed shops. */
export const sortPharmacies = (pharmacies, origin) => {
  const rows = pharmacies.map(pharmacy => ({
    pharmacy,
    metres: metresToPharmacy(origin, pharmacy),
  }));
  const reachOf = createReach(rows, origin);
  return rows
    .map(row => ({ pharmacy: row.pharmacy, reach: reachOf(row) }))
    .sort(
      (a, b) =>
        a.reach - b.reach || a.pharmacy.approximate - b.pharmacy.approximate,
    )
    .map(({ pharmacy }) => pharmacy);
};

/** The nearest placed pharmacy that is known to be open, or null. */
export const nearestOpen = (
  pharmacies,
  origin,
  now,
  withinMetres = Infinity,
) => {
  let nearest = null;
  let least = withinMetres;
  for (const pharmacy of pharmacies) {
    const metres = metresBetween(origin, pharmacy);
    if (metres < least && !pharmacy.approximate && isOpen(pharmacy, now)) {
      nearest = pharmacy;
      least = metres;
    }
  }
  return nearest;
};
