import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { priceFile } from '../../dev/demo/prices.js';
import {
  ANALGIN_20,
  completeRows,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import {
  forgetPrices,
  minutesAgo,
  PANADOL_12,
  servedAs,
} from '../../test/support/feed.js';
import { holds } from '../../test/support/property.js';
import { importPrices } from '../imports/prices/importPrices.js';
import { applyChanges } from './applyChanges.js';

const analgin = { name: ANALGIN_20, code: '1', price: '2.10' };
const panadol = { name: PANADOL_12, code: '2', price: '2.00' };

test("a chain's changes", async t => {
  const { db, importRows } = await createSmallCatalogue(t);
  t.beforeEach(() => forgetPrices(db));
  const sendFile = (rows, minutes) =>
    importPrices(db, priceFile(LINDEN, completeRows(rows)), {
      source: 'feed',
      pricedAt: minutesAgo(minutes),
    });
  const send = (changes, minutes) =>
    applyChanges(
      db,
      {
        at: minutes && minutesAgo(minutes),
        changes: changes.map(each => ({
          shop: 'ул. Рила 1',
          code: 1,
          ...each,
        })),
      },
      { company: { eik: LINDEN.eik, brand: LINDEN.chain } },
    );
  const assertServed = async (offers, name = ANALGIN_20) =>
    assert.deepEqual(await servedAs(db, name), offers);

  await t.test(
    'never replace a newer price, when late or repeated',
    async () => {
      await sendFile([analgin], 60);
      await send([{ price: '2,00' }], 50);
      await send([{ price: 2.2, promotion: 1.9 }], 40);
      for (const minutes of [50, 40]) {
        const { counts, warnings } = await send([{ price: '2,00' }], minutes);
        assert.deepEqual(
          [counts.taken, counts.late, warnings[0].line],
          [0, 1, 1],
        );
      }
      await sendFile([analgin], 45);
      await assertServed(['190 unknown']);
    },
  );

  await t.test(
    'give the newest price and stock, in whatever order they and the files come',
    () => {
      const messages = [
        () => sendFile([{ ...analgin, price: '2.20', stock: 'да' }], 50),
        () => send([{ price: '2.30', stock: 'low' }], 45),
        () => send([{ stock: 0 }], 40),
        () => sendFile([{ ...analgin, price: '2.40' }], 30),
        () => send([{ price: '1.80' }], 20),
      ];
      const orders = fc.shuffledSubarray([...messages.keys()], {
        minLength: 5,
      });
      return holds(
        fc.asyncProperty(orders, async order => {
          await forgetPrices(db);
          await sendFile([analgin], 60);
          for (const at of [...order, order[0]]) {
            await messages[at]();
          }
          await assertServed(['180 out']);
        }),
        12,
      );
    },
  );

  await t.test('follow a file of the same second', async () => {
    await sendFile([analgin], 60);
    await send([{ price: 2 }], 60);
    await sendFile([analgin], 60);
    await assertServed(['200 unknown']);
  });

  await t.test('let the last line of a message win a tie', async () => {
    await sendFile([analgin], 60);
    await send(
      [
        { price: 2 },
        { price: 2.3 },
        { price: 1.5, at: minutesAgo(55).toISOString() },
      ],
      50,
    );
    await assertServed(['230 unknown']);
  });

  await t.test(
    'do not bring back what a newer file withdrew, and outlive an older one',
    async () => {
      await sendFile([analgin, panadol], 60);
      await sendFile([analgin], 40);
      await send([panadol], 50);
      await assertServed([], PANADOL_12);
      await send([panadol], 20);
      await sendFile([analgin], 30);
      await assertServed(['200 unknown'], PANADOL_12);
    },
  );

  await t.test(
    "outrank the state's file, and withdraw nothing of it or of another company",
    async () => {
      await sendFile([{ ...analgin, stock: 'out' }, panadol], 60);
      await importRows(LINDEN, [
        { ...analgin, price: '1.99' },
        { ...panadol, price: '1.90' },
      ]);
      await importRows(MINT, [{ ...panadol, price: '2.30' }]);
      await assertServed(['210 out']);
      await sendFile([analgin], 50);
      await assertServed(['190 unknown', '230 unknown'], PANADOL_12);
    },
  );

  await t.test(
    "keep a known out from the state's file, when later files omit it",
    async () => {
      const renamed = { ...analgin, name: `${ANALGIN_20} *`, price: '1.99' };
      await importRows(LINDEN, [renamed, panadol], minutesAgo(90));
      await sendFile([analgin, panadol], 60);
      await send([{ stock: 0 }], 55);
      assert.equal((await sendFile([panadol], 50)).counts.withdrawn, 1);
      await assertServed(['199 out']);

      await send([{ stock: 5 }], 52);
      await importRows(LINDEN, [{ ...renamed, price: '2.05' }, panadol]);
      assert.equal((await sendFile([panadol], 40)).counts.withdrawn, 0);
      await assertServed(['205 out']);
      const { skipped } = await sendFile([{ ...panadol, shop: 'Нов' }], 35);
      assert.match(skipped, /withdraw 1 of the company's 1 offers/);

      await sendFile([{ ...analgin, stock: 5 }, panadol], 30);
      await assertServed(['210 in_stock']);
      await send([{ stock: 1 }], 20);
      await assertServed(['210 low']);
    },
  );

  await t.test(
    "give way to the state's file once the feed has died",
    async () => {
      await sendFile([analgin], 15 * 24 * 60);
      await importRows(LINDEN, [{ ...analgin, price: '2.30' }]);
      await assertServed(['230 unknown']);
    },
  );

  await t.test(
    "may tell only the stock, while the price follows the state's file",
    async () => {
      await importRows(LINDEN, [analgin], minutesAgo(60));
      await send([{ stock: 'out' }], 50);
      await importRows(LINDEN, [{ ...analgin, price: '2.30' }], minutesAgo(40));
      await assertServed(['230 out']);
      await send([{ price: 2 }], 45);
      await importRows(LINDEN, [analgin], minutesAgo(30));
      await assertServed(['200 out']);
    },
  );

  await t.test(
    'are not served with an outlying price, until it is corrected',
    async () => {
      await sendFile([analgin], 60);
      const { heldPrices } = await send([{ price: 210 }], 50);
      assert.match(heldPrices[0].cause, /ceiling/);
      await assertServed([]);
      await send([{ price: 2.1 }], 40);
      await assertServed(['210 unknown']);
    },
  );

  await t.test('are refused one by one', async () => {
    await sendFile(
      [analgin, panadol, { ...panadol, name: 'ПАНАДОЛ ТАБЛ 500МГ Х 24' }],
      60,
    );
    const faults = [
      [{ price: -1 }, /not a price/],
      [{ price: 1e30 }, /not a price/],
      [{ priceMinor: 200 }, /priceMinor/],
      [{ stock: 'perhaps' }, /not a stock/],
      [{ promotion: 2 }, /regular price/],
      [{}, /neither a price nor a stock/],
      [{ price: 2, shop: 'Друг' }, /no price file has had the shop/],
      [{ price: 2, code: 9 }, /no product has the code "9"/],
      [{ price: 2, code: '\0' }, /not text/],
      [{ price: 2, code: 2 }, /add "name"/],
      [{ price: 2, name: 'АСПИРИН' }, /only a full file renames/],
      [{ price: 2, at: 'yesterday' }, /^at: write a time/],
      [{ stock: 5, code: 8, name: 'АСПИРИН' }, /no price for the product/],
    ];
    const { rejected, unmatched } = await send(
      [
        ...faults.map(([change]) => change),
        { price: 2.2 },
        { code: 7, name: 'ЧЕТКА', price: 3 },
      ],
      50,
    );
    assert.equal(rejected.length, faults.length);
    rejected.forEach(({ line, cause }) =>
      assert.match(cause, faults[line - 1][1]),
    );
    assert.deepEqual(
      unmatched.map(({ line }) => line),
      [faults.length + 2],
    );
    assert.match((await send([{ price: 2 }])).rejected[0].cause, /time/);
    await assertServed(['220 unknown']);
  });
});
