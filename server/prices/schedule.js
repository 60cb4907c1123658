import { recordDailyPrices } from './dailyPrices.js';
import { readMaxAgeMs } from './maxAge.js';

export const scheduleDailyPrices = async (app, { db, env, clock }) => {
  const maxAgeMs = readMaxAgeMs(env);
  await app.jobs.schedule('daily-prices', '55 * * * *', () =>
    recordDailyPrices(db, clock.now(), maxAgeMs),
  );
};
