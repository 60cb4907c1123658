import { wordsOf } from '@neven/domain/text/fold';
import { mapInTurns } from '../mapInTurns.js';
import { ingredientsOf } from '../medicines/substances.js';
import { readQuery } from './readQuery.js';
import { FIELDS } from './terms.js';
import { createWordIndex, FIELD_COUNT, NOT_FOUND, TYPO } from './wordIndex.js';

// A result's cost is the sum of its words' costs. The first word is usually the brand.
const ABSENT = 30;
const FIRST_ABSENT = 90;
const MOST_TYPOS = 2;

const traitsOf = product => ({
  nameLength: wordsOf(product.name).filter(word => !/^\d/.test(word)).length,
  isCombination: ingredientsOf(product.substance).length > 1,
  isInjected: /injection|infusion/.test(product.form),
});

const weigh = (position, found) => {
  const hit = {
    position,
    cost: 0,
    field: FIELDS.detail,
    nameWords: 0,
    reach: 0,
    rank: 0,
  };
  for (const { scores } of found) {
    const score = scores[position];
    if (score === NOT_FOUND) {
      hit.cost += scores === found[0].scores ? FIRST_ABSENT : ABSENT;
    } else {
      const field = score % FIELD_COUNT;
      hit.cost += score - field;
      hit.field = Math.min(hit.field, field);
      hit.nameWords += field <= FIELDS.name ? 1 : 0;
    }
  }
  return hit;
};

/** One number for all that orders results before their reach does, from the weightiest down. */
const rankOf = (hit, { nameLength, isCombination, isInjected }) =>
  hit.cost * 64 +
  (hit.reach > 0 ? 0 : 32) +
  hit.field * 8 +
  (hit.nameWords >= nameLength ? 0 : 4) +
  (isInjected ? 2 : 0) +
  (isCombination ? 1 : 0);

/** Gives `search(query, {limit, accepts, reachOf})`. `reachOf` says how widely a product is sold, and is 0 if not at all. */
export const createSearch = async products => {
  const findWord = await createWordIndex(products);
  const traits = await mapInTurns(products, traitsOf);

  const findHits = (splits, mostTypos) => {
    const foundByWord = new Map(
      [...new Set(splits.flat())].map(word => [
        word,
        findWord(word, mostTypos),
      ]),
    );
    const hits = new Map();
    // Look-alikes of a medicine that was found as typed are other medicines: leave them out.
    let highest = Math.min(
      FIRST_ABSENT - 1,
      Math.max(splits[0].length - 1, 1) * ABSENT + TYPO,
    );
    for (const words of splits) {
      const found = words.map(word => foundByWord.get(word));
      const leads = found.filter(
        (_, at) =>
          at === 0 || (!words[at].isNumber && words[at].text.length > 2),
      );
      for (const { positions } of leads) {
        for (const position of positions) {
          const hit = weigh(position, found);
          if (hit.cost <= highest && !(hits.get(position)?.cost <= hit.cost)) {
            hits.set(position, hit);
            highest = Math.min(highest, hit.cost + TYPO - 1);
          }
        }
      }
    }
    // Typos are dear to look for, so another is allowed only if it could change the results.
    return mostTypos < MOST_TYPOS && highest >= (mostTypos + 1) * TYPO
      ? findHits(splits, mostTypos + 1)
      : [...hits.values()].filter(({ cost }) => cost <= highest);
  };

  return (query, { limit, accepts = () => true, reachOf = () => 0 }) => {
    const splits = readQuery(query);
    const hits = (splits.length > 0 ? findHits(splits, 0) : []).filter(
      ({ position }) => accepts(products[position]),
    );
    for (const hit of hits) {
      hit.reach = reachOf(products[hit.position]);
      hit.rank = rankOf(hit, traits[hit.position]);
    }
    return hits
      .sort(
        (a, b) =>
          a.rank - b.rank ||
          b.reach - a.reach ||
          traits[a.position].nameLength - traits[b.position].nameLength ||
          a.position - b.position,
      )
      .slice(0, limit)
      .map(({ position }) => products[position]);
  };
};
