import { overlap, sum } from '../numbers.js';
import { heightOf, widthOf } from './blobs.js';

/** `↑` or `↓` for a glyph of that shape, otherwise null. Both engines take an arrow for a 1, which would join the result. */
export const readArrow = (glyph, size) => {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  if (
    height < 0.5 * size ||
    height > 1.3 * size ||
    width > 0.85 * height ||
    width < 0.2 * size
  ) {
    return null;
  }
  const rows = Array.from({ length: height }, () => ({ x0: Infinity, x1: 0 }));
  for (const [x, y] of glyph.points) {
    const row = rows[y - glyph.y0];
    row.x0 = Math.min(row.x0, x);
    row.x1 = Math.max(row.x1, x + 1);
  }
  const offsets = rows.map(
    ({ x0, x1 }) => Math.abs(x0 + x1 - glyph.x0 - glyph.x1) / 2,
  );
  const pointsFirst = widths => {
    const head = widths.findIndex(own => own >= 0.85 * width);
    return (
      head >= 0.12 * height &&
      head < 0.45 * height &&
      widths[Math.round(head / 2)] > 1.15 * widths[Math.round(0.8 * height)] &&
      widths.slice(0.62 * height).every(own => own < 0.55 * width)
    );
  };
  const middle = Math.floor((glyph.x0 + glyph.x1) / 2);
  const stem = glyph.points.filter(([x]) => x === middle).length;
  if (stem < 0.85 * height || sum(offsets) / height > 0.075 * width) {
    return null;
  }
  const widths = rows.map(widthOf);
  if (pointsFirst(widths)) {
    return '↑';
  }
  return pointsFirst(widths.reverse()) ? '↓' : null;
};

/** A letter that looks like an arrow, such as a blurred t, nearly touches its neighbours. */
export const standsAlone = (glyph, glyphs, size) =>
  !glyphs.some(
    other =>
      other !== glyph &&
      other.y0 < glyph.y1 &&
      other.y1 > glyph.y0 &&
      overlap(other, glyph) > -0.13 * size &&
      !readArrow(other, size),
  );
