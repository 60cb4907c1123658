import { CURRENCY } from '@neven/domain/money';

/** A pack's offers since `oldest`, one for each pharmacy: its cheapest that can be had. */
export const loadOffers = async (db, packId, oldest) => {
  const { rows } = await db.query({
    name: 'pack-offers',
    text: `SELECT DISTINCT ON (pharmacy_id) pharmacy_id, price_minor, stock, updated_at
           FROM pack_offers WHERE pack_id = $1 AND updated_at >= $2
           ORDER BY pharmacy_id, stock = 'out', price_minor`,
    values: [packId, oldest],
  });
  return rows.map(row => ({
    packId,
    pharmacyId: row.pharmacy_id,
    priceMinor: row.price_minor,
    currency: CURRENCY,
    stock: row.stock,
    updatedAt: row.updated_at.toISOString(),
  }));
};
