import { median, overlap, sum } from '../numbers.js';
import { heightOf, widthOf } from './blobs.js';

/** By the ink in each row of pixels, which blur spreads but does not change. */
const startsWithHead = masses => {
  const { length } = masses;
  const head = Math.max(...masses);
  const tail = masses.slice(0.62 * length);
  const place = masses.indexOf(head) / length;
  return (
    place > 0.13 &&
    place < 0.45 &&
    head > 1.4 * median(tail) &&
    Math.max(...tail) < 1.3 * median(tail)
  );
};

/** `↑` or `↓` for a glyph of that shape, otherwise null. Both engines take an arrow for a 1, which would join the result. */
export const readArrow = (glyph, size, page) => {
  const [width, height] = [widthOf(glyph), heightOf(glyph)];
  if (
    height < 0.5 * size ||
    height > 1.3 * size ||
    width > 0.85 * height ||
    width < 0.2 * size
  ) {
    return null;
  }
  const middle = Math.floor((glyph.x0 + glyph.x1) / 2);
  if (glyph.points.filter(([x]) => x === middle).length < 0.85 * height) {
    return null;
  }
  const rows = Array.from({ length: height }, (_, row) => {
    const start = (glyph.y0 + row) * page.width + glyph.x0;
    const ink = [...page.data.subarray(start - 1, start + width + 1)].map(
      shade => 255 - shade,
    );
    return {
      mass: sum(ink),
      centre: sum(ink.map((own, x) => own * x)) / sum(ink),
    };
  });
  const quarters = [0, 1, 2, 3].map(i =>
    median(
      rows
        .slice((i * height) / 4, ((i + 1) * height) / 4)
        .map(({ centre }) => centre),
    ),
  );
  if (Math.max(...quarters) - Math.min(...quarters) > 0.04 * size) {
    return null;
  }
  const masses = rows.map(({ mass }) => mass);
  if (startsWithHead(masses)) {
    return '↑';
  }
  return startsWithHead(masses.reverse()) ? '↓' : null;
};

/** A letter that looks like an arrow, such as a blurred t, nearly touches its neighbours. */
export const standsAlone = (glyph, glyphs, size) =>
  !glyphs.some(
    other =>
      other !== glyph &&
      other.y0 < glyph.y1 &&
      other.y1 > glyph.y0 &&
      overlap(other, glyph) > -0.13 * size &&
      !other.sign,
  );
