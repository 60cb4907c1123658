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

const compare = ({ marker, spellings, words }, tokens, places) => {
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
  const found = entriesWith([...places.keys()])
    .map(entry => compare(entry, tokens, places))
    .filter(({ isPossible, marker }) => isPossible && fits(marker))
    .map(match => ({
      ...match,
      score: lengthOf(match.spelt) - 100 * lengthOf(match.leftOver),
    }))
    .sort((a, b) => b.score - a.score);
  const [first] = found;
  const isDisputed = found.some(({ spelt }) =>
    first.leftOver.some(token => spelt.has(token)),
  );
  if (!first || isDisputed) {
    return { markers: [], unexplained: lengthOf(tokens) };
  }
  return {
    markers: found
      .filter(({ score }) => score === first.score)
      .map(({ marker }) => marker),
    unexplained: lengthOf(first.leftOver),
  };
};

export const namesMarker = text =>
  matchName(text, { isScanned: true }).markers.length > 0;

/** Whether text is a marker's name and nothing else. */
export const isWholeName = text => {
  const { markers, unexplained } = matchName(text, { isScanned: true });
  return markers.length > 0 && unexplained === 0;
};
