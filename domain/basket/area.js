import { z } from 'zod';
import { metresBetween } from '../distance.js';
import { bestOffer, isObtainable } from '../offers.js';

export const DISTANCES_METRES = [1000, 3000, 5000, 10000, 25000];

export const townSchema = z.object({
  ekatte: z.string().nullable(),
  name: z.string(),
});

/** Where to look: within a distance of the phone, or in a town. */
export const areaSchema = z.union([
  z.object({ metres: z.int().positive() }),
  townSchema,
]);

/** No area is the whole country. An unplaced shop is in its town, and within no distance. */
export const isInArea = ({ pharmacy, metres }, area) => {
  if (!area) {
    return true;
  }
  if (area.metres) {
    return metres !== null && metres <= area.metres;
  }
  return pharmacy?.ekatte && area.ekatte
    ? pharmacy.ekatte === area.ekatte
    : pharmacy?.city === area.name;
};

/** The town of the nearest of `pharmacies`, as `{town, metres}`, or null. An unplaced shop counts for its town. */
export const townNear = (pharmacies, position) =>
  pharmacies.reduce((nearest, pharmacy) => {
    const metres = metresBetween(position, pharmacy);
    return nearest && nearest.metres <= metres
      ? nearest
      : { town: { ekatte: pharmacy.ekatte, name: pharmacy.city }, metres };
  }, null);

/** Of located offers, the nearest town where one can be had: `{town, metres, priceMinor}`, or null. */
export const nearestTownWith = (offers, position) => {
  const nearest = townNear(
    offers
      .filter(offer => offer.pharmacy && isObtainable(offer))
      .map(({ pharmacy }) => pharmacy),
    position,
  );
  return (
    nearest && {
      ...nearest,
      priceMinor: bestOffer(
        offers.filter(offer => isInArea(offer, nearest.town)),
      ).priceMinor,
    }
  );
};
