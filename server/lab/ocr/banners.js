import { median } from '../numbers.js';

const RIM = 4;
const LIGHT = 1.3;
const INK = 160;

const rowsOf = ({ data, width }, { x0, x1 }, from, to) =>
  Array.from({ length: to - from }, (_, i) =>
    data.subarray((from + i) * width + x0, (from + i) * width + x1),
  );

const levelOf = (shades, share) =>
  shades.toSorted()[Math.floor(share * (shades.length - 1))];

/** The rows of light text in a phrase's box, which have dark ones above and below. Null for other text. */
const lightTextIn = (photo, phrase) => {
  const top = Math.max(0, phrase.y0 - RIM);
  const rows = rowsOf(photo, phrase, top, phrase.y1 + RIM);
  const ground = median(rows.map(row => levelOf(row, 0.4)));
  const isLit = rows.map(row => levelOf(row, 0.88) > LIGHT * ground);
  const [above, below] = [isLit.indexOf(false), isLit.lastIndexOf(false)];
  const first = isLit.indexOf(true, above);
  const last = isLit.lastIndexOf(true, below);
  // Bold type has dark rows too, but fewer and closer together.
  const isBand =
    above >= 0 &&
    below - above > 0.95 * phrase.size &&
    Math.min(first - above, below - last) >= RIM - 1;
  if (!isBand || last - first < 0.3 * phrase.size) {
    return null;
  }
  // Ascenders and descenders are too few to light a row.
  const reach = Math.round(0.25 * phrase.size);
  return {
    y0: top + Math.max(above + (above > 0 ? 2 : 0), first - reach),
    y1: top + Math.min(below - 1, last + reach),
    ground,
    light: median(rows.slice(first, last).map(row => Math.max(...row))),
  };
};

/** Redraws light text on a dark band or badge in black on white. Says whether there was any. */
export const invertBanners = (photo, page, phrases) => {
  const banners = phrases
    .map(phrase => [phrase, lightTextIn(photo, phrase)])
    .filter(([, text]) => text);
  for (const [phrase, { y0, y1, ground, light }] of banners) {
    const isDark = (x, y) => photo.data[y * photo.width + x] < LIGHT * ground;
    const left = Math.max(0, phrase.x0 - 3 * RIM);
    const right = Math.min(photo.width, phrase.x1 + 3 * RIM);
    for (let x = left; x < right; x++) {
      const isOnBand = [-2, 0, 2].every(
        step => isDark(x + step, y0) || isDark(x + step, y1),
      );
      for (let y = phrase.y0 - RIM; y < phrase.y1 + RIM; y++) {
        const at = y * page.width + x;
        const lightness = (photo.data[at] - ground) / (light - ground);
        page.data[at] =
          isOnBand && y >= y0 && y <= y1 ? 255 - 225 * lightness : 255;
        page.ink[at] = page.data[at] < INK ? 1 : 0;
      }
    }
  }
  return banners.length > 0;
};
