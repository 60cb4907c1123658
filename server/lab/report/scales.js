import { readUnit } from '@neven/domain/lab/units';

// In type sizes.
const FARTHEST_LINE = 3.5;

const byPlace = pieces => pieces.toSorted((a, b) => a.x0 - b.x0);

const unitsOf = ({ unit }) =>
  new Set(unit.map(({ text }) => readUnit(text)).filter(Boolean));

/** `Неутрофили 60 % 44-76 4.1 G/l 2-7.8` is two rows. */
const splitScales = row => {
  if (
    row.rivals.length !== 1 ||
    row.unit.length !== 2 ||
    unitsOf(row).size !== 2
  ) {
    return [row];
  }
  return byPlace([row.value, ...row.rivals]).map((value, i) => ({
    ...row,
    value: { ...value, column: undefined },
    rivals: [],
    unit: [byPlace(row.unit)[i]],
    range: row.range.length === 2 ? [byPlace(row.range)[i]] : [],
    flag: [],
  }));
};

/** One test may be printed on two scales: side by side, or on a second line without its name. */
export const withSecondScales = rows =>
  rows.flatMap(splitScales).reduce((done, row) => {
    const above = done.at(-1);
    const [unit] = unitsOf(row);
    const continues =
      above?.value &&
      row.name.length === 0 &&
      row.line.y - above.line.y < FARTHEST_LINE * row.line.size &&
      unit &&
      unitsOf(above).size > 0 &&
      !unitsOf(above).has(unit);
    return [
      ...done,
      continues ? { ...row, name: above.name, isNameBorrowed: true } : row,
    ];
  }, []);
