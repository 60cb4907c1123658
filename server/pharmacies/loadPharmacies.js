/** Every pharmacy as the API serves it. */
export const loadPharmacies = async db => {
  const { rows } = await db.query(
    `SELECT id, name, chain, lat, lng, approximate, address, city, ekatte, phone, hours, is_24h AS "is24h",
            nhif_contract AS "nhifContract", green_rx AS "greenRx", updated_at AS "updatedAt"
     FROM pharmacies
     WHERE retired_at IS NULL
     ORDER BY ekatte, chain, id`,
  );
  return rows;
};
