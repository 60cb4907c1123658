import { best, overlap } from '../numbers.js';
import { heightOf, joinBoxes, widthOf } from './blobs.js';
import { isBar, isStar, isStroke, readPointer } from './shapes.js';

// In type sizes.
const BESIDE_POINTER = 0.13;
const BESIDE_BAR = 0.2;
const BESIDE_STROKE = 0.45;
const BESIDE_STAR = 0.9;
const LEADER_GAP = 0.55;

const SHORTEST_LEADER = 4;

/** Gives the glyphs that stand close beside one, at its own height. */
const createNeighbours = (glyphs, size) => {
  const bandsOf = ({ y0, y1 }) => {
    const first = Math.floor(y0 / size);
    const length = Math.floor(y1 / size) - first + 1;
    return Array.from({ length }, (_, i) => first + i);
  };
  const bands = [];
  for (const glyph of glyphs) {
    bandsOf(glyph).forEach(band => (bands[band] ??= []).push(glyph));
  }
  return (glyph, reach = LEADER_GAP) =>
    bandsOf(glyph)
      .flatMap(band => bands[band])
      .filter(
        other =>
          other !== glyph &&
          other.y0 < glyph.y1 &&
          other.y1 > glyph.y0 &&
          overlap(other, glyph) > -reach * size,
      );
};

const isDot = (glyph, size) =>
  heightOf(glyph) < 0.27 * size && widthOf(glyph) < 0.7 * size;

const nearestOn = (side, glyph, near) =>
  best(
    near(glyph).filter(other => side * (other.x0 - glyph.x0) > 0),
    other => overlap(other, glyph),
  );

/** Rows of dots or dashes with nothing else between them, so that a decimal point is never one of them. */
const dottedRuns = (glyphs, near, size) => {
  const left = new Set(
    glyphs.filter(glyph => isDot(glyph, size)).sort((a, b) => a.x0 - b.x0),
  );
  const runs = [];
  for (const first of left) {
    const run = [];
    for (let dot = first; left.delete(dot); dot = nearestOn(1, dot, near)) {
      run.push(dot);
    }
    runs.push(run);
  }
  return runs;
};

/** The dots in `3.5..10.5`, of which Paddle reads one, two or three at random. */
const joinsRange = (run, near, size) => {
  const [first, last] = [run[0], run.at(-1)];
  const isAlike = dot =>
    !dot.isPale &&
    widthOf(dot) < 0.3 * size &&
    [widthOf, heightOf].every(of => Math.abs(of(dot) - of(first)) <= 2);
  const isDigitBeside = digit =>
    digit &&
    run.every(dot => overlap(dot, digit) < 0) &&
    heightOf(digit) > 0.6 * size &&
    Math.abs(digit.y1 - first.y1) < 0.1 * size;
  return (
    run.length > 1 &&
    last.x1 - first.x0 > 0.33 * size &&
    run.every(isAlike) &&
    [nearestOn(-1, first, near), nearestOn(1, last, near)].every(isDigitBeside)
  );
};

/**
 * The ink that would mislead the engines, as boxes with their `glyphs`. Arrows, triangles, stars and a
 * range's dots have a `text`. Bars and leaders mean nothing, and have none.
 */
export const findMarks = (glyphs, size, page) => {
  const near = createNeighbours(glyphs, size);
  const isApart = (glyph, room, isFriend) =>
    near(glyph).every(
      other => isFriend(other) || overlap(other, glyph) <= -room * size,
    );
  const markOf = (own, text) => ({ ...joinBoxes(own), glyphs: own, text });

  const signs = new Map(
    glyphs.map(glyph => [glyph, readPointer(glyph, size, page)]),
  );
  const isSign = glyph => signs.get(glyph);
  // A letter that looks like an arrow, such as a blurred t, nearly touches its neighbours.
  const pointers = glyphs.filter(
    glyph => isSign(glyph) && isApart(glyph, BESIDE_POINTER, isSign),
  );
  const isPale = glyph => glyph.isPale;
  const bars = glyphs.filter(
    glyph =>
      !isSign(glyph) &&
      ((isBar(glyph, size, page) && isApart(glyph, BESIDE_BAR, isPale)) ||
        (isStroke(glyph, size, page) && isApart(glyph, BESIDE_STROKE, isPale))),
  );
  return [
    ...pointers.map(glyph => markOf([glyph], signs.get(glyph))),
    ...glyphs
      .filter(
        glyph =>
          !isSign(glyph) &&
          isStar(glyph, size, page) &&
          near(glyph, BESIDE_STAR).length === 0,
      )
      .map(glyph => markOf([glyph], '*')),
    ...bars.map(glyph => markOf([glyph])),
    ...dottedRuns(glyphs, near, size).flatMap(run => {
      if (run.length >= SHORTEST_LEADER) {
        return run.map(dot => markOf([dot]));
      }
      if (!joinsRange(run, near, size)) {
        return [];
      }
      const mark = markOf(run, '..');
      return { ...mark, y: mark.y1 - 0.35 * size };
    }),
  ];
};
