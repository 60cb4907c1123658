import { best, runsOf } from '../numbers.js';
import { widthOf } from './blobs.js';
import { withPlainDates } from './dates.js';
import { stripOf } from './layout.js';
import { spell } from './paddle.js';
import { withSkippedInk } from './signs.js';

export const SURE = 0.9;
// The model has many signs like `<`, and hesitates among them.
const SURE_OF_SIGN = 0.6;
const POSSIBLE_POINT = 0.005;

// In type sizes. Digits stand far apart in some fonts, so it takes more to part them.
const SPACE = 0.24;
const SPACE_IN_NUMBER = 0.5;
const ROOM_OF_ONE = 0.1;
const LONGEST_STRIP = 16;
const SIGN_REACH = 0.25;

const SIGN = /[/()]/;
// `10^9/L`, and `l/l` as Paddle spells it.
const UNIT_WITH_ONE = /^1(0[^/.,]{0,3})?\/[1Ia-zLμ]/;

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

/** Paddle drops letters from a long line, so it is read in parts. */
const partsOf = (span, { gaps, size }) => {
  const quarter = widthOf(span) / 4;
  const cut =
    widthOf(span) > LONGEST_STRIP * size &&
    best(
      gaps.filter(({ x0 }) => x0 > span.x0 + quarter && x0 < span.x1 - quarter),
      widthOf,
    );
  return cut
    ? [
        { x0: span.x0, x1: cut.x0 },
        { x0: cut.x1, x1: span.x1 },
      ].flatMap(part => partsOf(part, { gaps, size }))
    : [span];
};

const inkedWordsOf = (span, { gaps, size, letterGap }) => {
  const spaces = gaps.filter(
    gap =>
      gap.x0 > span.x0 &&
      gap.x1 < span.x1 &&
      widthOf(gap) - letterGap > SPACE * size,
  );
  return [{ x1: span.x0 }, ...spaces].map(({ x1 }, i) => ({
    x0: x1,
    x1: spaces[i]?.x0 ?? span.x1,
  }));
};

/** In `34 IU/mL` read as `341U/mL`, the 1 stands nearer to the U. */
const startsWithCapitalI = ([one, next, ...rest]) =>
  /^1U\//.test(spell([one, next ?? {}, ...rest])) &&
  one.gap &&
  (!next.gap || widthOf(next.gap) < 0.6 * widthOf(one.gap));

const isSpaceBefore = ([before, ...rest], { size, letterGap }) => {
  const [{ text, gap, isSpaced, isFixed, startsTime }] = rest;
  if (startsTime || (isFixed && before.isFixed)) {
    return startsTime;
  }
  const pair = before.text + text;
  const room = gap ? (widthOf(gap) - letterGap) / size : 0;
  if (/^(\d[.,]|\.\d)$/.test(pair)) {
    return room > SPACE_IN_NUMBER + (pair.includes('1') ? ROOM_OF_ONE : 0);
  }
  if (/^[\d,]\d$/.test(pair)) {
    const isParted =
      isSpaced || UNIT_WITH_ONE.test(spell(rest)) || startsWithCapitalI(rest);
    return (
      room >
      SPACE + (isParted ? 0 : ROOM_OF_ONE * (pair.split(/[1,]/).length - 0.6))
    );
  }
  const startsWord = /^[a-z][A-Z\d]$/.test(pair);
  return room > (isSpaced ? 0.5 : startsWord ? 0.75 : 1) * SPACE;
};

/** How wide a text can be, in type sizes. Wider ink holds a letter that touches its neighbour and was dropped. */
const widestOf = text => {
  if (/^[a-z]$/i.test(text)) {
    return { f: 0.42, L: 0.62 }[text] ?? (/[mw]/i.test(text) ? 1.1 : 0.87);
  }
  return /[a-z]/i.test(text) ? Infinity : 0.7 * text.length + 0.35;
};

/**
 * What Paddle reads in a span of a phrase, as tokens: words, numbers and the signs between them.
 * It drops many spaces, so the gaps in the ink decide too.
 */
export const readTokens = async ({ page, phrase, paddle }, span, look) => {
  const read = [];
  for (const part of partsOf(span, phrase)) {
    const strip = stripOf(page, { ...phrase, x0: part.x0, x1: part.x1 }, look);
    read.push(
      ...(await paddle.read(strip)).map(own => ({
        ...own,
        x: strip.toPage(own.x),
      })),
    );
  }
  const plain = withPlainDates(read);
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
  for (const gap of phrase.gaps.filter(
    ({ x0, x1 }) => x1 > characters[0]?.x && x0 < characters.at(-1).x,
  )) {
    const middle = (gap.x0 + gap.x1) / 2;
    const next = best(characters.slice(1), ({ x }, i) =>
      Math.min(middle - characters[i].x, x - middle),
    );
    if (next && !(next.gap && widthOf(next.gap) > widthOf(gap))) {
      next.gap = gap;
    }
  }
  characters.forEach((character, i) => {
    character.isSpaced =
      i > 0 && isSpaceBefore(characters.slice(i - 1), phrase);
  });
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
      isDoubted: token.isDoubted || (hasSpareInk && /\d/.test(token.text)),
    };
  });
};

/** Tokens that take another's place, with the space before it. */
export const spacedLike = ({ isSpaced }, tokens) =>
  tokens.map((token, i) => (i === 0 ? { ...token, isSpaced } : token));
