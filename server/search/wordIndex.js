import { addTo } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';
import { FIELDS, productTerms } from './terms.js';
import { createTrie } from './trie.js';

export const FIELD_COUNT = Object.keys(FIELDS).length;
// Costs are multiples of FIELD_COUNT, so that a score can be `cost + field`.
const UNFINISHED = 4;
export const TYPO = 12;
export const NOT_FOUND = 255;

const typosAllowedIn = ({ text, isNumber }) =>
  isNumber ? 0 : (text.length >= 4) + (text.length >= 8);

const mayBeUnfinished = ({ text, isNumber }, reading, edits) =>
  !isNumber &&
  // АЦЦ sounds like the start of ацетизал, but is not.
  reading.length >= Math.min(text.length, 3) &&
  edits <= (text.length >= 6 ? 1 : 0);

/** Gives `findWord(word, mostTypos)`: the `positions` of the products that have it, and all products' `scores`. */
export const createWordIndex = async products => {
  const postingsByTerm = new Map();
  await mapInTurns(products, (product, position) =>
    productTerms(product).forEach((field, term) =>
      addTo(postingsByTerm, term, position * FIELD_COUNT + field),
    ),
  );
  const { postings, find } = createTrie(postingsByTerm);

  return (word, mostTypos) => {
    const scores = Buffer.allocUnsafe(products.length).fill(NOT_FOUND);
    const positions = [];
    const note = (start, end, cost) => {
      for (let at = start; at < end; at += 1) {
        const field = postings[at] % FIELD_COUNT;
        const position = (postings[at] - field) / FIELD_COUNT;
        scores[position] = Math.min(scores[position], cost + field);
        // A form or a strength narrows a search, but finds nothing alone.
        if (field !== FIELDS.detail) {
          positions.push(position);
        }
      }
    };
    const editLimit = Math.min(mostTypos, typosAllowedIn(word));
    for (const reading of word.readings) {
      find(reading, editLimit, (edits, start, ownEnd, end) => {
        note(start, ownEnd, edits * TYPO);
        if (mayBeUnfinished(word, reading, edits)) {
          note(ownEnd, end, edits * TYPO + UNFINISHED);
        }
      });
    }
    return { scores, positions };
  };
};
