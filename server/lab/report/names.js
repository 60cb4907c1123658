import { sum } from '../numbers.js';
import { HEADING_WORDS, METHOD_WORDS } from './nameAsides.js';
import { FILLERS, entriesWith } from './nameIndex.js';
import {
  ANTIBODY_CLASSES,
  MARKERS_WITH_KIN,
  MODIFIERS,
  OTHER_TEST_NAMES,
  OTHER_TEST_WORDS,
} from './nameQualifiers.js';
import {
  isMarkerWord,
  senseOf,
  sensedTokensOf,
  sensesIn,
  sensesOf,
} from './nameSenses.js';
import { SURE_ABBREVIATIONS } from './nameSpellings.js';
import { keyWordsOf, tokensOf, withoutMisreadings } from './nameTokens.js';

const LONGEST_NAME = 24;
const LONGEST_SPLIT = 4;

const MODIFIER_STEMS = keyWordsOf(MODIFIERS);
const FILLER_SENSES = new Set([...FILLERS].map(senseOf));
const HEADING_SENSES = new Set(sensesIn(HEADING_WORDS));
const METHOD_SENSES = new Set(sensesIn(METHOD_WORDS));
const OTHER_TEST_SENSES = new Set(sensesIn(OTHER_TEST_WORDS));
const SURE_SENSES = new Set(sensesIn(SURE_ABBREVIATIONS));

const modifies = ({ word }) =>
  /\d/.test(word) || MODIFIER_STEMS.some(stem => word.startsWith(stem));

const meansOneOf = (set, { senses }) => senses.some(sense => set.has(sense));

/** Where each sense occurs among the tokens, also when its word is split in two (`MC HC`). */
const placesOf = (tokens, isScanned) => {
  const places = new Map();
  const add = (sense, found) =>
    places.set(sense, [...(places.get(sense) ?? []), ...found]);
  tokens.forEach((token, i) => {
    token.senses.forEach(sense => add(sense, [token]));
    const last = Math.min(i + LONGEST_SPLIT, tokens.length);
    for (let end = i + 2; end <= last; end++) {
      const parts = tokens.slice(i, end);
      const joined = parts.map(({ word }) => word).join('');
      if (isMarkerWord(joined)) {
        add(senseOf(joined), parts);
      } else if (
        isScanned &&
        parts.length === 2 &&
        token.senses.length === 0 &&
        /^\D{7,}$/.test(joined)
      ) {
        sensesOf({ word: joined }, isScanned).forEach(sense =>
          add(sense, parts),
        );
      }
    }
  });
  return places;
};

const lengthOf = tokens => sum([...tokens].map(({ word }) => word.length));

/** An unfamiliar word, as in `по Фонио` or `цианиден метод`. */
const isMethodName = (token, tokens) => {
  const place = tokens.indexOf(token);
  const [before, after] = [tokens[place - 1], tokens[place + 1]];
  return (
    token.senses.length === 0 &&
    /^\D+$/.test(token.word) &&
    ((before && meansOneOf(METHOD_SENSES, before)) ||
      after?.senses.includes(senseOf('method')))
  );
};

// `S-Glucose` and `Glucose (P)` name the material.
const isFiller = (token, tokens) =>
  FILLERS.has(token.word) ||
  isMethodName(token, tokens) ||
  (meansOneOf(FILLER_SENSES, token) && !meansOneOf(OTHER_TEST_SENSES, token)) ||
  (/^f?[spb]$/.test(token.word) &&
    (token === tokens[0] ||
      tokens.filter(({ segment }) => segment === token.segment).length === 1));

const isSpelt = ({ senses, terms }, places) =>
  senses.every(sense => places.has(sense)) &&
  (!terms || places.get(terms[0])[0].segment < places.get(terms[1])[0].segment);

const compare = ({ marker, spellings, companions }, reading) => {
  const { meaningful, places, isScanned, hasUnit } = reading;
  const senses = spellings
    .filter(spelling => isSpelt(spelling, places))
    .flatMap(spelling => spelling.senses);
  const spelt = new Set(senses.flatMap(sense => places.get(sense)));
  const related = new Set(
    [...places].flatMap(([sense, found]) =>
      companions.has(sense) ? found : [],
    ),
  );
  const leftOver = meaningful.filter(
    token => !spelt.has(token) && !related.has(token),
  );
  const inWholeSegments = [...spelt].filter(
    token => !leftOver.some(({ segment }) => segment === token.segment),
  );
  const isSure = hasUnit && senses.some(sense => SURE_SENSES.has(sense));
  const standsApart = isSure || lengthOf(inWholeSegments) >= 3;
  return {
    marker,
    spelt,
    leftOver,
    isSure,
    isPossible:
      spelt.size > 0 &&
      (leftOver.length === 0 ||
        (isScanned &&
          lengthOf(spelt) >= 7 &&
          /^(\d|\D\D?)$/.test(leftOver.map(({ word }) => word).join(''))) ||
        (standsApart && !leftOver.some(modifies))),
  };
};

