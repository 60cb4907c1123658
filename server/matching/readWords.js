import { wordsOf } from '@neven/domain/text/fold';
import { remembered } from '../medicines/remembered.js';
import { FORM_WORDS } from './formWords.js';
import { replacePhrases } from './phrases.js';
import { BODY_PART, PURPOSE_WORD } from './purposes.js';
import { FILLER_WORD, meaningOf } from './vocabulary.js';

export const describeWord = remembered(text => ({
  text,
  meaning: meaningOf(text),
  isFiller: FILLER_WORD.test(text),
  form: FORM_WORDS.find(form => form.word.test(text)),
}));

/** `С` means "with", except in `АСПИРИН С` and `ВИТАМИН С`. */
const isVitaminC = (word, before = '', after = 'x') =>
  word === 'с' &&
  (before.startsWith('вит') ||
    /^(форте|[xх])$/.test(after) ||
    (describeWord(after).form && !after.startsWith('удълж')));

/** A purpose runs from its preposition to the next form. The nose of `при запушен нос` is no form. */
const markPurposes = words => {
  let isPurpose = false;
  return words.map((word, at) => {
    const isAiling =
      isPurpose && BODY_PART.test(word.text) && words[at - 1].text !== 'за';
    const form = isAiling ? undefined : word.form;
    isPurpose =
      (at > 0 && PURPOSE_WORD.test(word.text)) || (isPurpose && !form);
    const { text, meaning, isFiller } = word;
    return { text, meaning, isFiller, form, isPurpose };
  });
};

const spellOut = text =>
  replacePhrases(wordsOf(text).join(' '))
    .split(' ')
    .filter(Boolean)
    .map((word, at, words) =>
      isVitaminC(word, words[at - 1], words[at + 1]) ? 'c' : word,
    );

/** The telling words of a text that has no figures, as `{text, meaning, form, isPurpose}`. */
export const readWords = text =>
  markPurposes(spellOut(text).map(describeWord)).filter(word => !word.isFiller);
