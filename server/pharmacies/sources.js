import { groupBy } from '../collections.js';
import { upsertRows } from '../database/upsert.js';
import { Refusal } from '../refusal.js';
import { mergeEntries } from './mergeEntries.js';
import { planList } from './planList.js';
import { changePharmacies, loadEntries, saveEntries } from './store.js';

// What sets one list's editions apart in their names: a date, or a download's "(1)".
const EDITION_MARKS =
  /[ _-]*(\d{1,4}([._-]\d{1,4}){1,2}|(?<!\d)20\d{6}(?!\d)|\(\d+\))/g;

/**
 * A file is the next list of the source that has its name, if at least half of the shorter of
 * the two is in the other. So another town's `export.geojson` becomes `export.geojson (2)`.
 */
export const sourceOfFile = (fileName, entries, stored) => {
  const bySource = groupBy(
    stored.filter(({ isListed }) => isListed),
    ({ source }) => source,
  );
  const name = fileName.replace(EDITION_MARKS, '');
  for (let copy = 1; ; copy += 1) {
    const source = copy === 1 ? name : `${name} (${copy})`;
    const earlier = bySource.get(source);
    if (!earlier) {
      return source;
    }
    const { earlierCount, counts } = planList(
      { source, entries, rejected: [] },
      earlier,
    );
    const sharedCount = earlierCount - counts.retired;
    if (sharedCount * 2 >= Math.min(earlierCount, counts.pharmacies)) {
      return source;
    }
  }
};

export const applyPlan = async (client, { source, kind }, plan) => {
  await upsertRows(
    client,
    'pharmacy_sources',
    ['name'],
    [
      {
        name: source,
        kind,
        imported_at: new Date(),
        held: null,
        held_at: null,
      },
    ],
  );
  await saveEntries(client, plan.entries);
  await mergeEntries(client);
};

export const holdList = (client, list) =>
  client.query(
    'UPDATE pharmacy_sources SET held = $2, held_at = now() WHERE name = $1',
    [list.source, JSON.stringify(list)],
  );

/** Applies the list that was held for retiring too many. Gives its counts. */
export const acceptHeldList = (db, source) =>
  changePharmacies(db, async client => {
    const { rows } = await client.query(
      'SELECT held FROM pharmacy_sources WHERE name = $1',
      [source],
    );
    const list = rows[0]?.held;
    if (!list) {
      throw new Refusal('not_found', `No list of "${source}" is held.`, 404);
    }
    const plan = planList(list, await loadEntries(client));
    await applyPlan(client, list, plan);
    return plan.counts;
  });

/** Drops a source that will send no more lists, which retires what only it had. Gives the counts. */
export const forgetSource = (db, source) =>
  changePharmacies(db, async client => {
    const { rowCount } = await client.query(
      'DELETE FROM pharmacy_sources WHERE name = $1',
      [source],
    );
    if (rowCount === 0) {
      throw new Refusal('not_found', `There is no source "${source}".`, 404);
    }
    const plan = planList(
      { source, entries: [], rejected: [] },
      await loadEntries(client),
    );
    await saveEntries(client, plan.entries);
    await mergeEntries(client);
    return plan.counts;
  });

export const listPharmacySources = async db => {
  const { rows } = await db.query(
    `SELECT name, kind, imported_at AS "importedAt", held_at AS "heldAt",
            (SELECT count(*)::integer FROM pharmacy_entries WHERE source = name AND is_listed) AS rows
     FROM pharmacy_sources ORDER BY name`,
  );
  return rows;
};
