import { usualUnitsIn } from '@neven/domain/lab/convert';
import { UNITS, readUnit } from '@neven/domain/lab/units';
import { distance } from 'fastest-levenshtein';
import { matchName } from './names.js';
import { shapeOfUnit } from './unitShapes.js';

const CASE_TWINS = { 'g/L': '10^9/L', '10^9/L': 'g/L' };

export const usualUnitOf = marker => Object.keys(marker.units)[0];

/** Whether a lab could report this value. Without a unit, any of the marker's will do. */
export const isPlausible = (marker, value, unit, slack = 1) => {
  const [least, most] = marker.plausible;
  const size = usualUnitsIn(marker.code, unit);
  return (size ? [size] : Object.values(marker.units)).some(
    factor => value * factor >= least && value * factor <= most * slack,
  );
};

/** `G/L` and `g/L` are typed for each other, and no marker is measured in both. */
const fittingUnit = (marker, unit) =>
  [unit, CASE_TWINS[unit]].find(
    candidate => candidate && usualUnitsIn(marker.code, candidate),
  );

/** The marker's unit that a scanned one misses by a stroke, if there is only one or it is the usual one. */
const nearUnit = (marker, printed, value) => {
  const near = [...UNITS.keys()].filter(
    unit =>
      readUnit(unit) === unit &&
      usualUnitsIn(marker.code, unit) &&
      distance(shapeOfUnit(unit), shapeOfUnit(printed)) <= 1 &&
      (value === null || isPlausible(marker, value, unit)),
  );
  return near.length === 1 ? near[0] : near.find(unit => unit in marker.units);
};

const unitFor = (marker, { unit: printed, value, isScanned }) => {
  const unit = fittingUnit(marker, readUnit(printed));
  // The engine has no µ, and often gives p for it.
  const mayBeMicro =
    unit?.startsWith('p') &&
    value !== null &&
    !isPlausible(marker, value, unit);
  return isScanned && printed && (!unit || mayBeMicro)
    ? (nearUnit(marker, printed, value) ?? unit)
    : unit;
};

const narrowed = (markers, test) =>
  markers.some(test) ? markers.filter(test) : markers;

/**
 * The marker that a row's name and unit agree on, as `{marker, unit, isAmbiguous}`, or null.
 * The unit tells a percentage from a count, and one HbA1c scale from the other.
 */
export const identify = row => {
  const { name, value, isScanned } = row;
  const among = fits => matchName(name, { isScanned, fits }).markers;
  const fitting = row.unit ? among(marker => unitFor(marker, row)) : [];
  let markers = fitting.length > 0 || readUnit(row.unit) ? fitting : among();
  if (/%|процент/i.test(name)) {
    markers = narrowed(markers, marker => usualUnitOf(marker) === '%');
  } else if (/#|брой|абс|abs|count/i.test(name)) {
    markers = narrowed(markers, marker => usualUnitOf(marker) !== '%');
  }
  markers = narrowed(markers, marker =>
    isPlausible(marker, value, unitFor(marker, row)),
  );
  const [marker] = markers;
  return marker
    ? { marker, unit: unitFor(marker, row), isAmbiguous: markers.length > 1 }
    : null;
};
