import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sofiaDate } from '@neven/domain/sofiaTime';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../../../test/support/catalogue.js';
import { runCatalogue } from '../../../test/support/commands.js';
import {
  minutesAgo,
  PANADOL_12,
  priceBytes,
} from '../../../test/support/feed.js';
import { claimingSize, zipOf } from '../../../test/support/zip.js';
import { inTransaction, lock } from '../../database/transaction.js';

const FILE_NAME = `Липа_${LINDEN.eik}.csv`;
const EARLIER = minutesAgo(3 * 24 * 60);
const importPrices = ['import', 'prices', '--date', sofiaDate(Date.now())];

const allAt = price =>
  Array.from({ length: 100 }, (_, at) => ({
    shop: `Обект ${at % 50}`,
    name: at < 50 ? ANALGIN_20 : PANADOL_12,
    price,
  }));

const isWaitingForLock = async db =>
  (
    await db.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
    )
  ).rowCount > 0;

test('the catalogue stays whole', async t => {
  const { db, url, importRows } = await createSmallCatalogue(t);
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(folder, { recursive: true }));
  const served = async () =>
    (
      await db.query(
        'SELECT price_minor, count(*)::integer FROM pack_offers WHERE eik = $1 GROUP BY 1',
        [LINDEN.eik],
      )
    ).rows;
  await importRows(LINDEN, allAt('2.00'), EARLIER);

  await t.test(
    'when an import is killed after it has written its offers',
    async () => {
      await writeFile(join(folder, FILE_NAME), await priceBytes(allAt('1.50')));
      // An import takes this lock last, so holding it stops the import just short of its end.
      await inTransaction(db, async client => {
        await lock(client, 'price-bounds');
        const child = spawn(
          process.execPath,
          [
            join(import.meta.dirname, '../../bin/catalogue.js'),
            ...importPrices,
            folder,
          ],
          {
            env: { ...process.env, DATABASE_URL: url },
            stdio: ['ignore', 'ignore', 'pipe'],
          },
        );
        const ended = Promise.all([text(child.stderr), once(child, 'exit')]);
        // No deadline: a busy machine can take any time over a process's start.
        while (
          child.exitCode === null &&
          !child.signalCode &&
          !(await isWaitingForLock(db))
        ) {
          await sleep(25);
        }
        const wasWaiting = child.kill('SIGKILL');
        const [stderr] = await ended;
        assert.ok(wasWaiting, `The import ended by itself: ${stderr}`);
      });
      await inTransaction(db, client => lock(client, `prices:${LINDEN.eik}`));
      assert.deepEqual(await served(), [{ price_minor: 200, count: 100 }]);
    },
  );

  await t.test('for a reader, while imports run at once', async () => {
    let isDone = false;
    const imports = Promise.all(
      ['2.10', '2.20', '2.30'].flatMap(price =>
        [LINDEN, MINT].map(company =>
          importRows(company, allAt(price), EARLIER),
        ),
      ),
    ).finally(() => (isDone = true));
    do {
      assert.deepEqual(
        (await served()).map(({ count }) => count),
        [100],
      );
    } while (!isDone);
    await imports;
    assert.equal((await db.query('SELECT FROM offers')).rowCount, 200);
  });

  await t.test(
    'when a ZIP is too large, lies about its size or is cut short',
    async () => {
      await importRows(MINT, allAt('2.00'));
      const before = await served();
      const daysRead = async () =>
        (await db.query('SELECT DISTINCT day FROM daily_prices')).rowCount;
      const zip = await zipOf({ [FILE_NAME]: await priceBytes(allAt('1.50')) });
      const run = async bytes => {
        await writeFile(join(folder, 'prices.zip'), bytes);
        return runCatalogue(url, ...importPrices, join(folder, 'prices.zip'));
      };
      for (const [bytes, message] of [
        [claimingSize(zip, 3 * 2 ** 30), /unpacks to over 2048 MB/],
        [claimingSize(zip, 1000), /too many bytes/],
        [zip.subarray(0, 200), /not a readable ZIP/],
      ]) {
        const { status, stderr } = await run(bytes);
        assert.equal(status, 1);
        assert.match(stderr, message);
      }
      assert.deepEqual(await served(), before);
      assert.equal(await daysRead(), 0, 'a refusal waited for the history');
      assert.equal((await run(zip)).status, 0);
      assert.equal(await daysRead(), 1);
      assert.deepEqual(await served(), [{ price_minor: 150, count: 100 }]);
    },
  );
});
