import { best } from '../numbers.js';
import { widthOf } from './blobs.js';
import { spell } from './tokens.js';

// In type sizes. Digits stand far apart in some fonts, so it takes more to part them.
const SPACE = 0.24;
const SPACE_IN_NUMBER = 0.5;
const ROOM_OF_ONE = 0.1;

// `10^9/L`, and `l/l` as Paddle spells it.
const UNIT_WITH_ONE = /^1(0[^/.,]{0,3})?\/[1Ia-zLμ]/;

/** The parts of a span between its wider gaps. */
export const inkedWordsOf = (span, { gaps, size, letterGap }) => {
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
  const [{ text, gap, isSpaced, isFixed, startsWord }] = rest;
  if (startsWord || (isFixed && before.isFixed)) {
    return startsWord || isSpaced;
  }
  const pair = before.text + text;
  const room = gap ? (widthOf(gap) - letterGap) / size : 0;
  const lacksExponent = /^0\/[Ll](?![a-z])/.test(before.text + spell(rest));
  if (/^(\d[.,]|\.\d)$/.test(pair) || lacksExponent) {
    return room > SPACE_IN_NUMBER + (pair.includes('1') ? ROOM_OF_ONE : 0);
  }
  if (/^,\d$/.test(pair)) {
    return room > (isSpaced ? SPACE : SPACE_IN_NUMBER - ROOM_OF_ONE);
  }
  if (/^\d\d$/.test(pair)) {
    const isParted =
      isSpaced || UNIT_WITH_ONE.test(spell(rest)) || startsWithCapitalI(rest);
    return (
      room >
      SPACE + (isParted ? 0 : ROOM_OF_ONE * (pair.split('1').length - 0.6))
    );
  }
  const turnsCapital = /^[a-z][A-Z\d]$/.test(pair);
  return room > (isSpaced ? 0.5 : turnsCapital ? 0.75 : 1) * SPACE;
};

/** Gives each character the `gap` in the ink before it, and settles its `isSpaced`. */
export const placeSpaces = (characters, phrase) => {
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
    // Paddle places a colon late, in the space after it.
    const next = characters[i + 1];
    if (/[:;]/.test(character.text) && next && !next.gap) {
      [character.gap, next.gap] = [next.gap, character.gap];
    }
    const isExponent =
      i >= 3 && /^10[~^](9|12)\//.test(spell(characters.slice(i - 3)));
    character.isSpaced =
      i > 0 && !isExponent && isSpaceBefore(characters.slice(i - 1), phrase);
  });
};
