import { z } from 'zod';

const day = z.iso.date().nullable();

export const aboutSchema = z.object({
  operator: z
    .object({
      name: z.string(),
      eik: z.string(),
      address: z.string(),
      email: z.string(),
    })
    .nullable(),
  isDemo: z.boolean(),
  sourceDates: z
    .object({ bda: day, ncpr: day, prices: day, pharmacies: day })
    .describe('Null for a source that has not been imported'),
});
