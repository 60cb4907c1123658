import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { buildApp } from '../server/app.js';
import { createSmallCatalogue, getJson } from './support/catalogue.js';
import { createTestDatabase } from './support/database.js';
import { importSharedRegisters, WITHOUT_SHARED } from './support/sharedData.js';

const substances = createRequire(import.meta.url)(
  '../src/content/symptoms/substances.json',
);

const checkLinks = async app => {
  for (const [name, { bg, atc }] of Object.entries(substances)) {
    for (const query of [name, bg]) {
      const products = await getJson(
        app,
        `/products?q=${query}&otc=true&atc=${atc}&limit=100`,
      );
      assert.ok(products.length > 0, `${query} finds nothing`);
      // The registers vary a name's ending: benzydamine, benzydamide.
      const strays = products.filter(
        ({ rxRequired, substance }) =>
          rxRequired ||
          !new RegExp(`\\b${name.slice(0, -2)}`, 'i').test(substance),
      );
      assert.deepEqual(strays, [], query);
    }
  }
};

test("each symptom page's link finds its substance in the demo catalogue", async t => {
  const { startApp } = await createSmallCatalogue(t);
  await checkLinks(await startApp());
});

test(
  'each link finds over-the-counter products of its substance in the real registers, and only those',
  { skip: WITHOUT_SHARED },
  async t => {
    const { db, url, drop } = await createTestDatabase();
    t.after(drop);
    await importSharedRegisters(url);
    const app = await buildApp({ db });
    await checkLinks(app).finally(() => app.close());
  },
);
