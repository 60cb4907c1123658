/** Every settlement as the API serves it. Neighbours lie together, which compresses best. */
export const loadSettlements = async db => {
  const { rows } = await db.query(
    `SELECT ekatte, name, is_town AS "isTown", municipality, province, lat, lng
     FROM settlements ORDER BY province, municipality, ekatte`,
  );
  return rows;
};
