// How long stock that can be had is believed, when later files say nothing of stock.
const STOCK_BELIEVED = '7 days';

/** Brings a file's summaries and shops in step with offers that changed after it was stored. */
export const summariseOffers = async (client, fileId, offers) => {
  if (offers.length === 0) {
    return false;
  }
  const idsOf = column => [...new Set(offers.map(offer => offer[column]))];
  await client.query(
    `INSERT INTO listing_prices
     SELECT $1, id, summary.* FROM unnest($2::integer[]) AS id, LATERAL (
       SELECT count(*), min(price_minor),
              round(percentile_cont(0.5) WITHIN GROUP (ORDER BY price_minor)::numeric), max(price_minor)
       FROM offers WHERE file_id = $1 AND listing_id = id
     ) AS summary
     ON CONFLICT (listing_id, file_id) DO UPDATE
     SET (shop_count, lowest_minor, median_minor, highest_minor) =
         (excluded.shop_count, excluded.lowest_minor, excluded.median_minor, excluded.highest_minor)`,
    [fileId, idsOf('listing_id')],
  );
  const { rowCount } = await client.query(
    `UPDATE price_files SET shop_ids = ARRAY(SELECT DISTINCT unnest(shop_ids || $2::integer[]))
     WHERE id = $1 AND NOT shop_ids @> $2`,
    [fileId, idsOf('shop_id')],
  );
  const hasNewShops = rowCount > 0;
  return hasNewShops;
};

const keepNewerChanges = async (client, file, previous) => {
  const { rows } = await client.query(
    `INSERT INTO offers AS filed
     SELECT $2, listing_id, shop_id, price_minor, priced_at, stocked_at, stock, has_state_price
     FROM offers WHERE file_id = $1 AND greatest(priced_at, stocked_at) > $3
     ON CONFLICT (file_id, listing_id, shop_id) DO UPDATE SET
       price_minor = CASE WHEN excluded.priced_at > $3 AND NOT excluded.has_state_price
                          THEN excluded.price_minor ELSE filed.price_minor END,
       priced_at = CASE WHEN excluded.has_state_price THEN $3 ELSE greatest(excluded.priced_at, $3) END,
       stock = CASE WHEN excluded.stocked_at > $3 THEN excluded.stock ELSE filed.stock END,
       stocked_at = CASE WHEN excluded.stocked_at > $3 THEN excluded.stocked_at ELSE filed.stocked_at END
     RETURNING listing_id, shop_id`,
    [previous.id, file.id, file.priced_at],
  );
  await summariseOffers(client, file.id, rows);
};

const keepKnownStock = (client, file, previous) =>
  client.query(
    `UPDATE offers SET stock = known.stock, stocked_at = known.stocked_at
     FROM offers AS known, LATERAL (
       SELECT ctid FROM offers
       WHERE (file_id, listing_id, shop_id) = ($2, known.listing_id, known.shop_id)
         AND stocked_at IS NULL
       OFFSET 0
     ) AS silent
     WHERE offers.ctid = silent.ctid AND known.file_id = $1
       AND (known.stock = 'out' OR known.stocked_at > $3::timestamptz - $4::interval)`,
    [previous.id, file.id, file.priced_at, STOCK_BELIEVED],
  );

/** Keeps what a new file can't overrule: changes that are newer than it, and stock of which it says nothing. */
export const carryOver = async (client, file, previous) => {
  if (previous.changed_at >= file.priced_at) {
    await keepNewerChanges(client, file, previous);
  }
  if (file.omits_stock) {
    await keepKnownStock(client, file, previous);
  }
};

/**
 * A feed's file often omits what is sold out. Withdrawn, such an offer would come back as the
 * state's, of unknown stock, so it stays out at the state's price. The two may name the pack differently.
 */
export const keepSoldOut = async (client, file, previous, stateFile) => {
  const { rows } = await client.query(
    `WITH omitted AS MATERIALIZED (
       SELECT listing_id, shop_id FROM offers AS known
       WHERE file_id = $1 AND stock = 'out' AND NOT EXISTS (
         SELECT FROM offers WHERE (file_id, listing_id, shop_id) = ($2, known.listing_id, known.shop_id) OFFSET 0
       )
     )
     INSERT INTO offers
     SELECT $2, state.listing_id, state.shop_id, price_minor, priced_at, $4, 'out', true
     FROM omitted, LATERAL (
       SELECT array_agg(same.id) AS ids FROM listings JOIN listings AS same USING (pack_id, eik)
       WHERE listings.id = omitted.listing_id
     ) AS pack, LATERAL (
       SELECT * FROM offers WHERE file_id = $3 AND listing_id = ANY(ids) AND shop_id = omitted.shop_id OFFSET 0
     ) AS state
     WHERE omitted.shop_id = ANY($5) AND NOT EXISTS (
       SELECT FROM offers WHERE file_id = $2 AND listing_id = ANY(ids) AND shop_id = omitted.shop_id OFFSET 0
     )
     ON CONFLICT DO NOTHING RETURNING listing_id, shop_id`,
    [previous.id, file.id, stateFile.id, file.priced_at, file.shop_ids],
  );
  await summariseOffers(client, file.id, rows);
};

/** Gives the state's new prices to the offers of which the feed has told only the stock. */
export const lendStatePrices = async (client, stateFile, feedFile) => {
  const { rows } = await client.query(
    `UPDATE offers AS fed SET (price_minor, priced_at) = (
       SELECT coalesce(min(price_minor), fed.price_minor), coalesce(min(priced_at), fed.priced_at)
       FROM offers WHERE (file_id, listing_id, shop_id) = ($1, fed.listing_id, fed.shop_id)
     )
     WHERE file_id = $2 AND has_state_price RETURNING listing_id, shop_id`,
    [stateFile.id, feedFile.id],
  );
  await summariseOffers(client, feedFile.id, rows);
};
