import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inSofia } from '@neven/domain/sofiaTime';
import { createSmallCatalogue, getJson } from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { expireUsage } from './expiry.js';

const CRASH = {
  appVersion: '1.0.0',
  platform: 'android',
  name: 'TypeError',
  message: 'undefined is not a function',
  frames: ['ItemCard@1:4521'],
};

test('unlinked data', async t => {
  const { db, url, startApp } = await createSmallCatalogue(t);
  const now = Date.now();
  const start = () => startApp({ clock: { now: () => now } });
  const app = await start();
  const linesOf = async (...args) =>
    (await runCatalogue(url, ...args)).stdout.trimEnd().split('\n');
  const report = async body =>
    (await app.inject({ method: 'POST', url: '/crashes', body })).statusCode;

  await t.test(
    'two servers add up their counts of each term, and drop personal ones',
    async () => {
      for (const server of [await start(), await start()]) {
        for (const query of [
          'аналгин',
          'АНАЛГИН ',
          'вълшебна  пръчица',
          'вълшебна\0пръчица',
          'конкор&otc=true',
          'хапчетата на баба&counted=false',
          'maria@example.com',
          '0888 123 456',
          'егн 7523169263',
        ]) {
          await getJson(server, `/products?q=${query}`);
        }
        await server.close();
      }
      assert.deepEqual(await linesOf('searches'), [
        '4\t0\tаналгин',
        '4\t4\tвълшебна пръчица',
        '2\t0\tконкор',
      ]);
      assert.deepEqual(await linesOf('searches', '--unanswered', '--json'), [
        '{"term":"вълшебна пръчица","searches":4,"unanswered":4}',
      ]);
    },
  );

  await t.test(
    'like crashes are counted together, without what was added to them',
    async () => {
      assert.equal(await report(CRASH), 202);
      await report({ ...CRASH, deviceId: 'abc' });
      await report({ ...CRASH, message: 'Invalid Ксанакс\0 0,5', frames: [] });
      assert.equal(await report({ ...CRASH, frames: ['/home/maria'] }), 400);
      assert.equal(await report({ ...CRASH, message: 'x'.repeat(9000) }), 413);

      const today = inSofia(now).format('YYYY-MM-DD');
      assert.deepEqual(await linesOf('crashes'), [
        `2 × TypeError: undefined is not a function (android 1.0.0, last on ${today})`,
        '  ItemCard@1:4521',
        `1 × TypeError: Invalid … (android 1.0.0, last on ${today})`,
      ]);
    },
  );

  await t.test(
    'crashes expire after 30 days, and searches after 90',
    async () => {
      const leftAfter = async days => {
        await expireUsage(db, inSofia(now).add(days, 'days'));
        const { rows } = await db.query(
          'SELECT (SELECT count(*)::int FROM search_counts) AS searches, (SELECT count(*)::int FROM crash_counts) AS crashes',
        );
        return rows[0];
      };
      assert.deepEqual(await leftAfter(29), { searches: 3, crashes: 2 });
      assert.deepEqual(await leftAfter(30), { searches: 3, crashes: 0 });
      assert.deepEqual(await leftAfter(90), { searches: 0, crashes: 0 });
    },
  );
});
