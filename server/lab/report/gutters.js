import { overlap, runsOf } from '../numbers.js';
import { spanOf, textOf } from './lines.js';
import { piecesOf } from './pieces.js';
import { isMaterial } from './vocabulary.js';

// In type sizes.
const ALIGNED = 0.4;
const FEWEST_ROWS = 4;

const isAligned = (span, column, size) =>
  [
    span.x0 - column.x0,
    span.x1 - column.x1,
    (span.x0 + span.x1 - column.x0 - column.x1) / 2,
  ].some(offset => Math.abs(offset) < ALIGNED * size);

const holdsNumbers = ({ pieces }) =>
  pieces.some(({ kind }) => kind === 'number');

/** Text may be cut anywhere, a range before a capital, and `113 119` or `0.2 до 0.5` after a result's place. */
const mayEnd = (before, next, column, { pieces }) => {
  const { kind, isInline } = pieces.find(own => overlap(own, next) > 0) ?? {};
  if (kind === 'text' || isInline) {
    return !isMaterial(textOf([...before, next]));
  }
  return (
    (kind === 'range' && /^\p{Lu}\p{L}/u.test(next.text)) ||
    (holdsNumbers(column) &&
      /^[\d.,]+(-\d+)?$/.test(textOf(before)) &&
      /^(\d|до$)/.test(next.text))
  );
};

/** A full cell may almost touch the next. They are parted where each part lines up with a column. */
export const partCrowdedCells = (line, columns) => {
  const under = words =>
    columns.filter(
      column =>
        column.pieces.length >= FEWEST_ROWS &&
        isAligned(spanOf(words), column, line.size),
    );
  const opensColumn = (before, rest) =>
    under(before).some(column => mayEnd(before, rest[0], column, line)) &&
    [...under(rest), ...under(rest.slice(0, 1))].some(
      column =>
        overlap(column, before.at(-1)) <= 0 &&
        overlap(column, rest[0]) > 0 &&
        !line.pieces.some(
          piece => piece.x0 >= rest[0].x0 && overlap(piece, column) > 0,
        ),
    );
  if (line.cells.length < 2) {
    return line;
  }
  const cells = line.cells.flatMap(({ words }) =>
    runsOf(
      words,
      (before, word) => !opensColumn(before, words.slice(words.indexOf(word))),
    ).map(spanOf),
  );
  return cells.length === line.cells.length
    ? line
    : { ...line, cells, pieces: piecesOf({ ...line, cells }) };
};
