import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  offerSchema,
  packSchema,
  productSchema,
} from '@neven/domain/records/catalogue';
import { errorSchema } from '@neven/domain/records/error';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  getJson,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { eventually } from '../../test/support/eventually.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const namesOf = products => products.map(({ name }) => name);

test('the catalogue routes', async t => {
  const { importRows, startApp } = await createSmallCatalogue(t);
  await importRows(LINDEN, [
    { name: ANALGIN_20, price: '2.10' },
    { name: 'ПАНАДОЛ ТАБЛ 500МГ Х 12', price: '2.00' },
    { name: 'ПАРАЦЕТАМОЛ ЕКОФАРМ ТАБЛ 500МГ Х 20', price: '1.20' },
    { name: 'ЕФЕРАЛГАН ЕФ. ТАБЛ 500МГ Х 16', price: '3.50' },
  ]);
  const app = await startApp();

  await t.test('answer with the records of the shared schemas', async () => {
    const { product, pack, offers } = await findPack(app, 'аналгин', 20);
    assert.equal(productSchema.strict().parse(product).lowestPriceMinor, 210);
    assert.equal(packSchema.strict().parse(pack).pharmacyCount, 1);
    assert.equal(offerSchema.strict().parse(offers[0]).stock, 'unknown');
  });

  await t.test(
    'list alternatives of one form and strength, cheapest first',
    async () => {
      const { product } = await findPack(app, 'paracetamol sopharma', 20);
      assert.equal(product.inCatalogue, false);
      assert.deepEqual(
        namesOf(await getJson(app, `/products/${product.id}/alternatives`)),
        ['Paracetamol Ecopharm', 'Panadol', 'Paracetamol Accord'],
      );
      assert.deepEqual(
        namesOf(await getJson(app, `/products/${product.id}/same-substance`)),
        ['Paracetamol Ecopharm', 'Panadol', 'Efferalgan'],
      );
    },
  );

  await t.test('compress, and answer 304 to a known tag', async () => {
    const url = '/products?q=paracetamol';
    const { headers } = await app.inject({
      url,
      headers: { 'accept-encoding': 'gzip' },
    });
    assert.equal(headers['content-encoding'], 'gzip');
    assert.equal(
      (
        await app.inject({
          url,
          headers: { 'accept-encoding': 'gzip', 'if-none-match': headers.etag },
        })
      ).statusCode,
      304,
    );
  });

  await t.test('refuse bad requests with a code and a message', async () => {
    const statuses = {
      '/products': 400,
      '/products?q=a': 400,
      '/products/none': 404,
      '/packs/%00/offers': 404,
      '/nowhere': 404,
    };
    for (const [url, status] of Object.entries(statuses)) {
      const response = await app.inject(url);
      assert.equal(response.statusCode, status, url);
      errorSchema.strict().parse(response.json());
    }
  });

  await t.test('limit one address, but not the health check', async () => {
    const limited = await startApp({ env: { RATE_LIMIT_PER_MINUTE: '1' } });
    const statuses = [];
    for (const url of ['/products?q=an', '/products?q=an', '/health/ready']) {
      statuses.push((await limited.inject(url)).statusCode);
    }
    assert.deepEqual(statuses, [200, 429, 200]);
  });

  await t.test('show a new import without a restart', async () => {
    await importRows(MINT, [{ name: ANALGIN_20, price: '1,99' }]);
    await eventually(async () => {
      const { product, offers } = await findPack(app, 'аналгин', 20);
      assert.deepEqual([product.lowestPriceMinor, offers.length], [199, 2]);
    });
  });

  await t.test('stop serving an offer after 14 days', async () => {
    let days = 13;
    const later = await startApp({
      clock: { now: () => Date.now() + days * DAY_MS },
    });
    assert.equal(
      (await findPack(later, 'аналгин таблетки', 20)).offers.length,
      2,
    );
    days = 15;
    const { product, offers } = await findPack(later, 'аналгин таблетки', 20);
    assert.deepEqual(
      [product.inCatalogue, product.lowestPriceMinor, offers],
      [false, null, []],
    );
  });
});
