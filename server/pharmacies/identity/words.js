import { readingsOf } from '@neven/domain/text/sound';
import { distance } from 'fastest-levenshtein';
import { memoise } from '../memoise.js';

// Shorter words that differ in a letter are different names: Марица and Марина.
const SHORTEST_WITH_TYPO = 7;

const soundsOf = memoise(readingsOf);

export const isNumber = word => /^\d+$/.test(word);

/** Whether two folded words are one, in either script. */
export const isSameWord = (word, other) =>
  word === other ||
  (!/\d/.test(word + other) &&
    soundsOf(word).some(sound =>
      soundsOf(other).some(
        otherSound =>
          sound === otherSound ||
          (Math.min(sound.length, otherSound.length) >= SHORTEST_WITH_TYPO &&
            distance(sound, otherSound) === 1),
      ),
    ));

/** Capitals become a name's usual case. Roman numerals and initialisms such as ДКЦ stay. */
export const calmCapitals = text =>
  text.replace(/(?<![\p{L}\d])\p{Lu}{2,}(?!\p{L})/gu, word =>
    /^([IVX]+|[^АЕИОУЪЮЯAEIOUY]+|У?МБАЛ)$/.test(word)
      ? word
      : word[0] + word.slice(1).toLowerCase(),
  );

/** A case-blind pattern for whole words, as `\b` knows no Cyrillic. */
export const wholeWords = (source, flags = '') =>
  new RegExp(String.raw`(?<!\p{L})(?:${source})(?!\p{L})`, `iu${flags}`);
