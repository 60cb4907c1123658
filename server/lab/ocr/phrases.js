import { best, overlap, runsOf } from '../numbers.js';
import { heightOf, joinBoxes, widthOf } from './blobs.js';

// In type sizes.
const DIGIT_HEIGHT = 0.74;
const SMALLEST_LETTER = 0.4;
const WIDEST_SPACE = 1.05;
const WIDEST_BREAK = 0.1;
const WIDEST_LETTER = 0.55;

/** The type size of most of a page, from its taller letters and digits. */
export const typeSizeOf = glyphs => {
  const heights = glyphs.map(heightOf).sort((a, b) => a - b);
  const letters = heights.filter(
    h => h > 0.4 * heights[Math.floor(heights.length * 0.9)],
  );
  return letters[Math.floor(letters.length * 0.7)] / DIGIT_HEIGHT;
};

const sharedHeight = (a, b) => Math.min(a.y1, b.y1) - Math.max(a.y0, b.y0);

const absorb = (phrase, other) => {
  phrase.glyphs.push(...other.glyphs);
  phrase.x0 = Math.min(phrase.x0, other.x0);
  phrase.y0 = Math.min(phrase.y0, other.y0);
  phrase.x1 = Math.max(phrase.x1, other.x1);
  phrase.y1 = Math.max(phrase.y1, other.y1);
};

const chain = (parts, size) => {
  const phrases = [];
  for (const part of parts.toSorted((a, b) => a.x0 - b.x0)) {
    const phrase = best(
      phrases.filter(
        own =>
          part.x0 - own.x1 < WIDEST_SPACE * size &&
          sharedHeight(own, part) >
            0.5 * Math.min(heightOf(own), heightOf(part)),
      ),
      own => sharedHeight(own, part),
    );
    if (phrase) {
      absorb(phrase, part);
    } else {
      phrases.push(part);
    }
  }
  return phrases;
};

const isRule = (glyph, size) =>
  heightOf(glyph) > 2.5 * size ||
  (heightOf(glyph) > 1.25 * size && widthOf(glyph) < 0.3 * size) ||
  (widthOf(glyph) > 1.3 * size && heightOf(glyph) < 0.35 * size);

/** Level glyphs as the boxes of phrases, such as a table's cells. Points and dashes join the letters beside them. */
export const phrasesOf = (glyphs, size) => {
  const parts = glyphs
    .filter(glyph => !isRule(glyph, size))
    .map(glyph => ({
      x0: glyph.x0,
      y0: glyph.y0,
      x1: glyph.x1,
      y1: glyph.y1,
      glyphs: [glyph],
    }));
  const isLetter = part => heightOf(part) >= SMALLEST_LETTER * size;
  const phrases = chain(parts.filter(isLetter), size);
  const homes = parts
    .filter(part => !isLetter(part))
    .map(mark => [
      mark,
      best(
        phrases.filter(
          own =>
            -overlap(own, mark) < WIDEST_SPACE * size &&
            mark.y0 < own.y1 &&
            mark.y1 > Math.min(own.y0, own.y1 - 0.8 * size),
        ),
        own => overlap(own, mark) + sharedHeight(own, mark),
      ),
    ]);
  homes.forEach(([mark, phrase]) => phrase && absorb(phrase, mark));
  return chain(phrases, size);
};

/** Thin strokes fade, which leaves a 0 or an n in two halves. */
const isBrokenAt = (left, right, size) =>
  right.x0 - left.x1 <= WIDEST_BREAK * size &&
  right.x1 - left.x0 < WIDEST_LETTER * size &&
  [left, right].every(half => heightOf(half) > SMALLEST_LETTER * size);

/** The blank stretches between a phrase's glyphs. */
export const gapsOf = ({ glyphs }, size) => {
  const inked = runsOf(
    glyphs.toSorted((a, b) => a.x0 - b.x0),
    (run, glyph) => run.some(({ x1 }) => x1 >= glyph.x0),
  ).map(joinBoxes);
  return inked
    .slice(1)
    .flatMap((right, i) =>
      isBrokenAt(inked[i], right, size)
        ? []
        : { x0: inked[i].x1, x1: right.x0 },
    );
};
