import { mapInTurns } from '../mapInTurns.js';
import { relateProducts } from '../medicines/alternatives.js';
import { createSearch } from '../search/createSearch.js';

const byName = new Intl.Collator('en', { numeric: true }).compare;

const addByIds = (byId, record) =>
  [record.id, ...(record.formerIds ?? [])].forEach(id => byId.set(id, record));

/** The products in memory. One that has left the registers is still found by its id, and one that was replaced gives its successor. */
export const indexMedicines = async products => {
  const sorted = products.toSorted(
    (a, b) => byName(a.name, b.name) || byName(a.strength, b.strength),
  );
  const packsById = new Map();
  const productsById = new Map();
  await mapInTurns(products, product => {
    addByIds(productsById, product);
    product.packs.forEach(pack =>
      addByIds(packsById, { ...pack, productId: product.id }),
    );
  });
  return {
    productsById,
    packsById,
    search: await createSearch(sorted.filter(product => product.registered)),
    ...(await relateProducts(sorted)),
  };
};
