import { runsOf } from './compareNames.js';
import { readCounts } from './readCounts.js';
import { potenciesIn, readFigures } from './readFigures.js';
import { readWords } from './readWords.js';
import { tidyListing } from './tidyListing.js';

const BUNDLE =
  /подарък|комплект|(?<![а-я])гратис|безплат|промо[ -]?пак|(?:дуо|двоен|двойна) ?(?:пак|опак)/;
// After its count, a pack lists only what is in its box.
const SECOND_ARTICLE =
  /(?:[xх] ?\d+|\d ?бр)[^+]*\+ ?(?!разт|солв|аплик|сприн|игл|мерит|доз|инх|хенди|амп|адап|лъж|пипет|отпад|вит)[а-я]{5}/;
const ONE_BLISTER = /(?<![\dа-я])(?:1|един|на) ?блистер(?![а-я])/;
const MOST_IN_A_BLISTER = 28;

// `ЛИНФОРТЕ капс.х14 /ЛИНЕКС форте капс.х14/` repeats itself under a former name.
const FORMER_LISTING =
  /(?<=[xх] ?(\d+)\D*) [/(][а-я]{5}.*[xх] ?\1(?: ?бр\.?)?[/)]$/;
// `АСПЕТИН/АСПЕТАКС`, `ЙОДПОВИДОН=ЙОДСЕПТАДОН`
const FIRST_OF_TWO_NAMES = /^[^a-zа-я]*[a-zа-я]{6,} ?[/=(] ?(?=[a-zа-я]{6})/;
// The widths at which shops' software cuts a name off.
const FIELD_WIDTHS = [30, 40, 50];

/** A lone digit is a shelf mark, unless it comes first or among strengths: `КОНКОР 5`, `20/10/5`. */
const isShelfMark = ({ value, unit }, text) =>
  !unit &&
  /^\d$/.test(value) &&
  !(/\d[\d.,]*(?: ?\/ ?\d[\d.,]*)*/.exec(text)?.[0] ?? '')
    .split('/')
    .some(number => parseFloat(number) === value);

/** The title is the words before the first figure or bracket, and the name is those before a form. */
const placeWords = (words, whole) => {
  const title = readWords(/[a-zа-я][^\d/(]*/.exec(whole)?.[0] ?? '');
  const formAt = title.findIndex((word, at) => at > 0 && word.form);
  return words.map(({ text, meaning, form, isPurpose }, at) => ({
    text,
    meaning,
    form,
    isPurpose,
    isInTitle: at < title.length,
    isInName: at < (formAt < 0 ? title.length : formAt),
  }));
};

/** Takes a shop's text apart. */
export const readListing = name => {
  const text = tidyListing(name).replace(FORMER_LISTING, '');
  const { rest: withoutCounts, ...counted } = readCounts(text);
  const { figures, rest } = readFigures(withoutCounts);
  const words = placeWords(readWords(rest), text);
  return {
    ...counted,
    words,
    runs: runsOf(words),
    hasTwoNames: FIRST_OF_TWO_NAMES.test(text),
    figures: figures.filter(figure => !isShelfMark(figure, text)),
    potencies: potenciesIn(text),
    isBundle: BUNDLE.test(text) || SECOND_ARTICLE.test(text),
    isPartOfPack:
      ONE_BLISTER.test(text) &&
      counted.counts.some(count => count > MOST_IN_A_BLISTER),
    cutDigits: FIELD_WIDTHS.includes(name.length)
      ? /\d+$/.exec(name)?.[0]
      : undefined,
  };
};
