import { z } from 'zod';

/** The app and its one subscription, under the same ids in both stores. */
export const APP_ID = 'bg.neven.app';
export const SUBSCRIPTION_ID = 'bg.neven.app.lab.monthly';

export const receiptSchema = z.object({
  store: z.string().max(20).describe('apple or google'),
  receipt: z
    .string()
    .min(1)
    .max(20000)
    .describe("Apple's signed transaction, or Google's purchase token"),
});

export const entitlementSchema = z.object({
  active: z.boolean(),
  trial: z.boolean(),
  expiresAt: z.iso.datetime(),
  productId: z.string(),
  pass: z.string().nullable(),
});

export const isEntitled = (entitlement, now) =>
  Boolean(entitlement?.active) && Date.parse(entitlement.expiresAt) > now;
