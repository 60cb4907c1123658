import { distance } from 'fastest-levenshtein';
import { remembered } from '../medicines/remembered.js';
import { looseSoundOf, VARIANT_MEANINGS } from './vocabulary.js';

/** Scripts differ mostly in vowels: Chemax is Химакс. */
export const skeletonOf = meaning => meaning.replace(/[aeiou]/g, '');

export const soundAlike = (a, b) =>
  a === b ||
  (Math.min(a.length, b.length) >= 5 &&
    Math.abs(a.length - b.length) <= 2 &&
    distance(a, b) <= (a.length > 7 ? 2 : 1) &&
    skeletonOf(a) === skeletonOf(b));

export const isAmong = (meanings, word) =>
  meanings.some(
    meaning =>
      soundAlike(meaning, word.meaning) ||
      (word.meaning.length > 3 && meaning.startsWith(word.meaning)),
  );

const soundOfRun = remembered(looseSoundOf);

/** One to three neighbouring words read as one: `НО ШПА` is `Ношпа`. */
export const runsOf = words =>
  [1, 2, 3].flatMap(length =>
    words
      .slice(0, Math.max(0, words.length - length + 1))
      .map((word, start) => {
        const members = words.slice(start, start + length);
        return {
          members,
          meaning:
            length === 1
              ? word.meaning
              : soundOfRun(members.map(({ text }) => text).join('')),
        };
      }),
  );

// The Н of a variant is N in Хексоралетен Н, and H in Енап Н.
const TWIN_LETTERS = /^(hн|нh|pр|рp|cс|сc|sc)$/;

const hasSwappedLetters = (a, b) => {
  const at = [...a].findIndex((letter, place) => letter !== b[place]);
  return at >= 0 && b === a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2);
};

/** One letter is wrong, added or lost, or two have changed places. */
export const isMistyped = (a, b) =>
  Math.max(a.length, b.length) >= 6 &&
  Math.abs(a.length - b.length) <= 1 &&
  (distance(a, b) === 1 || (a.length === b.length && hasSwappedLetters(a, b)));

// Bulgarian says a last в as ф, and д as т: Relief is Релийв and Рилийф.
export const devoiced = meaning =>
  meaning.replace(/[bvgd]$/, letter => 'pfkt'['bvgd'.indexOf(letter)]);

// Endings differ between languages: Camphorae and camphoratus, regeneration and регенерация.
const STEM_LENGTH = 6;
const shareStem = (a, b) =>
  a.length >= STEM_LENGTH && b.startsWith(a.slice(0, STEM_LENGTH));

const isNearMiss = (word, other) =>
  TWIN_LETTERS.test(word.text + other.text) ||
  (!VARIANT_MEANINGS.has(other.meaning) &&
    (isMistyped(word.meaning, other.meaning) ||
      isMistyped(word.text, other.text) ||
      shareStem(word.meaning, other.meaning) ||
      soundAlike(devoiced(word.meaning), devoiced(other.meaning))));

/**
 * Pairs the words of a register's name with a listing's. Gives those left over on
 * each side, or null when the listing lacks the brand, the name's first word.
 */
export const compareNames = (name, listing) => {
  const paired = new Set();
  let brandWord;
  const isFree = run => run.members.every(word => !paired.has(word));
  const pairWhere = agree => {
    for (const run of name.runs) {
      const twin =
        isFree(run) &&
        listing.runs.find(other => agree(run, other) && isFree(other));
      if (twin) {
        if (run.members[0] === name.words[0]) {
          [brandWord] = twin.members;
        }
        [...run.members, ...twin.members].forEach(word => paired.add(word));
      }
    }
  };
  pairWhere((run, other) => run.meaning === other.meaning);
  const isExact = paired.has(name.words[0]);
  // A loose vowel must not swallow a whole word, such as the A of a variant.
  pairWhere(
    (run, other) =>
      [...run.members, ...other.members].every(word => word.text.length > 1) &&
      soundAlike(run.meaning, other.meaning),
  );
  if (!paired.has(name.words[0])) {
    return null;
  }
  const pairedInFull = paired.size;
  // Shops shorten later words: `ИНТЕНЗ`, `ЕКСПР`.
  pairWhere(
    (run, other) =>
      run.members.length === 1 &&
      other.meaning.length >= 3 &&
      !other.members[0].form &&
      (run.meaning.startsWith(other.meaning) ||
        (other.members.length === 1 &&
          other.members[0].text.length > 3 &&
          run.members[0].text.startsWith(other.members[0].text))),
  );
  pairWhere(
    ({ members: [word, ...more] }, { members: [other, ...others] }) =>
      more.length + others.length === 0 && isNearMiss(word, other),
  );
  return {
    brandWord,
    isExact,
    isShortened: paired.size > pairedInFull,
    missing: name.words.filter(word => !paired.has(word)),
    extra: listing.words.filter(word => !paired.has(word)),
  };
};
