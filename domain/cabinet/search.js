import { wordsOf } from '../text/fold.js';
import { readingsOf, soundOf } from '../text/sound.js';

// Spelling out a full cabinet takes too long to do at every key.
const spellings = new WeakMap();

const spellingsOf = item => {
  if (!spellings.has(item)) {
    const words = wordsOf(`${item.label} ${item.note}`);
    spellings.set(item, [...words, ...words.map(soundOf)].join(' '));
  }
  return spellings.get(item);
};

/** The items whose name or note has every typed word, in either alphabet. */
export const searchItems = (items, query) => {
  const wanted = wordsOf(query).map(word => [word, ...readingsOf(word)]);
  if (wanted.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = spellingsOf(item);
    return wanted.every(readings =>
      readings.some(reading => text.includes(reading)),
    );
  });
};
