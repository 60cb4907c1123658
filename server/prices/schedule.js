import { recordDailyPrices } from './dailyPrices.js';
import { readMaxAgeMs } from './maxAge.js';

// Each reading scans the day's offers, and the last one stands. The others are for a day whose last is missed.
const READINGS = '55 11,17,23 * * *';

export const scheduleDailyPrices = async (app, { db, env, clock }) => {
  const maxAgeMs = readMaxAgeMs(env);
  await app.jobs.schedule('daily-prices', READINGS, () =>
    recordDailyPrices(db, clock.now(), maxAgeMs),
  );
};
