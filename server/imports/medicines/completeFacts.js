import { distinct, groupBy } from '../../collections.js';
import { interchangeableFormKey } from '../../medicines/forms.js';
import { strengthKey } from '../../medicines/quantities.js';
import { ingredientKeys } from '../../medicines/substances.js';

// Slips that both registers share, by registration number.
const CORRECTIONS = new Map([
  // Analgin Chin
  ['20110310', { substance: 'Metamizole sodium, Quinine', atcCode: 'N02BB52' }],
]);

export const corrected = entry => ({
  ...entry,
  ...CORRECTIONS.get(entry.registration),
});

const kindOf = ({ substance, form }) => {
  const ingredients = ingredientKeys(substance).sort();
  return ingredients.length > 0
    ? `${ingredients}|${interchangeableFormKey(form)}`
    : null;
};

const agreedCode = products => {
  const codes = distinct(products.map(({ atcCode }) => atcCode));
  return codes.length === 1 ? codes[0] : null;
};

/**
 * Only BDA and the insurance fund's list have ATC codes, so many EU medicines lack one. Gives a
 * function to the code that other products of the same ingredients and form agree on.
 */
export const createAtcInference = products => {
  const coded = groupBy(
    products.filter(({ atcCode }) => atcCode?.length === 7),
    kindOf,
  );
  coded.delete(null);
  return product => {
    const alike = coded.get(kindOf(product)) ?? [];
    const strength = strengthKey(product.strength);
    return (
      agreedCode(
        alike.filter(each => strengthKey(each.strength) === strength),
      ) ?? agreedCode(alike)
    );
  };
};
