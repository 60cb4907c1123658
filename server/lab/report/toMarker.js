import { flagOf } from '@neven/domain/lab/flag';
import { describeMarker } from '@neven/domain/lab/lookup';
import { spellUnit } from '@neven/domain/lab/units';
import { LONGEST_TEXT, UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { needsCheck } from './checks.js';
import { isLabelledBlood, isLabelledOther } from './fluids.js';
import { identify } from './identify.js';
import { rangeTextOf, readLabel } from './label.js';
import { NUMBER, chooseRange, rangeWithoutDash, readNumber } from './ranges.js';

const RESULT = new RegExp(`^([<>]=?|под|над)? ?([+-]?${NUMBER})$`, 'i');
const COMPARATOR_WORDS = { под: '<', над: '>' };

const clipped = text => text.slice(0, LONGEST_TEXT);

const readResult = (text = '') => {
  const [, sign, number] = RESULT.exec(text) ?? [];
  return {
    ...readNumber(number),
    valueText: number || !text ? null : clipped(text),
    comparator: sign ? (COMPARATOR_WORDS[sign.toLowerCase()] ?? sign) : null,
  };
};

const isBlood = (row, label) =>
  !isLabelledOther(row, label) &&
  (!row.isOtherFluid || isLabelledBlood(row, label));

/** Cells counted per µL are a sediment's, unless there are as many as in blood. */
const isSediment = ({ unit }, { value }) => unit === '/µL' && !(value >= 1000);

/** A row as the API answers it. */
export const toMarker = (row, { sex, language, ...habits }) => {
  const rangeText = rangeTextOf(row);
  const label = readLabel(row, rangeText);
  const { decimals, ...result } = readResult(row.value?.text);
  const range =
    chooseRange(rangeText, sex) ??
    (row.isScanned ? rangeWithoutDash(rangeText) : null);
  const [low, high] = [readNumber(range?.low), readNumber(range?.high)];
  const found = identify({
    ...label,
    ...result,
    isScanned: row.isScanned,
    lacksUnit: row.lacksUnit,
  });
  const known =
    found && isBlood(row, label) && !isSediment(found, result) ? found : null;
  const described = known && describeMarker(known.marker.code, language);
  const measured = {
    ...result,
    unit: known?.unit ?? clipped(spellUnit(label.unit)),
    refLow: low.value,
    refHigh: high.value,
    refText: range || !rangeText ? null : clipped(rangeText),
    decimals: { value: decimals, refLow: low.decimals, refHigh: high.decimals },
  };
  return {
    code: described?.code ?? UNKNOWN_CODE,
    name: described?.name ?? clipped(label.name),
    ...measured,
    flag: known ? flagOf(measured) : 'unknown',
    explanation: described?.explanation ?? '',
    needsCheck: needsCheck({ row, measured, known, ...habits }),
    page: row.page,
  };
};
