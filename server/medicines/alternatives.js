import { wordsOf } from '@neven/domain/text/fold';
import { distinct, groupBy } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';
import { doseKey, interchangeableFormKey } from './forms.js';
import { couldBeSwapped, figuresIn, strengthKey } from './quantities.js';
import { ingredientKeys } from './substances.js';

// ATC gives combinations the numbers 20, 30 and from 50 up.
const COMBINATION_CODE = /[A-Z](20|30|[5-9]\d)\b/;

// Here the registers give one substance and strength to products that act differently.
const UNDERSPECIFIED_CODES = [
  'A10A', // insulins: rapid, mixed and long-acting
  'B02BD', // clotting factors: plasma-derived and long-acting
  'B05D', // dialysis fluids
  'B05Z',
  'G03BA03', // testosterone: the ester sets the interval
  'J06', // immunoglobulins
  'J07', // vaccines
  'V01', // allergens
  'M03AX01', // botulinum toxin: each maker has its own unit
  'N01BB01', // bupivacaine: plain and heavy
  'J02AA01', // amphotericin, doxorubicin and irinotecan: plain and liposomal
  'L01DB01',
  'L01CE02',
];
const SLOW_RELEASE_NAME = /\b(retard|depot|[scmxep]r|xl|zok)\b/i;

/** Empty where a register names one ingredient of several. */
const knownIngredients = ({ substance, substances, atcCode }) => {
  const ingredients = ingredientKeys(substance);
  const isCombination =
    COMBINATION_CODE.test(atcCode ?? '') ||
    substances.some(text => text.includes('combination'));
  return ingredients.length === 1 && isCombination ? [] : ingredients;
};

/** Equal for products with the same ingredients. Null when those are not known. */
export const substanceKeyOf = product =>
  knownIngredients(product).sort().join('+') || null;

/** The 25 of Humalog Mix 25: a number that tells products apart, and is not their strength. */
const variantNumbersOf = ({ name, strengths }) => {
  const stated = strengths.flatMap(figuresIn).map(({ value }) => value);
  return figuresIn(name)
    .filter(({ value, unit }) => !unit && !stated.includes(value))
    .map(({ value }) => value);
};

const isInDoubt = (product, form) =>
  !product.atcCode ||
  !form ||
  UNDERSPECIFIED_CODES.some(code => product.atcCode.startsWith(code)) ||
  (SLOW_RELEASE_NAME.test(product.name) && !form.includes('release'));

/** `unordered` leaves out which strength is whose. */
const describe = product => {
  const ingredients = knownIngredients(product);
  const strengths = strengthKey(product.strength).split('/').filter(Boolean);
  const form = interchangeableFormKey(product.form, product.forms);
  if (
    isInDoubt(product, form) ||
    ingredients.length === 0 ||
    ingredients.length !== strengths.length
  ) {
    return [];
  }
  const unordered = [
    ingredients.toSorted(),
    doseKey(product).split('/').sort(),
    form,
    product.atcCode,
    variantNumbersOf(product),
  ].join('|');
  const doses = couldBeSwapped(strengths.map(parseFloat))
    ? ingredients.map((ingredient, at) => `${ingredient} ${strengths[at]}`)
    : [];
  return { product, unordered, key: `${unordered}|${doses.sort()}` };
};

/** Registers list ingredients in any order, so where a brand has both 5/10 and 10/5, another's 5/10 may be either. */
const hasBothOrders = described =>
  [
    ...groupBy(described, ({ product }) =>
      wordsOf(product.name).join(''),
    ).values(),
  ].some(ofBrand => distinct(ofBrand.map(({ key }) => key)).length > 1);

const createRelation = (products, keyOf) => {
  const groups = groupBy(
    products.filter(product => product.registered),
    keyOf,
  );
  groups.delete(null);
  return product =>
    (groups.get(keyOf(product)) ?? []).filter(other => other !== product);
};

/**
 * Gives functions from a product to the registered ones related to it. Alternatives agree in
 * each ingredient with its strength, the form and the ATC code. Doubt about any gives none.
 */
export const relateProducts = async products => {
  const descriptions = (await mapInTurns(products, describe)).flat();
  const keys = new Map(
    [...groupBy(descriptions, each => each.unordered).values()]
      .filter(described => !hasBothOrders(described))
      .flat()
      .map(({ product, key }) => [product, key]),
  );
  return {
    alternativesOf: createRelation(products, each => keys.get(each) ?? null),
    sameSubstanceAs: createRelation(products, substanceKeyOf),
  };
};
