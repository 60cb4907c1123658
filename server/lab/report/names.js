import { sum } from '../numbers.js';
import {
  FILLERS,
  entriesWith,
  isMarkerWord,
  keyWordsOf,
  meaningsOf,
  tokensOf,
} from './nameIndex.js';

const LONGEST_NAME = 24;
const LONGEST_SPLIT = 4;

/** Words that turn one test into another, so that a name with one left over is not recognised. */
const MODIFIERS =
  keyWordsOf(`свобод директ индирект конюгир неконюгир йониз анти съотнош отнош
  индекс клирънс мин час след натовар постпранд фракц изоензим насищ сатур незрел атипич реактивни
  пръчк рецептор огтт профил free direct indirect conjug unconjug ioni anti ratio index clearance
  min hour after post load fraction isoenz satur immature atypic band receptor ogtt non igg igm iga ige`);

const modifies = word =>
  /\d/.test(word) || MODIFIERS.some(stem => word.startsWith(stem));

/** Where each known word occurs among the tokens, also when it is split in two (`MC HC`). */
const placesOf = (tokens, isScanned) => {
  const places = new Map();
  const add = (word, found) =>
    places.set(word, [...(places.get(word) ?? []), ...found]);
  tokens.forEach((token, i) => {
    const meanings = FILLERS.has(token.word)
      ? [token.word]
      : meaningsOf(token, isScanned);
    meanings.forEach(word => add(word, [token]));
    const last = Math.min(i + LONGEST_SPLIT, tokens.length);
    for (let end = i + 2; end <= last; end++) {
      const parts = tokens.slice(i, end);
      const joined = parts.map(({ word }) => word).join('');
      if (isMarkerWord(joined)) {
        add(joined, parts);
      } else if (
        isScanned &&
        parts.length === 2 &&
        meanings.length === 0 &&
        /^\D{7,}$/.test(joined)
      ) {
        meaningsOf({ word: joined }, isScanned).forEach(word =>
          add(word, parts),
        );
      }
    }
  });
  return places;
};

const lengthOf = tokens => sum([...tokens].map(({ word }) => word.length));

// `S-Glucose` and `Glucose (P)` name the material.
const isFiller = (token, tokens) =>
  FILLERS.has(token.word) ||
  (/^f?[spb]$/.test(token.word) &&
    (token === tokens[0] ||
      tokens.filter(({ segment }) => segment === token.segment).length === 1));

const compare = ({ marker, spellings, words }, tokens, places, isScanned) => {
  const spelt = new Set(
    spellings
      .filter(spelling => spelling.every(word => places.has(word)))
      .flatMap(spelling => spelling.flatMap(word => places.get(word))),
  );
  const related = new Set([...words].flatMap(word => places.get(word) ?? []));
  const leftOver = tokens.filter(
    token => !related.has(token) && !isFiller(token, tokens),
  );
  const inWholeSegments = [...spelt].filter(
    token => !leftOver.some(({ segment }) => segment === token.segment),
  );
  return {
    marker,
    spelt,
    leftOver,
    isPossible:
      spelt.size > 0 &&
      (leftOver.length === 0 ||
        (isScanned &&
          lengthOf(spelt) >= 7 &&
          /^(\d|\D\D?)$/.test(leftOver.map(({ word }) => word).join(''))) ||
        (lengthOf(inWholeSegments) >= 3 &&
          !leftOver.some(({ word }) => modifies(word)))),
  };
};

/**
 * The markers that a printed name may mean equally well, among those that `fits` accepts, and how
 * many of its letters none of them explains. No marker, when its parts name different ones.
 */
export const matchName = (name, { isScanned, fits = () => true } = {}) => {
  const tokens = tokensOf(name);
  const places =
    tokens.length > LONGEST_NAME ? new Map() : placesOf(tokens, isScanned);
  const entries = entriesWith([...places.keys()]);
  const found = entries
    .map(entry => compare(entry, tokens, places, isScanned))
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
    return { markers: [], unexplained: lengthOf(tokens) };
  }
  return {
    markers: found
      .filter(({ score }) => score === first.score)
      .map(({ marker }) => marker),
    unexplained: lengthOf(first.leftOver),
    // `Bilirubin, drct` may be any bilirubin.
    mayBeRelative:
      first.leftOver.length > 0 &&
      entries.some(
        ({ marker, words }) =>
          marker !== first.marker &&
          fits(marker) &&
          [...first.spelt].every(
            ({ word }) => words.has(word) || FILLERS.has(word),
          ),
      ),
  };
};

export const namesMarker = text =>
  matchName(text, { isScanned: true }).markers.length > 0;

/** Whether text is a marker's name and nothing else. */
export const isWholeName = text => {
  const { markers, unexplained } = matchName(text, { isScanned: true });
  return markers.length > 0 && unexplained === 0;
};
