import { EVERY_DAY } from './hoursTokens.js';

const [SUNDAY, MONDAY] = EVERY_DAY;

/** Joins neighbours that make one phrase: "сб и нд", "9-12, 14-18", "почивка 12-13", "всеки ден без неделя". */
const joinPhrases = tokens => {
  const phrases = [];
  for (const token of tokens) {
    const [before, last] = [phrases.at(-2), phrases.at(-1)];
    if (
      token.kind === last?.kind ||
      (token.kind === 'times' && last?.kind === 'break')
    ) {
      last.values = [...last.values, ...token.values];
    } else if (
      token.kind === 'days' &&
      last?.kind === 'except' &&
      before?.kind === 'days'
    ) {
      before.values = before.values.filter(day => !token.values.includes(day));
      last.isSpent = true;
    } else {
      phrases.push({ ...token });
    }
  }
  return phrases.filter(({ isSpent }) => !isSpent);
};

const isDays = phrase => phrase.kind === 'days';
// With no time after it, "почивка" is a day off.
const isBreak = ({ kind, values }) => kind === 'break' && values.length > 0;

const without = (ranges, [start, end]) =>
  ranges.flatMap(([open, close]) =>
    open < start && end < close
      ? [
          [open, start],
          [end, close],
        ]
      : [[open, close]],
  );

/** A break is taken out of all the times before it. */
const applyBreaks = phrases =>
  phrases
    .map((phrase, at) =>
      phrase.kind === 'times'
        ? {
            ...phrase,
            values: phrases
              .slice(at)
              .filter(isBreak)
              .flatMap(({ values }) => values)
              .reduce(without, phrase.values),
          }
        : phrase,
    )
    .filter(phrase => !isBreak(phrase));

/** Days and their times come in either order. Null if they don't pair up. */
const pairUp = phrases => {
  const rules = [];
  for (let at = 0; at < phrases.length; at += 2) {
    const pair = phrases.slice(at, at + 2);
    if (pair.filter(isDays).length !== 1) {
      return null;
    }
    rules.push({
      days: pair.find(isDays).values,
      ranges: pair.find(phrase => !isDays(phrase)).values,
      isAfterComma: pair[0].isAfterComma,
    });
  }
  return rules;
};

/** Makes `{days, ranges, isAfterComma}` rules of tokens, or null. A rule with no ranges closes its days. */
export const readRules = (tokens, { isOsm }) => {
  const phrases = applyBreaks(joinPhrases(tokens));
  if (phrases.length % 2 === 0) {
    return pairUp(phrases);
  }
  const [usual, ...others] = phrases;
  const exceptions = usual.kind === 'times' && pairUp(others);
  if (!exceptions) {
    return null;
  }
  // Times with no days hold for the whole week, but "8-20, сб 9-14" hardly means to include Sunday.
  const named = exceptions.flatMap(({ days }) => days);
  const isClear =
    isOsm ||
    named.length === 0 ||
    (named.includes(SUNDAY) && !named.includes(MONDAY));
  return isClear
    ? [{ days: EVERY_DAY, ranges: usual.values }, ...exceptions]
    : null;
};
