import { median, sum } from '../numbers.js';
import { boundsOf, heightOf, widthOf } from './blobs.js';

const DARK = 110;
const GREY = 150;

const pointsBelow = (shade, glyphs, page) =>
  glyphs
    .flatMap(({ points }) => points)
    .filter(([x, y]) => page.data[y * page.width + x] < shade);

/** How much ink each row of a box holds, in black pixels, and where its middle is. Blur changes neither. */
const rowsOf = (box, page) =>
  Array.from({ length: heightOf(box) }, (_, row) => {
    const start = (box.y0 + row) * page.width + box.x0;
    const ink = [
      ...page.data.subarray(start - 1, start + widthOf(box) + 1),
    ].map(shade => (255 - shade) / 255);
    return {
      mass: sum(ink),
      centre: sum(ink.map((own, x) => own * x)) / sum(ink),
    };
  });

const spreadOf = values => Math.max(...values) - Math.min(...values);

const isUpright = (rows, size) =>
  spreadOf(
    [0, 1, 2, 3].map(i =>
      median(
        rows
          .slice((i * rows.length) / 4, ((i + 1) * rows.length) / 4)
          .map(({ centre }) => centre),
      ),
    ),
  ) <=
  0.04 * size;

const hasStem = glyph => {
  const middle = Math.floor((glyph.x0 + glyph.x1) / 2);
  const inked = glyph.points.filter(([x]) => x === middle);
  return inked.length >= 0.85 * heightOf(glyph);
};

/** An arrow's head reaches as far to both sides of its stem. The flag of a 1 lies on one. */
const startsWithHead = rows => {
  const masses = rows.map(({ mass }) => mass);
  const peak = masses.indexOf(Math.max(...masses));
  const tail = rows.slice(0.68 * rows.length);
  const stem = median(tail.map(({ mass }) => mass));
  const axis = median(tail.map(({ centre }) => centre));
  const head = rows.slice(0, rows.length / 2).filter(({ mass }) => mass > stem);
  const lean =
    sum(head.map(({ mass, centre }) => mass * (centre - axis))) /
    sum(head.map(({ mass }) => mass - stem));
  return (
    peak > 0.13 * rows.length &&
    peak < 0.5 * rows.length &&
    masses[peak] > 1.5 * stem &&
    sum(masses.slice(0, rows.length / 2)) >
      1.2 * sum(masses.slice(-rows.length / 2)) &&
    masses[Math.round(0.55 * peak)] > 1.2 * stem &&
    tail.every(({ mass }) => mass < 1.3 * stem) &&
    Math.abs(lean) < 0.22 * masses[peak] &&
    head.every(({ centre }) => Math.abs(centre - axis) < 0.08 * rows.length)
  );
};

const startsWithTip = (rows, width) =>
  rows.slice(1, -2).every(({ mass }, i) => {
    const filled = (i + 2) / (rows.length - 1);
    return Math.abs(mass / width - 0.9 * filled) < 0.2;
  });

/** `↑`, `↓`, `▲` or `▼` for a glyph of that shape. The engines take them for a 1 or a letter, which would join the result. */
export const readPointer = (glyph, size, page) => {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  if (
    height < 0.35 * size ||
    height > 1.3 * size ||
    width < 0.15 * size ||
    width > 1.5 * height ||
    !hasStem(glyph) ||
    pointsBelow(GREY, [glyph], page).length < height / 2
  ) {
    return null;
  }
  const rows = rowsOf(glyph, page);
  if (!isUpright(rows, size)) {
    return null;
  }
  const ends = [rows, rows.toReversed()];
  const isSlim = height >= 0.45 * size && width <= 1.1 * height;
  return (
    (isSlim && '↑↓'[ends.findIndex(startsWithHead)]) ||
    (width > 0.75 * height &&
      '▲▼'[ends.findIndex(own => startsWithTip(own, width))]) ||
    null
  );
};

/** A thin upright line that is taller than a letter: a typewriter's bar, or what is left of a table's rule. */
export const isBar = (glyph, size, page) => {
  if (heightOf(glyph) < 0.87 * size || widthOf(glyph) > size) {
    return false;
  }
  const rows = rowsOf(glyph, page);
  const thick = rows.filter(({ mass }) => mass > 0.15 * size);
  return thick.length < 0.15 * rows.length && isUpright(rows, 0.7 * size);
};

