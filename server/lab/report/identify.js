import { usualUnitsIn } from '@neven/domain/lab/convert';
import { readUnit } from '@neven/domain/lab/units';

import { guessesAt } from './nameGuesses.js';
import { matchName } from './names.js';
import { nearestUnits } from './unitShapes.js';

const CASE_TWINS = { 'g/L': '10^9/L', '10^9/L': 'g/L' };

/** Multiples of a median, and amounts per creatinine, haemoglobin or weight. */
const OTHER_UNITS =
  /^[mм][oо][mм]$|\/\s?(mmol|ммол|[mµu]?g|гр?)(?!\p{L})|\/.*(crea|креат|hb)|copies|копия/iu;

/** Blood has grams of these in a litre. Milligrams are what leaks into urine or plasma. */
const BULK_PROTEINS = ['albumin', 'total_protein', 'haemoglobin'];

/** Without a unit, this is what a microscope showed, and no measure of RDW. */
const SMEAR_FINDING = /^(анизоцитоза|anisocytosis)$/i;

const RATIO = /[/:]|ratio|отношение|индекс|index/i;

export const usualUnitOf = marker => Object.keys(marker.units)[0];

/** Whether a lab could report this value. Without a unit, any of the marker's will do. */
export const isPlausible = (marker, value, unit) => {
  const [least, most] = marker.plausible;
  const size = usualUnitsIn(marker.code, unit);
  return (size ? [size] : Object.values(marker.units)).some(
    factor => value * factor >= least && value * factor <= most,
  );
};

/** `G/L` and `g/L` are typed for each other, and no marker is measured in both. */
const fittingUnit = (marker, unit) =>
  [unit, CASE_TWINS[unit]].find(
    candidate => candidate && usualUnitsIn(marker.code, candidate),
  );

/** One of these units, unless they differ in size. */
const soleUnitOf = (marker, units) => {
  const sizes = new Set(
    units.map(unit => usualUnitsIn(marker.code, unit).toPrecision(6)),
  );
  return sizes.size === 1
    ? (units.find(unit => unit in marker.units) ?? units[0])
    : undefined;
};

/** The marker's unit that a misread one is nearest to. */
const nearUnit = (marker, printed, value) => {
  const near = nearestUnits(
    printed,
    unit =>
      usualUnitsIn(marker.code, unit) &&
      (value === null || isPlausible(marker, value, unit)),
  );
  return soleUnitOf(marker, near);
};

/** For a unit that is garbled past reading or lost, the only one in which a lab could report the value. */
const impliedUnit = (marker, { unit, value, isScanned, lacksUnit }) =>
  isScanned && value !== null && (unit ? !readUnit(unit) : lacksUnit)
    ? soleUnitOf(
        marker,
        Object.keys(marker.units).filter(own =>
          isPlausible(marker, value, own),
        ),
      )
    : undefined;

const unitFor = (marker, { unit: printed, value, isScanned }) => {
  // A sedimentation rate is often printed without its hour.
  const unit = fittingUnit(
    marker,
    /^(mm|мм)\.?$/i.test(printed) ? 'mm/h' : readUnit(printed),
  );
  // The engine has no µ, and often gives p or nothing for it.
  const mayBeMicro =
    /^(p|mol)/.test(unit) &&
    value !== null &&
    !isPlausible(marker, value, unit);
  const mayBeMisread =
    printed &&
    printed !== '%' &&
    (!readUnit(printed) || /^p.+\//.test(printed));
  return isScanned && ((!unit && mayBeMisread) || mayBeMicro)
    ? (nearUnit(marker, printed, value) ?? unit)
    : unit;
};

/** An enzyme's `IU/L` is its `U/L`. A hormone keeps its international units. */
const spelledFor = ({ units }, unit) =>
  [unit, unit?.replace('IU/', 'U/')].find(own => own in units) ?? unit;

const narrowed = (markers, test) =>
  markers.some(test) ? markers.filter(test) : markers;

/** A unit that we can read has to fit. Without one, the name alone decides. */
const matchWithUnit = row => {
  const { name, unit, isScanned } = row;
  const fitting =
    unit &&
    matchName(name, {
      isScanned,
      hasUnit: true,
      fits: marker => unitFor(marker, row),
    });
  return fitting && (fitting.markers.length > 0 || readUnit(unit))
    ? fitting
    : matchName(name, { isScanned });
};

/** The unit tells a percentage from a count, and one HbA1c scale from the other. */
const identifyAsRead = row => {
  const { name, value } = row;
  const match = matchWithUnit(row);
  if (
    match.mayBeOtherTest ||
    OTHER_UNITS.test(row.unit) ||
    (SMEAR_FINDING.test(name) && !row.unit)
  ) {
    return null;
  }
  let { markers } = match;
  if (/%|процент/i.test(name)) {
    markers = narrowed(markers, marker => usualUnitOf(marker) === '%');
  } else if (/#|брой|абс|abs|count/i.test(name)) {
    markers = narrowed(markers, marker => usualUnitOf(marker) !== '%');
  }
  markers = narrowed(markers, marker =>
    isPlausible(marker, value, unitFor(marker, row)),
  );
  markers = narrowed(
    markers,
    ({ units }) => RATIO.test(name) === 'ratio' in units,
  );
  // Latin `TP` is total protein, and Cyrillic `Тр` platelets.
  markers = narrowed(markers, ({ names }) =>
    names.some(own => own === name || own.endsWith(`(${name})`)),
  );
  markers = narrowed(markers, ({ code }) =>
    usualUnitsIn(code, readUnit(row.unit)),
  );
  const [marker] = markers;
  const isTrace =
    BULK_PROTEINS.includes(marker?.code) && readUnit(row.unit) === 'mg/L';
  if (!marker || isTrace) {
    return null;
  }
  const unit = unitFor(marker, row);
  const implied = unit ? undefined : impliedUnit(marker, row);
  return {
    marker,
    unit: spelledFor(marker, unit ?? implied),
    isAmbiguous: markers.length > 1 || match.mayBeRelative || Boolean(implied),
  };
};

/** The one marker that a misread name may be, and that could have this result. It is always to be checked. */
const guessMarker = row => {
  const possible = guessesAt(row.name)
    .filter(name => matchWithUnit({ ...row, name }).unexplained === 0)
    .flatMap(name => identifyAsRead({ ...row, name }) ?? [])
    .filter(({ marker, unit }) => isPlausible(marker, row.value, unit));
  const found = narrowed(possible, ({ marker, unit }) => unit in marker.units);
  return new Set(found.map(({ marker }) => marker)).size === 1
    ? { ...found[0], isAmbiguous: true }
    : null;
};

/** The marker that a row's name and unit agree on, as `{marker, unit, isAmbiguous}`, or null. */
export const identify = row =>
  identifyAsRead(row) ??
  (row.isScanned && row.value !== null ? guessMarker(row) : null);
