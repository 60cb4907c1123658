import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  getJson,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { eventually } from '../../test/support/eventually.js';

test('a full file renews the kept offers of its packs, and no others', async t => {
  const { db, importRows, startApp } = await createSmallCatalogue(t);
  const analgin = { name: ANALGIN_20, price: 2 };
  await importRows(LINDEN, [analgin]);
  await importRows(MINT, [{ name: 'ПАНАДОЛ ТАБЛ. 500МГ Х 12', price: 2 }]);
  const app = await startApp();
  const { pack: twenty, product } = await findPack(app, 'аналгин таблетки', 20);
  const other = (await getJson(app, `/products/${product.id}/packs`)).find(
    ({ id }) => id !== twenty.id,
  );
  const { pack: panadol } = await findPack(app, 'панадол таблетки', 12);
  const pricesOf = async ({ id }) =>
    (await getJson(app, `/packs/${id}/offers`)).map(offer => offer.priceMinor);
  const shows = (pack, prices) =>
    eventually(async () => assert.deepEqual(await pricesOf(pack), prices));

  await t.test("another company's pack is not loaded again", async () => {
    // Unannounced, so that only a new load would show it.
    await db.query('UPDATE offers SET price_minor = 201');
    await importRows(LINDEN, [{ ...analgin, price: 2.1 }]);
    await shows(twenty, [210]);
    assert.deepEqual(await pricesOf(panadol), [200]);
  });

  await t.test('an unchanged price gets its new time', async () => {
    const pricedAt = new Date();
    await importRows(LINDEN, [{ ...analgin, price: 2.1 }], pricedAt);
    await eventually(async () => {
      const [offer] = await getJson(app, `/packs/${twenty.id}/offers`);
      assert.equal(offer.updatedAt, pricedAt.toISOString());
    });
  });

  await t.test(
    "a listing that its national number moves leaves one pack, and is judged by the other's ceiling",
    async () => {
      const [nationalNumber] = other.nationalNumbers;
      assert.ok(other.ceilingMinor * 1.1 < 210);
      const { heldPrices } = await importRows(LINDEN, [
        { ...analgin, price: 2.1, nationalNumber },
      ]);
      assert.equal(heldPrices.length, 1);
      await shows(twenty, []);
      assert.deepEqual(await pricesOf(other), []);
    },
  );
});
