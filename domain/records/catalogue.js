import { z } from 'zod';

export const STOCK_LEVELS = ['in_stock', 'low', 'out', 'unknown'];
export const MEASURED_UNITS = ['ml', 'g', 'dose'];
export const CONTAINER_UNITS = [
  'ampoule',
  'syringe',
  'pen',
  'vial',
  'bottle',
  'tube',
  'piece',
];
export const COUNTED_UNITS = [
  'tablet',
  'capsule',
  'lozenge',
  'sachet',
  'suppository',
  'pessary',
  'patch',
  ...CONTAINER_UNITS,
];

const cents = z.int().nonnegative();

const packSize = {
  size: z.number().positive(),
  unit: z.string(),
  content: z
    .object({ amount: z.number().positive(), unit: z.string() })
    .nullable()
    .describe('What each unit holds, such as 2 ml in an ampoule'),
};

const availability = {
  lowestPriceMinor: cents.nullable(),
  pharmacyCount: z.int().nonnegative().describe('Pharmacies not out of stock'),
};

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameBg: z.string().nullable(),
  substance: z.string(),
  substanceBg: z.string().nullable(),
  substanceKey: z
    .string()
    .nullable()
    .describe('Equal for the same ingredients; null when they are not known'),
  atcCode: z.string().nullable(),
  form: z.string(),
  formBg: z.string().nullable(),
  strength: z.string(),
  holder: z.string().nullable(),
  rxRequired: z.boolean().describe('False when some pack needs none'),
  registered: z.boolean(),
  inCatalogue: z.boolean(),
  ...availability,
  cheapestPack: z.object({ id: z.string(), ...packSize }).nullable(),
});

export const packSchema = z.object({
  id: z.string(),
  formerIds: z
    .array(z.string())
    .optional()
    .describe('Ids under which this pack was served before'),
  productId: z.string(),
  ...packSize,
  rxRequired: z.boolean(),
  nationalNumbers: z.array(z.string()),
  ceilingMinor: cents.nullable(),
  ceilingDate: z.iso.date().nullable(),
  reimbursement: z.object({ minMinor: cents, maxMinor: cents }).nullable(),
  ...availability,
});

/** The phone may have stored an id before its pack got another. */
export const answersTo = (pack, packId) =>
  pack?.id === packId || pack?.formerIds?.includes(packId);

export const packWithId = (packs, packId) =>
  packs.find(pack => answersTo(pack, packId));

export const offerSchema = z.object({
  packId: z.string(),
  pharmacyId: z.string(),
  priceMinor: cents,
  currency: z.string(),
  stock: z.enum(STOCK_LEVELS),
  updatedAt: z.iso.datetime(),
});
