import { loadProducts } from '../catalogue/loadProducts.js';
import { Refusal } from '../refusal.js';
import { createMatcher } from './createMatcher.js';

let latest = { edition: null, match: null };

/** The matcher for the registers as they are now. Building one takes a second, so it is kept. */
export const currentMatcher = async client => {
  const { rows } = await client.query(
    'SELECT current_database() || max(imported_at) AS edition FROM registers',
  );
  const [{ edition }] = rows;
  if (!edition) {
    throw new Refusal(
      'no_medicines',
      'There are no medicines to match prices to. Import the medicines first.',
    );
  }
  if (latest.edition !== edition) {
    latest = { edition, match: createMatcher(await loadProducts(client)) };
  }
  return latest.match;
};

export const rematchListings = async client => {
  const { rows } = await client.query('SELECT DISTINCT name FROM listings');
  if (rows.length === 0) {
    return;
  }
  const match = await currentMatcher(client);
  await client.query(
    `UPDATE listings SET pack_id = matched.pack_id
     FROM unnest($1::text[], $2::text[]) AS matched (name, pack_id)
     WHERE listings.name = matched.name AND listings.pack_id IS DISTINCT FROM matched.pack_id`,
    [rows.map(({ name }) => name), rows.map(({ name }) => match(name).packId)],
  );
};

/** Stores a company's `{code, name, packId}` listings, and gives their ids in the same order. */
export const saveListings = async (client, eik, listings) => {
  const { rows } = await client.query(
    `WITH given AS (
       SELECT given.*, listings.id
       FROM unnest($2::text[], $3::text[], $4::text[]) WITH ORDINALITY AS given (code, name, pack_id, position)
       LEFT JOIN listings ON listings.eik = $1 AND listings.code = given.code AND listings.name = given.name
     ), changed AS (
       UPDATE listings SET pack_id = given.pack_id FROM given
       WHERE listings.id = given.id AND listings.pack_id IS DISTINCT FROM given.pack_id
     ), added AS (
       INSERT INTO listings (eik, code, name, pack_id)
       SELECT $1, code, name, pack_id FROM given WHERE id IS NULL RETURNING id, code, name
     )
     SELECT coalesce(given.id, added.id) AS id FROM given LEFT JOIN added USING (code, name) ORDER BY position`,
    [
      eik,
      ...['code', 'name', 'packId'].map(field =>
        listings.map(listing => listing[field]),
      ),
    ],
  );
  return rows.map(({ id }) => id);
};

export const listListings = async db => {
  const { rows } = await db.query(
    `SELECT eik, code, name, pack_id AS "packId", coalesce(facts->'nationalNumbers', '[]') AS "nationalNumbers"
     FROM listings LEFT JOIN packs ON packs.id = pack_id
     WHERE EXISTS (SELECT FROM offers WHERE listing_id = listings.id)
     ORDER BY eik, code, name`,
  );
  return rows;
};
