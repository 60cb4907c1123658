/** Every pharmacy as the API serves it. One that only a price file knows needs offers since `oldest`. */
export const loadPharmacies = async (db, oldest = new Date(0)) => {
  const { rows } = await db.query(
    `SELECT id, name, chain, lat, lng, approximate, address, city, ekatte, phone, hours, is_24h AS "is24h",
            nhif_contract AS "nhifContract", green_rx AS "greenRx", updated_at AS "updatedAt"
     FROM pharmacies
     WHERE retired_at IS NULL AND (NOT from_shop OR id IN (
       SELECT pharmacy_id FROM shops JOIN priced_shops ON shop_id = shops.id
       WHERE priced_shops.updated_at >= $1))
     ORDER BY ekatte, chain, id`,
    [oldest],
  );
  return rows;
};
