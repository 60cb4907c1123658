import { best, median, overlap } from '../numbers.js';
import {
  FIGURE_ROLES,
  settleFigures,
  settleRemarks,
  settleWorded,
  titleOver,
} from './columnRoles.js';
import { isValue } from './measures.js';
import {
  isBareCount,
  isFieldCount,
  namesUrinalysisTest,
} from './urinalysis.js';

// In type sizes.
const FARTHEST_NAME = 1.75;

/** Pieces that stand under one another. Narrow ones go first, so that a wide one joins no two columns. */
const stack = pieces => {
  const columns = [];
  for (const piece of pieces.toSorted((a, b) => a.x1 - a.x0 - (b.x1 - b.x0))) {
    const free = columns.filter(({ lines }) => !lines.has(piece.line));
    const nearest = best(free, column => overlap(column, piece));
    const column =
      nearest && overlap(nearest, piece) > 0
        ? nearest
        : columns[columns.push({ pieces: [], lines: new Set() }) - 1];
    column.pieces.push(piece);
    column.lines.add(piece.line);
    column.x0 = median(column.pieces.map(({ x0 }) => x0));
    column.x1 = median(column.pieces.map(({ x1 }) => x1));
  }
  return columns.sort((a, b) => a.x0 - b.x0);
};

const hasPlainResult = pieces =>
  pieces.some(piece => isValue(piece) && !piece.isInline) &&
  pieces.some(({ kind }) => kind === 'text') &&
  pieces.some(
    ({ kind, isName }) => isName || kind === 'unit' || kind === 'range',
  );

/** A count that starts from nothing may be the range of a row left empty. */
const isResultCount = (piece, header) =>
  titleOver(piece, header) === 'value'
    ? isBareCount(piece.text) || isFieldCount(piece.text)
    : isFieldCount(piece.text) && /^[1-9]/.test(piece.text);

/** A sediment's table may hold no number, no unit and no marker. */
const hasFinding = ([name, ...rest], header) =>
  name?.kind === 'text' &&
  !name.isInline &&
  namesUrinalysisTest(name.text) &&
  rest.some(
    piece =>
      piece.kind === 'word' ||
      (piece.kind === 'range' && isResultCount(piece, header)),
  );

/** A row's pieces. Its name may stand on a line of its own, above the result or around it. */
const piecesOfRow = (lines, i, header) => {
  const line = lines[i];
  const names = line.pieces.some(({ isName }) => isName)
    ? []
    : [lines[i - 1], lines[i + 1]].filter(
        other =>
          other &&
          Math.abs(other.y - line.y) < FARTHEST_NAME * line.size &&
          !other.pieces.some(
            ({ kind }) => kind === 'number' || kind === 'unit',
          ),
      );
  const name = names
    .flatMap(({ pieces }) => pieces)
    .find(({ isName }) => isName);
  const pieces = [name ?? [], line.pieces].flat();
  return hasPlainResult(pieces) || hasFinding(pieces, header)
    ? pieces.map(piece => ({ ...piece, line }))
    : [];
};

/** A table's columns as `{role, x0, x1}`, from what its rows hold. The header only settles what they leave open. */
export const findColumns = (lines, header, isOwnHeader) => {
  const pieces = lines.flatMap((_, i) => piecesOfRow(lines, i, header));
  const figures = stack(
    pieces.filter(piece => isValue(piece) || piece.kind === 'range'),
  );
  settleFigures(figures, header);
  if (isOwnHeader) {
    settleWorded(figures, header);
  }

  const units = stack(pieces.filter(({ kind }) => kind === 'unit'));
  const texts = stack(pieces.filter(({ kind }) => kind === 'text'));
  const names = ({ pieces: own }) => own.filter(({ isName }) => isName).length;
  const main = best(texts, names);
  const holdsNames = column =>
    column === main || names(column) * 2 > Math.max(column.pieces.length, 3);
  settleRemarks(
    figures,
    texts.filter(column => !holdsNames(column)),
  );
  return [
    ...figures,
    ...['flag', 'material'].flatMap(role =>
      stack(pieces.filter(({ kind }) => kind === role))
        .filter(column => column.pieces.length > 1)
        .map(column => ({ ...column, role })),
    ),
    ...units.map(column => ({ ...column, role: 'unit' })),
    ...texts.flatMap(column => {
      if (holdsNames(column)) {
        return { ...column, role: 'name' };
      }
      const isShared = [...figures, ...units].some(
        other => other.pieces.length > 1 && overlap(other, column) > 0,
      );
      return isShared
        ? []
        : {
            ...column,
            role: titleOver(column, header) === 'unit' ? 'unit' : 'other',
          };
    }),
  ];
};

/** The column in which a piece stands: of those that it touches, the one that most rows use. */
export const columnOf = (piece, columns) => {
  const touched = columns.filter(
    column =>
      overlap(column, piece) > 0 &&
      (!isValue(piece) || FIGURE_ROLES.includes(column.role)),
  );
  const own =
    isValue(piece) &&
    columns.find(({ pieces }) => pieces.some(p => p.words === piece.words));
  return own || best(touched, column => column.pieces.length);
};

/** Pieces from the best-used column to the least, where a chart's or a remark's come last. */
export const byColumnSize = pieces =>
  pieces.toSorted(
    (a, b) => (b.column?.pieces.length ?? 0) - (a.column?.pieces.length ?? 0),
  );
