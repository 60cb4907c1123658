import { mapInTurns } from '../mapInTurns.js';
import { relateProducts } from '../medicines/alternatives.js';
import { createSearch } from '../search/createSearch.js';

const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The products in memory. One that has left the registers is still found by its id. */
export const indexMedicines = async products => {
  const sorted = products.toSorted(
    (a, b) => byName(a.name, b.name) || byName(a.strength, b.strength),
  );
  const packsById = new Map();
  await mapInTurns(products, ({ id: productId, packs }) =>
    packs.forEach(pack => packsById.set(pack.id, { ...pack, productId })),
  );
  return {
    productsById: new Map(products.map(product => [product.id, product])),
    packsById,
    search: await createSearch(sorted.filter(product => product.registered)),
    ...(await relateProducts(sorted)),
  };
};
