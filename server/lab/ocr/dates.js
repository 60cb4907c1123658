import { spell } from './tokens.js';

const STRAY_POINT =
  /(?<=\d\d)[.,'](?=\/.?\d\d)|(?<=\d\d.?\/)[.,'](?=\d\d)|(?<=\d\d:):|(?<=[./]20\d\d)[.,](?=\d\d:)/g;
const DATE =
  /(?<![\d.,])(\d\d([./])\d\d\2(20)?|(19|20)\d\d[./-]\d\d[./-])\d\d(?!\d(?!\d:))/g;
const TIME =
  /(?<=\D20\d\d,? ?|\d\d[./]\d\d ?|20\d\d-\d\d-\d\d ?)[012]\d:[0-5]\d/g;

const YEAR = /(?<=[a-z] ?\d\d?,)(19|20)\d\d/g;

const placesOf = (characters, pattern) =>
  [...spell(characters).matchAll(pattern)].flatMap(({ 0: text, index }) =>
    [...text].map((_, i) => index + i),
  );

/**
 * Paddle's characters, with those of a date or a time marked `isFixed`. It sees points beside a
 * date's slashes and no space before its year or time, but the form shows both. No digit changes.
 */
export const withPlainDates = read => {
  const strays = placesOf(read, STRAY_POINT);
  const characters = read.filter((_, i) => !strays.includes(i));
  const [date, time, year] = [DATE, TIME, YEAR].map(form =>
    placesOf(characters, form),
  );
  return characters.map((character, i) => {
    const starts = places => places.includes(i) && !places.includes(i - 1);
    if (!date.includes(i) && !time.includes(i)) {
      return { ...character, startsWord: starts(year) };
    }
    const matters = date.includes(i) && /\d/.test(character.text);
    return {
      ...character,
      confidence: matters ? character.confidence : 1,
      separator: 0,
      isFixed: true,
      startsWord: starts(time),
    };
  });
};
