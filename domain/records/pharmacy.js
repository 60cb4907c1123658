import { z } from 'zod';

const clockTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const pharmacySchema = z.object({
  id: z.string(),
  name: z.string(),
  chain: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean().describe("The position is only the settlement's"),
  address: z.string(),
  city: z.string(),
  ekatte: z.string().nullable().describe("The settlement's code"),
  phone: z.string().nullable(),
  hours: z.array(
    z.object({ day: z.int().min(0).max(6), open: clockTime, close: clockTime }),
  ),
  is24h: z.boolean(),
  nhifContract: z.boolean().nullable(),
  greenRx: z.boolean().nullable(),
  updatedAt: z.iso.datetime(),
});
