import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { meaningOf } from '../matching/vocabulary.js';
import { translatedWordsOf } from '../medicines/bulgarianSubstances.js';
import { concentrationOf, figuresIn } from '../medicines/quantities.js';

/** Where in a product a term stands. */
export const FIELDS = { brand: 0, name: 1, substance: 2, detail: 3 };

// What people call a form, where the register has another word.
const EVERYDAY_FORMS = [
  [/tablet|capsule/, 'таблетки хапчета тбл'],
  [/syrup|oral (solution|suspension)/, 'сироп'],
  [/suppository/, 'свещички'],
  [/powder|granule/, 'сашета прахчета'],
  [/injection/, 'ампули инжекции'],
  [/ointment/, 'мехлем унгвент'],
  [/effervescent/, 'разтворими'],
  [/lozenge/, 'пастили бонбони'],
  [/eye/, 'очни колир'],
];

export const termOf = word => (/^\d/.test(word) ? word : soundOf(word));

// Chronic is хроник, but Chin may be typed чин.
const termsOf = word => [
  termOf(word),
  ...(word.includes('ch') ? [soundOf(word.replaceAll('ch', 'ч'))] : []),
];

const nameTerms = name => {
  const words = wordsOf(name);
  return words.flatMap((word, at) => {
    const joined = [2, 3]
      .filter(length => at + length <= words.length)
      .map(length => words.slice(at, at + length).join(''));
    return [
      ...[word, ...joined].flatMap(termsOf),
      ...(at > 0 && !/^\d/.test(word) ? [meaningOf(word)] : []),
    ].map(term => [term, at === 0 ? FIELDS.brand : FIELDS.name]);
  });
};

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

/** Everything that should find a product, as `[term, field]`. */
export const productTerms = product => {
  const substanceWords = [
    ...product.substances.flatMap(substance => [
      ...wordsOf(substance),
      ...translatedWordsOf(substance),
    ]),
    ...wordsOf(product.substanceBg ?? ''),
  ];
  const details = [
    product.form,
    product.formBg,
    ...product.strengths,
    ...product.strengths.flatMap(convertedNumbers),
    ...EVERYDAY_FORMS.filter(([pattern]) =>
      product.forms.some(form => pattern.test(form)),
    ).map(([, words]) => words),
  ];
  return [
    ...product.names.flatMap(nameTerms),
    ...substanceWords.map(word => [termOf(word), FIELDS.substance]),
    ...wordsOf(details.join(' ')).map(word => [termOf(word), FIELDS.detail]),
  ];
};
