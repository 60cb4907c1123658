import { foldText, wordsOf } from '@neven/domain/text/fold';
import { extractFigures } from '../medicines/quantities.js';
import {
  COMPANY_ABBREVIATIONS,
  FILLER_WORD,
  FORM_WORDS,
  meaningOf,
} from './vocabulary.js';

// Shelf codes follow the name: `СОФ 1 #10 S4\ST3\F2`.
const SHELF_CODES = /(?:\s\d)?\s(?:#|\S*\\|(?:st|s|f)-?\d).*$/;
// `ОТРИВИН + спрей` is Otrivin Plus. At the end of a name a plus is only a mark.
const PLUS_IN_NAME = /^([^\d+]*[а-я]) ?\+(?! ?(?:вит|[сcц](?![а-я])|$))/;
const COUNT =
  /(?:(?<![a-zа-я])|(?<=мг|мл|тб|табл|капс))[xх×*]\.? ?(\d+)(?![\d.,]*\d)(?! ?(?:мг|mg|мл|ml|гр?|g|доз[аи]?|%)(?![a-zа-я]))(?: ?бр)?/g;
const COUNT_BEFORE_FORM =
  /(?<![\d.,/])(\d+) ?(?=(?:таблетки|табл|тбл?|капсули|капс|сашета|саше|пастили)(?![а-я]))/;

/** Takes a shop's text apart: `{words, forms, figures, counts}`. */
export const readListing = name => {
  const counts = [];
  const takeCount = (_, count) => {
    counts.push(Number(count));
    return ' ';
  };
  const withoutCounts = foldText(name)
    .replace(SHELF_CODES, '')
    .replace(PLUS_IN_NAME, '$1 плюс ')
    .replace(/р-р/g, 'разтвор')
    .replace(/(вит(?:амин)?)\.? ?с(?![а-я])/, '$1 c')
    .replace(COUNT, takeCount);
  const { figures, rest } = extractFigures(
    counts.length > 0 || /\d ?бр/.test(withoutCounts)
      ? withoutCounts
      : withoutCounts.replace(COUNT_BEFORE_FORM, takeCount),
  );
  counts.push(
    ...figures.filter(({ unit }) => unit === 'count').map(({ value }) => value),
  );

  const words = wordsOf(rest)
    .flatMap(word => COMPANY_ABBREVIATIONS.get(word) ?? word)
    .filter(word => !FILLER_WORD.test(word))
    .map(word => ({
      text: word,
      meaning: meaningOf(word),
      form: FORM_WORDS.find(form => form.word.test(word)),
    }));
  return {
    words,
    figures: figures.filter(({ unit }) => unit !== 'count'),
    counts: [...new Set(counts)],
    isBundle: /\d ?\+ ?\d+(?![\d.,]* ?м)|подарък|комплект/.test(withoutCounts),
  };
};