/** The same of any height, when it has no flag or serif, or is too thin for type. */
export const isStroke = (glyph, size, page, unevenness = 1.12) => {
  if (heightOf(glyph) < 0.4 * size || widthOf(glyph) > 0.7 * size) {
    return false;
  }
  // Faded serifs lie outside the ink's box.
  const rows = rowsOf({ ...glyph, x0: glyph.x0 - 2, x1: glyph.x1 + 2 }, page);
  const masses = rows.map(({ mass }) => mass);
  const stem = median(masses);
  return (
    (stem < 0.048 * size && isUpright(rows, 2 * size)) ||
    (heightOf(glyph) > 0.65 * size &&
      widthOf(glyph) <= 0.3 * size &&
      Math.max(...masses) < unevenness * stem &&
      masses.slice(2, -2).every(mass => mass > 0.75 * stem) &&
      isUpright(rows, size))
  );
};

/** Whether ink lies along a rule that was taken out, which leaves bits where it bends or meets another. */
export const isOnRule = ({ points }, { paper, width }) => {
  const isLine = (at, across) =>
    paper[at] < 0.9 * Math.min(paper[at - across], paper[at + across]);
  const isOnLine = ([x, y]) =>
    [-12, 0, 12].some(
      along =>
        isLine(y * width + x + along, 5 * width) ||
        isLine((y + along) * width + x, 5),
    );
  return points.filter(isOnLine).length > 0.75 * points.length;
};

/** `*` or `-` for a glyph of that shape. An asterisk is smaller than a letter, and has less ink than a bullet. */
export const readSmallSign = (glyph, size, page) => {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  const area = width * height;
  if (
    width < 0.24 * size ||
    pointsBelow(GREY, [glyph], page).length < 0.3 * area
  ) {
    return null;
  }
  if (height < 0.2 * size && width > 1.7 * height && width < 1.1 * size) {
    return '-';
  }
  const isStar =
    [width, height].every(side => side > 0.27 * size && side < 0.45 * size) &&
    glyph.points.length > 0.4 * area &&
    glyph.points.length < 0.75 * area;
  return isStar ? '*' : null;
};

const isFilled = dark => {
  const box = boundsOf(dark);
  const rows = Object.values(
    dark.reduce((all, [x, y]) => {
      (all[y] ??= []).push(x);
      return all;
    }, {}),
  );
  const isRound = heightOf(box) < 1.3 * widthOf(box);
  const middle = (box.x0 + box.x1 - 1) / 2;
  return (
    dark.length > (isRound ? 0.72 : 0.85) * widthOf(box) * heightOf(box) &&
    rows.length === heightOf(box) &&
    rows
      .slice(1, -1)
      .every(
        row =>
          spreadOf(row) < row.length &&
          Math.abs(sum(row) / row.length - middle) <= 1,
      )
  );
};

/** Whether glyphs are together no more than a filled box or disc, as the pointer on a scale is. */
export const isBlot = (glyphs, size, page) => {
  if (glyphs.filter(({ isPale }) => !isPale).length > 1) {
    return false;
  }
  // The scale's own grey may cling to it, and the stem of a bold 1 is a thin box.
  const dark = pointsBelow(DARK, glyphs, page);
  return (
    isFilled(pointsBelow(GREY, glyphs, page)) ||
    (widthOf(boundsOf(dark)) > 0.25 * size && isFilled(dark))
  );
};

/** `<` or `>` for ink that is a tip in the middle of one side, and two arms on the other. */
export const readChevron = points => {
  const box = boundsOf(points);
  const [width, height] = [widthOf(box), heightOf(box)];
  const middle = (box.y0 + box.y1 - 1) / 2;
  const sides = [box.x0, box.x1 - 1].map(edge =>
    points
      .filter(([x]) => Math.abs(x - edge) < width / 6)
      .map(([, y]) => (y - middle) / height),
  );
  const isTip = side => side.every(offset => Math.abs(offset) < 0.25);
  const isOpen = side =>
    spreadOf(side) > 0.7 && side.every(offset => Math.abs(offset) > 0.12);
  return sides.some(isOpen) ? '<>'[sides.findIndex(isTip)] : undefined;
};
