/**
 * Companies, with a fingerprint of their shops' `ties`. Those that have a pharmacy in common
 * with another count as one seller, so that sellers' counts of pharmacies can be added up.
 */
export const loadSellers = async db => {
  const { rows } = await db.query(
    `SELECT CASE WHEN eik IN (
              SELECT unnest(array_agg(eik)) FROM shops WHERE pharmacy_id IS NOT NULL
              GROUP BY pharmacy_id HAVING min(eik) <> max(eik)
            ) THEN 'shared' ELSE eik END AS name,
            array_agg(DISTINCT eik) AS eiks,
            md5(string_agg(id || ' ' || pharmacy_id, ' ' ORDER BY id)) AS ties
     FROM shops GROUP BY 1`,
  );
  return rows;
};

/** The ids of these packs' products, and of all of those products' packs. */
export const withSiblings = async (db, packIds) => {
  const { rows } = await db.query(
    `SELECT DISTINCT unnest(ARRAY[id, product_id]) AS id FROM packs
     WHERE product_id IN (SELECT product_id FROM packs WHERE id = ANY($1))`,
    [packIds],
  );
  return rows.map(({ id }) => id);
};

/** What some companies offer of each pack and product, or of those in `ids`. `oldest` is when its first offer to expire was updated. */
export const loadShare = async (db, { eiks, ids, oldest }) => {
  const { rows } = await db.query(
    `SELECT coalesce(pack_id, product_id) AS id, lowest, pharmacies, oldest
     FROM (
       SELECT product_id, array_agg(id) AS pack_ids FROM packs
       WHERE ($3::text[] IS NULL OR id = ANY($3))
         AND id IN (SELECT pack_id FROM listings WHERE eik = ANY($1))
       GROUP BY product_id
     ) AS product, LATERAL (
       SELECT pack_id,
              min(price_minor) FILTER (WHERE stock <> 'out') AS lowest,
              count(DISTINCT pharmacy_id COLLATE "C") FILTER (WHERE stock <> 'out')::integer AS pharmacies,
              round(date_part('epoch', min(updated_at)) * 1000) AS oldest
       FROM unnest(pack_ids) AS id, served_offers(id, $2, $1)
       GROUP BY ROLLUP (pack_id) HAVING count(*) > 0
     ) AS offered`,
    [eiks, oldest, ids],
  );
  return rows;
};
