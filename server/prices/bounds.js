import { distinct } from '../collections.js';
import { announceChange } from '../database/changes.js';
import { lock } from '../database/transaction.js';
import { upsertRows } from '../database/upsert.js';
import { announcePacks } from './announce.js';
import { boundsOf } from './outliers.js';

const PACKS_AT_ONCE = 1000;
const DECISION_SLACK = 0.1;
const DECISION_COLUMNS = { accept: 'accepted', reject: 'rejected' };

const updateSome = async (client, packIds) => {
  const { rows: packs } = await client.query(
    `SELECT id, (facts->>'ceilingMinor')::integer AS ceiling, allowed, has_outliers, (
              SELECT coalesce(json_agg(listing), '[]') FROM (
                SELECT coalesce((SELECT chain FROM listings WHERE id = listing_id), eik) AS chain,
                       shop_count AS "shopCount", lowest_minor AS lowest,
                       median_minor AS median, highest_minor AS highest
                FROM current_listings WHERE pack_id = packs.id
              ) AS listing
            ) AS listings
     FROM packs LEFT JOIN price_bounds ON pack_id = id WHERE id = ANY($1)`,
    [packIds],
  );
  const bounds = packs.map(({ id, ceiling, listings }) => {
    const { medianMinor, least, most, hasOutliers } = boundsOf(
      listings,
      ceiling,
    );
    return {
      pack_id: id,
      median_minor: medianMinor,
      ceiling_minor: ceiling,
      allowed: `[${least},${most === Infinity ? '' : most + 1})`,
      has_outliers: hasOutliers,
    };
  });
  await upsertRows(client, 'price_bounds', ['pack_id'], bounds);
  return bounds
    .filter(
      ({ allowed, has_outliers }, at) =>
        allowed !== packs[at].allowed &&
        (has_outliers || packs[at].has_outliers),
    )
    .map(({ pack_id }) => pack_id);
};

/**
 * Judges packs' prices again, and announces those in which that may hold or free anyone's offer.
 * Call it late in a transaction: writers take turns from here on, so that each sees the others' prices.
 */
export const updateBounds = async (client, packIds) => {
  await lock(client, 'price-bounds');
  for (let at = 0; at < packIds.length; at += PACKS_AT_ONCE) {
    await announcePacks(
      client,
      await updateSome(client, packIds.slice(at, at + PACKS_AT_ONCE)),
    );
  }
};

/** The last step of a transaction that gave listings to packs or took them away. Without ids, all packs. */
export const reviewPacks = async (client, packIds) => {
  if (packIds) {
    await updateBounds(client, distinct(packIds));
    await announcePacks(client, distinct(packIds));
    return;
  }
  const { rows } = await client.query('SELECT DISTINCT pack_id FROM listings');
  await updateBounds(client, distinct(rows.map(row => row.pack_id)));
  await announceChange(client, 'offers');
};

/**
 * Serves a listing's held prices ('accept'), or keeps them unserved and off the list ('reject').
 * The verdict also covers later prices within 10% of them. False if nothing of the listing is held.
 */
export const settleHeldListing = async (client, listingId, verdict) => {
  const column = DECISION_COLUMNS[verdict];
  const { rows } = await client.query(
    `INSERT INTO price_decisions (listing_id, pack_id, ${column})
     SELECT listing_id, pack_id, int8range(
       (lowest_minor * (1 - $2::float))::bigint, (highest_minor * (1 + $2::float))::bigint, '[]'
     ) FROM held_listings WHERE listing_id = $1
     ON CONFLICT (listing_id, pack_id)
     DO UPDATE SET ${column} = range_merge(price_decisions.${column}, excluded.${column})
     RETURNING pack_id`,
    [listingId, DECISION_SLACK],
  );
  await announcePacks(
    client,
    rows.map(row => row.pack_id),
  );
  return rows.length > 0;
};
