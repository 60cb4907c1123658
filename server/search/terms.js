import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { meaningOf } from '../matching/vocabulary.js';
import { translatedWordsOf } from '../medicines/bulgarianSubstances.js';
import { concentrationOf, figuresIn } from '../medicines/quantities.js';
import { remembered } from '../medicines/remembered.js';
import { ingredientsOf } from '../medicines/substances.js';

/** Where in a product a term stands. */
export const FIELDS = { brand: 0, name: 1, substance: 2, detail: 3 };

// What people call a form, where the register has another word.
const EVERYDAY_FORMS = [
  [/tablet|capsule/, 'таблетки хапчета тбл'],
  [/syrup|oral (solution|suspension)/, 'сироп'],
  [/suppository/, 'свещи свещички'],
  [/powder|granule/, 'саше сашета прахчета'],
  [/injection/, 'ампули инжекции'],
  [/ointment/, 'мехлем унгвент'],
  [/effervescent/, 'разтворими'],
  [/lozenge/, 'пастили бонбони'],
  [/eye/, 'очни колир'],
];

const EVERYDAY_SUBSTANCES = [
  [/hydrogen peroxide/, 'кислородна вода'],
  [/ascorbic/, 'витамин c'],
  [/calciferol/, 'витамин d d3'],
  [/th?iamine/, 'витамин b b1'],
  [/pyridoxine/, 'витамин b b6'],
  [/cobalamin/, 'витамин b b12'],
];

const everydayWords = (table, texts) =>
  table
    .filter(([pattern]) => texts.some(text => pattern.test(text)))
    .flatMap(([, words]) => words.split(' '));

// A typo is one letter of the spelling, which may be two sounds. Chronic is хроник, but Chin may be typed чин.
const termsOf = remembered(word =>
  /^\d/.test(word)
    ? [word]
    : [word, soundOf(word), soundOf(word.replaceAll('ch', 'ч'))],
);

/** The terms of a name's word, alone and joined to the next one or two. */
const termsFrom = (words, at) =>
  [1, 2, 3].flatMap(length => termsOf(words.slice(at, at + length).join('')));

const laterTerms = words =>
  words
    .slice(1)
    .flatMap((word, at) => [
      ...termsFrom(words, at + 1),
      /^\d/.test(word) ? word : meaningOf(word),
    ]);

/** A strength's numbers in the other units that people use: 1 mg/ml is 0.1%, and 1 g is 1000 mg. */
const convertedNumbers = strength =>
  figuresIn(strength).flatMap(figure => {
    const concentration = concentrationOf(figure);
    return concentration
      ? [concentration, concentration / 10]
      : figure.unit === 'g'
        ? figure.value * 1000
        : [];
  });

/** Everything that should find a product, as a Map from each term to its best field. */
export const productTerms = product => {
  const ingredients = ingredientsOf(product.substance.toLowerCase());
  const substanceWords = [
    ...product.substances.flatMap(substance => [
      ...wordsOf(substance),
      ...translatedWordsOf(substance),
    ]),
    ...wordsOf(product.substanceBg ?? ''),
    ...everydayWords(
      EVERYDAY_SUBSTANCES,
      ingredients.length === 1 ? ingredients : [],
    ),
  ];
  const details = [
    product.form,
    product.formBg,
    ...product.strengths,
    ...product.strengths.flatMap(convertedNumbers),
    ...everydayWords(EVERYDAY_FORMS, product.forms),
  ];
  const names = product.names.map(wordsOf).filter(words => words.length > 0);
  const inField = (field, terms) => terms.map(term => [term, field]);
  return new Map([
    ...inField(FIELDS.detail, wordsOf(details.join(' ')).flatMap(termsOf)),
    ...inField(FIELDS.substance, substanceWords.flatMap(termsOf)),
    ...inField(FIELDS.name, names.flatMap(laterTerms)),
    ...inField(
      FIELDS.brand,
      names.flatMap(words => termsFrom(words, 0)),
    ),
  ]);
};
