import { readUnit } from '@neven/domain/lab/units';
import { overlap, runsOf } from '../numbers.js';
import { partsOfWord, spanOf, textOf } from './lines.js';
import { isWholeName, matchName, namesMarker } from './names.js';
import {
  NUMBER,
  chooseRange,
  hasLimits,
  labelsRange,
  readNumber,
  startsWithLimits,
} from './ranges.js';
import { DATE, isMaterial, isWordResult } from './vocabulary.js';

const LONGEST_PIECE = 5;
const LONGEST_CELL = 40;

const BARE_NUMBER = new RegExp(`^[+-]?${NUMBER}$`);
const BOUND = new RegExp(`^(?:[<>]=?|под|над) ?${NUMBER}$`, 'i');
const PLAIN_RANGE = new RegExp(
  String.raw`^[([]? ?(-?${NUMBER} ?([-÷]|до|to) ?[+-]?|до ?)${NUMBER} ?[)\]]?$`,
  'i',
);
const FLAGS = {
  high: /^([↑▲⬆]+|[HН]{1,3}|hi(gh)?|висок[ао]?|повишен[ао]?)$/i,
  low: /^([↓▼⬇]+|L{1,3}|low?|нисък|ниск[ао]|понижен[ао]?)$/i,
  normal: /^N$/,
  marked: /^[*!]+$/,
};

/** `high`, `low`, `normal`, `marked` for a sign without a direction, or undefined. */
export const readFlag = text => {
  const sign = text.replace(/[\s()[\]]|(?<=\p{L})[*!]|[*!](?=\p{L})/gu, '');
  return Object.keys(FLAGS).find(flag => FLAGS[flag].test(sign));
};

const KINDS = {
  number: text => BARE_NUMBER.test(text),
  // `<5` may be a result or a range. Its column decides.
  bound: text => BOUND.test(text),
  range: text => PLAIN_RANGE.test(text),
  flag: readFlag,
  unit: text => !/^\d{3,} /.test(text) && readUnit(text),
};

export const isValue = ({ kind }) => ['number', 'bound', 'word'].includes(kind);

const pieceOf = (kind, words) => ({ kind, ...spanOf(words) });

const textPiece = words => ({
  ...pieceOf('text', words),
  isName: namesMarker(textOf(words)),
});

const isRangeText = text =>
  startsWithLimits(text) || (hasLimits(text) && labelsRange(text));

const isWord = (text, words) =>
  /^\(?(\++|\+\/-|\d\+)\)?$|^[(/]-[)/]$|^[<>]?1:\d+$/.test(text) ||
  (words.length <= 3 && !hasLimits(text) && isWordResult(text));

const rangeWithUnit = words => {
  const unit = words.at(-1);
  return words.length > 1 && unit.text.length > 1 && readUnit(unit.text)
    ? [pieceOf('range', words.slice(0, -1)), pieceOf('unit', [unit])]
    : [pieceOf('range', words)];
};

/** After a result, a short word or one with a slash is a unit, though we may not know it. */
const withStrangeUnit = ([word, ...others]) => {
  const rest = /^\p{L}{1,4}$|\//u.test(word.text) && measuresOf(others);
  return rest ? [pieceOf('unit', [word]), ...rest] : null;
};

/** Words that are nothing but results, flags, units and ranges, as those pieces. Otherwise null. */
const measuresOf = words => {
  if (words.length === 0) {
    return [];
  }
  for (let n = Math.min(LONGEST_PIECE, words.length); n > 0; n--) {
    const head = words.slice(0, n);
    const kind = Object.keys(KINDS).find(key => KINDS[key](textOf(head)));
    if (kind) {
      const rest =
        measuresOf(words.slice(n)) ??
        (kind === 'number' || (kind === 'bound' && !labelsRange(textOf(words)))
          ? withStrangeUnit(words.slice(n))
          : null);
      const continuesRange =
        ['bound', 'range'].includes(kind) &&
        ['range', 'word'].includes(rest?.[0]?.kind) &&
        !(kind === 'bound' && startsWithLimits(rest[0].text));
      if (rest && !continuesRange) {
        return [pieceOf(kind, head), ...rest];
      }
      break;
    }
  }
  const text = textOf(words);
  if (isRangeText(text)) {
    return rangeWithUnit(words);
  }
  // A result and its norm may stand close together.
  if (words.length === 2 && words.every(word => isWordResult(word.text))) {
    return words.map(word => pieceOf('word', [word]));
  }
  return isWord(text, words) ? [pieceOf('word', words)] : null;
};

