import { heightOf, joinBoxes } from './blobs.js';
import { stripOf } from './layout.js';
import { hasDoubt, spanOf, spell } from './tokens.js';

// Paddle gives a raised digit as a digit, as a sign, or not at all.
const POWER = /^(.*10)[^/.,]{0,3}(\/[^/]{0,3})$/;
const EXPONENT = /^([369]|12)$/;

const isRaised = (glyph, { baseline, size }) =>
  baseline - glyph.y1 > 0.15 * size && heightOf(glyph) > 0.28 * size;

/** A word such as `10⁹/L`, with its exponent read alone and enlarged. Null for any other word. */
export const readPower = async ({ page, phrase, paddle }, word) => {
  const [, base, per] = POWER.exec(spell(word)) ?? [];
  const { x0, x1 } = spanOf(word);
  const raised = phrase.glyphs.filter(
    glyph => glyph.x0 > x0 && glyph.x1 < x1 && isRaised(glyph, phrase),
  );
  if (!base || /10[\^~*]?([369]|12)\//.test(spell(word)) || !raised[0]) {
    return null;
  }
  const strip = stripOf(page, {
    ...joinBoxes(raised),
    size: 0.7 * phrase.size,
  });
  const exponent = spell(await paddle.read(strip)).trim();
  return (
    EXPONENT.test(exponent) && [
      {
        ...word[0],
        text: `${base}^${exponent}${per}`,
        x1,
        isDoubted: hasDoubt(word),
      },
    ]
  );
};
