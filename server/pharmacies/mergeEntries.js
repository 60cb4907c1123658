import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../collections.js';
import { upsertRows } from '../database/upsert.js';
import { tieAllShops } from './ties/tieShops.js';
import { loadEntries } from './store.js';

/** Each fact comes from the most trusted entry that knows it. */
const columnsOf = entries => {
  const fact = name =>
    entries.find(({ facts }) => facts[name] !== null)?.facts[name] ?? null;
  return {
    name: fact('name') ?? 'Аптека',
    chain: fact('chain'),
    eik: fact('eik'),
    ekatte: fact('ekatte'),
    city: fact('city'),
    address: fact('address') ?? '',
    ...fact('position'),
    approximate: fact('position') === null,
    phone: fact('phone'),
    hours: fact('hours')?.hours ?? [],
    is_24h: fact('hours')?.is24h ?? false,
    nhif_contract: fact('nhifContract'),
    green_rx: fact('greenRx'),
  };
};

const isUnchanged = (row, stored) =>
  stored &&
  Object.keys(row).every(column =>
    isDeepStrictEqual(row[column], stored[column]),
  );

const became24hAt = (row, stored, now) => {
  if (!stored || !row.is_24h) {
    return null;
  }
  return stored.is_24h ? stored.became_24h_at : now;
};

const loadByKey = async (client, sql) =>
  new Map((await client.query(sql)).rows.map(({ key, ...row }) => [key, row]));

/** Brings the pharmacies, and then the shops' ties, in line with the entries that are listed now. */
export const mergeEntries = async client => {
  const now = new Date();
  const centres = await loadByKey(
    client,
    'SELECT ekatte AS key, lat, lng FROM settlements',
  );
  const pharmacies = await loadByKey(
    client,
    'SELECT id AS key, * FROM pharmacies WHERE NOT from_shop',
  );
  const listed = groupBy(
    (await loadEntries(client)).filter(({ isListed }) => isListed),
    ({ pharmacyId }) => pharmacyId,
  );

  const changed = [...listed].flatMap(([id, entries]) => {
    const stored = pharmacies.get(id);
    const columns = columnsOf(entries);
    const row = {
      id,
      ...centres.get(columns.ekatte),
      ...columns,
      retired_at: stored?.retired_by_operator ? stored.retired_at : null,
    };
    return isUnchanged(row, stored)
      ? []
      : {
          ...row,
          updated_at: now,
          became_24h_at: became24hAt(row, stored, now),
        };
  });
  await upsertRows(client, 'pharmacies', ['id'], changed);
  await client.query(
    'UPDATE pharmacies SET retired_at = now() WHERE retired_at IS NULL AND id = ANY($1)',
    [[...pharmacies.keys()].filter(id => !listed.has(id))],
  );
  await tieAllShops(client);
};