const piecesOfCell = ({ words, text }) => {
  if (words.length > LONGEST_CELL) {
    return [pieceOf('text', words)];
  }
  if (DATE.exec(text)?.index === 0) {
    return [pieceOf('date', words)];
  }
  if (isMaterial(text)) {
    return [pieceOf('material', words)];
  }
  const asText = textPiece(words);
  const measures = measuresOf(words);
  const isLabelled = measures?.[0].kind === 'range' && !startsWithLimits(text);
  const opensWithName =
    (asText.isName && !readUnit(text)) ||
    (isLabelled && namesMarker(text.split(/[:<>]| \d/)[0]));
  return measures && !opensWithName ? measures : [asText];
};

/** In `GLU -0.6` the dash parts name from result, unless that marker can be negative. */
const followsSeparator = ({ text }, before) =>
  /^-[<>]?\d/.test(text) &&
  !/[-:=]$|(^| )[(<>-]*[\d.,]+( |$)/.test(textOf(before)) &&
  !matchName(textOf(before)).markers.some(({ plausible }) => plausible[0] < 0);

/** `Глюкоза: 5,4 mmol/L (3,3-6,1)` as a name and its measures, or null when no result follows a name. */
export const splitPhrase = phrase => {
  const words = phrase.flatMap((word, i) =>
    followsSeparator(word, phrase.slice(0, i))
      ? partsOfWord(word, /^-|.+/g)
      : partsOfWord(word, /.*?[\p{L}%#)](?:\d*[:=]|\d*-(?=[<>]?\d))|.+/gu),
  );
  if (words.length > LONGEST_CELL || isWholeName(textOf(words))) {
    return null;
  }
  const splits = words.flatMap((word, i) => {
    const measures = i > 0 && measuresOf(words.slice(i));
    const first = measures && measures.find(({ kind }) => kind !== 'flag');
    return first && isValue(first) && /\p{L}/u.test(textOf(words.slice(0, i)))
      ? [
          [textPiece(words.slice(0, i)), ...measures].map(piece => ({
            ...piece,
            isInline: true,
          })),
        ]
      : [];
  });
  const hasOneNumber = pieces =>
    pieces.filter(({ kind }) => kind === 'number').length <= 1;
  return (
    splits.find(([name]) => /[-:=]$/.test(name.text) && name.isName) ??
    splits.find(hasOneNumber) ??
    null
  );
};

/** Some reports align the ends of a range, or a comparator, in columns of their own. */
const joinSpreadCells = ({ cells, size }) => {
  const isOpen = (run, next) => {
    const text = textOf(run);
    const following = cells[cells.indexOf(next) + 1];
    if (BARE_NUMBER.test(text)) {
      return /^[-÷]$/.test(next.text)
        ? BARE_NUMBER.test(following?.text)
        : /^[-÷] \d/.test(next.text);
    }
    return /(\d ?[-÷]|^[<>]=?|^до|^над)$/i.test(text) && /^\d/.test(next.text);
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
    .map(joinThousands)
    .flatMap((cell, i) =>
      piecesOfCell(i === 0 ? withoutRowNumber(cell) : cell),
    );
  const hasOwnResult = pieces
    .slice(1)
    .some(({ kind }) => kind === 'number' || kind === 'word');
  const phrase = pieces.find(({ kind }) => kind === 'text');
  const split = phrase && !hasOwnResult && splitPhrase(phrase.words);
  if (!split || (split.length === 2 && pieces[1]?.kind === 'bound')) {
    return pieces;
  }
  return pieces.flatMap(piece => (piece === phrase ? split : piece));
};
