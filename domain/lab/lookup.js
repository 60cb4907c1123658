import markers from './markers/index.js';

/**
 * Every marker. `names` holds the Bulgarian name, the English one, then other spellings.
 * `units` starts with the usual unit, and says what one of each other kind is in it.
 * `plausible` bounds what a lab could report in the usual unit. It is no reference range.
 */
export const MARKERS = Object.entries(markers).map(([code, marker]) => ({
  ...marker,
  code,
  names: marker.names.split('; '),
}));

const BY_CODE = new Map(MARKERS.map(marker => [marker.code, marker]));

export const findMarker = code => BY_CODE.get(code) ?? null;

/** `{code, name, explanation, unit, units, spellings}` in `bg` or `en`, or null for a code that we don't know. */
export const describeMarker = (code, language) => {
  const marker = findMarker(code);
  if (!marker) {
    return null;
  }
  const units = Object.keys(marker.units);
  return {
    code,
    name: marker.names[language === 'en' ? 1 : 0],
    explanation: language === 'en' ? marker.en : marker.bg,
    unit: units[0],
    units,
    spellings: marker.names,
  };
};

export const listMarkers = language =>
  MARKERS.map(({ code }) => describeMarker(code, language));
