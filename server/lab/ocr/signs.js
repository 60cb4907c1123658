import { overlap } from '../numbers.js';
import { boundsOf, heightOf, widthOf } from './blobs.js';
import { readChevron } from './shapes.js';
import { SURE, spell } from './tokens.js';

/** A dash, colon, comparator or star for ink of that shape, null for a speck, and otherwise nothing yet. */
const signOf = (span, phrase, read) => {
  const { size, baseline } = phrase;
  const glyphs = phrase.glyphs.filter(glyph => overlap(glyph, span) > 0);
  const points = glyphs.flatMap(glyph => glyph.points);
  const box = boundsOf(points);
  const [width, height] = [widthOf(box) / size, heightOf(box) / size];
  if (height < 0.27) {
    const isRaised =
      baseline - box.y1 > 0.08 * size && baseline - box.y1 < 0.45 * size;
    // A short dash is read as a point, which would stand on the line.
    const isDash =
      (width > 1.2 * height && width > 0.2) ||
      (spell(read) === '.' && baseline - box.y1 > 0.16 * size);
    return isDash && isRaised ? '-' : null;
  }
  if (
    glyphs.length === 2 &&
    width < 0.27 &&
    height > 0.4 &&
    glyphs.every(glyph => heightOf(glyph) < 0.36 * size)
  ) {
    return box.y1 - baseline > 0.07 * size ? ';' : ':';
  }
  const chevron =
    /^[Vv]?$/.test(spell(read)) &&
    glyphs.length === 1 &&
    Math.min(width, height) > 0.3 &&
    readChevron(points);
  if (chevron) {
    return chevron;
  }
  const isSolid = points.some(
    ([x, y]) =>
      Math.hypot(2 * x - box.x0 - box.x1, 2 * y - box.y0 - box.y1) < 2,
  );
  const isOutermost = span.x0 === phrase.x0 || span.x1 === phrase.x1;
  const isRaised = baseline - box.y1 > 0.15 * size;
  return isSolid && isOutermost && isRaised && Math.max(width, height) < 0.6
    ? '*'
    : '';
};

/** A bare stroke that Paddle was unsure of, as in `Тропонин I`, with no figure beside it. */
const isCapitalI = ([read, other], all, span, { size }) =>
  read?.text === '1' &&
  !other &&
  read.confidence < 0.8 &&
  widthOf(span) < 0.2 * size &&
  !all.some(
    own =>
      own !== read &&
      /[\d.,]/.test(own.text) &&
      Math.abs(own.x - read.x) < size,
  );

/**
 * Paddle passes over lone signs and short Cyrillic words without a trace. The signs
 * are known by their shape. Other skipped ink gets an empty character, so that it is not forgotten.
 */
export const withSkippedInk = (characters, spans, phrase) =>
  spans
    .reduce((all, span) => {
      const within = reach =>
        all.filter(({ x }) => x > span.x0 - reach && x < span.x1 + reach);
      const own = within(0.2 * phrase.size);
      const text =
        widthOf(span) < 1.2 * phrase.size ? signOf(span, phrase, own) : '';
      const isMisread =
        /[-:;<>]/.test(text) &&
        own.every(read => !/[-~=÷+:;<>≤≥]/.test(read.text));
      if (isCapitalI(own, all, span, phrase)) {
        return all.map(read =>
          read === own[0] ? { ...read, text: 'I', confidence: 1 } : read,
        );
      }
      if (text !== null && (own.length === 0 || isMisread)) {
        return [
          ...all.filter(read => !own.includes(read)),
          { text, confidence: text ? 1 : 0, x: (span.x0 + span.x1) / 2 },
        ];
      }
      // Of `ж.` only the point may be read.
      const hidesLetter =
        text === '' &&
        widthOf(span) > 0.55 * phrase.size &&
        own.every(read => /[.,:]/.test(read.text));
      return hidesLetter ? [...all, { text, confidence: 0, x: span.x0 }] : all;
    }, characters)
    .sort((a, b) => a.x - b.x);

/** In small type Paddle takes `≤` for `s` and `>` for `V`. Before a figure, its next best guess counts. */
export const withBounds = characters =>
  characters.map((character, i) => {
    const isBound =
      character.bound &&
      /^ ?\d/.test(spell(characters.slice(i + 1, i + 3))) &&
      !/\d ?$/.test(spell(characters.slice(0, i))) &&
      (character.confidence < SURE ||
        !/\w/.test(characters[i - 1]?.text ?? ''));
    return isBound ? { ...character, ...character.bound } : character;
  });
