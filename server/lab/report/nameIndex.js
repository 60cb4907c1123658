import { MARKERS } from '@neven/domain/lab/lookup';
import { groupBy } from '../../collections.js';
import { ASIDES, METHOD_WORDS, SMALL_WORDS } from './nameAsides.js';
import {
  joinedFormsOf,
  ownSpellingsOf,
  senseOf,
  sensesIn,
} from './nameSenses.js';
import { SPELLINGS } from './nameSpellings.js';
import { keyWordsOf } from './nameTokens.js';

export { isMarkerWord } from './nameSenses.js';
export { keyWordsOf };

/** Words that a name means the same without. */
export const FILLERS = new Set(
  keyWordsOf(`${SMALL_WORDS} ${METHOD_WORDS} ${ASIDES}`),
);

const SMALL = new Set(keyWordsOf(SMALL_WORDS));

// The `B` of `Vitamin B` is no preposition.
const withoutSmallWords = words =>
  words.filter(
    (word, i) =>
      !SMALL.has(word) ||
      (word.length === 1 && !/^\p{L}{4}/u.test(words[i + 1] ?? '')),
  );

const neededIn = text => withoutSmallWords(keyWordsOf(text)).map(senseOf);

/** A ratio's spelling also holds the senses on either side of its slash. */
const spellingOf = (text, senses) => {
  const [above, below] = text.split('/').map(neededIn);
  return { senses, terms: below?.length > 0 ? [above.at(-1), below[0]] : null };
};

/** `a|b c` is `a c` and `b c`. */
const choicesIn = pattern =>
  pattern
    .trim()
    .split(' ')
    .reduce(
      (texts, words) =>
        texts.flatMap(text => words.split('|').map(word => `${text} ${word}`)),
      [''],
    );

const entryOf = marker => {
  const [patterns, companions = ''] = (SPELLINGS[marker.code] ?? '').split('~');
  const own = ownSpellingsOf(marker);
  const spellings = [
    ...own.flatMap(name => [
      spellingOf(name, neededIn(name)),
      ...joinedFormsOf(name).map(word => ({ senses: [senseOf(word)] })),
    ]),
    ...patterns
      .split(';')
      .flatMap(choicesIn)
      .map(text => spellingOf(text, sensesIn(text))),
  ].filter(({ senses }) => senses.length > 0);
  return {
    marker,
    spellings,
    companions: new Set([...own, companions].flatMap(sensesIn)),
  };
};

const ENTRIES = MARKERS.map(entryOf);

const BY_SENSE = groupBy(
  ENTRIES.flatMap((entry, place) =>
    [...new Set(entry.spellings.flatMap(({ senses }) => senses))].map(
      sense => ({ sense, place }),
    ),
  ),
  ({ sense }) => sense,
);

/** The markers that have one of these senses in a spelling, in their usual order. */
export const entriesWith = senses =>
  [
    ...new Set(
      senses
        .flatMap(sense => BY_SENSE.get(sense) ?? [])
        .map(({ place }) => place),
    ),
  ]
    .sort((a, b) => a - b)
    .map(place => ENTRIES[place]);
