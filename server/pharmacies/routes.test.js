import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pharmacySchema } from '@neven/domain/records/pharmacy';
import { settlementSchema } from '@neven/domain/records/settlement';
import { inventPharmacies, pharmaciesFile } from '../../dev/demo/pharmacies.js';
import { DEMO_TOWNS } from '../../dev/demo/towns.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  getJson,
  LINDEN,
} from '../../test/support/catalogue.js';
import { eventually } from '../../test/support/eventually.js';
import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('serves the country in under 200 KB, an area of it, and the settlements', async t => {
  const { db, startApp } = await createSmallCatalogue(t);
  const invented = inventPharmacies();
  await importPharmacies(db, pharmaciesFile(invented));
  const app = await startApp();
  const ask = headers => app.inject({ url: '/pharmacies', headers });
  const countOf = async (url, schema) =>
    schema
      .strict()
      .array()
      .parse(await getJson(app, url)).length;

  assert.equal(await countOf('/pharmacies', pharmacySchema), invented.length);
  assert.equal(
    await countOf('/settlements', settlementSchema),
    DEMO_TOWNS.length,
  );
  assert.equal(
    await countOf('/pharmacies?bbox=27.7,43.1,28,43.3', pharmacySchema),
    invented.filter(({ ekatte }) => ekatte === '10135').length,
  );

  const { rawPayload, headers } = await ask({ 'accept-encoding': 'gzip' });
  assert.ok(rawPayload.length < 200000);
  assert.equal((await ask({ 'if-none-match': headers.etag })).statusCode, 304);
  for (const bbox of ['1,2,3', '28,43,27,44', 'a,b,c,d']) {
    assert.equal(
      (await app.inject(`/pharmacies?bbox=${bbox}`)).statusCode,
      400,
    );
  }
});

test('an approximate shop lasts only while it has offers', async t => {
  const { importRows, startApp } = await createSmallCatalogue(t);
  let now = Date.now();
  const app = await startApp({ clock: { now: () => now } });
  const served = async () =>
    (await getJson(app, '/pharmacies')).map(({ address }) => address).sort();
  const shops = ['ул. Рила 1', 'ул. Рила 2', 'ул. Рила 3'];

  for (const priced of [shops, shops.slice(1)]) {
    await importRows(
      LINDEN,
      priced.map(shop => ({ shop, name: ANALGIN_20, price: '1.50' })),
    );
    await eventually(async () => assert.deepEqual(await served(), priced));
  }
  now += 13 * DAY_MS;
  assert.deepEqual(await served(), shops.slice(1));
  now += 3 * DAY_MS;
  assert.deepEqual(await served(), []);
});
