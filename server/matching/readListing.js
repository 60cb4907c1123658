import { MEASURED_UNITS } from '@neven/domain/records/catalogue';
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
const BLISTER = /(?<![а-я])(?:блистер|лента)(?![а-я])/;
// `Х 30 НА БРОЙ`, `Х 5 /1 АМПУЛА/`, `Х 20 /БЛИСТЕР 10/`, `Х 20 1/2`
const BY_THE_PIECE =
  /(?<![а-я])(?:на|по) бройк?а?(?![а-я])|единично|[xх] ?\d+\D+(?:1 ?(?:амп|саш|пак|табл)|блистер \d+\W*$|1\/[2-4](?!\d))/;
const MOST_IN_A_BLISTER = 28;

// `ЛИНФОРТЕ капс.х14 /ЛИНЕКС форте капс.х14/` repeats itself under a former name.
const FORMER_LISTING =
  /(?<=[xх] ?(\d+)\D*) [/(][а-я]{5}.*[xх] ?\1(?: ?бр\.?)?[/)]$/;
// `АСПЕТИН/АСПЕТАКС`, `ЙОДПОВИДОН=ЙОДСЕПТАДОН`
const FIRST_OF_TWO_NAMES = /^[^a-zа-я]*[a-zа-я]{6,} ?[/=(] ?(?=[a-zа-я]{6})/;
// `НУРОФ. ФОРТЕ`
const SHORTENED_FIRST_WORD = /^[^a-zа-я]*[a-zа-я]{5,}\./;
// `Х 20 (25)`
const NUMBER_AFTER_SIZE =
  /(?:[xх] ?\d+|\d ?(?:бр|мл|гр?))(?![a-zа-я])[^\d+]*(?<![xх×*№] ?)[ (]\d{1,4}[^\da-zа-я%]*$/;
// The widths at which shops' software cuts a name off.
const FIELD_WIDTHS = [30, 40, 48, 50];
const CUT_COUNT = / [xх]$/i;

/** A lone digit is a shelf mark, unless it comes first or among strengths: `КОНКОР 5`, `20/10/5`. */
const isShelfMark = ({ value, unit }, text) =>
  !unit &&
  /^\d$/.test(value) &&
  !(/\d[\d.,]*(?: ?\/ ?\d[\d.,]*)*/.exec(text)?.[0] ?? '')
    .split('/')
    .some(number => parseFloat(number) === value);

/** Shelves are marked 1 to 3, so a higher digit that ends a text with no size is its count. */
const isLastCount = ({ value }, text) =>
  value > 3 && new RegExp(`(?:мг|mg|[a-zа-я]{3})\\.? ${value}$`).test(text);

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

const isPartOfPack = (text, counts) =>
  BY_THE_PIECE.test(text) ||
  (counts.length === 0
    ? BLISTER.test(text)
    : ONE_BLISTER.test(text) &&
      counts.some(count => count > MOST_IN_A_BLISTER));

/** Takes a shop's text apart. */
export const readListing = name => {
  const fillsField = FIELD_WIDTHS.includes(name.length);
  const text = tidyListing(
    fillsField ? name.replace(CUT_COUNT, '') : name,
  ).replace(FORMER_LISTING, '');
  const { rest: withoutCounts, counts, isSum, isMultiplied } = readCounts(text);
  const { figures, rest } = readFigures(withoutCounts);
  const words = placeWords(readWords(rest), text);
  const statesSize =
    counts.length > 0 ||
    figures.some(({ unit }) => MEASURED_UNITS.includes(unit));
  return {
    counts,
    isSum,
    isMultiplied,
    words,
    runs: runsOf(words),
    isBrandShortened: SHORTENED_FIRST_WORD.test(text),
    hasTwoNames: FIRST_OF_TWO_NAMES.test(text),
    figures: figures.filter(
      figure =>
        !isShelfMark(figure, text) ||
        (!statesSize && isLastCount(figure, text)),
    ),
    tailFigure:
      NUMBER_AFTER_SIZE.test(text) && !figures.at(-1)?.unit
        ? figures.at(-1)
        : undefined,
    potencies: potenciesIn(text),
    isBundle: BUNDLE.test(text) || SECOND_ARTICLE.test(text),
    isPartOfPack: isPartOfPack(text, counts),
    fillsField,
    lastDigits: /\d+$/.exec(name)?.[0],
  };
};
