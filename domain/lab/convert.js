import { findMarker } from './lookup.js';
import { UNITS, spellUnit } from './units.js';

const ratioOf = (from, to) => {
  if (from === to) {
    return 1;
  }
  const [source, target] = [UNITS.get(from), UNITS.get(to)];
  return source && source.kind === target?.kind
    ? source.size / target.size
    : null;
};

/** What one `unit` is in the marker's usual unit, or null when the marker is never measured so. */
export const usualUnitsIn = (code, unit) => {
  const bridge = Object.entries(findMarker(code)?.units ?? {}).find(([known]) =>
    ratioOf(unit, known),
  );
  return bridge ? ratioOf(unit, bridge[0]) * bridge[1] : null;
};

/** A marker's value in another unit, or null when the two cannot be compared. */
export const convertValue = (code, value, fromUnit, toUnit) => {
  const [from, to] = [spellUnit(fromUnit), spellUnit(toUnit)];
  const [source, target] = [usualUnitsIn(code, from), usualUnitsIn(code, to)];
  const ratio = ratioOf(from, to) ?? (source && target && source / target);
  return ratio && Number.isFinite(value)
    ? Number((value * ratio).toPrecision(10))
    : null;
};
