import { best, overlap } from '../numbers.js';
import { heightOf, joinBoxes, widthOf } from './blobs.js';
import {
  isBar,
  isOnRule,
  isStroke,
  readPointer,
  readSmallSign,
} from './shapes.js';

// In type sizes.
const BESIDE_POINTER = 0.13;
const BESIDE_BAR = 0.15;
const BESIDE_STROKE = 0.45;
const BESIDE_SIGN = 1.05;
const BESIDE_REMNANT = 0.3;
const LEADER_GAP = 0.55;

const SHORTEST_LEADER = 4;
const NOISY_STROKE = 1.35;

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
      .flatMap(band => bands[band] ?? [])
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

const markOf = (glyphs, text) => ({ ...joinBoxes(glyphs), glyphs, text });

/** What is left of a table's rules, and a typewriter's bars. */
const findRules = (glyphs, { size, page, isApart }) => {
  const onRules = new Set(glyphs.filter(glyph => isOnRule(glyph, page)));
  const isFaint = glyph => glyph.isPale || onRules.has(glyph);
  // Next to type, only a hair-thin upright bit is surely no point or letter.
  const isSplinter = glyph =>
    widthOf(glyph) < 0.15 * size && heightOf(glyph) > 0.35 * size;
  const remnants = [...onRules].filter(
    glyph => isSplinter(glyph) || isApart(glyph, BESIDE_REMNANT, isFaint),
  );
  const bars = glyphs.filter(glyph => isBar(glyph, size, page));
  const strokes = glyphs.filter(
    glyph =>
      isStroke(glyph, size, page, NOISY_STROKE) &&
      isApart(glyph, BESIDE_STROKE, isFaint),
  );
  const lone = [
    ...bars.filter(glyph => isApart(glyph, BESIDE_BAR, isFaint)),
    ...strokes.filter(glyph => isStroke(glyph, size, page)),
  ];
  // A bar may touch the text, or be as uneven as a faded 1, but stands in line with others.
  const isInLineWith =
    others =>
    ({ x0, x1 }) =>
      x1 - x0 < 0.25 * size &&
      others.filter(bar => Math.abs(bar.x0 + bar.x1 - x0 - x1) <= 4).length > 2;
  return {
    remnants: [
      ...remnants,
      ...[...onRules].filter(isInLineWith(remnants.filter(isSplinter))),
    ],
    bars: [...lone, ...[...bars, ...strokes].filter(isInLineWith(lone))],
  };
};

/** Arrows and triangles. A letter that looks like one, such as a blurred t, nearly touches its neighbours. */
const findPointers = (glyphs, { size, page, isApart }) => {
  const signs = new Map(
    glyphs.map(glyph => [glyph, readPointer(glyph, size, page)]),
  );
  const isSign = glyph => signs.get(glyph);
  return glyphs
    .filter(glyph => isSign(glyph) && isApart(glyph, BESIDE_POINTER, isSign))
    .map(glyph => markOf([glyph], signs.get(glyph)));
};

/** Stars and dashes in a row of text, with no phrase to join. */
const findLoneSigns = (glyphs, { size, page, near }) =>
  glyphs.flatMap(glyph => {
    const text = readSmallSign(glyph, size, page);
    // The breve of й has letters under it.
    const around = {
      ...glyph,
      y0: glyph.y0 - size / 3,
      y1: glyph.y1 + size / 3,
    };
    const isInRow = () =>
      near(glyph, Infinity).some(
        other => !other.isPale && heightOf(other) > 0.45 * size,
      );
    return text &&
      isInRow() &&
      near(around, BESIDE_SIGN).every(other => other === glyph)
      ? markOf([glyph], text)
      : [];
  });

const findDots = (glyphs, { size, near }) =>
  dottedRuns(glyphs, near, size).flatMap(run => {
    if (run.length >= SHORTEST_LEADER) {
      return run.map(dot => markOf([dot]));
    }
    const mark = markOf(run, '..');
    return joinsRange(run, near, size)
      ? { ...mark, y: mark.y1 - 0.35 * size }
      : [];
  });

/**
 * The ink that would mislead the engines, as boxes with their `glyphs`. Arrows, triangles, lone signs
 * and a range's dots have a `text`. Bars, bits of rules and leaders mean nothing, and have none.
 */
export const findMarks = (glyphs, size, page) => {
  const near = createNeighbours(glyphs, size);
  const isApart = (glyph, room, isFriend) =>
    near(glyph).every(
      other => isFriend(other) || overlap(other, glyph) <= -room * size,
    );
  const context = { size, page, near, isApart };
  const { remnants, bars } = findRules(glyphs, context);
  const spent = new Set(remnants);
  const others = glyphs.filter(glyph => !spent.has(glyph));
  const pointers = findPointers(others, context);
  const pointing = new Set(pointers.flatMap(mark => mark.glyphs));
  return [
    ...pointers,
    ...findLoneSigns(
      others.filter(glyph => !pointing.has(glyph)),
      context,
    ),
    ...findDots(glyphs, context),
    ...[...new Set([...remnants, ...bars])]
      .filter(glyph => !pointing.has(glyph))
      .map(glyph => markOf([glyph])),
  ];
};
