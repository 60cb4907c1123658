import { wordsOf } from '@neven/domain/text/fold';
import { remembered } from '../medicines/remembered.js';
import { FORM_WORDS } from './formWords.js';
import { FILLER_WORD, meaningOf, PHRASES } from './vocabulary.js';

const describe = remembered(text => ({
  text,
  meaning: meaningOf(text),
  form: FORM_WORDS.find(form => form.word.test(text)),
}));

/** `С` means "with", except in `АСПИРИН С` and `ВИТАМИН С`. */
const isVitaminC = (word, before = '', after = 'x') =>
  word === 'с' &&
  (before.startsWith('вит') ||
    /^(форте|[xх])$/.test(after) ||
    (describe(after).form && !after.startsWith('удълж')));

/** The telling words of a text that has no figures, as `{text, meaning, form}`. */
export const readWords = text =>
  PHRASES.reduce(
    (result, [phrase, words]) => result.replace(phrase, words),
    wordsOf(text).join(' '),
  )
    .split(' ')
    .map((word, at, words) =>
      isVitaminC(word, words[at - 1], words[at + 1]) ? 'c' : word,
    )
    .filter(word => word && !FILLER_WORD.test(word))
    .map(word => ({ ...describe(word) }));
