import { runsOf } from '../numbers.js';
import { isWholeName } from './names.js';
import { roleOfTitle } from './titles.js';
import { hasWord } from './vocabulary.js';

const FEWEST_WORDS = 6;

// In type sizes.
const DEEPEST_INDENT = 8;
const FARTHEST_LINE = 1.7;

/** Words of advice and interpretation. A figure beside them is a threshold, and nobody's result. */
export const advises = hasWord(`
  при$ ако$ цел$ цели$ целев насочва препоръч показани бележк забележк коментар интерпретац тълкув
  може$ означава говори сочи изключва потвържд съответства счита триместър бременност дефицит
  недостатъчност токсичност риск според беше$ бил[аои]?$ target suggest indicat recommend should may$
  note$ comment interpret consistent confirm if$ when$ trimester pregnancy deficien insufficien
  toxic risk according was$ were$
`);

/** `Глюкоза - 5.4`, as against `Глюкоза при бременни - 5.1` or `HbA1c 5.7 - 6.4`. */
export const statesResult = (name, value) =>
  /^[<>]?=? ?-?\d/.test(value?.text ?? '') &&
  value.kind !== 'range' &&
  isWholeName(name?.text ?? '');

const isRow = ({ pieces, cells: [first] }) =>
  statesResult(...pieces) ||
  pieces.some(
    ({ kind, x0, isInline }) =>
      ['number', 'bound', 'unit', 'word'].includes(kind) &&
      !isInline &&
      x0 > first.x1,
  );

const opensComment = (line, margin) => {
  const [{ words, text }] = line.cells;
  return (
    !line.header &&
    words.length >= FEWEST_WORDS &&
    line.x0 - margin < DEEPEST_INDENT * line.size &&
    advises(text) &&
    roleOfTitle(words[0].text) !== 'range' &&
    !isRow(line)
  );
};

const continues = (above, line) =>
  line.y - above.y < FARTHEST_LINE * line.size &&
  Math.abs(line.x0 - above.x0) < 2 * line.size &&
  (line.cells[0].words.length >= FEWEST_WORDS ||
    (line.cells.length === 1 &&
      !above.text.endsWith('.') &&
      /^\P{Lu}/u.test(line.text))) &&
  !line.pieces[0]?.isName &&
  !isRow(line);

/** A page's lines without the lab's comments, whose figures would pass for results. */
export const withoutComments = lines => {
  const margin = Math.min(...lines.map(({ x0 }) => x0));
  return runsOf(
    lines,
    (run, line) => opensComment(run[0], margin) && continues(run.at(-1), line),
  ).flatMap(run => (opensComment(run[0], margin) ? [] : run));
};
