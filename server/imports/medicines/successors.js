/**
 * The stored rows that no record continues, as `{id, successorId}`. A successor is the record that
 * now has the row's national number or size: one register can show two rows of another to be one.
 */
export const findRetired = (records, stored) => {
  const idsByKey = new Map(
    records.flatMap(({ id, keys, formerKeys = [] }) =>
      // A registration proves too little: one covers dozens of homeopathic remedies.
      [...keys.filter(key => key.startsWith('national:')), ...formerKeys].map(
        key => [key, id],
      ),
    ),
  );
  const kept = new Set(records.map(({ id }) => id));
  const successors = new Map(
    stored
      .filter(({ id }) => !kept.has(id))
      .map(row => [
        row.id,
        row.identity_keys.map(key => idsByKey.get(key)).find(Boolean) ??
          row.successor_id,
      ]),
  );
  return [...successors].map(([id, successorId]) => ({
    id,
    successorId: successors.get(successorId) ?? successorId,
  }));
};

/** Gives successors the packs, the operator's decisions and the price history of the rows that they replace. */
export const handOverToSuccessors = client =>
  client.query(
    `UPDATE packs SET product_id = products.successor_id FROM products
     WHERE products.id = product_id AND products.successor_id IS NOT NULL;

     UPDATE listing_decisions SET pack_id = successor_id FROM packs
     WHERE packs.id = pack_id AND successor_id IS NOT NULL;

     INSERT INTO price_decisions
     SELECT listing_id, successor_id, accepted, rejected FROM price_decisions JOIN packs ON packs.id = pack_id
     WHERE successor_id IS NOT NULL ON CONFLICT DO NOTHING;

     INSERT INTO daily_prices
     SELECT successor_id, day, lowest_minor, median_minor, pharmacy_count FROM daily_prices JOIN packs ON packs.id = pack_id
     WHERE successor_id IS NOT NULL ON CONFLICT DO NOTHING`,
  );
