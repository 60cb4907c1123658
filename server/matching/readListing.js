import { foldText } from '@neven/domain/text/fold';
import { extractFigures } from '../medicines/quantities.js';
import { runsOf } from './compareNames.js';
import { readWords } from './readWords.js';

const NOISE = [
  // Shelf codes follow the name: `СОФ 1 #10 S4\ST3\F2`. `РАФТ 150МЛ` is a name and a size.
  /(?:(?<![xх×*])\s\d)?\s(?:#|\S*\\|(?:st|s|f|рафт) ?-?\d(?![\d.,/]* ?(?:%|(?:мг|mg|мл|ml|гр?|g|iu|ме|бр)(?![a-zа-я])))).*$/,
  /(?<=\d ?(?:бр|мл|гр?) (?:.* )?)(?!x)[a-z]{1,2}-?\d.*$/,
  /\S*inn:.*$/,
  /\*{2,}/g,
  // A pen's needles are in its box.
  /(?:\+|(?<= )с) ?\d+ ?игли/,
  // An article number, a discount or an expiry date.
  /^\d{4,} |(?<=[ /(])-\d+ ?%|(?:\d\d\.)?[01]\d\.20\d\d(?: ?г)?/g,
  / при (?!кашл|прост|наст|грип)[а-я]+(?: и [а-я]+)?/g,
  // Ages: `6+`, `6-12 ГОД`, `3М+`.
  /\d+ ?- ?\d+ ?(?:год[а-я]*|г|мес[а-я]*)(?![а-я])|\d+ ?(?:год|мес)[а-я]*|(?<= )\d{1,2}м?\+(?= |$)(?<![xх] ?\d+\+)/g,
];
// `ОТРИВИН + спрей` is Otrivin Plus. At the end of a name a plus is only a mark.
const PLUS_IN_NAME = /^([^a-zа-я]*[а-я]+) ?\+(?! ?(?:вит|[сcц](?![а-я])|$))/;
// An Х after the brand that counts nothing is the H of Lorista H.
const H_IN_NAME = /^([^a-zа-я]*[а-я]+)[ -]х (?=тб|таб|\d+ ?(?:мг|\/\d))/;
const BLISTERS =
  /(?<=(?:мг|mg)\.? (?:[xх] ?)?)([2-9])(?: ?блистера ?[xх] ?|[xх])(\d+)(?![\d.,]* ?[мm])/;
const COUNT_BEFORE_VOLUME =
  /(?<=(?:мл|ml|амп|фл)\.? )(\d+) ?[xх] ?(?=[\d.,]+ ?(?:мл|ml))/;
const COUNT =
  /(?:(?<![a-zа-я])|(?<=мг|мл|mg|ml|тб|табл|капс))[xх×*]\.? ?(\d+)(?![\d.,]*\d)(?! ?(?:мг|mg|мл|ml|л|гр?|g|д|доз[аи]?|%)(?![a-zа-я]))(?: ?бр)?/g;
const COUNT_BEFORE_FORM =
  /(?<![\d,/]|\d\.)(\d+) ?(?=(?:(?:филм|обв|тв|мек)[а-я]*[. ]+)?(?:таблетк[аи]|табл|тбл?|капсул[аи]|капс|сашет[аи]|саше|пастили|ампул[аи]|супозитории)(?![а-я]))/;
const BUNDLE =
  /(?<![\d.,/])\d+ ?\+ ?\d+(?![\d.,]* ?(?:[мmг%/]|игл))|подарък|комплект/;

const ONE_BLISTER = /(?<![\dа-я])(?:1|един|на) ?блистер(?![а-я])/;
const MOST_IN_A_BLISTER = 28;

/** A lone digit is a shelf mark, unless it comes first or among strengths: `КОНКОР 5`, `20/10/5`. */
const isShelfMark = ({ value, unit }, text) =>
  !unit &&
  /^\d$/.test(value) &&
  !(/\d[\d.,]*(?: ?\/ ?\d[\d.,]*)*/.exec(text)?.[0] ?? '')
    .split('/')
    .some(number => parseFloat(number) === value);

/** How many words come before the first form, figure or bracket: the name proper. */
const nameLengthOf = text => {
  const words = readWords(/[a-zа-я][^\d/(]*/.exec(text)?.[0] ?? '');
  const formAt = words.findIndex((word, at) => at > 0 && word.form);
  return formAt < 0 ? words.length : formAt;
};

/** Takes a shop's text apart. */
export const readListing = name => {
  const counts = [];
  const takeCount = (_, count) => {
    counts.push(Number(count));
    return ' x ';
  };
  const text = NOISE.reduce(
    (rest, noise) => rest.replace(noise, ' '),
    foldText(name.normalize()),
  )
    .replace(PLUS_IN_NAME, '$1 плюс ')
    .replace(H_IN_NAME, '$1 h ')
    .replace(BLISTERS, (_, blisters, each) => `x ${blisters * each}`)
    .replace(COUNT_BEFORE_VOLUME, '$1 бр ')
    .replace(/р-р/g, 'разтвор')
    .replace(/(?<![а-я])в(?= ?(?:1|6|12)(?![\d.,]))(?<!\d ?в)/g, 'b')
    .replace(/\/ ?(?=\d+ ?бр)|(?<=мл\.? )\//g, ' ');
  const withoutCounts = text.replace(COUNT, takeCount);
  const { figures, rest } = extractFigures(
    counts.length > 0 || /\d ?бр/.test(withoutCounts)
      ? withoutCounts
      : withoutCounts.replace(COUNT_BEFORE_FORM, takeCount),
  );
  counts.push(
    ...figures.filter(({ unit }) => unit === 'count').map(({ value }) => value),
  );
  const words = readWords(rest);
  return {
    words,
    runs: runsOf(words),
    nameLength: nameLengthOf(text),
    figures: figures.filter(
      figure => figure.unit !== 'count' && !isShelfMark(figure, text),
    ),
    counts: [...new Set(counts)],
    isBundle: BUNDLE.test(text),
    isPartOfPack:
      ONE_BLISTER.test(text) && counts.some(count => count > MOST_IN_A_BLISTER),
  };
};
