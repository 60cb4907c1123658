import { convertValue } from '@neven/domain/lab/convert';
import { flagOf } from '@neven/domain/lab/flag';
import { readUnit } from '@neven/domain/lab/units';
import { fluidOf } from './fluids.js';
import { isPlausible } from './identify.js';
import { rangeTextOf } from './label.js';
import { readFlag } from './measures.js';
import { hasLimits, labelsRange, rangeWithoutDash } from './ranges.js';
import {
  unitMayBeLost,
  unitMayBeOffScale,
  unitMayLackItsI,
} from './unitChecks.js';

const SIGN_FLAGS = { '+': 'high', '>': 'high', '-': 'low', '<': 'low' };
const GROUPED = /(?<!\d)[1-9]\d{0,2}([.,])\d{3}(?!\d)/;

const isOutside = flag => flag === 'low' || flag === 'high';

const figuresOf = ({ value, low, high, range }) =>
  [value, low, high, ...range].filter(Boolean);

/** The separators that these rows print where they can only be decimal. */
export const decimalMarksIn = rows =>
  new Set(
    rows
      .flatMap(figuresOf)
      .flatMap(({ text }) => text.match(/\d+[.,]\d+/g) ?? [])
      .filter(number => !GROUPED.test(number))
      .map(number => number.replace(/\d/g, '')),
  );

const engineDoubts = ({ row }) =>
  row.isAskew || figuresOf(row).some(({ isDoubted }) => isDoubted);

const rowIsAmbiguous = ({ row, known }) =>
  row.rivals.some(
    ({ column }) => column?.isTitled || !row.value.column?.isTitled,
  ) ||
  row.value?.column?.isContested ||
  row.isAside ||
  row.isUnsettled ||
  known?.isAmbiguous;

/** Where no result is seen at all, the column of ranges is the only one left to take for them. */
const mayBeRange = ({ row: { value, range, isAmongRanges }, known }) =>
  known &&
  range.length === 0 &&
  ['bound', 'range'].includes(value?.kind) &&
  isAmongRanges;

const flagDisagrees = ({ row, measured, printsFlags }) => {
  const flag = flagOf(measured);
  // A typed Cyrillic Н may stand for H, or for `нисък` or `норма`.
  const printed = row.flag
    .filter(({ text }) => row.isScanned || text !== 'Н')
    .flatMap(({ text }) => readFlag(text) ?? SIGN_FLAGS[text] ?? []);
  if (flag === 'unknown') {
    return false;
  }
  if (printed.length === 0) {
    return row.isScanned && printsFlags && isOutside(flag);
  }
  return printed.some(sign =>
    sign === 'marked' ? !isOutside(flag) : sign !== flag,
  );
};

const isImplausible = ({
  known,
  measured: { value, unit, comparator, refLow },
}) =>
  known
    ? value !== null && !comparator && !isPlausible(known.marker, value, unit)
    : value < 0 && !(refLow < 0);

/** A urine row may stand under no heading, or one that was not read. */
const mayBeUrine = ({ row, known, measured }) =>
  known &&
  measured.value !== null &&
  (row.bordersUrine || fluidOf(row) === 'other');

/** `42 %` beside `0.36 - 0.48`, or `9.5 mg/dL` beside `2.1 - 2.6 mmol/L`. */
const rangeIsOnOtherScale = ({ row, known, measured: { unit, refHigh } }) =>
  known &&
  refHigh !== null &&
  (!isPlausible(known.marker, refHigh, unit) ||
    row.unit.some(
      ({ text }) => (convertValue(known.marker.code, 1, text, unit) ?? 1) !== 1,
    ));

/** Where a range's ends stand in two columns, one end alone may be all that was read. */
const rangeMayBeCut = ({ row: { low, high, line, rivals } }) =>
  Boolean(low) !== Boolean(high) &&
  (rivals.length > 0 ||
    line.pieces.some(
      ({ kind, text, x0 }) =>
        kind === 'text' && x0 > line.x0 && /^\d(?!\d?:)/.test(text),
    ));

const rangeIsBackwards = ({ measured: { refLow, refHigh } }) =>
  refLow !== null && refHigh !== null && refLow > refHigh;

/** `1,250` may be over a thousand, unless the report's other numbers show a decimal comma. */
const mayBeThousands = ({ row, decimalMarks }) =>
  figuresOf(row).some(({ text }) => {
    const mark = GROUPED.exec(text)?.[1];
    return (
      mark && !decimalMarks.has(mark) && (mark === ',' || decimalMarks.has(','))
    );
  });

/** What a lost decimal point leaves behind: `059`, or `54` beside `3.3 - 6.1`. */
const pointMayBeLost = ({ row, measured }) => {
  const { value, refHigh, decimals } = measured;
  const texts = [row.value, ...row.range].map(piece => piece?.text ?? '');
  return (
    texts.some(text => /(?<![\d.,])0\d/.test(text)) ||
    (row.flag.length === 0 &&
      decimals.value === 0 &&
      decimals.refHigh > 0 &&
      value > 3 * refHigh)
  );
};

const partIsUnread = ({ row, measured }) =>
  (measured.value === null && row.value?.kind !== 'word') ||
  (measured.value !== null &&
    measured.refText !== null &&
    !(labelsRange(measured.refText) && hasLimits(measured.refText))) ||
  (measured.unit !== '' && !readUnit(measured.unit));

/** The row's own name may have gone unread, or a page's `Стр. 2` have been read as `Crp. 2`. */
const nameMayBeWrong = ({ row, known }) =>
  known &&
  (row.isNameBorrowed ||
    (row.value.isInline &&
      row.unit.length + row.range.length === 0 &&
      !row.isBetweenResults));

/** A 1 may be read as an arrow, which leaves the rest of its number. */
const rangeHoldsArrow = ({ row }) =>
  row.range.some(({ text }) => /[↑↓].*\d/.test(text));

const rangeLostItsDash = ({ row }) =>
  rangeWithoutDash(rangeTextOf(row)) !== null;

const ALWAYS = [
  rowIsAmbiguous,
  flagDisagrees,
  isImplausible,
  mayBeUrine,
  rangeIsOnOtherScale,
  rangeMayBeCut,
  rangeIsBackwards,
  mayBeThousands,
  mayBeRange,
];
const WHEN_SCANNED = [
  engineDoubts,
  pointMayBeLost,
  partIsUnread,
  nameMayBeWrong,
  rangeHoldsArrow,
  rangeLostItsDash,
  unitMayBeLost,
  unitMayBeOffScale,
  unitMayLackItsI,
];

/** Whether the user should compare a row with the page. No check ever changes a number. */
export const needsCheck = reading =>
  [...ALWAYS, ...(reading.row.isScanned ? WHEN_SCANNED : [])].some(check =>
    check(reading),
  );
