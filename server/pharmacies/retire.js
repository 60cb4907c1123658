import { Refusal } from '../refusal.js';
import { tieAllShops } from './ties/tieShops.js';
import { changePharmacies } from './store.js';

const updatePharmacies = (db, ids, assignments) =>
  changePharmacies(db, async client => {
    const { rows } = await client.query(
      `UPDATE pharmacies SET ${assignments} WHERE id = ANY($1)
       RETURNING id, name, city, address, retired_at IS NOT NULL AS "isRetired"`,
      [ids],
    );
    const unknown = ids.find(id => !rows.some(row => row.id === id));
    if (unknown !== undefined) {
      throw new Refusal('not_found', `There is no pharmacy ${unknown}.`, 404);
    }
    await tieAllShops(client);
    return rows;
  });

/** Takes pharmacies and their offers off the map, whatever later lists say. */
export const retirePharmacies = (db, ids) =>
  updatePharmacies(
    db,
    ids,
    'retired_by_operator = true, retired_at = coalesce(retired_at, now())',
  );

/** Undoes `retirePharmacies`. One that no source lists stays retired until a source does. */
export const restorePharmacies = (db, ids) =>
  updatePharmacies(
    db,
    ids,
    `retired_by_operator = false,
     retired_at = CASE WHEN NOT from_shop AND NOT EXISTS (
       SELECT FROM pharmacy_entries WHERE pharmacy_id = id AND is_listed
     ) THEN retired_at END`,
  );
