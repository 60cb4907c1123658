import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PACKS } from '../../../dev/demo/medicines.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../../../test/support/catalogue.js';
import {
  forgetPrices,
  minutesAgo,
  PANADOL_12,
  servedAs,
} from '../../../test/support/feed.js';
import { settleFile } from '../../prices/priceFiles.js';

const analgin = { name: ANALGIN_20, price: '2.10' };
const panadol = { name: PANADOL_12, price: '2.00' };
const LINDEN_STATE = { eik: LINDEN.eik, source: 'state' };

const inShops = (count, row) =>
  Array.from({ length: count }, (_, at) => ({ ...row, shop: `Обект ${at}` }));
const range = factor =>
  DEMO_PACKS.slice(0, 30).map(({ shopName, typicalEuro }) => ({
    name: shopName,
    price: (typicalEuro * factor).toFixed(2),
  }));

test('a price file', async t => {
  const { db, importRows } = await createSmallCatalogue(t);
  t.beforeEach(() => forgetPrices(db));
  const count = async from => (await db.query(`SELECT FROM ${from}`)).rowCount;

  await t.test('of another retailer leaves nothing behind', async () => {
    const { skipped } = await importRows(MINT, [
      { name: 'ГЕЛ ЗА РЪЦЕ', price: '2' },
      { name: 'ХЛЯБ', price: '1', category: 1 },
    ]);
    assert.match(skipped, /not a pharmacy/);
    assert.equal((await count('pharmacies')) + (await count('listings')), 0);
  });

  await t.test(
    'gives its medicines, and the line and cause of each bad row',
    async () => {
      const { counts, rejected } = await importRows(LINDEN, [
        { ...analgin, promotion: '1,99', ekatte: '68134-01' },
        { ...panadol, category: 80 },
        { ...panadol, category: 'x' },
        { ...panadol, name: '', shop: 'Само с лош ред' },
        { name: 'НЕПОЗНАТО', price: '5' },
      ]);
      assert.deepEqual(counts, {
        rows: 5,
        medicines: 2,
        matched: 1,
        shops: 1,
        withdrawn: 0,
        held: 0,
      });
      assert.deepEqual(rejected, [
        { line: 4, cause: '"x" is not a category number' },
        { line: 5, cause: 'the product name is empty' },
      ]);
      assert.deepEqual(await servedAs(db, ANALGIN_20), ['199 unknown']);
    },
  );

  await t.test('from before 2026 is in leva', async () => {
    await importRows(
      LINDEN,
      [{ ...analgin, price: '3.91' }],
      new Date('2025-12-30'),
    );
    assert.equal(await count('pack_offers WHERE price_minor = 200'), 1);
  });

  await t.test(
    'withdraws what it omits, for its own company only',
    async () => {
      await importRows(MINT, [panadol]);
      await importRows(LINDEN, [analgin, { ...panadol, price: '1.90' }]);
      const { counts } = await importRows(LINDEN, [
        { ...analgin, name: `${ANALGIN_20} *` },
      ]);
      assert.equal(counts.withdrawn, 1);
      assert.deepEqual(await servedAs(db, PANADOL_12), ['200 unknown']);
      assert.equal(await count('offers'), 2);
    },
  );

  await t.test(
    'that is older, or has no usable row, changes nothing',
    async () => {
      await importRows(LINDEN, [analgin]);
      const older = await importRows(
        LINDEN,
        [{ ...analgin, price: '1' }],
        minutesAgo(60),
      );
      assert.match(older.skipped, /already imported/);
      for (const spoilt of [{ price: '' }, { category: 1 }]) {
        await assert.rejects(importRows(LINDEN, [{ ...analgin, ...spoilt }]), {
          code: 'no_rows',
        });
      }
      assert.deepEqual(await servedAs(db, ANALGIN_20), ['210 unknown']);
    },
  );

  await t.test(
    'without stock keeps a known out, and other stock for a week',
    async () => {
      const daysAgo = days => minutesAgo(days * 24 * 60);
      const stocks = async () => [
        ...(await servedAs(db, ANALGIN_20)),
        ...(await servedAs(db, PANADOL_12)),
      ];
      await importRows(
        LINDEN,
        [
          { ...analgin, stock: 'out' },
          { ...panadol, stock: 'low' },
        ],
        daysAgo(9),
      );
      await importRows(LINDEN, [analgin, panadol], daysAgo(5));
      assert.deepEqual(await stocks(), ['210 out', '200 low']);
      await importRows(LINDEN, [analgin, panadol], daysAgo(1));
      assert.deepEqual(await stocks(), ['210 out', '200 unknown']);
    },
  );

  await t.test(
    'that drops over half is held until the operator accepts it',
    async () => {
      await importRows(LINDEN, inShops(5, analgin));
      assert.ok((await importRows(LINDEN, inShops(2, analgin))).held);
      assert.equal(await count('pack_offers'), 5);
      await settleFile(db, LINDEN_STATE, 'accept');
      assert.deepEqual(
        [await count('pack_offers'), await count('offers')],
        [2, 2],
      );
    },
  );

  await t.test(
    'that is held goes when rejected, or when a later file comes',
    async () => {
      await importRows(LINDEN, inShops(5, analgin));
      for (const settle of [
        () => settleFile(db, LINDEN_STATE, 'reject'),
        () => importRows(LINDEN, inShops(5, analgin)),
      ]) {
        await importRows(LINDEN, inShops(1, analgin));
        await importRows(LINDEN, inShops(5, { ...analgin, name: '???????' }));
        assert.equal(
          await count('price_files WHERE held_cause IS NOT NULL'),
          1,
        );
        await settle();
        assert.equal(await count('offers'), 5);
        await assert.rejects(settleFile(db, LINDEN_STATE, 'accept'), {
          code: 'not_found',
        });
      }
    },
  );

  await t.test('is held when most of its prices would be', async () => {
    await importRows(LINDEN, range(0.8));
    for (const factor of [100, 0.1]) {
      assert.match(
        (await importRows(LINDEN, range(0.8 * factor))).skipped,
        /over three times the last ones, or under a third/,
      );
    }
    assert.equal(await count('pack_offers'), 30);
    const fewWrong = [...range(80).slice(0, 5), ...range(0.8).slice(5)];
    assert.equal((await importRows(LINDEN, fewWrong)).counts.held, 5);
  });

  await t.test(
    'is held when its prices all move by the rate of the lev',
    async () => {
      assert.match(
        (await importRows(MINT, range(1.9))).skipped,
        /over their legal ceilings/,
      );
      await importRows(LINDEN, range(0.6));
      for (const factor of [1.95583, 1 / 1.95583]) {
        assert.match(
          (await importRows(LINDEN, range(0.6 * factor))).skipped,
          /leva and euro/,
        );
      }
      assert.match(
        (await importRows(MINT, range(0.6 * 1.9))).skipped,
        /1\.90 times other pharmacies'/,
      );
      const someDearer = [
        ...range(0.6 * 1.96).slice(0, 10),
        ...range(0.66).slice(10),
      ];
      assert.equal((await importRows(LINDEN, someDearer)).skipped, undefined);
    },
  );
});
