import { readUnit } from '@neven/domain/lab/units';
import { overlap, runsOf } from '../numbers.js';
import { piecesOfCell } from './cells.js';
import { splitFinding } from './findings.js';
import { spanOf, textOf } from './lines.js';
import { BARE_NUMBER, LONGEST_CELL, measuresOf, readFlag } from './measures.js';
import { isWholeName } from './names.js';
import { splitPhrase, splitResultFirst } from './phrase.js';
import { opensAsRange } from './rangeLabel.js';
import {
  chooseRange,
  hasLimits,
  readNumber,
  startsWithLimits,
} from './ranges.js';

/** Some reports align the ends of a range, or a comparator, in columns of their own. */
const joinSpreadCells = ({ cells, size }) => {
  const isOpen = (run, next) => {
    const text = textOf(run);
    const following = cells[cells.indexOf(next) + 1];
    if (opensAsRange(text) && /\d$/.test(text) && !hasLimits(text)) {
      return /^\d/.test(next.text);
    }
    if (BARE_NUMBER.test(text)) {
      return /^[-÷]$/.test(next.text)
        ? BARE_NUMBER.test(following?.text)
        : /^[-÷] \d/.test(next.text);
    }
    return (
      /(\d ?[-÷]|^[<>]=?|^до|^над)$/i.test(text) &&
      /^\d/.test(next.text) &&
      !readUnit(next.text)
    );
  };
  return runsOf(
    cells,
    (run, next) => -overlap(run.at(-1), next) < 4 * size && isOpen(run, next),
  ).map(run => spanOf(run.flatMap(({ words }) => words)));
};

const isFigure = ({ kind }) => ['number', 'bound', 'range'].includes(kind);

const runsBackwards = text => {
  const { low, high } = chooseRange(text) ?? {};
  return low && high && readNumber(low).value > readNumber(high).value;
};

/** `1 250 H` and `5 320 - 12 920` hold one figure each, but `99 120 - 160` is a result and its range. */
const joinThousands = (cell, i, cells) => {
  const words = runsOf(
    cell.words,
    (run, { text }) =>
      /(^|[-÷<>=([])[1-9]\d{0,2}$/.test(run.at(-1).text) &&
      /^\d{3}(?!\d)/.test(text),
  ).map(run => {
    const { text, x1, isDoubted } = spanOf(run);
    return { ...run[0], text: text.replaceAll(' ', ''), x1, isDoubted };
  });
  if (words.length === cell.words.length || words.length > LONGEST_CELL) {
    return cell;
  }
  const [figure, second] = measuresOf(words)?.filter(isFigure) ?? [];
  const hasOtherFigure = cells.some(
    ({ text }, other) => other !== i && /(^|[ <>=([])\d/.test(text),
  );
  return figure &&
    !second &&
    (figure.kind === 'number' || hasOtherFigure) &&
    !runsBackwards(figure.text)
    ? spanOf(words)
    : cell;
};

/** In `[  *  ]` the star only shows where in its range a result lies. */
const isOutsideGauge = ({ text }, i, cells) =>
  !/^[-* ]*[[\]][-* ]*$/.test(text) &&
  !(text === '*' && /^\W*\[$/.test(cells[i - 1]?.text));

const withoutRowNumber = cell => {
  const [first, second] = cell.words;
  const isNumbered =
    /^(\d{1,3}[.)]?|\d\d\.\d\d)$/.test(first.text) &&
    /\p{L}/u.test(second?.text ?? '') &&
    ![readUnit, readFlag].some(read => read(second.text)) &&
    !startsWithLimits(cell.text) &&
    !isWholeName(cell.text);
  return isNumbered ? spanOf(cell.words.slice(1)) : cell;
};

/** What each stretch of a line is, judged by its content alone. */
export const piecesOf = line => {
  const pieces = joinSpreadCells(line)
    .filter(({ text }) => !/^[-.:,]$/.test(text))
    .filter(isOutsideGauge)
    .map(joinThousands)
    .flatMap((cell, i) =>
      piecesOfCell(i === 0 ? withoutRowNumber(cell) : cell, i === 0),
    );
  const hasOwnResult = pieces
    .slice(1)
    .some(({ kind }) => kind === 'number' || kind === 'word');
  const phrase = pieces.find(({ kind }) => kind === 'text');
  const split =
    phrase &&
    !hasOwnResult &&
    (splitResultFirst(phrase.words) ??
      splitFinding(phrase.words) ??
      splitPhrase(phrase.words));
  if (!split || (split.length === 2 && pieces[1]?.kind === 'bound')) {
    return pieces;
  }
  return pieces.flatMap(piece => (piece === phrase ? split : piece));
};
