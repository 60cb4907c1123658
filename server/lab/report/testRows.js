import { readUnit } from '@neven/domain/lab/units';
import { UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { textOf } from './lines.js';
import { namesMarker } from './names.js';
import { looksLikeName } from './patient.js';
import { isFinding } from './urinalysis.js';
import { isPaperwork } from './vocabulary.js';

const MOST_NAME_WORDS = 14;

/** `Джон Смит  4471` is a person with an age, a time or a number, unless a unit or a range makes it a test. */
const mayBePerson = ({ name, value, unit, range }) => {
  const hasUnit = unit.some(({ text }) => /[/%]/.test(text) && readUnit(text));
  const isFullName = /\S\s+\p{L}/u.test(textOf(name));
  const personalFigure = isFullName
    ? /^\+?[\d-]+$|^[012]?\d\.[0-5]\d$/
    : /^\+?\d{3}[\d-]+$/;
  if (hasUnit || range.length > 0 || value.kind === 'word') {
    return false;
  }
  return value.kind === 'text'
    ? [textOf(name), value.text].some(
        text => text.includes(' ') && looksLikeName(text),
      )
    : personalFigure.test(value.text) && looksLikeName(textOf(name));
};

/** Text is copied from the page only for what is surely a test's row. */
export const isTestRow = (row, marker, isPersonal) => {
  if (
    row.line.words.some(
      ({ text }) => text.endsWith(':') && isPaperwork(text),
    ) ||
    (row.value.needsUrine && !row.isOtherFluid)
  ) {
    return false;
  }
  if (marker.code !== UNKNOWN_CODE) {
    return row.value.kind !== 'text' || !isPersonal(row.value.text);
  }
  const name = textOf(row.name);
  const hasUnit = row.unit.some(({ text }) => readUnit(text));
  const hasRange = row.range.some(({ kind }) => kind !== 'text');
  const signs = [
    row.isListed || (row.isOtherFluid && row.value.kind === 'word'),
    row.isOtherFluid,
    row.isBetweenResults && !row.isAside,
    row.value.kind === 'word' ||
      isFinding(row.value.text) ||
      /\d[.,-]\d|[<>]/.test(row.value.text),
    hasUnit,
    hasRange,
    namesMarker(name),
  ].filter(Boolean);
  return (
    ((hasUnit && hasRange) || signs.length >= (row.isListed ? 2 : 3)) &&
    /\p{L}/u.test(name) &&
    name.split(' ').length <= MOST_NAME_WORDS &&
    !isPaperwork(name) &&
    !mayBePerson(row) &&
    ![name, row.value.text].some(isPersonal)
  );
};
