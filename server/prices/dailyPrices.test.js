import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pricePointSchema } from '@neven/domain/records/priceHistory';
import { sofiaDate } from '@neven/domain/sofiaTime';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  getJson,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { eventually } from '../../test/support/eventually.js';
import { joinFeed, minutesAgo } from '../../test/support/feed.js';
import { inTransaction, lock } from '../database/transaction.js';
import { recordDailyPrices } from './dailyPrices.js';
import { readMaxAgeMs } from './maxAge.js';

const noonOf = date => new Date(`${date}T10:00Z`);

test("a pack's history has 90 days, without those on which no price came", async t => {
  const { db, importRows, startApp } = await createSmallCatalogue(t);
  const record = date => recordDailyPrices(db, noonOf(date), readMaxAgeMs({}));
  const sell = (company, date, offers) =>
    importRows(
      company,
      offers.map((offer, shop) => ({ name: ANALGIN_20, shop, ...offer })),
      noonOf(date),
    );
  for (const date of ['2026-03-03', '2026-03-04']) {
    await sell(LINDEN, date, [{ price: 1.8 }]);
    await record(date);
  }
  await sell(MINT, '2026-05-29', [{ price: 2.2 }]);
  await sell(LINDEN, '2026-05-29', [
    { price: 2 },
    { price: 2.6 },
    { price: 1, stock: 'out' },
    { price: 0.1 },
  ]);
  await record('2026-05-29');
  await record('2026-05-30');
  await sell(LINDEN, '2026-06-01', [
    { price: 1.9 },
    { price: 2 },
    { price: 2.1, stock: 9 },
  ]);
  await record('2026-05-29');

  const app = await startApp({
    clock: { now: () => noonOf('2026-06-01').getTime() },
  });
  const { pack } = await findPack(app, 'аналгин', 20);
  const history = await getJson(app, `/packs/${pack.id}/history`);
  assert.deepEqual(pricePointSchema.strict().array().parse(history), [
    { date: '2026-03-04', lowestMinor: 180, medianMinor: 180 },
    { date: '2026-05-29', lowestMinor: 200, medianMinor: 220 },
    { date: '2026-06-01', lowestMinor: 190, medianMinor: 205 },
  ]);
  assert.equal((await app.inject('/packs/none/history')).statusCode, 404);

  const { rows: schedules } = await db.query(
    "SELECT cron, timezone FROM pgboss.schedule WHERE name = 'daily-prices'",
  );
  assert.deepEqual(schedules, [
    { cron: '55 11,17,23 * * *', timezone: 'Europe/Sofia' },
  ]);
  await app.jobs.runSoon('daily-prices');
  await eventually(async () => {
    const { rows } = await db.query(
      "SELECT pharmacy_count FROM daily_prices WHERE day = '2026-06-01'",
    );
    assert.deepEqual(rows, [{ pharmacy_count: 4 }]);
  });
});

test("a chain's file of an earlier day enters the history, and its answer does not wait for that", async t => {
  const { db, startApp } = await createSmallCatalogue(t);
  const app = await startApp();
  const pricedAt = minutesAgo(2 * 24 * 60);
  const feeds = [await joinFeed(db, app), await joinFeed(db, app, MINT)];

  // Holding this lock stands for a long reading.
  await inTransaction(db, async client => {
    await lock(client, 'daily-prices');
    for (const [at, price] of [2, 2.2].entries()) {
      let answer;
      feeds[at]
        .sendRows([{ name: ANALGIN_20, price }], pricedAt)
        .then(given => (answer = given));
      await eventually(() => assert.equal(answer?.status, 'applied'));
    }
  });
  await eventually(async () => {
    const { rows } = await db.query(
      'SELECT day, lowest_minor, median_minor FROM daily_prices',
    );
    assert.deepEqual(rows, [
      { day: sofiaDate(pricedAt), lowest_minor: 200, median_minor: 210 },
    ]);
  });
});
