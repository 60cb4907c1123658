import { MARKERS } from '@neven/domain/lab/lookup';
import { toLatinTwins } from '@neven/domain/lab/twins';
import { SPELLINGS } from './nameSpellings.js';

const SHORT_WORD = /(?<![\p{L}\d])[\p{L}\d]{1,6}(?![\p{L}\d])/gu;
const MOST_WORDS = 8;

/** What the engines write for each letter of a short word, where no language helps them. Thin letters get lost. */
const MISREAD_AS = Object.fromEntries(
  Object.entries({
    а: 'д',
    б: '6в',
    в: '8ъь',
    г: 'тrilfпе1',
    д: 'аnл',
    и: 'нunй',
    л: 'nпj',
    п: 'nоiг',
    т: 'гi',
    у: 'v',
    ф: 'оq0d',
    ц: 'lu',
    ч: 'u4у',
    d: 'од0',
    f: 'ег',
    g: 'сб6',
    i: 'l1',
    l: 'i1лс',
    n: 'мпиу',
    o: '0',
    r: 'гв',
    s: '5з8',
    u: 'ио',
    v: 'у',
    w: 'ум',
  }).map(([letter, others]) => [toLatinTwins(letter), toLatinTwins(others)]),
);
const THIN = /[гliлф]/;

const WORDS = [
  ...new Set(
    [...MARKERS.flatMap(({ names }) => names), ...Object.values(SPELLINGS)]
      .join(' ')
      .match(/(?<!\p{L})\p{L}{2,6}(?!\p{L})/gu),
  ),
].map(word => {
  const letters = [...toLatinTwins(word.toLowerCase())].map(
    letter =>
      `[${letter}${MISREAD_AS[letter] ?? ''}]${THIN.test(letter) ? '?' : ''}`,
  );
  return { word, pattern: new RegExp(`^${letters.join('')}$`) };
});

const wordsLike = read => {
  const key = toLatinTwins(read.toLowerCase());
  const words = WORDS.filter(
    ({ word, pattern }) => word.length <= key.length + 1 && pattern.test(key),
  ).map(({ word }) => word);
  // The two letters of `Cl` close into one.
  return /^[ad]$/.test(key) ? [...words, 'Cl'] : words;
};

/** The names that a scanned one may be, had one of its short words been misread. */
export const guessesAt = name => {
  const words = [...name.matchAll(SHORT_WORD)];
  return words.length > MOST_WORDS
    ? []
    : words
        .filter(([read]) => /\D/.test(read))
        .flatMap(({ 0: read, index }) =>
          wordsLike(read).map(
            word =>
              name.slice(0, index) + word + name.slice(index + read.length),
          ),
        );
};
