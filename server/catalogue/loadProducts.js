import { groupBy } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';

const totalAmount = ({ size, content }) => size * (content?.amount ?? 1);

/** Every product with its register facts, and its packs from the smallest up. One that replaced others has their `formerIds`. */
export const loadProducts = async db => {
  // One statement, so that products and packs come from one moment.
  const { rows } = await db.query(
    `SELECT id, null AS product_id, registered, successor_id, facts FROM products
     UNION ALL SELECT id, product_id, registered, successor_id, facts FROM packs ORDER BY id`,
  );
  const rowsBySuccessor = groupBy(rows, row => row.successor_id);
  const rowsByProduct = groupBy(
    rowsBySuccessor.get(null) ?? [],
    row => row.product_id,
  );
  const recordOf = ({ id, registered, facts }) => ({
    ...facts,
    id,
    registered,
    formerIds: rowsBySuccessor.get(id)?.map(row => row.id),
  });
  return mapInTurns(rowsByProduct.get(null) ?? [], row => ({
    ...recordOf(row),
    packs: (rowsByProduct.get(row.id) ?? [])
      .map(recordOf)
      .sort((a, b) => totalAmount(a) - totalAmount(b) || a.size - b.size),
  }));
};
