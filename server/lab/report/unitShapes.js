import { toLatinTwins } from '@neven/domain/lab/twins';
import { UNITS, readUnit } from '@neven/domain/lab/units';
import { distance } from 'fastest-levenshtein';
import { isMarkerWord, keyWordsOf } from './nameIndex.js';
import { BULGARIAN_RANGE_LABEL } from './rangeLabel.js';

/** A unit with the characters that an engine confuses made alike: `mmo1/I` has the shape of `mmol/L`. */
export const shapeOfUnit = text =>
  toLatinTwins(text.toLowerCase())
    .replace(/[\s^~*°'"×.,]|^x/g, '')
    .replace(/\/[tna]?$/, '/l')
    .replace(/[1i|!\]/]/g, 'l')
    .replace(/0/g, 'o')
    .replace(/²/g, '2')
    .replace(/[µμ]/g, 'u')
    .replace(/(?<=^[munp]mo)(?:[luv][lt]{1,2}|[uv])$/, 'lll')
    .replace(/^m.{2,7}l73m2?$/, 'mllminll73m2');

const SHAPES = [
  'G/L',
  'T/L',
  '10^3/µL',
  '10^6/µL',
  'mm/hr',
  'sec',
  'МЕ/l',
  'МЕ/ml',
  'мМЕ/l',
  'мМЕ/ml',
  ...UNITS.keys(),
].map(spelling => [shapeOfUnit(spelling), readUnit(spelling)]);
const BY_SHAPE = new Map(SHAPES.toReversed());

// The thin strokes of `l/l` melt into one another, or into one letter.
const withoutStrokes = shape => shape.replace(/[lnwvuaилмп]+$/, '');

/** Those of the accepted units that a misread word is nearest to. */
export const nearestUnits = (text, accepts) => {
  const read = shapeOfUnit(text);
  const near = SHAPES.filter(([, unit]) => accepts(unit))
    // Any stray letter is one slip from `%`.
    .filter(([shape]) => shape !== '%' || read.includes('%'))
    .map(([shape, unit]) => ({
      unit,
      slips:
        distance(shape, read) +
        distance(withoutStrokes(shape), withoutStrokes(read)),
    }))
    .filter(({ slips }) => slips <= 3);
  const fewest = Math.min(...near.map(({ slips }) => slips));
  return near.filter(({ slips }) => slips === fewest).map(({ unit }) => unit);
};

// A raised 9 melts into the slash, and of a raised 12 only the 2 may be read.
const LOST_EXPONENT = /^[xх×]?10(?:[%°*'"]?(2)?\/[lL1Iлn]?|[%°]L)$/;

/** The engines spoil the `/л` of a Cyrillic unit, and Paddle has only look-alikes for `пг`. */
const SLIPS = [
  [/^9(?=\/[1Il]$)/, 'g'],
  [/(?<=^[Gg])\/[1I]?$|(?<=^[mµμun]?g)\/\/$/, '/L'],
  [/(?<=[а-я])\/$/, '/л'],
  [/(?<=^(?:мк|[мнп])мол|^(?:мк|[мн])?г)(?:\/(?:[nяпиa]|J[1I])|л)$/, '/л'],
  [/(?<=^[мМ]?МЕ|^[EЕ])\/[nяп]$/, '/л'],
  [/^[nп][rг]$/, 'пг'],
  [/(?<=10[~^](?:9|12))\/[^L]$/, '/L'],
  [LOST_EXPONENT, (_, two) => (two ? '10^12/L' : '10^9/L')],
];

/** The unit that a scanned word stands for, or null. Digits alone are a number, also before a range's closing slash. */
export const readScannedUnit = text =>
  /^\d+\/$/.test(text)
    ? null
    : (readUnit(SLIPS.reduce((own, slip) => own.replace(...slip), text)) ??
      ((/[\p{L}/]/u.test(text) && BY_SHAPE.get(shapeOfUnit(text))) || null));

const GLUED_TO_NUMBER = new RegExp(
  String.raw`^(\|(?=10)|\d[\d.,-]*(?=[a-hj-zµμ×].{3}|[gGT]/|10[~^](?:9|12)/))?(.*?)([;,]?|/${BULGARIAN_RANGE_LABEL}.*)$`,
);

/** A scanned word, spelt as a unit if it is one but for a confused stroke. */
export const withSpeltUnit = word => {
  const [, number = '', text, end] = GLUED_TO_NUMBER.exec(word.text);
  const unit =
    text.includes('/') || !isMarkerWord(keyWordsOf(text).join(''))
      ? !readUnit(text) && readScannedUnit(text)
      : null;
  return unit ? { ...word, text: `${number} ${unit}${end}`.trim() } : word;
};
