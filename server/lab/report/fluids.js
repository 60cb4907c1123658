import { convertValue } from '@neven/domain/lab/convert';
import { rangeTextOf, readLabel } from './label.js';
import { matchName } from './names.js';
import { chooseRange, readNumber } from './ranges.js';
import { namesBlood, namesOtherFluid } from './vocabulary.js';

/**
 * Markers that urine has too, each with the span in which labs' ranges for blood lie, or null where
 * a range for urine may lie there as well. The spans tell the fluid, and never give a flag.
 */
const BLOOD_SPANS = {
  wbc: [3, 35, '10^9/L'],
  rbc: [3, 7, '10^12/L'],
  haemoglobin: [90, 240, 'g/L'],
  glucose: [2.5, 12, 'mmol/L'],
  creatinine: [15, 140, 'µmol/L'],
  urea: [1, 12, 'mmol/L'],
  uric_acid: [100, 520, 'µmol/L'],
  total_protein: [55, 90, 'g/L'],
  albumin: [30, 56, 'g/L'],
  amylase: [10, 230, 'U/L'],
  calcium: [1.9, 2.9, 'mmol/L'],
  phosphorus: [0.6, 2.3, 'mmol/L'],
  magnesium: [0.5, 1.3, 'mmol/L'],
  sodium: [125, 160, 'mmol/L'],
  potassium: [3, 6.5, 'mmol/L'],
  chloride: [90, 115, 'mmol/L'],
  cortisol: [60, 800, 'nmol/L'],
  osmolality: [260, 320, 'mOsm/kg'],
  copper: [9, 32, 'µmol/L'],
  beta2_microglobulin: [0.5, 3.5, 'mg/L'],
  bilirubin_total: null,
  blood_ph: null,
  creatinine_clearance: null,
  vitamin_c: null,
};

/** An amount per day, or per field of a microscope. */
const isUrineUnit = unit =>
  /\/\s?(24|d(ay)?$|ден)|[hl]pf|поле|зр?\.\s?п/i.test(unit);

/** Whether a row's own name, material or unit says that it is no blood. */
export const isLabelledOther = ({ material }, { name, unit }) =>
  isUrineUnit(unit) ||
  namesOtherFluid(`${name} ${material?.text}`) ||
  /^d?u-|[(-]\s?u\)?$/i.test(name);

export const isLabelledBlood = ({ material }, { name }) =>
  namesBlood(`${material?.text}`) || /серум|serum/i.test(name);

export const isInUrineToo = ({ code }) => code in BLOOD_SPANS;

const fluidByRange = (code, range, unit) => {
  const [least, most, spanUnit] = BLOOD_SPANS[code];
  const [low, high] = [range?.low, range?.high].map(end =>
    convertValue(code, readNumber(end).value, unit, spanUnit),
  );
  if (high === null) {
    return null;
  }
  if (high < least || high > most) {
    return 'other';
  }
  return low >= least ? 'blood' : null;
};

/** What a row by itself says of its fluid: `blood`, `other`, or null when it could be either. */
export const fluidOf = row => {
  const rangeText = rangeTextOf(row);
  const { name, unit } = readLabel(row, rangeText);
  const { markers } = matchName(name);
  const shared = markers.find(isInUrineToo);
  const isMeasured = !['word', 'range'].includes(row.value.kind);
  if (isUrineUnit(unit) || (shared && !isMeasured)) {
    return 'other';
  }
  if (!shared) {
    return markers.length > 0 && isMeasured ? 'blood' : null;
  }
  // Either sex's range tells the fluid.
  return (
    BLOOD_SPANS[shared.code] &&
    fluidByRange(shared.code, chooseRange(rangeText, 'female'), unit)
  );
};
