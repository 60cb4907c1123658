import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { eventually } from '../../test/support/eventually.js';
import { joinFeed, minutesAgo } from '../../test/support/feed.js';
import { announceChange } from '../database/changes.js';
import { settleFile } from '../prices/priceFiles.js';

test("another server's prices and counts follow", async t => {
  const { db, importRows, startApp } = await createSmallCatalogue(t);
  const [writer, reader] = [await startApp(), await startApp()];
  const feed = await joinFeed(db, writer);
  const sell = (company, prices, others = []) =>
    importRows(
      company,
      [
        ...prices.map((price, at) => ({
          name: ANALGIN_20,
          price,
          shop: `ул. Рила ${at + 1}`,
        })),
        ...others,
      ],
      minutesAgo(60),
    );
  const shows = ({ prices, lowest = prices[0], pharmacies }) =>
    eventually(async () => {
      const { product, pack, offers } = await findPack(
        reader,
        'аналгин таблетки',
        20,
      );
      assert.deepEqual(offers.map(offer => offer.priceMinor).sort(), prices);
      for (const record of [product, pack]) {
        assert.deepEqual(
          [record.lowestPriceMinor, record.pharmacyCount],
          [lowest, pharmacies],
        );
      }
    });

  await t.test('a first file', async () => {
    await shows({ prices: [], lowest: null, pharmacies: 0 });
    await sell(LINDEN, [0.2]);
    await shows({ prices: [20], pharmacies: 1 });
  });

  await t.test(
    "a file that makes an outlier of another company's price",
    async () => {
      await sell(MINT, [2.2, 2.3]);
      await shows({ prices: [220, 230], pharmacies: 2 });
    },
  );

  await t.test('changes to price and stock', async () => {
    await feed.sendChanges([{ code: ANALGIN_20, price: 2 }], minutesAgo(50));
    await shows({ prices: [200, 220, 230], pharmacies: 3 });
    await feed.sendChanges([{ code: ANALGIN_20, stock: 0 }], minutesAgo(40));
    await shows({ prices: [200, 220, 230], lowest: 220, pharmacies: 2 });
  });

  await t.test("two companies' shops becoming one pharmacy", async () => {
    await db.query(
      "UPDATE shops SET pharmacy_id = (SELECT pharmacy_id FROM shops WHERE eik = $1) WHERE label = 'ул. Рила 1'",
      [LINDEN.eik],
    );
    await announceChange(db, 'pharmacies');
    await shows({ prices: [200, 230], lowest: 230, pharmacies: 1 });
  });

  await t.test('what happened while they could not listen', async () => {
    await db.query(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );
    await settleFile(db, { eik: LINDEN.eik, source: 'feed' }, 'withdraw');
    await shows({ prices: [220, 230], pharmacies: 2 });
  });
});
