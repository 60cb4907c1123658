import { overlap } from '../numbers.js';
import { pieceOf } from './measures.js';
import { readNumber } from './ranges.js';

/** A range drawn as a bar has its two limits on a line of their own, under the ranges' title. */
export const withRangeOfBar = (line, header) => {
  const [low, high, other] = line.pieces;
  const isUnder = role =>
    header.some(title => title.role === role && overlap(title, line) > 0);
  return !other &&
    [low, high].every(end => end?.kind === 'number') &&
    readNumber(low.text).value < readNumber(high.text).value &&
    isUnder('range') &&
    !isUnder('value')
    ? {
        ...line,
        pieces: [
          {
            ...pieceOf('range', line.words),
            text: `${low.text} - ${high.text}`,
          },
        ],
      }
    : line;
};
