import { flagOf } from '@neven/domain/lab/flag';
import { describeMarker } from '@neven/domain/lab/lookup';
import { readUnit, spellUnit } from '@neven/domain/lab/units';
import { LONGEST_TEXT, UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { needsCheck } from './checks.js';
import { identify } from './identify.js';
import { textOf } from './lines.js';
import { NUMBER, chooseRange, readNumber } from './ranges.js';

import { namesBlood, namesOtherFluid } from './vocabulary.js';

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

/** A row's name without its number, and its unit, which may stand in the name or the range. */
const readLabel = (row, range) => {
  const name = textOf(row.name)
    .replace(/^\d{1,3}[.)]\s*(?=\D|25)/, '')
    .replace(/^[\s*•·-]+|[\s:=*-]+$|\.{2,}$/g, '');
  const [, bare, inName] =
    /^(.+?)\s*[,([]\s*([^,([]+?)\s*[)\]]?$/.exec(name) ?? [];
  const printed = [textOf(row.unit), ...row.unit.map(({ text }) => text)];
  if (row.unit.length > 0) {
    return { name, unit: printed.find(readUnit) ?? printed[0] };
  }
  if (inName && readUnit(inName)) {
    return { name: bare, unit: inName };
  }
  const inRange = range.split(/[\s();]/).filter(word => /[/%]/.test(word));
  return { name, unit: inRange.find(readUnit) ?? '' };
};

const rangeTextOf = ({ range, low, high }) => {
  if (low && high) {
    return `${low.text} - ${high.text}`;
  }
  const end = low ?? high;
  if (end?.kind === 'number') {
    return `${low ? '>' : '<'} ${end.text}`;
  }
  return end?.text ?? textOf(range);
};

const isBlood = ({ material, isOtherFluid }, name) =>
  !namesOtherFluid(`${name} ${material?.text}`) &&
  !/^d?u-|[(-]\s?u\)?$/i.test(name) &&
  (!isOtherFluid ||
    namesBlood(`${material?.text}`) ||
    /серум|serum/i.test(name));

/** Cells counted per µL are a sediment's, unless there are as many as in blood. */
const isSediment = ({ unit }, { value }) => unit === '/µL' && !(value >= 1000);

/** A row as the API answers it. */
export const toMarker = (row, { sex, language, ...habits }) => {
  const rangeText = rangeTextOf(row);
  const label = readLabel(row, rangeText);
  const { decimals, ...result } = readResult(row.value?.text);
  const range = chooseRange(rangeText, sex);
  const [low, high] = [readNumber(range?.low), readNumber(range?.high)];
  const found = identify({ ...label, ...result, isScanned: row.isScanned });
  const known =
    found && isBlood(row, label.name) && !isSediment(found, result)
      ? found
      : null;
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
