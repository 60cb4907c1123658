import { wordsOf } from '@neven/domain/text/fold';
import { addTo } from '../collections.js';
import { ingredientsOf } from '../medicines/substances.js';
import { readQuery } from './readQuery.js';
import { FIELDS, productTerms } from './terms.js';
import { createTrie } from './trie.js';

// A result's cost is the sum of its words' costs. The lowest comes first.
const UNFINISHED = 4;
const TYPO = 12;
const ABSENT = 30;
const FIELD_COUNT = Object.keys(FIELDS).length;

const toleranceOf = ({ text, isNumber }) => {
  if (isNumber) {
    return { edits: 0, prefixEdits: -1 };
  }
  return {
    edits: (text.length >= 4) + (text.length >= 8),
    prefixEdits: text.length >= 6 ? 1 : 0,
  };
};

const buildTrie = products => {
  const postings = new Map();
  products.forEach((product, position) =>
    productTerms(product).forEach(([term, field]) =>
      addTo(postings, term, position * FIELD_COUNT + field),
    ),
  );
  return createTrie(
    [...postings].map(([term, list]) => [term, Int32Array.from(new Set(list))]),
  );
};

/** Gives `search(query, {limit, accepts, reachOf})`. `reachOf` says how widely a product is sold, and is 0 if not at all. */
export const createSearch = products => {
  const trie = buildTrie(products);
  // Among equals, the plain product comes before its variants and combinations.
  const complexity = products.map(
    product =>
      wordsOf(product.name).length + ingredientsOf(product.substance).length,
  );
  const nameLength = products.map(
    product => wordsOf(product.name).filter(word => !/^\d/.test(word)).length,
  );

  /** Each product that a word finds, with its best `cost + field`. */
  const findWord = word => {
    const scores = new Map();
    for (const reading of word.readings) {
      trie.find(reading, toleranceOf(word), (postings, edits, isWhole) => {
        const cost = edits * TYPO + (isWhole ? 0 : UNFINISHED);
        for (const posting of postings) {
          const position = Math.floor(posting / FIELD_COUNT);
          const score = cost + (posting % FIELD_COUNT);
          if (!(scores.get(position) <= score)) {
            scores.set(position, score);
          }
        }
      });
    }
    return scores;
  };

  const findSplit = (words, found, hits) => {
    const scoresByWord = words.map(({ text }) => found.get(text));
    const canLead = (word, at) =>
      at === 0 || (!word.isNumber && word.text.length > 2);
    for (const scores of scoresByWord.filter((_, at) =>
      canLead(words[at], at),
    )) {
      for (const [position, leadScore] of scores) {
        if (leadScore % FIELD_COUNT === FIELDS.detail) {
          continue;
        }
        const hit = { position, cost: 0, field: FIELDS.detail, nameWords: 0 };
        for (const wordScores of scoresByWord) {
          const score = wordScores.get(position);
          const field =
            score === undefined ? FIELDS.detail : score % FIELD_COUNT;
          // The first word is usually the brand, so lacking it costs most.
          hit.cost +=
            score === undefined
              ? ABSENT * (wordScores === scoresByWord[0] ? 3 : 1)
              : score - field;
          hit.field = Math.min(hit.field, field);
          hit.nameWords += field <= FIELDS.name;
        }
        if (!(hits.get(position)?.cost <= hit.cost)) {
          hits.set(position, hit);
        }
      }
    }
  };

  return (query, { limit, accepts = () => true, reachOf = () => 0 }) => {
    const splits = readQuery(query);
    const found = new Map();
    splits
      .flat()
      .forEach(
        word => found.has(word.text) || found.set(word.text, findWord(word)),
      );
    const hits = new Map();
    splits.forEach(words => findSplit(words, found, hits));

    const accepted = [...hits.values()].filter(({ position }) =>
      accepts(products[position]),
    );
    const lowest = accepted.reduce(
      (least, { cost }) => Math.min(least, cost),
      Infinity,
    );
    // Look-alikes of a medicine that was found as typed are other medicines: leave them out.
    const highest = Math.min(lowest + TYPO - 1, ABSENT * 3 - 1);
    return accepted
      .filter(({ cost }) => cost <= highest)
      .map(hit => ({
        ...hit,
        reach: reachOf(products[hit.position]),
        isWholeName: hit.nameWords >= nameLength[hit.position],
      }))
      .sort(
        (a, b) =>
          a.cost - b.cost ||
          (b.reach > 0) - (a.reach > 0) ||
          a.field - b.field ||
          b.isWholeName - a.isWholeName ||
          b.reach - a.reach ||
          complexity[a.position] - complexity[b.position] ||
          a.position - b.position,
      )
      .slice(0, limit)
      .map(({ position }) => products[position]);
  };
};
