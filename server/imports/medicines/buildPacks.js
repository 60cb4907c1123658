import { commonest, distinct, groupBy } from '../../collections.js';
import { injectedVolumeOf, pieceUnitOf } from '../../medicines/forms.js';

const UNIT_BY_CONTAINER = [
  [/sachet|stick/i, 'sachet'],
  [/amp(oule|ule)?/i, 'ampoule'],
  [/\bpens?\b/i, 'pen'],
  [/^\W*(pre.?filled )?(glass )?s[yi]ringe|filled s[yi]ringe/i, 'syringe'],
  [/vial/i, 'vial'],
  [/bottle/i, 'bottle'],
  [/tube/i, 'tube'],
];

const containerUnitOf = ({ container, form }) =>
  UNIT_BY_CONTAINER.find(([pattern]) =>
    pattern.test(`${container} ${form}`),
  )?.[1] ?? 'piece';

/** How many units a row's pack has, and what each holds. */
const measure = entry => {
  const pieceUnit = pieceUnitOf(entry.form);
  const unit = pieceUnit ?? containerUnitOf(entry);
  if (
    unit === 'tube' &&
    !entry.content &&
    entry.count >= 10 &&
    /gel|cream|ointment/i.test(entry.form)
  ) {
    // BDA sometimes has a tube's grams in the count column.
    return {
      entry,
      unit,
      count: 1,
      content: { amount: entry.count, unit: 'g' },
    };
  }
  if (entry.count >= 60 && /spray|pressurised/i.test(entry.form)) {
    // NCPR sometimes has a spray's doses there.
    return {
      entry,
      unit,
      count: 1,
      content: entry.content ?? { amount: entry.count, unit: 'dose' },
    };
  }
  const volume = injectedVolumeOf(entry);
  const content = entry.content ?? (volume && { amount: volume, unit: 'ml' });
  // A tablet's or a powder sachet's weight is mostly filler, and no part of the pack's size.
  const isWeighedFiller =
    pieceUnit ||
    (unit === 'sachet' &&
      entry.count > 1 &&
      /powder|granule/i.test(entry.form));
  return {
    entry,
    unit,
    count: entry.count ?? (entry.content && 1),
    content: isWeighedFiller ? null : content,
  };
};

// The registers disagree on whether a bottle holds grams or millilitres.
const sizeKey = ({ count, content }) =>
  content
    ? `${count}x${content.amount}${content.unit === 'dose' ? 'd' : ''}`
    : `${count}`;

/** A row that omits the content takes it from the product's other rows, where they agree. */
const completeContent = (row, rows) => {
  const weighed =
    !row.content &&
    row.count >= 10 &&
    /spray|gel|cream|ointment/i.test(row.entry.form) &&
    rows.find(
      other => other.count === 1 && other.content?.amount === row.count,
    );
  if (weighed) {
    return { ...weighed, entry: row.entry };
  }
  const alike = rows.filter(
    other => other.content && other.count === row.count,
  );
  return !row.content && distinct(alike.map(sizeKey)).length === 1
    ? { ...row, content: alike[0].content }
    : row;
};

const describePack = (rows, paidByNationalNumber) => {
  const [{ count, content }] = rows;
  const priced = rows
    .map(({ entry }) => entry)
    .filter(entry => entry.nationalNumber);
  const [dearest] = [...priced].sort((a, b) => b.amountMinor - a.amountMinor);
  const nationalNumbers = distinct(
    priced.map(entry => entry.nationalNumber),
  ).sort((a, b) => a - b);
  const paid = nationalNumbers
    .flatMap(number => paidByNationalNumber.get(number) ?? [])
    .map(entry => entry.amountMinor);
  const authorised = rows
    .map(({ entry }) => entry)
    .filter(entry => !entry.nationalNumber);
  const unit =
    commonest(
      rows
        .map(row => row.unit)
        .filter(name => name !== 'piece')
        .reverse(),
    ) ?? 'piece';
  return {
    ...(count === 1 && content
      ? { size: content.amount, unit: content.unit, content: null }
      : { size: count, unit, content }),
    // The Positive Drug List also has over-the-counter packs, so BDA decides where it can.
    rxRequired:
      priced.every(entry => entry.rxRequired) &&
      (authorised.length === 0 || authorised.some(entry => entry.rxRequired)),
    nationalNumbers,
    ceilingMinor: dearest?.amountMinor ?? null,
    ceilingDate: dearest?.edition ?? null,
    reimbursement:
      paid.length > 0
        ? { minMinor: Math.min(...paid), maxMinor: Math.max(...paid) }
        : null,
  };
};

/** One pack for each size of a product, as `{sizeKey, bareSizeKeys, facts}`. A bare size is a row's own, before others completed it. */
export const buildPacks = ({ authorised, priced }, paidByNationalNumber) => {
  const rows = [...priced, ...authorised].map(measure).filter(row => row.count);
  return [
    ...groupBy(
      rows.map(row => ({
        ...completeContent(row, rows),
        bareSizeKey: sizeKey(row),
      })),
      sizeKey,
    ),
  ].map(([key, packRows]) => ({
    sizeKey: key,
    bareSizeKeys: distinct(packRows.map(row => row.bareSizeKey)),
    facts: describePack(packRows, paidByNationalNumber),
  }));
};
