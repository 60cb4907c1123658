import { readUnit } from '@neven/domain/lab/units';
import { runsOf } from '../numbers.js';
import {
  fluidOf,
  isInUrineToo,
  isLabelledBlood,
  isLabelledOther,
} from './fluids.js';
import { isPlausible } from './identify.js';
import { rangeTextOf, readLabel } from './label.js';
import { matchName } from './names.js';
import { readNumber } from './ranges.js';
import {
  isFinding,
  isStripResult,
  namesSedimentCells,
  namesStripTest,
  namesUrineOnlyTest,
} from './urinalysis.js';

const BLOOD_COUNT = /^10\^(9|12)\/L$/;

const isUrinalysis = ({ value: { text } }, { name, unit }) =>
  namesUrineOnlyTest(name) ||
  (namesStripTest(name) && isStripResult(text)) ||
  (namesSedimentCells(name) && (isFinding(text) || /[hl]pf|поле/i.test(unit)));

/** What a row tells its neighbours: `blood`, `urinalysis`, `labelled` as another fluid, or null. */
const witnessOf = (row, label) => {
  if (isLabelledBlood(row, label)) {
    return 'blood';
  }
  if (isUrinalysis(row, label)) {
    return 'urinalysis';
  }
  if (isLabelledOther(row, label)) {
    return 'labelled';
  }
  return fluidOf(row) === 'blood' || BLOOD_COUNT.test(readUnit(label.unit))
    ? 'blood'
    : null;
};

const isUrine = witness => witness === 'urinalysis' || witness === 'labelled';

const cannotBeBlood = (row, marker, { unit }) =>
  row.value.kind === 'number' &&
  (fluidOf(row) === 'other' ||
    !isPlausible(marker, readNumber(row.value.text).value, readUnit(unit)));

/** A lab that labels its urine rows leaves blood unlabelled, so such neighbours say less. */
const judge = (row, label, above, below) => {
  const besideUrinalysis = [above, below].filter(
    own => own === 'urinalysis',
  ).length;
  const isEnclosed = isUrine(above) && isUrine(below);
  if (!isEnclosed && besideUrinalysis === 0) {
    return {};
  }
  const { markers } = matchName(label.name);
  const shared = markers.find(isInUrineToo);
  const hasRange = rangeTextOf(row) !== '';
  const isBare = !label.unit && !hasRange;
  const endsUrinalysis = !below && (shared || markers.length === 0);
  const isOtherFluid =
    besideUrinalysis === 2 ||
    (isBare && (isEnclosed || endsUrinalysis)) ||
    (shared && cannotBeBlood(row, shared, label));
  return isOtherFluid
    ? { isOtherFluid: true }
    : { bordersUrine: Boolean(shared) && !hasRange };
};

const withFluidsInSection = rows => {
  const labels = rows.map(row => readLabel(row, rangeTextOf(row)));
  if (
    !rows.some(
      (row, i) =>
        isUrinalysis(row, labels[i]) || isLabelledOther(row, labels[i]),
    )
  ) {
    return rows;
  }
  const witnesses = rows.map((row, i) => witnessOf(row, labels[i]));
  return rows.map((row, i) => ({
    ...row,
    ...(witnesses[i]
      ? { isOtherFluid: witnesses[i] === 'urinalysis' }
      : judge(
          row,
          labels[i],
          witnesses.slice(0, i).findLast(Boolean),
          witnesses.slice(i).find(Boolean),
        )),
  }));
};

/** Each page's rows, where urine under no heading is known by the nearest rows that show their own fluid. */
export const withFluidsOfNeighbours = pages => {
  const rows = runsOf(
    pages.flat(),
    ([first], row) =>
      row.sectionNumber === first.sectionNumber &&
      row.isOtherFluid === first.isOtherFluid,
  ).flatMap(run => (run[0].isOtherFluid ? run : withFluidsInSection(run)));
  return pages.map(({ length }) => rows.splice(0, length));
};
