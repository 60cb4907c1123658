import { lock } from '../database/transaction.js';
import { tieShops } from './ties/tieShops.js';
import { PHARMACIES_LOCK } from './store.js';

/** Stores a company's `{ekatte, label}` shops, and gives their ids in the same order. */
export const saveShops = async (client, company, shops) => {
  const findIds = async () => {
    const { rows } = await client.query(
      'SELECT id, ekatte, label FROM shops WHERE eik = $1',
      [company.eik],
    );
    const ids = new Map(
      rows.map(({ id, ekatte, label }) => [ekatte + label, id]),
    );
    return shops.map(({ ekatte, label }) => ids.get(ekatte + label));
  };
  const known = await findIds();
  if (known.every(Boolean)) {
    return known;
  }
  await lock(client, PHARMACIES_LOCK, { shared: true });
  await tieShops(
    client,
    shops.filter((_, at) => !known[at]).map(shop => ({ ...company, ...shop })),
  );
  return findIds();
};
