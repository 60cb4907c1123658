import { inSofia } from '@neven/domain/sofiaTime';
import { listPharmacySources } from '../pharmacies/sources.js';

const HOUR_MS = 60 * 60 * 1000;

const rowsOf = async (db, query) => (await db.query(query)).rows;

const listRegisters = db =>
  rowsOf(
    db,
    `SELECT 'register' AS kind, kind AS name, json_array_length(entries) AS rows,
            coalesce(edition::timestamp AT TIME ZONE 'Europe/Sofia', imported_at) AS at
     FROM registers ORDER BY name`,
  );

export const listPriceFiles = db =>
  rowsOf(
    db,
    `SELECT source AS kind, brand AS name, price_files.eik, greatest(priced_at, changed_at) AS at,
            row_count AS rows, coalesce(sum(shop_count), 0)::integer AS offers,
            coalesce(sum(shop_count) FILTER (WHERE pack_id IS NOT NULL), 0)::float / sum(shop_count) AS "matchRate",
            held_cause AS held
     FROM price_files
     LEFT JOIN listing_prices ON file_id = price_files.id
     LEFT JOIN listings ON listings.id = listing_id
     GROUP BY price_files.id ORDER BY brand, price_files.eik, source, price_files.id`,
  );

const listPulls = db =>
  rowsOf(
    db,
    "SELECT 'pull' AS kind, label AS name, changed_at AS at, problem FROM pulls WHERE NOT retired ORDER BY pulls.kind, label",
  );

/** Every source of the catalogue, with the time of its data. */
export const listSources = async db => [
  ...(await listRegisters(db)),
  ...(await listPharmacySources(db)).map(
    ({ name, importedAt, rows, heldAt }) => ({
      kind: 'pharmacies',
      name,
      at: importedAt,
      rows,
      held: heldAt && 'a later list would retire many pharmacies',
    }),
  ),
  ...(await listPriceFiles(db)),
  ...(await listPulls(db)),
];

const describeAge = at => {
  const hours = Math.max(0, Math.floor((Date.now() - at) / HOUR_MS));
  const age = hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
  return `${age} old (${inSofia(at).format('YYYY-MM-DD HH:mm')})`;
};

export const describeSource = source =>
  `${source.kind.padEnd(11)}${source.name}${source.eik ? ` ${source.eik}` : ''}: ${[
    source.at ? describeAge(source.at) : 'nothing taken yet',
    source.rows >= 0 && `${source.rows} rows`,
    source.offers > 0 &&
      `${source.offers} offers, ${(source.matchRate * 100).toFixed(1)}% matched`,
    source.held && `HELD: ${source.held}`,
    source.problem && `FAILED: ${source.problem}`,
  ]
    .filter(Boolean)
    .join(', ')}`;
