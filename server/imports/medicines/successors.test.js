import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packWithId } from '@neven/domain/records/catalogue';
import { DEMO_PACKS, registerFiles } from '../../../dev/demo/medicines.js';
import {
  createSmallCatalogue,
  getJson,
  LINDEN,
} from '../../../test/support/catalogue.js';
import { settleListings } from '../../matching/settle.js';
import { settleHeldListing } from '../../prices/bounds.js';
import { recordDailyPrices } from '../../prices/dailyPrices.js';
import { readMaxAgeMs } from '../../prices/maxAge.js';
import { loadProducts } from '../../catalogue/loadProducts.js';
import { importMedicines } from './importMedicines.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const TABLETS = DEMO_PACKS.find(
  ({ name, count }) => name === 'Analgin' && count === '20',
);
const SYRUP = DEMO_PACKS.find(
  ({ form, supply }) => form === 'syrup' && supply === 'otc',
);
// Every workbook needs a row.
const OTHERS = DEMO_PACKS.filter(({ name }) => name === 'Concor');

const startEmpty = async t => {
  const catalogue = await createSmallCatalogue(t);
  const { db } = catalogue;
  await db.query('TRUNCATE registers, products CASCADE');
  const importer =
    register =>
    async (...packs) =>
      importMedicines(
        db,
        (await registerFiles('01.03.2026', [...packs, ...OTHERS]))[register],
      );
  return {
    ...catalogue,
    importBda: importer(0),
    importNcpr: importer(1),
    productNamed: async name =>
      (await loadProducts(db)).find(product => product.name === name),
  };
};

test('when BDA shows two products to be one, both ids answer as that one', async t => {
  const { db, importBda, importNcpr, importRows, productNamed, startApp } =
    await startEmpty(t);
  const twin = { ...TABLETS, name: 'Analgin Sopharma', nationalNumber: '77' };
  await importNcpr(TABLETS, twin);
  const kept = await productNamed(TABLETS.name);
  const replaced = await productNamed(twin.name);
  const [{ id: oldPackId }] = replaced.packs;

  const yesterday = new Date(Date.now() - DAY_MS);
  await importRows(
    LINDEN,
    [{ name: 'АНАЛГИН ТАБЛ. Х 20', price: 9 }],
    yesterday,
  );
  const {
    rows: [listing],
  } = await db.query('SELECT id FROM listings');
  await settleListings(db, settle => settle(String(listing.id), oldPackId));
  assert.equal(await settleHeldListing(db, listing.id, 'accept'), true);
  await recordDailyPrices(db, yesterday, readMaxAgeMs({}));

  const assertAnswersAsKept = async registered => {
    const app = await startApp();
    const product = await getJson(app, `/products/${replaced.id}`);
    assert.deepEqual(
      [product.id, product.registered, product.lowestPriceMinor],
      [kept.id, registered, 900],
    );
    const packs = await getJson(app, `/products/${replaced.id}/packs`);
    assert.equal(packWithId(packs, oldPackId).id, kept.packs[0].id);
    const [offer] = await getJson(app, `/packs/${oldPackId}/offers`);
    assert.equal(offer.priceMinor, 900);
    const [day] = await getJson(app, `/packs/${oldPackId}/history`);
    assert.equal(day.lowestMinor, 900);
  };
  await importBda(TABLETS);
  await assertAnswersAsKept(true);

  await t.test('also after it has left the registers', async () => {
    await importNcpr(SYRUP);
    await importBda(SYRUP);
    await assertAnswersAsKept(false);
  });

  await t.test('and each has its own id again if they part', async () => {
    await importNcpr(TABLETS, twin);
    assert.deepEqual(await productNamed(twin.name), replaced);
    assert.deepEqual(await productNamed(TABLETS.name), kept);
  });
});

test("a pack keeps its id when NCPR adds the volume that BDA's row lacks", async t => {
  const { importBda, importNcpr, productNamed } = await startEmpty(t);
  const sizes = async () =>
    (await productNamed(SYRUP.name)).packs.map(({ id, unit }) => ({
      id,
      unit,
    }));
  await importBda({ ...SYRUP, content: '' });
  const [{ id }] = await sizes();
  await importNcpr(SYRUP);
  assert.deepEqual(await sizes(), [{ id, unit: 'ml' }]);
});
