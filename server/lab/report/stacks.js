import { best, overlap, runsOf } from '../numbers.js';
import { readDate } from './dates.js';
import { fieldsOf } from './fields.js';
import { spanOf } from './lines.js';
import { isValue } from './measures.js';
import { inline } from './phrase.js';
import { piecesOf } from './pieces.js';
import { roleOfTitle } from './titles.js';
import { isVerdict } from './vocabulary.js';

// In type sizes.
const FARTHEST_STEP = 3;
const FARTHEST_WRAP = 1.5;

const MOST_LABEL_LINES = 6;
const MINUTES = /^\d+ ?(мин|min)/;

const isNear = (above, below, sizes) =>
  above &&
  below &&
  below.y - above.y < sizes * Math.max(above.size, below.size);

const middleOf = ({ x0, x1 }) => (x0 + x1) / 2;
const namesIn = ({ pieces }) => pieces.filter(({ isName }) => isName);
const holds = ({ pieces }, ...kinds) =>
  pieces.some(({ kind }) => kinds.includes(kind));
const holdsFigures = line => holds(line, 'number', 'bound', 'range');
const isLabels = line =>
  !holdsFigures(line) && !holds(line, 'heading') && !line.text.endsWith(':');
const isUnits = line =>
  namesIn(line).length === 0 &&
  line.pieces.filter(({ kind }) => kind === 'unit').length * 2 >
    line.pieces.length;

const isResult = piece => isValue(piece) && !isVerdict(piece.text);

const resultCellsOf = ({ cells, pieces }) =>
  cells.filter(cell =>
    pieces.some(piece => isResult(piece) && overlap(piece, cell) > 0),
  );

/** What stands over or under each result. A cell that reaches two of them is two cells set close. */
const cellsBySlot = ({ cells }, slots) => {
  const placed = cells.flatMap(cell => {
    const reached = slots.filter(slot => overlap(slot, cell) > 0);
    const slotOf = word =>
      best(reached, slot => -Math.abs(middleOf(slot) - middleOf(word)));
    return runsOf(
      cell.words,
      ([first], word) => slotOf(first) === slotOf(word),
    ).map(words => ({ ...spanOf(words), slot: slotOf(words[0]) }));
  });
  return slots.map(slot => placed.filter(cell => cell.slot === slot));
};

/** Of several dated lines of results only the latest is today's. Undated ones stay, as rivals. */
const withoutEarlier = lines => {
  const results = lines.filter(line => holds(line, 'number'));
  const dates = results.map(({ text }) => readDate(text));
  const latest = dates.toSorted().at(-1);
  return dates.includes(null)
    ? lines
    : lines.filter(
        line => !results.includes(line) || readDate(line.text) === latest,
      );
};

const rowsOfStack = (labels, measures, slots) => {
  const [above, below] = [labels, withoutEarlier(measures)].map(lines =>
    lines.map(line => ({ line, cells: cellsBySlot(line, slots) })),
  );
  return slots.flatMap((_, i) => {
    const words = above.flatMap(({ cells }) => cells[i]).flatMap(c => c.words);
    const pieces = below
      .flatMap(({ line, cells }) => piecesOf({ ...line, cells: cells[i] }))
      .filter(({ kind }) => kind !== 'text');
    if (words.length === 0) {
      return [];
    }
    const name = { ...spanOf(words), kind: 'text', isName: true };
    return fieldsOf(
      {
        ...measures[0],
        ...spanOf(words),
        pieces: inline([name, ...pieces]),
      },
      [],
    );
  });
};

const measuresFrom = (lines, first) =>
  runsOf(
    lines.slice(first),
    (run, line) =>
      isNear(run.at(-1), line, FARTHEST_STEP) &&
      (holdsFigures(line) || holds(line, 'unit')) &&
      namesIn(line).length === 0,
  )[0];

/** A tolerance test names its marker once, beside the results, and their times above them. */
const curveAt = (lines, first) => {
  const [times, line] = [lines[first - 1], lines[first]];
  const slots = times?.cells.filter(({ text }) => MINUTES.test(text)) ?? [];
  const [name] = line.pieces;
  if (
    slots.length < 2 ||
    !name?.isName ||
    !isNear(times, line, FARTHEST_STEP)
  ) {
    return null;
  }
  const measures = measuresFrom(lines, first);
  return {
    lines: [times, ...measures],
    rows: rowsOfStack([times], measures, slots).map(row => ({
      ...row,
      name: [...row.name, name],
    })),
  };
};

const stackAt = (lines, first, fewest) => {
  const results = resultCellsOf(lines[first]);
  // A line titled as results needs no neighbours to show what it is.
  const [{ text: title }] = lines[first].cells;
  const isTitled = !/[\d:]/.test(title) && roleOfTitle(title) === 'value';
  const needed = isTitled ? 1 : fewest;
  if (results.length < needed || namesIn(lines[first]).length > 0) {
    return [];
  }
  const labels = [];
  for (let i = first - 1; i >= Math.max(0, first - MOST_LABEL_LINES); i--) {
    const isNamed = labels.some(line => namesIn(line).length > 0);
    const reach = isNamed ? FARTHEST_WRAP : FARTHEST_STEP;
    if (!isLabels(lines[i]) || !isNear(lines[i], lines[i + 1], reach)) {
      break;
    }
    labels.unshift(lines[i]);
  }
  const names = labels.flatMap(namesIn);
  const named = results.filter(cell =>
    names.some(name => overlap(name, cell) > 0),
  );
  if (named.length < results.length / 2 || names.length < needed) {
    return [];
  }
  const measures = measuresFrom(lines, first);
  return {
    lines: [...labels, ...measures],
    rows: rowsOfStack(
      labels.filter(line => !isUnits(line)),
      [...measures, ...labels.filter(isUnits)],
      results,
    ),
  };
};

/**
 * Finds `fewest` or more results side by side, each under its name: a table on its side, or tiles.
 * Gives each as `{lines, rows}`.
 */
export const findStacks = (lines, fewest) =>
  lines.flatMap((_, i) => curveAt(lines, i) ?? stackAt(lines, i, fewest));
