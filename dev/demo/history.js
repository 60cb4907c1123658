import { HISTORY_DAYS } from '@neven/domain/records/priceHistory';
import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';
import { upsertRows } from '../../server/database/upsert.js';
import { recordDailyPrices } from '../../server/prices/dailyPrices.js';
import { readMaxAgeMs } from '../../server/prices/maxAge.js';
import { createRandom } from './random.js';

// Days ago on which no file came, so that the chart has a gap to show.
const SILENT_DAYS = [41, 42, 43, 44];

/** Walks back from today's figures: prices change now and then, mostly upwards, and some weeks have a promotion. */
const inventPast = (today, days) => {
  const random = createRandom(`history ${today.pack_id}`);
  let level = 1;
  let promotion = { daysLeft: 0 };
  return days.flatMap((day, at) => {
    if (random.chance(0.06)) {
      level *= random.between(0.96, 1.03);
    }
    if (--promotion.daysLeft < 0 && random.chance(0.025)) {
      promotion = {
        daysLeft: random.integer(5, 12),
        factor: random.between(0.84, 0.94),
      };
    }
    const lowestLevel = level * (promotion.daysLeft > 0 ? promotion.factor : 1);
    return SILENT_DAYS.includes(at + 1)
      ? []
      : {
          ...today,
          day,
          lowest_minor: Math.round(today.lowest_minor * lowestLevel),
          median_minor: Math.round(today.median_minor * level),
        };
  });
};

export const seedHistory = async (db, now) => {
  await recordDailyPrices(db, now, readMaxAgeMs({}));
  const { rows } = await db.query('SELECT * FROM daily_prices WHERE day = $1', [
    sofiaDate(now),
  ]);
  const days = Array.from({ length: HISTORY_DAYS - 1 }, (_, at) =>
    sofiaDate(inSofia(now).subtract(at + 1, 'days')),
  );
  await upsertRows(
    db,
    'daily_prices',
    ['pack_id', 'day'],
    rows.flatMap(today => inventPast(today, days)),
  );
};
