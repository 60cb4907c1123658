import { z } from 'zod';
import { MOST_PAGES } from '../lab/limits.js';

export const FLAGS = ['low', 'normal', 'high', 'unknown'];
export const COMPARATORS = ['<', '<=', '>', '>='];
export const ANALYSIS_LANGUAGES = ['bg', 'en'];

/** The code of every row that is kept as printed because no marker fits it. */
export const UNKNOWN_CODE = 'unknown';

export const LONGEST_TEXT = 200;
const printed = z.string().max(LONGEST_TEXT);
const digits = z.int().nonnegative();

export const analysedMarkerSchema = z.object({
  code: z.string(),
  name: printed,
  value: z.number().nullable().describe('Null when the result is a word'),
  valueText: printed.nullable().describe('A result that is not a number'),
  comparator: z.enum(COMPARATORS).nullable(),
  unit: printed.describe('Empty when none is printed'),
  refLow: z.number().nullable(),
  refHigh: z.number().nullable(),
  refText: printed
    .nullable()
    .describe('A printed range from which no limits could be chosen'),
  decimals: z
    .object({ value: digits, refLow: digits, refHigh: digits })
    .describe('How many digits each number has after its separator'),
  flag: z.enum(FLAGS),
  explanation: z.string(),
  needsCheck: z.boolean().describe('The user should compare it with the page'),
  page: z.int().min(1).max(MOST_PAGES),
});

export const analysisSchema = z.object({
  testDate: z.iso.date().nullable().describe('When the sample was taken'),
  markers: z.array(analysedMarkerSchema),
});
