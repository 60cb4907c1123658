import { relateProducts } from '../medicines/alternatives.js';
import { createSearch } from '../search/createSearch.js';

const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The products in memory. One that has left the registers is still found by its id. */
export const indexMedicines = products => {
  const sorted = products.toSorted(
    (a, b) => byName(a.name, b.name) || byName(a.strength, b.strength),
  );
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
    search: createSearch(sorted.filter(product => product.registered)),
    ...relateProducts(sorted),
  };
};
