import { partsOfWord } from '../report/lines.js';
import { readScannedUnit } from '../report/unitShapes.js';
import { withLetters } from './lexicon.js';

const SEX_LABELS = { 'м.': /^[Mм]$/i, 'ж.': /^[)>]?[xkхкж*]{1,2}$/i };
const LABEL = /^([^\d\s]{1,3})[.:]$/;
const LIMITS = /^([<>≤≥]|до|над|под|\d+([.,]\d+)? ?[-÷+])/;

/** The words, with `м.` and `ж.` before a range in Cyrillic again. Neither engine knows a letter alone. */
const withSexLabels = words =>
  words
    .flatMap(word => partsOfWord(word, /^[^\d\s]{1,3}[.:](?=\d+\D|\d+$)|.+/g))
    .map((word, i, all) => {
      const letter = LABEL.exec(word.text)?.[1] ?? '';
      const label = Object.keys(SEX_LABELS).find(own =>
        SEX_LABELS[own].test(letter),
      );
      const rest = all.slice(i + 1, i + 3).map(({ text }) => text);
      return label && LIMITS.test(rest.join(' '))
        ? { ...word, text: label, isDoubted: false }
        : word;
    });

const SLIPS = [
  [/\b[A-Za-z][A-Za-z0]*\d?\b(?![.,]\d)/g, withLetters],
  [/\ba6c\b/, 'абс'],
  [/^[An]-[pр]$/, 'д-р'],
  [/^(?<bracket>[[(]?)pe[dpo]?\.(?=\d|$)/, '$<bracket>реф. '],
  [/^Греф\./, '[реф.'],
  [/^Ме(?=:?$)/, '№'],
];

const isPreposition = (word, next) =>
  word.text === 'B' && /^[а-я]{2}/.test(next?.text);

const LIMIT_WORDS = { до: /^[μµAдД][0oо]$/, над: /^[нH][аa][/лnA]$/ };

const withLimitWord = (word, i, words) => {
  const text = Object.keys(LIMIT_WORDS).find(own =>
    LIMIT_WORDS[own].test(word.text),
  );
  return text && /^\d/.test(words[i + 1]?.text)
    ? { ...word, text, isDoubted: false }
    : word;
};

const RESULT = /^\d+([.,]\d+)?$/;

/** An arrow whose shape was too blurred to know is read as a letter or a 1. Its direction is lost, so it becomes a star. */
const withArrow = words => {
  const parts =
    words.length === 1
      ? partsOfWord(words[0], /^[tf](?=\d)|^[\d.,]+(?=t$)|.+/g)
      : words;
  const arrow = parts.find(
    ({ text, isDoubted }, i) =>
      RESULT.test(parts[1 - i]?.text) &&
      (text === 't' ||
        (text === 'f' && i === 0) ||
        (text === '1' && isDoubted)),
  );
  return arrow && parts.slice(2).every(({ text }) => readScannedUnit(text))
    ? parts.map(part =>
        part === arrow ? { ...part, text: '*' } : { ...part, isDoubted: true },
      )
    : words;
};

/** A phrase's words without the slips that the engines make in labels and abbreviations. */
export const respell = words =>
  withSexLabels(withArrow(words))
    .map(withLimitWord)
    .map((word, i, all) => ({
      ...word,
      text: isPreposition(word, all[i + 1])
        ? 'в'
        : SLIPS.reduce((text, slip) => text.replace(...slip), word.text),
    }));
