import { foldText, wordsOf } from '@neven/domain/text/fold';
import { readingsOf } from '@neven/domain/text/sound';
import { variantOf } from '../matching/vocabulary.js';

const MOST_WORDS = 8;
const LINKING_WORD =
  /^(за|с|със|и|на|от|for|with|and|x|х|бр|мг|mg|мл|ml|гр|мкг|mcg)$/;
// 4 and 6 are ч and ш inside a Latin word, but not in B6 or mig400.
const INFORMAL_WORD =
  /^(?=.*[a-z].*[a-z].*[a-z])(?!.*[46]{2})[a-z46]*([a-z]|[aeiou][46])$/;

const VITAMIN = /^[bdk]\d\d?$/;

const readWord = text =>
  /^[\d.]+$/.test(text) || VITAMIN.test(text)
    ? { text, isNumber: true, readings: [text] }
    : {
        text,
        isNumber: false,
        readings: [
          ...new Set([text, ...readingsOf(text), variantOf(text) ?? text]),
        ],
      };

// Vitamins are named with Latin letters, and typed with their Cyrillic twins: В6, витамин С.
const withLatinVitamins = text =>
  text
    .replace(/(?<![a-zа-я])[бвb][ -]?(?=\d\d?(?![\da-z]))/g, 'b')
    .replace(/(?<![a-zа-я])[дd][ -]?(?=3(?!\d))/g, 'd')
    .replace(/(?<=vit(amin)?\.? )ts\b/, 'c')
    .replace(/(вит(?:амин)?\.? ?)с(?![а-я])/, '$1 c');

/** The ways to read what was typed: as it is split, and with each two neighbouring words joined. */
export const readQuery = query => {
  const words = withLatinVitamins(foldText(query.normalize()))
    .split(/[\s/+-]+/)
    .flatMap(chunk =>
      INFORMAL_WORD.test(chunk) || VITAMIN.test(chunk) ? chunk : wordsOf(chunk),
    )
    .slice(0, MOST_WORDS);
  const asTyped = words.map(readWord);
  const joined = words
    .slice(1)
    .flatMap((word, at) =>
      /\d/.test(words[at] + word)
        ? []
        : [asTyped.toSpliced(at, 2, readWord(words[at] + word))],
    );
  return [asTyped, ...joined]
    .map(split =>
      split.filter(({ text }, at) => at === 0 || !LINKING_WORD.test(text)),
    )
    .filter(split => split.length > 0);
};
