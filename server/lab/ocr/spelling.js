import { partsOfWord } from '../report/lines.js';
import { isMarkerWord, keyWordsOf } from '../report/nameIndex.js';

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

/** `BAS0` and `Tnl` are `BASO` and `TnI`. */
const withLetters = text =>
  text.replace(/\b[A-Z][A-Za-z0]+(?![\d.,])/g, part => {
    const isKnown = own => isMarkerWord(keyWordsOf(own).join(''));
    const respelt = part.replaceAll('0', 'O').replace(/l$/, 'I');
    return !isKnown(part) && isKnown(respelt) ? respelt : part;
  });

/** Paddle sees points beside a date's slashes, and no space before its time. No digit changes. */
const withPlainDates = text =>
  text
    .replace(/(?<=\d\d)[.,']*\/[.,']*(?=\d\d)/g, '/')
    .replace(/(?<=\d\d):{2,}(?=\d\d)/, ':')
    .replace(/(?<=\d\d[./]\d\d[./]\d{4}),?(?=\d\d?:)/, ' ');

/** A phrase's words without the slips that the engines make in labels, abbreviations and dates. */
export const respell = words =>
  withSexLabels(words).map(word => ({
    ...word,
    text: withPlainDates(withLetters(word.text)),
  }));
