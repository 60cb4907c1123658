import { median, sum } from '../numbers.js';
import { blobsOf, boundsOf, heightOf, pointsOf, widthOf } from './blobs.js';
import { findMarks } from './marks.js';
import { STRIP_HEIGHT } from './paddle.js';
import { gapsOf, phrasesOf, typeSizeOf } from './phrases.js';
import { isBlot } from './shapes.js';
import { warp } from './warp.js';

const SMALLEST_GLYPH = 6;
const LARGER = 1.17;
const PALE = 165;

/** The last row of pixels that is still well inked, which leaves out descenders. */
const baselineOf = phrase => {
  const rows = new Uint32Array(heightOf(phrase));
  phrase.glyphs.forEach(({ points }) =>
    points.forEach(([, y]) => rows[y - phrase.y0]++),
  );
  const usual = median(rows);
  return phrase.y0 + rows.findLastIndex(count => count >= 0.6 * usual) + 1;
};

/** The page's type size, unless the phrase's is clearly larger, as a result's on a card may be. */
const ownSizeOf = ({ glyphs }, baseline, size) => {
  const own = typeSizeOf(glyphs.map(({ y0 }) => ({ y0, y1: baseline })));
  return own > LARGER * size ? own : size;
};

/** What is left of a rule or a crease is pale, and too little of it stands in a row to be grey type. */
const isSmudge = ({ glyphs, y0, y1 }, size) =>
  glyphs.every(({ isPale }) => isPale) &&
  (y1 - y0 < 0.5 * size ||
    glyphs.filter(glyph => heightOf(glyph) > 0.4 * size).length < 3);

/** A whitened page's type size, its phrases, and the marks that are no letters. */
export const findLayout = page => {
  const { data, ink, width } = page;
  const found = blobsOf({ data: ink.slice(), width })
    .filter(({ length }) => length >= SMALLEST_GLYPH)
    .map(pixels => {
      const points = pointsOf(pixels, width);
      const isPale = sum(pixels.map(at => data[at])) > PALE * pixels.length;
      return { ...boundsOf(points), points, isPale };
    });
  const size = typeSizeOf(found.filter(({ isPale }) => !isPale));
  const marks = findMarks(found, size, page);
  const marked = new Set(marks.flatMap(({ glyphs }) => glyphs));
  const phrases = phrasesOf(
    found.filter(glyph => !marked.has(glyph)),
    size,
  )
    .filter(
      phrase => !isSmudge(phrase, size) && !isBlot(phrase.glyphs, size, page),
    )
    .map(phrase => {
      const baseline = baselineOf(phrase);
      const own = ownSizeOf(phrase, baseline, size);
      return { ...phrase, baseline, size: own, gaps: gapsOf(phrase, own) };
    });
  // A typewriter's letters stand apart.
  const letterGap =
    Math.max(
      0,
      median(phrases.flatMap(({ gaps }) => gaps.map(widthOf))) - 0.1 * size,
    ) || 0;

  return {
    size,
    marks: marks.map(({ text, x0, x1, y0, y1, y = (y0 + y1) / 2 }) => ({
      text,
      x0,
      x1,
      y0,
      y1,
      y,
      size,
    })),
    phrases: phrases.map(phrase => ({
      ...phrase,
      letterGap,
      y: phrase.baseline - 0.35 * size,
    })),
  };
};

/** A phrase alone on a white strip, as the engines take it. `toPage` turns a strip's x into the page's. */
export const stripOf = (
  page,
  phrase,
  { stretch = 1.1, zoom = 1, margin = 10 } = {},
) => {
  const down = Math.max(phrase.size / 31, heightOf(phrase) / 40) / zoom;
  const across = down / stretch;
  const width = Math.ceil(Math.max(widthOf(phrase), 1) / across) + 2 * margin;
  const left = phrase.x0 - margin * across;
  const top = (phrase.y0 + phrase.y1 - STRIP_HEIGHT * down) / 2;
  const strip = warp(page, [across, 0, left, 0, down, top, 0, 0, 1], {
    width,
    height: STRIP_HEIGHT,
  });
  const above = Math.max(0, Math.floor((phrase.y0 - top) / down) - 3);
  strip.data
    .fill(255, 0, above * width)
    .fill(255, (STRIP_HEIGHT - above) * width);
  for (let row = 0; row <= STRIP_HEIGHT; row++) {
    const side = margin - 2;
    strip.data.fill(255, Math.max(0, row * width - side), row * width + side);
  }
  return { ...strip, toPage: x => left + x * across };
};

/** A strip several times over, side by side. */
export const repeated = ({ data, width, height }, times) => ({
  data: Uint8Array.from(
    { length: times * data.length },
    (_, i) => data[Math.floor(i / (times * width)) * width + (i % width)],
  ),
  width: times * width,
  height,
});

export const erase = ({ data, width }, { x0, y0, x1, y1 }) => {
  for (let y = y0 - 2; y < y1 + 2; y++) {
    data.fill(255, y * width + x0 - 2, y * width + x1 + 2);
  }
};
