import { best, overlap } from '../numbers.js';
import { byColumnSize, columnOf } from './columns.js';
import { isValue } from './measures.js';
import { namesMarker } from './names.js';
import { labelsRange } from './ranges.js';
import { sectionOf } from './sections.js';
import { isVerdict } from './vocabulary.js';

const OWN_ROLES = ['flag', 'material', 'date', 'remark'];

const touches = (piece, columns, role) =>
  columns.some(column => column.role === role && overlap(column, piece) > 0);

const standsBeforeNames = (piece, columns) => {
  const names = columns.filter(({ role }) => role === 'name');
  return names.length > 0 && names.every(({ x0 }) => x0 > piece.x1);
};

const roleOfText = (piece, column, columns) => {
  if (piece.isInline || touches(piece, columns, 'name')) {
    return 'name';
  }
  if (column?.role === 'unit' && touches(piece, columns, 'value')) {
    return 'value';
  }
  // Beyond the results, a marker's name titles a chart.
  const isBeyond = columns.some(
    ({ role, pieces, x1 }) =>
      role === 'value' && pieces.length > 3 && x1 < piece.x0,
  );
  return column?.role ?? (piece.isName && !isBeyond ? 'name' : 'other');
};

const roleOf = (piece, column, columns) => {
  if (OWN_ROLES.includes(piece.kind)) {
    return piece.kind;
  }
  if (piece.kind === 'heading') {
    return standsBeforeNames(piece, columns) ? 'other' : 'name';
  }
  if (piece.kind === 'text') {
    return roleOfText(piece, column, columns);
  }
  if (piece.isInline) {
    return isValue(piece) ? 'value' : piece.kind;
  }
  const standsAmongNames =
    columnOf({ ...piece, kind: 'text' }, columns)?.role === 'name';
  if (piece.kind === 'unit') {
    return standsAmongNames && (namesMarker(piece.text) || piece.text === '%')
      ? 'name'
      : 'unit';
  }
  if (piece.kind === 'range' && labelsRange(piece.text)) {
    return 'range';
  }
  // The `19-9` of a wrapped `CA 19-9` runs backwards, as no range does.
  const isOwnColumn =
    column?.pieces.length > 1 && !/^\d\d-\d$/.test(piece.text);
  if (standsAmongNames && !isOwnColumn) {
    return 'name';
  }
  if (piece.kind === 'range') {
    // A sediment's result is printed as `2-3`.
    return ['value', 'index'].includes(column?.role) ? column.role : 'range';
  }
  return column?.role ?? 'stray';
};

const isMisreadFlag = (piece, columns) =>
  piece.text.length === 1 &&
  piece.kind !== 'flag' &&
  columnOf({ ...piece, kind: 'text' }, columns)?.role === 'flag';

/** The end of a name can look like more: a word after a wide space, or the 3 of `Омега 3` in a row left empty. */
const continuesName = (piece, before, { pieces, size }, columns) => {
  if (before?.role !== 'name') {
    return false;
  }
  if (!piece.isInline) {
    return (
      piece.role === 'other' &&
      !(piece.column?.pieces.length > 3) &&
      -overlap(before, piece) < 2 * size
    );
  }
  const values = columns.filter(({ role }) => role === 'value');
  return (
    pieces.some(
      ({ isInline, kind }) =>
        !isInline && ['unit', 'range', 'bound'].includes(kind),
    ) &&
    values.length > 0 &&
    values.every(column => overlap(column, piece) < -size)
  );
};

const isLimit = ({ kind }) => kind === 'bound' || kind === 'range';

/** Among ranges, the `високо` of `високо > 6.2` names a tier. */
const namesTier = (piece, i, pieces) =>
  piece.role === 'flag' &&
  /\p{L}{3}/u.test(piece.text) &&
  piece.column?.role === 'range' &&
  [pieces[i - 1], pieces[i + 1]].some(other => other && isLimit(other));

/** `Кръв` is a material beside a name, and a urine test in place of one. */
const namesRow = (piece, pieces, columns) =>
  piece.role === 'material' &&
  touches(piece, columns, 'name') &&
  !pieces.some(({ role }) => role === 'name');

/** A section may be named in a column of its own, beside its first row. */
const sectionBeside = ([first], columns) => {
  const section =
    first && standsBeforeNames(first, columns) && sectionOf(first);
  return ['blood', 'other'].includes(section) ? section : undefined;
};

const surest = values =>
  best(
    values,
    ({ kind, column }) =>
      (column?.isTitled ? 2000 : 0) +
      (kind === 'number' ? 1000 : 0) +
      (kind === 'text' ? 0 : 500) +
      (column?.pieces.length ?? 0),
  );

/** A line's pieces by what they are in its row: `{name, value, unit, range, low, high, flag, material}`. */
export const fieldsOf = (line, columns) => {
  const pieces = line.pieces.map(piece => {
    const column = piece.isInline ? undefined : columnOf(piece, columns);
    return isMisreadFlag(piece, columns)
      ? { ...piece, text: '*', role: 'flag' }
      : { ...piece, column, role: roleOf(piece, column, columns) };
  });
  const phrase = pieces.find(({ isInline }) => isInline);
  const isLabelledRange =
    phrase &&
    !touches(phrase, columns, 'name') &&
    touches(phrase, columns, 'range') &&
    !phrase.isName;
  pieces.forEach((piece, i) => {
    if ((piece.isInline && isLabelledRange) || namesTier(piece, i, pieces)) {
      piece.role = 'range';
    } else if (
      namesRow(piece, pieces, columns) ||
      continuesName(piece, pieces[i - 1], line, columns)
    ) {
      piece.role = 'name';
    }
  });
  const all = role => pieces.filter(piece => piece.role === role);
  // Beside a range and under its result, `в норма` is no second result.
  const isVerdictOnly = piece =>
    isVerdict(piece.text) &&
    all('name').length === 0 &&
    all('range').some(({ kind }) => kind === 'range');
  const value = surest(all('value').filter(piece => !isVerdictOnly(piece)));
  const spare = all('value').filter(piece => piece !== value);
  return {
    line,
    name: all('name'),
    value,
    rivals: spare.filter(({ kind }) => kind === 'number'),
    unit: byColumnSize(all('unit')),
    range: [...all('range'), ...[...spare, ...all('stray')].filter(isLimit)],
    low: all('low')[0],
    high: all('high')[0],
    flag: all('flag'),
    material: all('material')[0],
    section: sectionBeside(pieces, columns),
  };
};
