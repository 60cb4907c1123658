import { z } from 'zod';

const MOST_CHANGES = 1000;
const CLOCK_SLACK_MS = 5 * 60 * 1000;
const FIRST_EURO_MOMENT = Date.parse('2026-01-01T00:00:00+02:00');

/** A time far ahead is refused, as nothing sent later could replace what it dates. */
export const feedTime = z
  .string({ error: 'say when, such as 2027-01-07T09:30:00+02:00' })
  // An unescaped plus sign reaches us from a query string as a space.
  .transform(text => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'write a time with its zone, such as 2027-01-07T09:30:00+02:00',
    }),
  )
  .transform(text => new Date(text))
  .refine(time => time <= Date.now() + CLOCK_SLACK_MS, 'it is in the future')
  .refine(time => time >= FIRST_EURO_MOMENT, 'it is before 2026');

// Queries and messages are strict, so that a misspelt dry run is never taken for a real one.
export const shopsQuery = z.strictObject({
  dryRun: z.stringbool().default(false).describe('Answer, but change nothing'),
});

export const changesQuery = shopsQuery.extend({
  eik: z
    .string()
    .max(13)
    .optional()
    .describe('The company, if the key covers several'),
});

export const pricesQuery = changesQuery.extend({
  at: feedTime.describe('When the prices were exported'),
});

export const changesMessage = z.strictObject({
  at: feedTime.optional().describe('For the changes that give no time'),
  changes: z.array(z.unknown()).min(1).max(MOST_CHANGES),
});

const cell = z
  .union([z.string(), z.number()], { error: 'write a text or a number' })
  .nullish()
  .transform(value => String(value ?? '').trim())
  .refine(
    text => !text.includes('\0') && text.isWellFormed(),
    'it is not text',
  );

/** One change, with the fields of a price file's row. It is checked alone, so that a bad one costs no other. */
export const changeSchema = z.strictObject({
  ...Object.fromEntries(
    [
      'ekatte',
      'shop',
      'code',
      'name',
      'price',
      'promotion',
      'stock',
      'barcode',
      'nationalNumber',
    ].map(field => [field, cell]),
  ),
  at: feedTime.optional(),
});

const rows = z.array(
  z.object({
    line: z.int().describe("A file's line, or a change's place from 1"),
    cause: z.string(),
    code: z.string().optional(),
    name: z.string().optional(),
  }),
);

export const feedAnswerSchema = z.object({
  status: z.enum(['applied', 'held', 'ignored']),
  reason: z.string().nullable().describe('Why it was held or ignored'),
  dryRun: z.boolean(),
  counts: z.record(z.string(), z.int()),
  rejected: rows,
  unmatched: rows,
  heldPrices: rows,
  warnings: rows,
});
