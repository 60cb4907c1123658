import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aboutSchema } from '@neven/domain/records/about';
import { DEMO_OPERATOR } from '../../dev/demo/operator.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  getJson,
  LINDEN,
} from '../../test/support/catalogue.js';

test('the legal routes', async t => {
  const { importRows, startApp } = await createSmallCatalogue(t);
  const app = await startApp({
    env: { ...DEMO_OPERATOR, OPERATOR_NAME: 'Иванов & <Син> ООД' },
  });

  await t.test(
    'serve both pages alike in both languages, with the operator as text',
    async () => {
      for (const path of ['/terms', '/privacy']) {
        const bulgarian = (await app.inject(path)).body;
        const english = (await app.inject(`${path}?lang=en`)).body;
        assert.match(
          bulgarian,
          /<html lang="bg">[^]*Иванов &amp; &lt;Син&gt; ООД, ЕИК 999900000/,
        );
        assert.match(english, /<html lang="en">[^]*Yandex/);
        assert.deepEqual(english.match(/<\w+/g), bulgarian.match(/<\w+/g));
      }
    },
  );

  await t.test(
    "date each source by its own data, on Sofia's calendar",
    async () => {
      await importRows(
        LINDEN,
        [{ name: ANALGIN_20, price: '2.10' }],
        new Date('2026-05-12T21:00Z'),
      );
      const { sourceDates } = aboutSchema.parse(await getJson(app, '/about'));
      assert.equal(sourceDates.prices, '2026-05-13');
      assert.equal(sourceDates.pharmacies, null);
      assert.match(sourceDates.ncpr, /-01$/);
    },
  );

  await t.test("publish no page without the operator's details", async () => {
    const bare = await startApp();
    assert.equal((await bare.inject('/privacy')).statusCode, 503);
    assert.equal((await getJson(bare, '/about')).operator, null);
  });
});
