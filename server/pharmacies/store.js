import { inTransaction, lock } from '../database/transaction.js';
import { upsertRows } from '../database/upsert.js';

export const PHARMACIES_LOCK = 'pharmacies';

/** A transaction in which nobody else changes pharmacies or their ties. */
export const changePharmacies = (db, work) =>
  inTransaction(db, async client => {
    await lock(client, PHARMACIES_LOCK);
    return work(client);
  });

/** Every source's entries, the most trusted first: a chain's own, a company's, any list's, then the map's. */
export const loadEntries = async client => {
  const { rows } = await client.query(
    `SELECT source, key, pharmacy_id AS "pharmacyId", facts, is_listed AS "isListed"
     FROM pharmacy_entries LEFT JOIN pharmacy_sources ON name = source
     ORDER BY array_position('{chain,list,osm}', kind), facts->>'eik' IS NULL, imported_at DESC, key`,
  );
  return rows;
};

export const saveEntries = (client, entries) =>
  upsertRows(
    client,
    'pharmacy_entries',
    ['source', 'key'],
    entries.map(({ source, key, pharmacyId, facts, isListed }) => ({
      source,
      key,
      pharmacy_id: pharmacyId,
      facts,
      is_listed: isListed,
    })),
  );
