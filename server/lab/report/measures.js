import { readUnit } from '@neven/domain/lab/units';
import { spanOf, textOf } from './lines.js';
import { namesMarker } from './names.js';
import { mayLabelRangeInBrackets, opensAsRange } from './rangeLabel.js';
import { NUMBER, hasLimits, labelsRange, startsWithLimits } from './ranges.js';
import { roleOfTitle } from './titles.js';
import { isWordResult } from './vocabulary.js';

const LONGEST_PIECE = 5;
export const LONGEST_CELL = 40;

export const BARE_NUMBER = new RegExp(`^[+-]?${NUMBER}$`);
const BOUND = new RegExp(`^(?:[<>]=?|под|над) ?${NUMBER}$`, 'i');
const PLAIN_RANGE = new RegExp(
  String.raw`^[([/]? ?(-?${NUMBER} ?([-÷]|до|to) ?[+-]?|до ?)${NUMBER} ?[)\]/]?$`,
  'i',
);
const FLAGS = {
  high: /^([↑▲⬆]+|[↑▲⬆]*([HН]{1,3}|hi(gh)?|висок[ао]?|[пз][оа]вишен[ао]?|наднорма(та)?|above(range|normal)|elevated))$/i,
  low: /^([↓▼⬇]+|[↓▼⬇]*(L{1,3}|low?|нисък|ниск[ао]|[пз][оа]нижен[ао]?|поднорма(та)?|below(range|normal)))$/i,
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

/** A unit such as `g/L`, which no everyday word spells by chance. */
export const isUnitWithSlash = ({ text }) =>
  text.includes('/') && readUnit(text);

export const pieceOf = (kind, words) => ({ kind, ...spanOf(words) });

export const textPiece = words => ({
  ...pieceOf('text', words),
  // `М. ед.` titles the units, though it spells copper.
  isName: namesMarker(textOf(words)) && roleOfTitle(textOf(words)) !== 'unit',
});

const isRangeText = text =>
  startsWithLimits(text) ||
  (opensAsRange(text) && /\d/.test(text)) ||
  (hasLimits(text) &&
    (labelsRange(text) || /^\[\p{L}{1,4}\. ?[\d<>]/u.test(text)));

const isWord = (text, words) =>
  /^\(?(\++|\+\/-|\d\+)\)?$|^[(/]-[)/]$|^[<>]?1:\d+$/.test(text) ||
  (words.length <= 3 && !hasLimits(text) && isWordResult(text));

const withUnit = (kind, words) => {
  const unit = words.at(-1);
  return words.length > 1 && unit.text.length > 1 && readUnit(unit.text)
    ? [pieceOf(kind, words.slice(0, -1)), pieceOf('unit', [unit])]
    : [pieceOf(kind, words)];
};

/** After a result, a short word or one with a slash is a unit, though we may not know it. */
const withStrangeUnit = ([word, ...others]) => {
  const rest = /^\p{L}{1,4}$|\//u.test(word.text) && measuresOf(others);
  return rest ? [pieceOf('unit', [word]), ...rest] : null;
};

/** Words that are nothing but results, flags, units and ranges, as those pieces. Otherwise null. */
export const measuresOf = words => {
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
  if (isWordResult(words[0].text) && mayLabelRangeInBrackets(words[1]?.text)) {
    return [pieceOf('word', [words[0]]), pieceOf('range', words.slice(1))];
  }
  if (isRangeText(text)) {
    return withUnit('range', words);
  }
  // A result and its norm may stand close together.
  if (words.length === 2 && words.every(word => isWordResult(word.text))) {
    return words.map(word => pieceOf('word', [word]));
  }
  return isWord(text, words) ? withUnit('word', words) : null;
};
