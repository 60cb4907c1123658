import { distance } from 'fastest-levenshtein';
import { looseSoundOf, VARIANT_MEANINGS } from './vocabulary.js';

/** Scripts differ mostly in vowels: Chemax is Химакс. */
export const skeletonOf = meaning => meaning.replace(/[aeiou]/g, '');

export const soundAlike = (a, b) =>
  a === b ||
  (Math.min(a.length, b.length) >= 5 &&
    skeletonOf(a) === skeletonOf(b) &&
    distance(a, b) <= (a.length > 7 ? 2 : 1));

export const isAmong = (meanings, word) =>
  meanings.some(
    meaning =>
      soundAlike(meaning, word.meaning) ||
      (word.meaning.length > 3 && meaning.startsWith(word.meaning)),
  );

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
              : looseSoundOf(members.map(({ text }) => text).join('')),
        };
      }),
  );

// The Н of a variant is N in Хексоралетен Н, and H in Енап Н.
const TWIN_LETTERS = /^(hн|нh|pр|рp|cс|сc)$/;

const isMistyped = (a, b, shortest) =>
  Math.max(a.length, b.length) >= shortest &&
  !VARIANT_MEANINGS.has(b) &&
  distance(a, b) === 1;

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
  // Shops shorten later words: `ИНТЕНЗ`, `ЕКСПР`.
  pairWhere(
    (run, other) =>
      run.members.length === 1 &&
      other.meaning.length >= 3 &&
      !other.members[0].form &&
      run.meaning.startsWith(other.meaning),
  );
  pairWhere(
    ({ members: [word, ...more] }, { members: [other, ...others] }) =>
      more.length + others.length === 0 &&
      (TWIN_LETTERS.test(word.text + other.text) ||
        isMistyped(word.meaning, other.meaning, 6)),
  );
  return {
    brandWord,
    isExact,
    missing: name.words.filter(word => !paired.has(word)),
    extra: listing.words.filter(word => !paired.has(word)),
  };
};
