import { usualUnitsIn } from '@neven/domain/lab/convert';
import { readUnit } from '@neven/domain/lab/units';

import { matchName } from './names.js';
import { nearestUnits } from './unitShapes.js';

const CASE_TWINS = { 'g/L': '10^9/L', '10^9/L': 'g/L' };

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

/** The marker's unit that a misread one is nearest to. None when units of different sizes are as near. */
const nearUnit = (marker, printed, value) => {
  const near = nearestUnits(
    printed,
    unit =>
      usualUnitsIn(marker.code, unit) &&
      (value === null || isPlausible(marker, value, unit)),
  );
  const sizes = new Set(
    near.map(unit => usualUnitsIn(marker.code, unit).toPrecision(6)),
  );
  return sizes.size === 1
    ? (near.find(unit => unit in marker.units) ?? near[0])
    : undefined;
};

const unitFor = (marker, { unit: printed, value, isScanned }) => {
  const unit = fittingUnit(marker, readUnit(printed));
  // The engine has no µ, and often gives p for it.
  const mayBeMicro =
    unit?.startsWith('p') &&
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

/**
 * The marker that a row's name and unit agree on, as `{marker, unit, isAmbiguous}`, or null.
 * The unit tells a percentage from a count, and one HbA1c scale from the other.
 */
export const identify = row => {
  const { name, value, isScanned } = row;
  const among = fits => matchName(name, { isScanned, fits });
  const fitting = among(marker => row.unit && unitFor(marker, row));
  const match =
    fitting.markers.length > 0 || readUnit(row.unit) ? fitting : among();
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
    ({ units }) => name.includes('/') || !units.ratio,
  );
  // Latin `TP` is total protein, and Cyrillic `Тр` platelets.
  markers = narrowed(markers, ({ names }) => names.includes(name));
  const [marker] = markers;
  return marker
    ? {
        marker,
        unit: spelledFor(marker, unitFor(marker, row)),
        isAmbiguous: markers.length > 1 || match.mayBeRelative,
      }
    : null;
};
