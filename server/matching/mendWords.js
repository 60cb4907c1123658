import { isMistyped } from './compareNames.js';
import { COMMON_FORM_WORDS } from './formWords.js';
import { describeWord } from './readWords.js';
import { VARIANT_WORDS, variantOf } from './vocabulary.js';

const SHORTEST_TO_MEND = 4;
const SHORTEST_PART = 3;
const ONE_LETTER_PART = /^[исх]$/;
const SPELLINGS = [...COMMON_FORM_WORDS, ...VARIANT_WORDS];

const isShopWord = text => {
  const { form, isFiller } = describeWord(text);
  return Boolean(form || isFiller || variantOf(text));
};

const splitsOf = text =>
  [...text]
    .map((_, at) => [text.slice(0, at), text.slice(at)])
    .filter(parts =>
      parts.every(
        part => part.length >= SHORTEST_PART || ONE_LETTER_PART.test(part),
      ),
    );

/** A shop's text with its lost spaces put back, and slips in everyday words put right: `ЛИМОНСАШЕ`, `ТАБЛЕКТИ`. */
export const mendWords = (name, index) => {
  const isKnown = text => isShopWord(text) || index.hasWord(describeWord(text));
  // Two names run together are more often a third name.
  const isPair = parts =>
    parts.every(isKnown) &&
    parts.some(part => isShopWord(part) || index.isCompany(describeWord(part)));
  return name.replace(/[а-я]+/gi, word => {
    const text = word.toLowerCase();
    if (text.length < SHORTEST_TO_MEND || isKnown(text)) {
      return word;
    }
    return (
      splitsOf(text).find(isPair)?.join(' ') ??
      SPELLINGS.find(spelling => isMistyped(spelling, text)) ??
      word
    );
  });
};
