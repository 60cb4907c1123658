import { z } from 'zod';
import { parseDay, parseMonth, writeDate } from '../text/dates.js';
import { parseDecimal } from '../text/decimal.js';
import { squeezeSpaces } from '../text/fold.js';

export const LEAD_DAYS = [7, 30, 60];
export const MOST_QUANTITY = 9999;

const problem = field => `cabinet.errors.${field}`;

const label = z
  .string()
  .overwrite(squeezeSpaces)
  .min(1, problem('label'))
  .max(80, problem('label'));
const quantity = z
  .number(problem('number'))
  .positive(problem('quantity'))
  .max(MOST_QUANTITY, problem('quantity'));
const expiry = z
  .string(problem('month'))
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, problem('expiry'));
const note = z.string().trim().max(500, problem('note'));
const openedOn = z.iso.date(problem('day')).startsWith('20', problem('day'));
const daysOfUse = z
  .int(problem('daysOfUse'))
  .min(1, problem('daysOfUse'))
  .max(999, problem('daysOfUse'));

export const cabinetItemSchema = z.object({
  id: z.string().min(1),
  productId: z.string().nullable(),
  substanceKey: z.string().nullable(),
  label,
  quantity,
  unit: z.string().min(1),
  expiry,
  note,
  remind: z.boolean(),
  leadDays: z.literal(LEAD_DAYS),
  opened: z.object({ on: openedOn, daysOfUse }).nullable(),
  memberId: z.string().nullable(),
  notificationId: z.string().nullable(),
  // See `planReminders`.
  reminder: z
    .object({
      basis: z.string(),
      day: z.iso.date(),
      time: z.number().nullable(),
      isDelivered: z.boolean(),
    })
    .nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** What a scanned pack turned out to be. Its id is the barcode. */
export const scannedPackSchema = cabinetItemSchema.pick({
  id: true,
  productId: true,
  substanceKey: true,
  label: true,
  quantity: true,
  unit: true,
  updatedAt: true,
});

const typed = (parse, schema) => z.string().transform(parse).pipe(schema);

/** From the form's texts to an item's fields. */
export const itemFormSchema = today =>
  cabinetItemSchema
    .pick({
      productId: true,
      substanceKey: true,
      label: true,
      unit: true,
      note: true,
      remind: true,
      leadDays: true,
      memberId: true,
    })
    .extend({
      quantity: typed(parseDecimal, quantity),
      expiry: typed(parseMonth, expiry),
      opened: z
        .discriminatedUnion('isOpened', [
          z.object({ isOpened: z.literal(false) }),
          z.object({
            isOpened: z.literal(true),
            on: typed(
              parseDay,
              openedOn.refine(day => day <= today, problem('future')),
            ),
            daysOfUse: typed(parseDecimal, daysOfUse),
          }),
        ])
        .transform(({ isOpened, ...opened }) => (isOpened ? opened : null)),
    });

/** The form's first values, for an item or for what is known of a new one. */
export const formValuesOf = (item, today, writeNumber) => ({
  productId: item.productId ?? null,
  substanceKey: item.substanceKey ?? null,
  label: item.label ?? '',
  quantity: writeNumber(item.quantity ?? 1),
  unit: item.unit ?? 'piece',
  expiry: writeDate(item.expiry ?? ''),
  note: item.note ?? '',
  remind: item.remind ?? true,
  leadDays: item.leadDays ?? 30,
  memberId: item.memberId ?? null,
  opened: {
    isOpened: Boolean(item.opened),
    on: writeDate(item.opened?.on ?? today),
    daysOfUse: String(item.opened?.daysOfUse ?? ''),
  },
});

/** 1.1 less 1 is 0.1, which binary fractions alone don't give. */
export const stepQuantity = (amount, step) =>
  Number((amount + step).toFixed(9));

export const hasSubstanceOf = (product, { productId, substanceKey }) =>
  productId === product.id ||
  (substanceKey !== null && substanceKey === product.substanceKey);
