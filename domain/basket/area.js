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

export const townOf = ({ ekatte, city }) => ({ ekatte, name: city });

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

/** Of located offers, the nearest town where one can be had: `{town, metres, priceMinor}`, or null. */
export const nearestTownWith = (offers, position) => {
  let nearest = null;
  for (const { pharmacy } of offers.filter(isObtainable)) {
    const metres = pharmacy ? metresBetween(position, pharmacy) : Infinity;
    if (metres < (nearest?.metres ?? Infinity)) {
      nearest = { town: townOf(pharmacy), metres };
    }
  }
  return (
    nearest && {
      ...nearest,
      priceMinor: bestOffer(
        offers.filter(offer => isInArea(offer, nearest.town)),
      ).priceMinor,
    }
  );
};
