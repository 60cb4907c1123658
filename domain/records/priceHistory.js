import { z } from 'zod';

export const HISTORY_DAYS = 90;

/** A pack's price on one day, among the pharmacies that were not out of stock. */
export const pricePointSchema = z.object({
  date: z.iso.date().describe('The day in Sofia'),
  lowestMinor: z.int().nonnegative(),
  medianMinor: z.int().nonnegative(),
});
