import { squeezeSpaces } from '@neven/domain/text/fold';
import { calmCapitals, wholeWords } from './words.js';

const MARKERS = Object.entries({
  'ул.': 'улица|ул|ulitsa|ul',
  'бул.': 'булевард|бул|bulevard|bul',
  'пл.': 'площад|пл|ploshtad|pl',
  'ж.к.': String.raw`жилищен комплекс|ж\.? ?к|zh\.? ?k|j\.?k`,
  'кв.': 'квартал|кв|kv',
  'к.к.': String.raw`к\. ?к|кк`,
  'бл.': 'блок|бл|block|bl',
  'вх.': 'вход|вх|vh',
}).map(([marker, spellings]) => ({
  marker,
  pattern: new RegExp(`${wholeWords(spellings).source}[.,]? ?`, 'giu'),
}));

// Floors, units and plots of the cadastre only confuse a maps app.
const INDOORS = wholeWords(
  String.raw`(?:ет|етаж|ап|обект|магазин|маг|помещение|офис|аптека|кв)\.? ?\d+[а-я]?(?![\d-]| (?!ап|обект)\p{L}{3})|партер|фоайе|упи[ -]*[\divxl-]+`,
  'g',
);

/** Quotes go, and "ул", "УЛ." and "улица" all become "ул. ". */
export const standardMarkers = text =>
  squeezeSpaces(
    MARKERS.reduce(
      (result, { marker, pattern }) => result.replace(pattern, ` ${marker} `),
      text
        .replace(/["„“”«»]|''/g, ' ')
        .replace(/(?<!\p{L})(б?ул)(?=\p{Lu})/gu, '$1 '),
    ),
  );

const spaceOut = text =>
  text
    .replace(/(?:№|(?<!\p{L})No?[.:]?) *(?=\d)/gu, ' ')
    .replace(/\.(?=\p{L})/gu, '. ')
    .replace(/(?<=\p{L}{3})(?=\d)/gu, ' ');

const withoutDetails = text =>
  squeezeSpaces(text.replace(/\([^()]*\)/g, '').replace(INDOORS, ''));

/** A comma before each part, and none between a street and its number. */
const punctuate = text =>
  text
    .replace(/ - (?=\p{Ll})|[ -]+(?=(?:ДКЦ|У?МБАЛ|МЦ|ТЦ)(?!\p{L}))/gu, ', ')
    .replace(/ (?=(?:б?ул|пл|бл|вх|ж\.к|кв)\. )/g, ', ')
    .replace(/( ?,)+ ?/g, ', ')
    .replace(/(?<= (?:до|срещу|зад)),/g, '')
    .replace(/(?<=\p{L})(?:,| -) (?=\d)/gu, ' ')
    .replace(/^[ ,.-]+|[ ,.-]+$/g, '')
    .replace(/(?<=\d)[ -]?([а-еa-e])(?=$|,)/gi, (_, letter) =>
      letter.toUpperCase(),
    );

/** An address as one would type it into a maps app. */
export const tidyAddress = text =>
  calmCapitals(punctuate(withoutDetails(standardMarkers(spaceOut(text)))));
