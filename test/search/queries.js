import { readFileSync } from 'node:fs';
import { wordsOf } from '@neven/domain/text/fold';
import { createRandom } from '../../dev/demo/random.js';

const CYRILLIC = [...'абвгдежзийклмнопрстуфхцчшщъьюя'];
const KEYBOARDS = [
  'a b v g d e zh z i y k l m n o p r s t u f h ts ch sh sht a y yu ya',
  'a b v g d e j z i i k l m n o p r s t u f h c 4 6 6t u i iu q',
].map(letters => letters.split(' '));

/** The `{query, isRight}` of `tuning` or `heldOut`, less those whose product the catalogue lacks. */
export const labelledQueries = (name, products) =>
  readFileSync(new URL(`${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter(line => line.includes(' = '))
    .flatMap(line => {
      const [expected, queries] = line.split(' = ');
      const pattern = new RegExp(expected, 'i');
      const isRight = product =>
        pattern.test(`${product.name} ${product.substance}`);
      return products.some(isRight)
        ? queries.split('; ').map(query => ({ query, isRight }))
        : [];
    });

const mistype = (word, random, at = random.integer(1, word.length - 2)) => {
  const [before, after] = [word.slice(0, at), word.slice(at + 1)];
  return random.pick([
    before + random.pick(CYRILLIC) + after,
    before + random.pick(CYRILLIC) + word[at] + after,
    before + after[0] + word[at] + after.slice(1),
    before + after,
  ]);
};

const inLatin = (word, random) => {
  const keyboard = random.pick(KEYBOARDS);
  return word.replace(/[а-я]/g, letter => keyboard[CYRILLIC.indexOf(letter)]);
};

const brandOf = name => wordsOf(name ?? '')[0];

/** Distinct, seeded queries of every kind that people type, for products with a Bulgarian name. */
export const generatedQueries = (products, count, seed) => {
  const random = createRandom(seed);
  const named = products.filter(
    ({ nameBg, substanceBg, formBg }) =>
      substanceBg && formBg && /^[а-я]{6,}$/.test(brandOf(nameBg)),
  );
  const queries = new Map();
  while (queries.size < count) {
    const product = random.pick(named);
    const brand = brandOf(product.nameBg);
    const opening = brand.slice(0, Math.max(5, brand.length - 3));
    const [substance] = product.substanceBg.split(',');
    const [strength = ''] = wordsOf(product.strength);
    const hasBrand = other =>
      brandOf(other.name) === brandOf(product.name) ||
      brandOf(other.nameBg) === brand;
    const hasSubstance = other => other.substanceBg?.includes(substance);
    const [query, isRight] = random.pick([
      [brand, hasBrand],
      [brandOf(product.name), hasBrand],
      [inLatin(brand, random), hasBrand],
      [mistype(brand, random), hasBrand],
      [mistype(brand, random, 0), hasBrand],
      [opening, other => brandOf(other.nameBg)?.startsWith(opening)],
      [substance, hasSubstance],
      [inLatin(substance, random), hasSubstance],
      [
        `${brand} ${strength}`,
        other => hasBrand(other) && other.strength.includes(strength),
      ],
      [
        `${brand} ${product.formBg}`,
        other => hasBrand(other) && other.formBg === product.formBg,
      ],
    ]);
    // A generic's brand is its substance, so any maker's will do.
    const isGeneric = substance.includes(brand);
    queries.set(query, {
      query,
      isRight: other => isRight(other) || (isGeneric && hasSubstance(other)),
    });
  }
  return [...queries.values()];
};

export const isAnsweredBy = ({ isRight }, products) =>
  products.slice(0, 3).some(isRight);
