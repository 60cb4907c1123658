import { z } from 'zod';

export const settlementSchema = z.object({
  ekatte: z.string().describe("The settlement's five-digit code"),
  name: z.string(),
  isTown: z.boolean().describe('A town, not a village'),
  municipality: z.string(),
  province: z.string(),
  lat: z.number(),
  lng: z.number(),
});
