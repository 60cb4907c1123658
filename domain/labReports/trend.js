import { convertValue } from '../lab/convert.js';
import { UNKNOWN_CODE } from '../records/analysis.js';

// Converted values are known only as exactly as the lab rounded them.
const CONVERSION_TOLERANCE = 0.005;

const sortKey = ({ testDate, createdAt }) => (testDate ?? '9999') + createdAt;

/** Reports without a date come last. */
export const oldestFirst = reports =>
  [...reports].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

/** One person's confirmed, dated results, oldest first, by marker code. Each is a marker with its `date`. */
export const readingsByCode = (reports, memberId) => {
  const byCode = new Map();
  for (const report of oldestFirst(reports)) {
    if (report.memberId !== memberId || !report.testDate) {
      continue;
    }
    for (const marker of report.markers) {
      if (marker.code !== UNKNOWN_CODE && !marker.needsCheck) {
        byCode.set(marker.code, [
          ...(byCode.get(marker.code) ?? []),
          { ...marker, date: report.testDate },
        ]);
      }
    }
  }
  return byCode;
};

/** A reading with its range in another unit. Null for a word, or a unit that can't be compared. */
export const inUnit = (reading, unit) => {
  if (reading.unit === unit) {
    return reading.value === null ? null : reading;
  }
  const convert = field =>
    convertValue(reading.code, reading[field], reading.unit, unit);
  return convert('value') === null
    ? null
    : {
        ...reading,
        unit,
        value: convert('value'),
        refLow: convert('refLow'),
        refHigh: convert('refHigh'),
        decimals: {},
        isConverted: true,
      };
};

/** The least and the most that a result can be. */
const boundsOf = ({ value, comparator }) => [
  comparator?.startsWith('<') ? -Infinity : value,
  comparator?.startsWith('>') ? Infinity : value,
];

const compare = (before, after) => {
  const slack =
    before.isConverted || after.isConverted
      ? Math.abs(after.value) * CONVERSION_TOLERANCE
      : 0;
  const [[leastBefore, mostBefore], [least, most]] = [before, after].map(
    boundsOf,
  );
  if (least > mostBefore + slack) {
    return 'up';
  }
  if (most < leastBefore - slack) {
    return 'down';
  }
  return before.comparator || after.comparator ? null : 'same';
};

/** Between the last two test dates. With several results on a date, all must agree. */
const directionOf = points => {
  const [latest, previous] = [
    ...new Set(points.map(({ date }) => date)),
  ].reverse();
  const on = day => points.filter(({ date }) => date === day);
  const directions = new Set(
    on(previous).flatMap(before =>
      on(latest).map(after => compare(before, after)),
    ),
  );
  return directions.size === 1 ? [...directions][0] : null;
};

/**
 * One marker's readings as `{latest, unit, points, direction}`. Points are in the unit of the latest
 * number. The direction is `up`, `down`, `same`, or null when it can't be told.
 */
export const trendOf = readings => {
  const latest = readings.at(-1);
  const { unit } = readings.findLast(({ value }) => value !== null) ?? latest;
  const points = readings.flatMap(reading => inUnit(reading, unit) ?? []);
  const previous = readings.findLast(({ date }) => date < latest.date);
  const isComparable = [latest, previous].every(
    reading => reading && inUnit(reading, unit),
  );
  return {
    latest,
    unit,
    points,
    direction: isComparable ? directionOf(points) : null,
  };
};
