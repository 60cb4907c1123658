import { z } from 'zod';
import { answersTo, packSchema, productSchema } from '../records/catalogue.js';
import { foldText, squeezeSpaces } from '../text/fold.js';
import { areaSchema } from './area.js';

export const MOST_ITEMS = 30;
export const MOST_PACKS = 99;
const LONGEST_NAME = 40;

/** Enough of a product and its pack to name them with no connection. */
export const keptPackSchema = z.object({
  product: productSchema.pick({
    id: true,
    name: true,
    nameBg: true,
    form: true,
    formBg: true,
    strength: true,
  }),
  pack: packSchema.pick({
    id: true,
    size: true,
    unit: true,
    content: true,
    rxRequired: true,
  }),
});

export const shoppingListSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(LONGEST_NAME),
  area: areaSchema,
  items: keptPackSchema
    .extend({ quantity: z.int().min(1).max(MOST_PACKS) })
    .array()
    .max(MOST_ITEMS),
  updatedAt: z.iso.datetime(),
});

export const listFormSchema = takenNames =>
  z.object({
    name: z
      .string()
      .overwrite(squeezeSpaces)
      .min(1, 'lists.errors.empty')
      .max(LONGEST_NAME, 'lists.errors.long')
      .refine(
        name => !takenNames.map(foldText).includes(foldText(name)),
        'lists.errors.taken',
      ),
  });

export const findItem = (items, pack) =>
  items.find(item => answersTo(pack, item.pack.id));

export const hasRoomFor = (items, pack) =>
  items.length < MOST_ITEMS || Boolean(findItem(items, pack));

export const withoutItem = (items, packId) =>
  items.filter(({ pack }) => pack.id !== packId);

const replacing = (items, packId, item) =>
  items.map(other => (other.pack.id === packId ? item : other));

/** A pack is listed once, so one that is there already, even by a former id, takes the new quantity. */
export const withItem = (items, item) => {
  const listed = findItem(items, item.pack);
  return listed
    ? replacing(items, listed.pack.id, { ...listed, quantity: item.quantity })
    : [...items, item];
};

/** Puts `item` in a pack's place. If its own pack is listed too, the quantities add up. */
export const withSwap = (items, packId, item) => {
  const listed = findItem(withoutItem(items, packId), item.pack);
  return findItem(items, { id: packId })
    ? replacing(withoutItem(items, listed?.pack.id), packId, {
        ...(listed ?? item),
        quantity: item.quantity + (listed?.quantity ?? 0),
      })
    : items;
};
