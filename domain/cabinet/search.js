import { wordsOf } from '../text/fold.js';
import { readingsOf, soundOf } from '../text/sound.js';

/** The items whose name or note has every typed word, in either alphabet. */
export const searchItems = (items, query) => {
  const wanted = wordsOf(query).map(word => [word, ...readingsOf(word)]);
  if (wanted.length === 0) {
    return items;
  }
  return items.filter(({ label, note }) => {
    const text = wordsOf(`${label} ${note}`)
      .flatMap(word => [word, soundOf(word)])
      .join(' ');
    return wanted.every(readings =>
      readings.some(reading => text.includes(reading)),
    );
  });
};
