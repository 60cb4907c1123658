/** Every pharmacy as the API serves it. An approximate one lasts only while a shop is tied to it. */
export const loadPharmacies = async db => {
  const { rows } = await db.query(
    `SELECT id, name, chain, lat, lng, approximate, address, city, ekatte, phone, hours, is_24h AS "is24h",
            nhif_contract AS "nhifContract", green_rx AS "greenRx", updated_at AS "updatedAt"
     FROM pharmacies
     WHERE NOT approximate OR id IN (SELECT pharmacy_id FROM shops)
     ORDER BY ekatte, chain, id`,
  );
  return rows;
};
