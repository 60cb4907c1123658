import { z } from 'zod';
import { bestOffer, isConfirmed } from '../offers.js';
import { isInArea, townSchema } from './area.js';
import { keptPackSchema } from './lists.js';

// Each watch loads its pack's offers whenever the app opens.
export const MOST_WATCHES = 20;

const sightingSchema = z.object({
  priceMinor: z.int().nonnegative().nullable(),
  isConfirmed: z.boolean(),
});

/** Its id is the pack's. News is the difference between what the user has `seen` and the `latest` check. */
export const watchSchema = keptPackSchema.extend({
  id: z.string().min(1),
  town: townSchema.nullable(),
  seen: sightingSchema,
  latest: sightingSchema,
  updatedAt: z.iso.datetime(),
});

/** The best price among located offers in a town, or in the country, and whether any stock is confirmed. */
export const sightingOf = (offers, town) => {
  const near = offers.filter(offer => isInArea(offer, town));
  return {
    priceMinor: bestOffer(near)?.priceMinor ?? null,
    isConfirmed: near.some(isConfirmed),
  };
};

/** `cheaper`, `back` (in stock), `offered` (again, but with unconfirmed stock) or null. */
export const newsOf = ({ seen, latest }) => {
  if (latest.priceMinor === null) {
    return null;
  }
  if (seen.priceMinor !== null && latest.priceMinor < seen.priceMinor) {
    return 'cheaper';
  }
  if (latest.isConfirmed && !seen.isConfirmed) {
    return 'back';
  }
  return seen.priceMinor === null ? 'offered' : null;
};

/** A pack that goes is noted as gone, so that its return is news. A rise is not, so a fall back is no news. */
export const afterCheck = (watch, latest) => ({
  ...watch,
  latest,
  seen: {
    priceMinor: latest.priceMinor === null ? null : watch.seen.priceMinor,
    isConfirmed: latest.isConfirmed && watch.seen.isConfirmed,
  },
});

/** Whether a check found something that the one before it had not. */
export const bringsNews = (before, after) =>
  newsOf(after) !== null &&
  newsOf({ seen: before.latest, latest: after.latest }) !== null;
