import { interchangeableFormKey } from './forms.js';
import { strengthKey } from './quantities.js';
import { ingredientKeys } from './substances.js';

// ATC gives combinations the numbers 20, 30 and from 50 up.
const COMBINATION_CODE = /[A-Z](20|30|[5-9]\d)\b/;

/** Empty where a register names one ingredient of several, as for Analgin Chin. */
const knownIngredients = ({ substance, atcCode }) => {
  const ingredients = ingredientKeys(substance);
  return ingredients.length === 1 && COMBINATION_CODE.test(atcCode ?? '')
    ? []
    : ingredients;
};

/** Equal for products with the same ingredients. Null when those are not known. */
export const substanceKeyOf = product =>
  knownIngredients(product).sort().join('+') || null;

/** Equal for true alternatives: each ingredient with its strength, the form and the ATC code. Null when any is in doubt. */
export const alternativeKeyOf = product => {
  const ingredients = knownIngredients(product);
  const strengths = strengthKey(product.strength).split('/').filter(Boolean);
  if (
    !product.atcCode ||
    !product.form ||
    ingredients.length === 0 ||
    ingredients.length !== strengths.length
  ) {
    return null;
  }
  const doses = ingredients.map(
    (ingredient, at) => `${ingredient} ${strengths[at]}`,
  );
  return [
    ...doses.sort(),
    interchangeableFormKey(product.form),
    product.atcCode,
  ].join('|');
};
