import { readUnit } from '@neven/domain/lab/units';
import { textOf } from './lines.js';

/** A row's name without its number, and its unit, which may stand in the name or the range. */
export const readLabel = (row, range) => {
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
  // A table without a column of units prints the % of `Лимфоцити %` only once.
  const inTable = range && name.endsWith('%') ? '%' : '';
  return { name, unit: inRange.find(readUnit) ?? inTable };
};

const SEX_LABELS = { male: 'мъже', female: 'жени' };

const withSex = ({ text, column }, _, ranges) => ({
  text:
    column?.sex && ranges.length > 1
      ? `${SEX_LABELS[column.sex]}: ${text};`
      : text,
});

export const rangeTextOf = ({ range, low, high }) => {
  if (range.some(({ kind }) => kind !== 'text') || !(low || high)) {
    return textOf(range.map(withSex));
  }
  if (low && high) {
    return `${low.text} - ${high.text}`;
  }
  const end = low ?? high;
  if (end.kind === 'number') {
    return `${low ? '>' : '<'} ${end.text}`;
  }
  return end.text;
};
