import { best, overlap } from '../numbers.js';
import { readNumber } from './ranges.js';

export const FIGURE_ROLES = [
  'index',
  'value',
  'previous',
  'range',
  'low',
  'high',
];

const count = ({ pieces }, kind) =>
  pieces.filter(piece => piece.kind === kind).length;

const valueOf = piece => readNumber(piece.text).value;

const sharesLines = (a, b) =>
  a !== b && [...a.lines].some(line => b.lines.has(line));

const resultLines = ({ pieces }) =>
  pieces.filter(({ kind }) => kind === 'number').map(({ line }) => line);

const sharesResults = (a, b) =>
  a !== b && resultLines(a).some(line => resultLines(b).includes(line));

const numbersRows = (column, columns) =>
  column.pieces.every(
    piece =>
      /^\d+(\.\d\d|-\d+)?$/.test(piece.text) &&
      piece.x0 === piece.line.x0 &&
      (piece.line.pieces[1]?.kind !== 'unit' ||
        piece.line.cells[0].words.length === 1),
  ) &&
  columns.some(
    other =>
      sharesLines(column, other) &&
      count(other, 'number') + count(other, 'word') > count(other, 'range'),
  );

const roleByContent = (column, columns) => {
  if (numbersRows(column, columns)) {
    return 'index';
  }
  // A verdict, such as `в норма`, beside each result.
  if (
    count(column, 'word') === column.pieces.length &&
    columns.some(
      other =>
        !numbersRows(other, columns) &&
        resultLines(other).some(line => column.lines.has(line)),
    )
  ) {
    return 'other';
  }
  const results = other => count(other, 'number') - count(other, 'range');
  const hasRival = columns.some(
    other =>
      sharesLines(column, other) &&
      !numbersRows(other, columns) &&
      (results(other) > results(column) ||
        (results(other) === results(column) && other.x0 < column.x0)),
  );
  return hasRival && count(column, 'number') * 2 < column.pieces.length
    ? 'range'
    : 'value';
};

export const titleOver = (column, header) => {
  const title = best(header, candidate => overlap(candidate, column));
  return title && overlap(title, column) > 0 ? title.role : undefined;
};

const staysBelow = (low, high) =>
  low.pieces.every(piece => {
    const other = high.pieces.find(({ line }) => line === piece.line);
    return !other || valueOf(piece) < valueOf(other);
  });

/** Tells several columns of plain numbers apart: a result, an earlier result, a range's two ends. */
const settleRivals = (columns, header) => {
  const values = columns.filter(({ role }) => role === 'value');
  const rivals = values.filter(a => values.some(b => sharesLines(a, b)));
  const titles = header
    .map(({ role }) => role)
    .filter(role => FIGURE_ROLES.includes(role))
    .filter(role => role !== 'index' && role !== 'range');
  rivals.forEach((column, i) => {
    const title =
      titles.length === rivals.length ? titles[i] : titleOver(column, header);
    column.isTitled = title === 'value';
    column.role = FIGURE_ROLES.includes(title) ? title : 'value';
  });
  // Whatever a title says, numbers that always top their untitled neighbours may be a range's ends.
  rivals.forEach((column, i) => {
    const before = rivals[i - 1];
    column.isContested =
      i > 1 &&
      column.isTitled &&
      before.role === 'value' &&
      !before.isTitled &&
      staysBelow(before, column);
  });
  const open = rivals.filter(
    ({ role, isTitled }) => ['value', 'range'].includes(role) && !isTitled,
  );
  const mayEndRange = (column, i) => i > 0 && staysBelow(open[i - 1], column);
  const ends = open.findLastIndex(mayEndRange);
  if (rivals.length >= 3 && ends > 0) {
    open[ends - 1].role = 'low';
    open[ends].role = 'high';
    // In `3.5  5.1  5.9` the result may be the first number or the last.
    for (const column of open) {
      column.isContested = open.findIndex(mayEndRange) !== ends;
    }
  }
};

/** A row left empty today must not pass its earlier result off as today's. */
const settleLoneResults = (columns, header) => {
  const values = () => columns.filter(({ role }) => role === 'value');
  const under = title =>
    values().filter(column => titleOver(column, header) === title);
  if (under('value').length > 0) {
    for (const column of under('previous').filter(own => !own.isTitled)) {
      column.role = 'previous';
    }
  }
  for (const column of values()) {
    column.isContested ||=
      (!column.isTitled && titleOver(column, header) === 'previous') ||
      values().some(
        other =>
          sharesResults(column, other) &&
          // A few arrows read as 1 put only their own rows in doubt.
          !(
            column.isTitled && other.pieces.length * 4 < column.pieces.length
          ) &&
          (other.isTitled ||
            (!column.isTitled &&
              other.pieces.length * 2 >= column.pieces.length)),
      );
  }
};

/** A wrapped method or remark may leave a number alone on its line, as `Cobas` does its `6000`. */
export const settleRemarks = (figures, remarks) => {
  const values = figures.filter(({ role }) => role === 'value');
  const results = best(values, ({ pieces }) => pieces.length);
  const standsAmong = (column, texts) =>
    texts.pieces.length > column.pieces.length &&
    overlap(texts, column) > 0 &&
    overlap(texts, results) <= 0;
  for (const column of values) {
    if (remarks.some(texts => standsAmong(column, texts))) {
      column.role = 'other';
    }
  }
};

/** What the header alone can tell: a test's code or price, and whose range a column holds. */
const settleTitled = (figures, header) => {
  const results = figures.filter(
    column => titleOver(column, header) === 'value',
  );
  const standsBeside = column =>
    results.some(other => sharesLines(column, other));
  for (const column of figures.filter(standsBeside)) {
    const titles = header.filter(title => overlap(title, column) > 0);
    const [{ role, sex } = {}] = titles;
    if (titles.length === 1 && ['index', 'other'].includes(role)) {
      column.role = role;
    }
    column.sex = titles.length === 1 ? sex : undefined;
  }
};

/** In a table without numbers, results and ranges look alike: `2-3` and `0-5`, `липсват` and `липсват`. */
export const settleWorded = (figures, header) => {
  const titles = figures.map(column => titleOver(column, header));
  if (
    figures.every(column => count(column, 'number') === 0) &&
    titles.every(title => title === 'value' || title === 'range') &&
    new Set(titles).size === titles.length
  ) {
    figures.forEach((column, i) => {
      column.role = titles[i];
    });
  }
};

/** A chart beside the table puts the figures of its axis on a few rows. */
const settleCharts = figures => {
  const ranges = best(
    figures.filter(({ role }) => role === 'range'),
    ({ pieces }) => pieces.length,
  );
  const results = best(figures, column =>
    column.role === 'value' ? count(column, 'number') : 0,
  );
  const isBeyond = column =>
    (column.x0 - ranges.x1) * (ranges.x0 - results.x0) > 0 &&
    overlap(column, ranges) < 0;
  for (const column of ranges ? figures : []) {
    if (
      isBeyond(column) &&
      count(column, 'number') === column.pieces.length &&
      column.pieces.length * 4 < ranges.pieces.length
    ) {
      column.role = 'other';
    }
  }
};

/** Gives each column of figures its role: a result, an earlier one, a range or its end, or none of them. */
export const settleFigures = (figures, header) => {
  for (const column of figures) {
    column.role = roleByContent(column, figures);
  }
  settleTitled(figures, header);
  settleCharts(figures);
  settleRivals(figures, header);
  settleLoneResults(figures, header);
};
