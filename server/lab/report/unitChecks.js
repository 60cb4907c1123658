import { usualUnitsIn } from '@neven/domain/lab/convert';
import { UNITS } from '@neven/domain/lab/units';
import { isPlausible, usualUnitOf } from './identify.js';
import { rangeTextOf, readLabel } from './label.js';
import { matchName } from './names.js';

const hasUnit = marker => usualUnitOf(marker) !== '';

const sizeOf = (marker, unit) =>
  usualUnitsIn(marker.code, unit)?.toPrecision(6);

/** A stroke or a letter makes `mIU/L` of `IU/L`. No slip makes decilitres, which many labs print. */
export const unitMayBeOffScale = ({ known, measured: { value, unit } }) => {
  if (!known || !UNITS.has(unit) || unit.endsWith('/dL')) {
    return false;
  }
  const { marker } = known;
  const usual = Object.keys(marker.units).filter(
    own => UNITS.get(own)?.kind === UNITS.get(unit).kind,
  );
  return (
    usual.every(own => sizeOf(marker, own) !== sizeOf(marker, unit)) &&
    usual.some(own => isPlausible(marker, value, own))
  );
};

/** An antibody's `U/mL` is one assay's own scale, and its `IU/mL` is everyone's. The I is a single stroke. */
export const unitMayLackItsI = ({ known, measured: { unit } }) =>
  known && unit === 'U/mL' && 'IU/mL' in known.marker.units;

/** What is left of a unit that was printed after its range: `0 - 15 /pL`. */
const endsInStrayUnit = rangeText => /\d ?[^\s\d]*\/[^\s)\]]+$/.test(rangeText);

export const unitMayBeLost = ({ row, known, measured: { value, unit } }) => {
  if (known) {
    return (
      hasUnit(known.marker) &&
      (row.lacksUnit || (unit === '' && row.isAmongUnits))
    );
  }
  if (unit !== '' || value === null) {
    return false;
  }
  const rangeText = rangeTextOf(row);
  return (
    endsInStrayUnit(rangeText) ||
    (row.lacksUnit &&
      matchName(readLabel(row, rangeText).name).markers.some(hasUnit))
  );
};
