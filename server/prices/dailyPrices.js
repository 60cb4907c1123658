import { HISTORY_DAYS } from '@neven/domain/records/priceHistory';
import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';
import { inTransaction, lock } from '../database/transaction.js';

// A day counts only if some offer was updated on it: old prices that are still served are no news.
const figuresOf = pack => `
  SELECT min(price_minor) AS lowest_minor,
         round(percentile_cont(0.5) WITHIN GROUP (ORDER BY price_minor)::numeric)::integer AS median_minor,
         count(*) AS pharmacy_count
  FROM served_offers(${pack}, $1) WHERE stock <> 'out' AND updated_at <= $3
  HAVING max(updated_at) >= $2`;

const spanOf = (time, maxAgeMs) => [
  new Date(time - maxAgeMs),
  inSofia(time).startOf('day').toDate(),
  inSofia(time).endOf('day').toDate(),
];

/**
 * Stores each pack's lowest and median price for the day of `time`. A day's last reading stands.
 * Once the day is over, offers have moved on, so only a reading of as many pharmacies replaces it.
 */
export const recordDailyPrices = (db, time, maxAgeMs) =>
  inTransaction(db, async client => {
    await lock(client, 'daily-prices');
    await client.query(
      `INSERT INTO daily_prices AS recorded
       SELECT listed.pack_id, $4, figures.* FROM (
         SELECT DISTINCT pack_id FROM listings
         WHERE eik IN (SELECT eik FROM price_sources WHERE priced_at >= $2)
       ) AS listed, LATERAL (${figuresOf('listed.pack_id')}) AS figures
       ON CONFLICT (pack_id, day) DO UPDATE
       SET (lowest_minor, median_minor, pharmacy_count) =
           (excluded.lowest_minor, excluded.median_minor, excluded.pharmacy_count)
       WHERE $3 >= now() OR excluded.pharmacy_count >= recorded.pharmacy_count`,
      [...spanOf(time, maxAgeMs), sofiaDate(time)],
    );
  });

/** A pack's last days, oldest first. Today's figures come from the offers as they are now. */
export const loadHistory = async (db, packId, now, maxAgeMs) => {
  const { rows } = await db.query(
    `SELECT day AS date, lowest_minor AS "lowestMinor", median_minor AS "medianMinor"
     FROM daily_prices WHERE pack_id = $5 AND day < $4 AND day > $4::date - ${HISTORY_DAYS}
     UNION ALL SELECT $4, lowest_minor, median_minor FROM (${figuresOf('$5')}) AS today
     ORDER BY date`,
    [...spanOf(now, maxAgeMs), sofiaDate(now), packId],
  );
  return rows;
};
