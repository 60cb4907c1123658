import { partsOfWord, textOf } from './lines.js';
import { LONGEST_CELL, isValue, measuresOf, textPiece } from './measures.js';
import { isWholeName, matchName } from './names.js';

/** Pieces whose roles come from their order, and not from a column. */
export const inline = pieces =>
  pieces.map(piece => ({ ...piece, isInline: true }));

/** In `GLU -0.6` the dash parts name from result, unless that marker can be negative. */
const followsSeparator = ({ text }, before) =>
  /^-[<>]?\d/.test(text) &&
  !/[-:=]$|(^| )[(<>-]*[\d.,]+( |$)/.test(textOf(before)) &&
  !matchName(textOf(before)).markers.some(({ plausible }) => plausible[0] < 0);

/** `Глюкоза: 5,4 mmol/L (3,3-6,1)` as a name and its measures, or null when no result follows a name. */
export const splitPhrase = phrase => {
  const words = phrase.flatMap((word, i) =>
    followsSeparator(word, phrase.slice(0, i))
      ? partsOfWord(word, /^-|.+/g)
      : partsOfWord(word, /.*?[\p{L}%#)](?:\d*[:=]|\d*-(?=[<>]?\d))|.+/gu),
  );
  if (words.length > LONGEST_CELL || isWholeName(textOf(words))) {
    return null;
  }
  const splits = words.flatMap((word, i) => {
    const measures = i > 0 && measuresOf(words.slice(i));
    const first = measures && measures.find(({ kind }) => kind !== 'flag');
    return first && isValue(first) && /\p{L}/u.test(textOf(words.slice(0, i)))
      ? [inline([textPiece(words.slice(0, i)), ...measures])]
      : [];
  });
  const hasOneNumber = pieces =>
    pieces.filter(({ kind }) => kind === 'number').length <= 1;
  return (
    splits.find(([name]) => /[-:=]$/.test(name.text) && name.isName) ??
    splits.find(hasOneNumber) ??
    null
  );
};

/** `5.1 mmol/L - Глюкоза [3.3-6.1]` as a name and its measures, or null. */
export const splitResultFirst = words => {
  const dash = words.findIndex(({ text }) => text === '-');
  const result = dash > 0 && dash < 5 && measuresOf(words.slice(0, dash));
  if (!result || !result.some(isValue)) {
    return null;
  }
  const rest = words.slice(dash + 1);
  const end = rest.findIndex(
    ({ text }, i) =>
      i > 0 &&
      /^[([]/.test(text) &&
      measuresOf(rest.slice(i))?.[0].kind === 'range',
  );
  const [name, range] =
    end < 0 ? [rest, []] : [rest.slice(0, end), rest.slice(end)];
  return name.length > 0 && textPiece(name).isName
    ? inline([textPiece(name), ...result, ...measuresOf(range)])
    : null;
};
