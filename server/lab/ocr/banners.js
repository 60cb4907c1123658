import { median, runsOf } from '../numbers.js';

const RIM = 4;
// How many times brighter than its ground light type is, at least.
const LIGHT = 1.3;
const INK = 160;

const rowsOf = ({ data, width }, { x0, x1 }, from, to) =>
  Array.from({ length: to - from }, (_, i) =>
    data.subarray((from + i) * width + x0, (from + i) * width + x1),
  );

const levelOf = (shades, share) =>
  shades.toSorted()[Math.floor(share * (shades.length - 1))];

/** The lines of light text that cross a phrase's box: runs of lit rows, with dark rows above and below. */
const lightLinesIn = (photo, phrase, size) => {
  // The box may hold only the gaps between small letters.
  const top = Math.max(0, Math.round(phrase.y0 - 0.5 * size));
  const bottom = Math.min(photo.height, Math.round(phrase.y1 + 0.5 * size));
  const own = rowsOf(photo, phrase, phrase.y0, phrase.y1);
  const usual = median(own.map(row => levelOf(row, 0.25)));
  const peak = levelOf(
    Uint8Array.from(own, row => levelOf(row, 0.95)),
    0.88,
  );
  if (peak < LIGHT * usual) {
    return [];
  }
  const isLight = shade => shade > usual + 0.35 * (peak - usual);
  const rows = rowsOf(photo, phrase, top, bottom);
  const lit = rows.map(shades => isLight(levelOf(shades, 0.88)));
  // Thin strokes leave a row or two unlit inside a line.
  const isInLine = i =>
    lit[i] ||
    (lit.includes(true, i) &&
      lit.slice(0, i).includes(true) &&
      lit.indexOf(true, i) - lit.lastIndexOf(true, i) <= RIM);
  const runs = runsOf(
    rows.map((shades, i) => ({ shades, y: top + i, isLit: isInLine(i) })),
    ([first], row) => first.isLit === row.isLit,
  );
  return runs.slice(1, -1).flatMap((run, i) => {
    const [above, below] = [runs[i], runs[i + 2]];
    const isLine =
      run[0].isLit &&
      run.length > 0.3 * size &&
      run[0].y < phrase.y1 &&
      run.at(-1).y > phrase.y0 &&
      // Bold type has dark rows too, but fewer and closer together.
      Math.min(above.length, below.length) >= RIM &&
      above.length + run.length + below.length > size &&
      // Between a table's rule and its type, whole rows are light.
      !run.some(({ shades }) => isLight(levelOf(shades, 0.08)));
    // Ascenders and descenders are too few to light a row.
    const [first, last] = [above.toReversed(), below].map(
      dark => dark[Math.min(dark.length - 2, Math.round(0.3 * size))],
    );
    return isLine
      ? {
          y0: first.y,
          y1: last.y,
          ground: levelOf(first.shades, 0.5),
          light: median(run.map(({ shades }) => Math.max(...shades))),
        }
      : [];
  });
};

const isDark = (photo, { ground }, x, y) =>
  photo.data[y * photo.width + x] < LIGHT * ground;

const isOnBand = (photo, text, x) =>
  [-2, 0, 2].every(step =>
    [text.y0, text.y1].some(y => isDark(photo, text, x + step, y)),
  );

/** Where the text ends on one side, which may be far beyond the ink that gave it away. */
const endOf = (photo, text, start, step, size) => {
  const isLit = x =>
    Array.from({ length: text.y1 - text.y0 }, (_, i) => text.y0 + i).some(
      y => photo.data[y * photo.width + x] > (text.ground + text.light) / 2,
    );
  let [x, lastLit] = [start, start];
  while (
    x > 0 &&
    x < photo.width - 1 &&
    Math.abs(x - lastLit) < size &&
    isOnBand(photo, text, x)
  ) {
    lastLit = isLit(x) ? x : lastLit;
    x += step;
  }
  return x;
};

const paint = (page, { x0, x1, y0, y1 }, shadeAt) => {
  for (let y = y0; y <= y1; y++) {
    for (let x = x0; x <= x1; x++) {
      const at = y * page.width + x;
      page.data[at] = shadeAt(x, at);
      page.ink[at] = page.data[at] < INK ? 1 : 0;
    }
  }
};

/** Redraws light text on a dark band or badge in black on white. Says whether there was any. */
export const invertBanners = (photo, page, { phrases, size }) => {
  const banners = phrases.flatMap(phrase =>
    lightLinesIn(photo, phrase, size).map(text => [phrase, text]),
  );
  for (const [{ x0, x1, y0, y1 }] of banners) {
    const box = { x0: x0 - RIM, x1: x1 + RIM, y0: y0 - RIM, y1: y1 + RIM };
    paint(page, box, () => 255);
  }
  for (const [phrase, text] of banners) {
    const { ground, light } = text;
    const x0 = endOf(photo, text, phrase.x0, -1, size);
    const x1 = endOf(photo, text, phrase.x1, 1, size);
    paint(page, { ...text, x0, x1 }, (x, at) =>
      isOnBand(photo, text, x)
        ? 255 - (225 * (photo.data[at] - ground)) / (light - ground)
        : 255,
    );
  }
  return banners.length > 0;
};