const isFullWord = ({ word }) => word.length >= 4;

/** Whether the words that a marker leaves unexplained may make the name another test's. */
const mayBeOtherTest = ({ marker, leftOver }, matches, reading) => {
  const { isScanned, hasUnit } = reading;
  // What an engine misreads often spells a short word.
  const shortest = isScanned && hasUnit ? 4 : 2;
  const namesAnother = token =>
    meansOneOf(OTHER_TEST_SENSES, token) ||
    (token.word.length >= shortest &&
      matches.some(({ spelt }) => spelt.has(token)));
  return (
    leftOver.some(namesAnother) ||
    ((ANTIBODY_CLASSES.has(marker.code) ||
      (MARKERS_WITH_KIN.has(marker.code) && !isScanned)) &&
      leftOver.some(isFullWord))
  );
};

/**
 * The markers that a printed name may mean equally well, among those that `fits` accepts, and how
 * many of its letters none of them explains. No marker, when its parts name different ones.
 * `hasUnit` says that `fits` goes by the row's unit.
 */
export const matchName = (
  name,
  { isScanned, hasUnit, mayBeHeading, fits = () => true } = {},
) => {
  const printed = tokensOf(isScanned ? withoutMisreadings(name) : name);
  const tokens =
    printed.length > LONGEST_NAME ? [] : sensedTokensOf(printed, isScanned);
  const places = placesOf(tokens, isScanned);
  const meaningful = tokens.filter(
    token =>
      (mayBeHeading && meansOneOf(HEADING_SENSES, token)) ||
      !isFiller(token, tokens),
  );
  const reading = { meaningful, places, isScanned, hasUnit };
  const entries = entriesWith([...places.keys()]);
  const matches = entries.map(entry => compare(entry, reading));
  const found = matches
    .filter(({ isPossible, marker }) => isPossible && fits(marker))
    .map(match => ({
      ...match,
      score: lengthOf(match.spelt) - 100 * lengthOf(match.leftOver),
    }))
    .sort((a, b) => b.score - a.score);
  const [first] = found;
  const isDisputed = found.some(
    ({ spelt }) =>
      3 * lengthOf(first.leftOver.filter(token => spelt.has(token))) >
      lengthOf(first.spelt),
  );
  if (!first || isDisputed) {
    return { markers: [], unexplained: lengthOf(printed) };
  }
  return {
    markers: found
      .filter(({ score }) => score === first.score)
      .map(({ marker }) => marker),
    unexplained: lengthOf(first.leftOver),
    mayBeOtherTest:
      OTHER_TEST_NAMES.some(pattern => pattern.test(name)) ||
      mayBeOtherTest(first, matches, reading),
    // `Bilirubin, drct` may be any bilirubin.
    mayBeRelative:
      (first.leftOver.some(isFullWord) &&
        (isScanned
          ? MARKERS_WITH_KIN.has(first.marker.code)
          : !first.isSure)) ||
      // A stray letter that was joined to `холестерол` may be all that is left of `HDL`.
      (isScanned &&
        MARKERS_WITH_KIN.has(first.marker.code) &&
        [...first.spelt].some(
          ({ word, senses }) => senses.length === 0 && word.length <= 2,
        )) ||
      (first.leftOver.length > 0 &&
        entries.some(
          ({ marker, companions }) =>
            marker !== first.marker &&
            fits(marker) &&
            [...first.spelt].every(
              token => meansOneOf(companions, token) || FILLERS.has(token.word),
            ),
        )),
  };
};

const matchedTexts = new Map();

/** A page's texts are asked about many times. They are forgotten as soon as the report is read. */
const matchText = text => {
  if (matchedTexts.size === 0) {
    queueMicrotask(() => matchedTexts.clear());
  }
  if (!matchedTexts.has(text)) {
    matchedTexts.set(
      text,
      matchName(text, { isScanned: true, mayBeHeading: true }),
    );
  }
  return matchedTexts.get(text);
};

export const namesMarker = text => matchText(text).markers.length > 0;

/** Whether text is a marker's name and nothing else. */
export const isWholeName = text => {
  const { markers, unexplained } = matchText(text);
  return markers.length > 0 && unexplained === 0;
};
