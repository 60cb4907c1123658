import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceFile } from '../../dev/demo/prices.js';
import {
  ANALGIN_20,
  completeRows,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { forgetPrices, servedAs } from '../../test/support/feed.js';
import { importPrices } from '../imports/prices/importPrices.js';
import { settleHeldListing } from './bounds.js';

test('an outlying price', async t => {
  const { db, importRows } = await createSmallCatalogue(t);
  t.beforeEach(() => forgetPrices(db));
  const sell = (company, ...prices) =>
    importRows(
      company,
      prices.map((price, shop) => ({ name: ANALGIN_20, price, shop })),
    );
  const served = async () => (await servedAs(db, ANALGIN_20)).map(parseFloat);
  const held = async () => (await db.query('SELECT * FROM held_listings')).rows;
  const causes = async () => (await held()).map(({ cause }) => cause);

  await t.test(
    "is held for each of its causes, without the listing's other shops",
    async () => {
      // The demo's ceiling for this pack is 2.63.
      for (const [prices, kept, cause] of [
        [[2, 2.89, 2.9], [200, 289], 'over_ceiling'],
        [[0.69, 0.7, 2.1, 2.1, 2.1], [70, 210, 210, 210], 'under_median'],
        [[0.5, 0.5, 0.5, 1.5, 1.51], [50, 50, 50, 150], 'over_median'],
      ]) {
        await sell(LINDEN, ...prices);
        assert.deepEqual([await served(), await causes()], [kept, [cause]]);
      }
    },
  );

  await t.test(
    "of a feed gives way to the state's price, but stays out of stock",
    async () => {
      await sell(LINDEN, 2, 2.1);
      const rows = completeRows(
        ['out', 'in_stock'].map((stock, shop) => ({
          name: ANALGIN_20,
          price: 20,
          shop,
          stock,
        })),
      );
      await importPrices(db, priceFile(LINDEN, rows), {
        pricedAt: new Date(),
        source: 'feed',
      });
      assert.deepEqual(await servedAs(db, ANALGIN_20), [
        '200 out',
        '210 unknown',
      ]);
    },
  );

  await t.test('is held once other companies show it up', async () => {
    await sell(LINDEN, 0.21);
    assert.deepEqual(await served(), [21]);
    await sell(MINT, 2, 2.1);
    assert.deepEqual(await served(), [200, 210]);
  });

  await t.test(
    "keeps the operator's verdict through imports, until it moves far",
    async () => {
      await sell(LINDEN, 5);
      const [{ listing_id: id }] = await held();
      assert.equal(await settleHeldListing(db, id, 'accept'), true);
      await sell(LINDEN, 5.2);
      assert.deepEqual([await served(), await causes()], [[520], []]);

      await sell(LINDEN, 52);
      assert.deepEqual(
        [await served(), await causes()],
        [[], ['over_ceiling']],
      );
      await settleHeldListing(db, id, 'reject');
      await sell(LINDEN, 52, 5);
      assert.deepEqual([await served(), await causes()], [[500], []]);
      assert.equal(await settleHeldListing(db, id, 'accept'), false);
    },
  );
});
