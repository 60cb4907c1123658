import { foldText, wordsOf } from '@neven/domain/text/fold';
import { readingsOf } from '@neven/domain/text/sound';
import { meaningOf } from '../matching/vocabulary.js';

const MOST_WORDS = 8;
const LINKING_WORD =
  /^(за|с|със|и|на|от|for|with|and|x|х|бр|мг|mg|мл|ml|гр|мкг|mcg)$/;
// 4 and 6 are ч and ш inside a Latin word, but not in B6 or mig400.
const INFORMAL_WORD = /^(?=.*[a-z].*[a-z].*[a-z])[a-z]*([46][a-z]+)+$/;

const readWord = text =>
  /^[\d.]+$/.test(text)
    ? { text, isNumber: true, readings: [text] }
    : {
        text,
        isNumber: false,
        readings: [...new Set([...readingsOf(text), meaningOf(text)])],
      };

// Vitamins are named with Latin letters, and typed with their Cyrillic twins: В6, витамин С.
const withLatinVitamins = text =>
  text
    .replace(/(?<![а-я])в(?= ?\d{1,2}(?!\d))/g, 'b')
    .replace(/(вит(?:амин)?\.? ?)с(?![а-я])/, '$1 c');

/** The ways to read what was typed: as it is split, and with each two neighbouring words joined. */
export const readQuery = query => {
  const words = withLatinVitamins(foldText(query))
    .split(/[\s/+-]+/)
    .flatMap(chunk => (INFORMAL_WORD.test(chunk) ? chunk : wordsOf(chunk)))
    .slice(0, MOST_WORDS);
  const joined = words
    .slice(1)
    .flatMap((word, at) =>
      /\d/.test(words[at] + word)
        ? []
        : [words.toSpliced(at, 2, words[at] + word)],
    );
  return [words, ...joined]
    .map(split =>
      split
        .filter((word, at) => at === 0 || !LINKING_WORD.test(word))
        .map(readWord),
    )
    .filter(split => split.length > 0);
};
