import { groupBy } from '../collections.js';
import { alternativeKeyOf, substanceKeyOf } from '../medicines/alternatives.js';
import { createSearch } from '../search/createSearch.js';

const byName = new Intl.Collator('en', { numeric: true }).compare;

const createRelation = (products, keyOf) => {
  const groups = groupBy(products, keyOf);
  groups.delete(null);
  return product =>
    (groups.get(keyOf(product)) ?? []).filter(other => other !== product);
};

/** The products in memory. One that has left the registers is still found by its id. */
export const indexMedicines = products => {
  const registered = products
    .filter(product => product.registered)
    .sort((a, b) => byName(a.name, b.name) || byName(a.strength, b.strength));
  return {
    productsById: new Map(products.map(product => [product.id, product])),
    packsById: new Map(
      products.flatMap(product =>
        product.packs.map(pack => [
          pack.id,
          { ...pack, productId: product.id },
        ]),
      ),
    ),
    search: createSearch(registered),
    alternativesOf: createRelation(registered, alternativeKeyOf),
    sameSubstanceAs: createRelation(registered, substanceKeyOf),
  };
};
