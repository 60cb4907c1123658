import { best, runsOf } from '../numbers.js';
import { widthOf } from './blobs.js';
import { withPlainDates } from './dates.js';
import { stripOf } from './layout.js';
import { withBounds, withSkippedInk } from './signs.js';
import { inkedWordsOf, placeSpaces } from './spaces.js';
import { SURE, spell } from './tokens.js';

// The model has many signs like `<`, and hesitates among them.
const SURE_OF_SIGN = 0.6;
const POSSIBLE_POINT = 0.005;
const FAINT = 200;

// In type sizes.
const LONGEST_STRIP = 16;
const SIGN_REACH = 0.25;

const SIGN = /[/()]/;

const isDigit = character => /\d/.test(character?.text);

/** Whether the engine hesitated over a digit, a point or a comparator, or saw a trace of a point that it left out. */
const doubts = characters =>
  characters.some((character, i) => {
    const followsDigit = isDigit(characters[i - 1]);
    const isPoint =
      /[.,]/.test(character.text) && followsDigit && isDigit(characters[i + 1]);
    const mayBeI = followsDigit && /^1U/.test(spell(characters.slice(i)));
    return (
      mayBeI ||
      ((isPoint || isDigit(character)) && character.confidence < SURE) ||
      (/[<>≤≥]/.test(character.text) && character.confidence < SURE_OF_SIGN) ||
      (isDigit(character) &&
        followsDigit &&
        character.separator > POSSIBLE_POINT)
    );
  });

/** Whether a gap holds a point, dash or comparator that was too faint to count as ink. */
const hasFaintSign = (gap, { baseline, size }, { data, width }) => {
  const blur = Math.ceil(0.12 * size);
  for (let y = Math.round(baseline - 0.5 * size); y < baseline; y++) {
    const row = y * width;
    const shades = data.subarray(row + gap.x0 + blur, row + gap.x1 - blur);
    if (shades.some(shade => shade < FAINT)) {
      return true;
    }
  }
  return false;
};

/** Paddle drops letters from a long line, so it is read in parts. */
const partsOf = (span, phrase, page) => {
  const { gaps, size } = phrase;
  const quarter = widthOf(span) / 4;
  const cut =
    widthOf(span) > LONGEST_STRIP * size &&
    best(
      gaps.filter(({ x0 }) => x0 > span.x0 + quarter && x0 < span.x1 - quarter),
      gap => (hasFaintSign(gap, phrase, page) ? 0 : widthOf(gap)),
    );
  return cut
    ? [
        { x0: span.x0, x1: cut.x0 },
        { x0: cut.x1, x1: span.x1 },
      ].flatMap(part => partsOf(part, phrase, page))
    : [span];
};

/** How wide a text can be, in type sizes. Wider ink holds a letter that touches its neighbour and was dropped. */
const widestOf = text => {
  if (/^[a-z]$/i.test(text)) {
    return { f: 0.42, L: 0.54 }[text] ?? (/[mw]/i.test(text) ? 1.1 : 0.87);
  }
  if (/^[AEOPCXHTBK]+$/.test(text)) {
    return 0.76 * text.length + 0.15;
  }
  return /[a-z]/i.test(text) ? Infinity : 0.7 * text.length + 0.35;
};

/**
 * What Paddle reads in a span of a phrase, as tokens: words, numbers and the signs between them.
 * It drops many spaces, so the gaps in the ink decide too.
 */
export const readTokens = async ({ page, phrase, paddle }, span, look) => {
  const read = [];
  for (const part of partsOf(span, phrase, page)) {
    const strip = stripOf(page, { ...phrase, x0: part.x0, x1: part.x1 }, look);
    read.push(
      ...(await paddle.read(strip)).map(own => ({
        ...own,
        x: strip.toPage(own.x),
      })),
    );
  }
  const plain = withPlainDates(withBounds(read));
  const characters = withSkippedInk(
    plain
      .map((character, i) => ({
        ...character,
        isSpaced: plain[i - 1]?.text === ' ',
      }))
      .filter(({ text }) => text !== ' '),
    inkedWordsOf(span, phrase),
    phrase,
  );
  placeSpaces(characters, phrase);
  const runs = runsOf(
    characters,
    (run, { text, isSpaced, isFixed }) =>
      !isSpaced &&
      ((isFixed && run.at(-1).isFixed) ||
        !/[/()<>≤≥%#:;-]/.test(run.at(-1).text + text)),
  );
  const edgeBefore = (i, side) => {
    const [before, after] = [runs[i - 1].at(-1), runs[i][0]];
    const edge = after.gap?.[side] ?? (before.x + after.x) / 2;
    // Letters that were dropped beside a sign belong to the word.
    if (after.isSpaced || SIGN.test(before.text) === SIGN.test(after.text)) {
      return edge;
    }
    const reach = SIGN_REACH * phrase.size;
    return SIGN.test(after.text)
      ? Math.max(edge, after.x - reach)
      : Math.min(edge, before.x + reach);
  };
  const tokens = runs.map((run, i) => ({
    text: spell(run),
    x0: i === 0 ? span.x0 : edgeBefore(i, 'x1'),
    x1: i === runs.length - 1 ? span.x1 : edgeBefore(i + 1, 'x0'),
    isSpaced: run[0].isSpaced,
    confidence: Math.min(...run.map(({ confidence }) => confidence)),
    isDoubted: doubts(run),
    isFixed: run.every(({ isFixed }) => isFixed),
  }));
  return tokens.map(token => {
    if (token.isFixed) {
      return token;
    }
    const glyphs =
      phrase.gaps.filter(({ x0, x1 }) => x0 > token.x0 && x1 < token.x1)
        .length + 1;
    const hasSpareInk =
      (glyphs > token.text.length && !/[%"]/.test(token.text)) ||
      widthOf(token) > widestOf(token.text) * phrase.size;
    return {
      ...token,
      hasSpareInk,
      isDoubted: token.isDoubted || (hasSpareInk && /[\d<>]/.test(token.text)),
    };
  });
};
