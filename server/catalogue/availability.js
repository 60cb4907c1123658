/**
 * The lowest price and the number of pharmacies, by pack or product id, for all that has
 * offers since `oldest`. `oldestOffer` is the time of the first offer that will expire.
 */
export const loadAvailability = async (db, oldest) => {
  const { rows } = await db.query(
    `SELECT coalesce(pack_id, product_id) AS id,
            min(price_minor) FILTER (WHERE stock <> 'out') AS "lowestPriceMinor",
            count(DISTINCT pharmacy_id) FILTER (WHERE stock <> 'out')::integer AS "pharmacyCount",
            min(updated_at) AS "oldestOffer"
     FROM pack_offers JOIN packs ON packs.id = pack_id
     WHERE updated_at >= $1
     GROUP BY GROUPING SETS ((product_id, pack_id), (product_id))`,
    [oldest],
  );
  return {
    byId: new Map(rows.map(row => [row.id, row])),
    oldestOffer: rows.reduce(
      (earliest, row) => Math.min(earliest, row.oldestOffer),
      Infinity,
    ),
  };
};
