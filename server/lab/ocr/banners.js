import { median, sum } from '../numbers.js';

const RIM = 3;

const rowsOf = ({ data, width }, { x0, x1 }, from, to) =>
  Array.from({ length: to - from }, (_, i) =>
    data.subarray((from + i) * width + x0, (from + i) * width + x1),
  );

/** Redraws light text on a dark band, as headings often are, in black on white. Says whether there was any. */
export const invertBanners = (photo, page, phrases) => {
  let found = false;
  for (const phrase of phrases) {
    const box = {
      x0: Math.max(0, phrase.x0 - 4 * RIM),
      x1: phrase.x1 + 4 * RIM,
    };
    const [top, bottom] = [Math.max(0, phrase.y0 - RIM), phrase.y1 + RIM];
    const rows = rowsOf(photo, phrase, top, bottom);
    const ground = Math.max(median(rows[0]), median(rows.at(-1)));
    if (sum(rows.map(sum)) > 1.12 * ground * rows.length * rows[0].length) {
      const light = median(rows.map(row => Math.max(...row)));
      const [shades, ink] = [page.data, page.ink].map(data =>
        rowsOf({ ...page, data }, box, top, bottom),
      );
      rowsOf(photo, box, top, bottom).forEach((row, y) =>
        row.forEach((value, x) => {
          shades[y][x] = 255 - (225 * (value - ground)) / (light - ground);
          ink[y][x] = shades[y][x] < 160 ? 1 : 0;
        }),
      );
      found = true;
    }
  }
  return found;
};
