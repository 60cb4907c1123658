import { readUnit } from '@neven/domain/lab/units';
import { median, overlap, runsOf } from '../numbers.js';
import { BULGARIAN_RANGE_LABEL, mayLabelRange } from './rangeLabel.js';
import { NUMBER } from './ranges.js';

// A word is `{text, x0, x1, y, size, isDoubted}`: `y` is its middle, and `size` its type size.
const SAME_LINE = 0.45;
const CELL_GAP = 0.85;

const FLAG = String.raw`[↑↓▲▼⬆⬇*!]+|[HLН]{1,2}`;
const GLUED = new RegExp(
  String.raw`^(${FLAG})?([<>]?=?${NUMBER}(?:[-÷]${NUMBER})?)(.*)$`,
);
const ONLY_FLAG = new RegExp(String.raw`^\(?(${FLAG})?\)?$`);

export const textOf = words => words.map(({ text }) => text).join(' ');

/** Several words as one stretch of a line. */
export const spanOf = words => ({
  words,
  text: textOf(words),
  x0: words[0].x0,
  x1: words.at(-1).x1,
  isDoubted: words.some(word => word.isDoubted),
});

/** The part of a word from one character to another, placed as if all were equally wide. */
export const sliceWord = (word, start, end) => {
  const width = (word.x1 - word.x0) / word.text.length;
  return {
    ...word,
    text: word.text.slice(start, end),
    x0: word.x0 + start * width,
    x1: word.x0 + end * width,
  };
};

export const partsOfWord = (word, pattern) =>
  [...word.text.matchAll(pattern)].map(({ 0: part, index }) =>
    sliceWord(word, index, index + part.length),
  );

// A raised digit is a power only in a unit.
const FOOTNOTE = /(?<!10|[mм])\^\d\)?|\[\d\]/g;

const BEFORE_GLUED_RANGE = new RegExp(
  String.raw`(?<=\S)(?=/${BULGARIAN_RANGE_LABEL})`,
  'g',
);

const blank = text => ' '.repeat(text.length);

const tidy = text =>
  text
    .replace(/[⁰¹²³⁴-⁹]+/g, raised => `^${raised.normalize('NFKC')}`)
    .replace(/(?<=m|м)\^2/g, '²')
    .replace(FOOTNOTE, blank)
    .replace(/[^№µ²]+/g, part => part.normalize('NFKC'))
    .replace(/[‐-―−\u00ad]/g, '-')
    .replace(/(?<=\d)(?=10[\^~*]\d+\/)/, ' ')
    .replace(BEFORE_GLUED_RANGE, ' ')
    .replace(/≤|=</g, '<=')
    .replace(/≥|=>/g, '>=')
    .replace(/\.{4,}|(\. ){3,}|[_=-]{3,}|[|«»\u2500-\u257f\p{Cc}]/gu, blank);

/** `5.4H` and `11.0G/L` are two words each. */
const unglue = word => {
  const [, flag = '', number, rest] = GLUED.exec(word.text) ?? [];
  if (
    !number ||
    readUnit(word.text) ||
    !(ONLY_FLAG.test(rest) || readUnit(rest))
  ) {
    return [word];
  }
  const cuts = [0, flag.length, flag.length + number.length, word.text.length];
  return cuts
    .slice(1)
    .map((end, i) => sliceWord(word, cuts[i], end))
    .filter(({ text }) => text !== '');
};

/** In `4.5 T/l; реф.: 3.7-5.3` the semicolon ends no item. */
const beforeRange = (word, i, words) => {
  const text = word.text.replace(/[;,]$/, '');
  const isParted =
    text !== word.text &&
    mayLabelRange(words[i + 1]?.text) &&
    (text === '' || readUnit(text));
  return isParted ? partsOfWord(word, /.+(?=.$)/g) : word;
};

export const lineOf = words => {
  const ordered = words.toSorted((a, b) => a.x0 - b.x0).flatMap(beforeRange);
  const size = median(words.map(word => word.size));
  return {
    ...spanOf(ordered),
    y: median(words.map(({ y }) => y)),
    size,
    cells: runsOf(
      ordered,
      (cell, word) => -overlap(cell.at(-1), word) < CELL_GAP * size,
    ).map(spanOf),
  };
};

/** A page's lines from top to bottom, each cut into cells at its wide gaps. */
export const linesOf = words =>
  runsOf(
    words
      .flatMap(word => partsOfWord({ ...word, text: tidy(word.text) }, /\S+/g))
      .flatMap(unglue)
      .sort((a, b) => a.y - b.y),
    (line, word) => {
      const middle = line[Math.floor(line.length / 2)];
      return word.y - middle.y < SAME_LINE * Math.max(word.size, middle.size);
    },
  ).map(lineOf);
