import { sofiaDate, startOfSofiaDay } from '@neven/domain/sofiaTime';
import { recordDailyPrices } from './dailyPrices.js';
import { readMaxAgeMs } from './maxAge.js';

const JOB = 'daily-prices';
// Each reading scans the day's offers, and the last one stands. The others are for a day whose last is missed.
const READINGS = '55 11,17,23 * * *';

export const scheduleDailyPrices = async (app, { db, env, clock }) => {
  const maxAgeMs = readMaxAgeMs(env);
  await app.jobs.schedule(JOB, READINGS, late =>
    recordDailyPrices(
      db,
      late ? startOfSofiaDay(late.date) : clock.now(),
      maxAgeMs,
    ),
  );
};

/** The readings cover only today, so prices of an earlier day need their own. It takes too long to wait for. */
export const queueLateReading = async (jobs, pricedAt) => {
  const date = sofiaDate(pricedAt);
  if (date < sofiaDate(Date.now())) {
    await jobs.runSoon(JOB, { date });
  }
};
