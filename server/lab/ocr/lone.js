import { overlap } from '../numbers.js';
import { heightOf, joinBoxes, widthOf } from './blobs.js';
import { repeated, stripOf } from './layout.js';
import { SURE, hasDoubt, spacedLike, spanOf, spell } from './tokens.js';

const SMALL_LETTERS = { 8: 'в', 4: 'ч' };

const isLow = (token, phrase) =>
  heightOf(joinBoxes(phrase.glyphs.filter(own => overlap(own, token) > 0))) <
  0.65 * Math.min(phrase.size, heightOf(phrase));

/** With no letter or digit beside it, Paddle cannot tell a zero from an O, or a 5 from an s. Their height can. */
export const withLoneLetters = (read, phrase) => {
  const others = spell(read.filter(({ text }) => !/^[o0]$/i.test(text)));
  const isSmall = heightOf(phrase) < 0.62 * phrase.size;
  if (isSmall && /^[5S]$/.test(spell(read)) && read[0].confidence < SURE) {
    return [{ ...read[0], text: 's', confidence: 1, isDoubted: true }];
  }
  return read.map(token => {
    const { text, confidence, hasSpareInk } = token;
    if (text === 'f' && hasSpareInk && phrase.letterGap === 0) {
      return { ...token, text: 'fl' };
    }
    const letter = /^[84]\.?$/.test(text) && SMALL_LETTERS[text[0]];
    if (letter && confidence < SURE && isLow(token, phrase)) {
      return {
        ...token,
        text: letter + text.slice(1),
        confidence: 1,
        hasSpareInk: false,
        isDoubted: false,
      };
    }
    const isZero =
      /^[o0]$/i.test(text) &&
      !hasSpareInk &&
      (others === '' || (/^[-()÷]+$/.test(others) && !isSmall));
    const isDoubted = confidence < SURE;
    return isZero
      ? { ...token, text: '0', confidence: SURE, isDoubted }
      : token;
  });
};

/** Paddle passes over a dotted or slashed zero that stands alone, but not over a row of them. */
export const readAsZero = async ({ page, phrase, paddle }, word) => {
  const span = spanOf(word);
  const strip = stripOf(page, { ...phrase, ...span }, { margin: 3 });
  const read = await paddle.read(repeated(strip, 3));
  const isZero =
    /^0{3}$/.test(spell(read).replaceAll(' ', '')) &&
    read.filter(({ confidence }) => confidence > SURE).length >= 2;
  return (
    isZero && spacedLike(word[0], [{ ...span, text: '0', confidence: SURE }])
  );
};

export const mayBeLoneZero = (word, phrase) =>
  (spell(word) === '' || (spell(word) === '0' && hasDoubt(word))) &&
  widthOf(spanOf(word)) > 0.35 * phrase.size &&
  widthOf(spanOf(word)) < 0.62 * phrase.size &&
  !isLow(spanOf(word), phrase) &&
  heightOf(phrase) > 0.62 * phrase.size;
