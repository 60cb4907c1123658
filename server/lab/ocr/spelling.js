import { partsOfWord } from '../report/lines.js';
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

/** A phrase's words without the slips that the engines make in labels and abbreviations. */
export const respell = words =>
  withSexLabels(words).map((word, i, all) => ({
    ...word,
    text: isPreposition(word, all[i + 1])
      ? 'в'
      : SLIPS.reduce((text, slip) => text.replace(...slip), word.text),
  }));
