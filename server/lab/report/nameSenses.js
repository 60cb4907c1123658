import { MARKERS } from '@neven/domain/lab/lookup';
import { distance } from 'fastest-levenshtein';
import { groupBy } from '../../collections.js';
import { ASIDES, METHOD_WORDS, SMALL_WORDS } from './nameAsides.js';
import { OTHER_TEST_WORDS } from './nameQualifiers.js';
import { SPELLINGS } from './nameSpellings.js';
import { SYNONYMS } from './nameSynonyms.js';
import { keyWordsOf, soundOf, stemOf, tokensOf } from './nameTokens.js';

const GROUPS = SYNONYMS.trim()
  .split(/[;\n]/)
  .map(group => group.split('<').map(keyWordsOf));

const SENSES = new Map(
  GROUPS.flatMap(([words]) =>
    words.map(word => [stemOf(word), stemOf(words[0])]),
  ),
);

/** One key for a word in all its forms, and for its synonyms. */
export const senseOf = word => {
  const stem = stemOf(word);
  return SENSES.get(stem) ?? stem;
};

export const sensesIn = text => keyWordsOf(text).map(senseOf);

const SHORT_FORMS = groupBy(
  GROUPS.flatMap(([[word], forms = []]) =>
    forms.map(form => ({ form, sense: senseOf(word) })),
  ),
  ({ form }) => form,
);

/** `Mean cell volume (MCV)` is two spellings. */
export const ownSpellingsOf = ({ names }) =>
  names.flatMap(name => name.split(/ \((?=[^(]*\)$)/));

/** A spelling without its spaces, unless its last letter would then pass for an ending (`Vitamin E`). */
export const joinedFormsOf = spelling => {
  const words = keyWordsOf(spelling);
  const joined = words.join('');
  return words.at(-1).length === 1 && stemOf(joined) !== joined ? [] : [joined];
};

const OWN_SPELLINGS = MARKERS.flatMap(ownSpellingsOf);
const JOINED = OWN_SPELLINGS.flatMap(joinedFormsOf);

const NAME_TOKENS = [
  ...OWN_SPELLINGS,
  ...Object.values(SPELLINGS).map(text => text.split('~')[0]),
  ...SYNONYMS.split(/<.*?[;\n]/),
].flatMap(tokensOf);

const TOKENS = [
  ...NAME_TOKENS,
  ...[
    SMALL_WORDS,
    METHOD_WORDS,
    ASIDES,
    OTHER_TEST_WORDS,
    ...Object.values(SPELLINGS),
  ].flatMap(tokensOf),
];

const wordsOf = tokens => [...new Set(tokens.map(({ word }) => word))];

const MARKER_WORDS = new Set([...wordsOf(NAME_TOKENS), ...JOINED]);
const WORDS = new Set([...wordsOf(TOKENS), ...JOINED]);
const KNOWN = new Set([...WORDS].map(senseOf));

const BY_START = groupBy(wordsOf(TOKENS), word => word.slice(0, 2));
const BY_LENGTH = groupBy(
  [...WORDS].filter(word => /^\D{5,}$/.test(word)),
  word => word.length,
);
const BY_SOUND = groupBy(
  TOKENS.filter(({ word }) => word.length >= 6),
  ({ printed }) => soundOf(printed),
);

export const isMarkerWord = word => MARKER_WORDS.has(word);

const isKnown = word => KNOWN.has(senseOf(word));

const startingLike = word => BY_START.get(word.slice(0, 2)) ?? [];

const completionsOf = word =>
  /^\p{L}{2}/u.test(word)
    ? startingLike(word).filter(known => known.startsWith(word))
    : [];

const allowedSlips = (word, isScanned) => {
  if (isScanned) {
    return [4, 9, 16].filter(length => word.length >= length).length;
  }
  return word.length >= 8 ? 1 : 0;
};

const nearestTo = (word, isScanned) => {
  for (let slips = 1; slips <= allowedSlips(word, isScanned); slips++) {
    const near = [];
    // Two letters too many may be another word, as the `HD` of `HDL-холестерол` is.
    for (let more = -1; more <= slips; more++) {
      const others = BY_LENGTH.get(word.length + more) ?? [];
      near.push(...others.filter(known => distance(known, word) === slips));
    }
    // An engine's slip makes a rare word less often than it spoils a common one.
    if (near.length > 0) {
      return near.some(isMarkerWord) ? near.filter(isMarkerWord) : near;
    }
  }
  return [];
};

/** The known words that a compound is made of: `антитиреоглобулин`. */
const partsOf = word =>
  startingLike(word)
    .filter(first => first.length >= 4 && word.startsWith(first))
    .map(first => {
      const rest = word.slice(first.length);
      const others = rest.length >= 4 && isKnown(rest) ? [rest] : partsOf(rest);
      return others && [first, ...others];
    })
    .find(Boolean);

/** An engine may drop the space between two words, or read a slash as a letter. */
const gluedWordsIn = word =>
  startingLike(word)
    .filter(first => first.length >= 3 && word.startsWith(first))
    .flatMap(first =>
      [word.slice(first.length), word.slice(first.length + 1)].flatMap(
        second => {
          if (
            WORDS.has(second) &&
            second.length >= (first.length > 3 || !/[а-я]/.test(word) ? 2 : 3)
          ) {
            return [[first, second]];
          }
          return first.length >= 4 && /^л.{1,4}$/.test(second) ? [[first]] : [];
        },
      ),
    )
    .sort((a, b) => b.join('').length - a.join('').length)[0];

/** An engine takes `I` for `l`, and `n` or `r` for the Cyrillic letters of their shape. */
const sameShapedAs = word =>
  [
    word.replace(/^l/, 'i'),
    word.length >= 3 && word.replaceAll('п', 'n').replaceAll('г', 'r'),
  ].find(other => WORDS.has(other));

const wordsFor = ({ word, printed = word, isShortened }, isScanned) => {
  const longer = isShortened ? completionsOf(word) : [];
  if (isKnown(word) || SHORT_FORMS.has(word) || longer.length > 0) {
    return [word, ...longer];
  }
  const sameShaped = isScanned && sameShapedAs(word);
  if (sameShaped) {
    return [sameShaped];
  }
  const alike = word.length >= 6 && BY_SOUND.get(soundOf(printed));
  return alike
    ? wordsOf(alike)
    : [
        ...nearestTo(word, isScanned),
        ...(word.length >= 4 ? completionsOf(word) : []),
      ];
};

/** What a token may stand for: itself, what it shortens or sounds like, or the nearest to a slip. */
export const sensesOf = (token, isScanned) => [
  ...new Set([
    ...wordsFor(token, isScanned).map(senseOf),
    ...(SHORT_FORMS.get(token.word) ?? []).map(({ sense }) => sense),
  ]),
];

/** A name's tokens with their senses. A compound or two glued words become a token each. */
export const sensedTokensOf = (tokens, isScanned) =>
  tokens.flatMap(token => {
    const senses = sensesOf(token, isScanned);
    const parts =
      senses.length === 0 &&
      (partsOf(token.word) ?? (isScanned && gluedWordsIn(token.word)));
    return parts
      ? parts.map(word => ({ ...token, word, senses: [senseOf(word)] }))
      : { ...token, senses };
  });
