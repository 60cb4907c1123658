import { priceFile } from '../../dev/demo/prices.js';
import { importDemoRegisters } from '../../dev/demo/seed.js';
import { buildApp } from '../../server/app.js';
import { importPrices } from '../../server/imports/prices/importPrices.js';
import { createTestDatabase } from './database.js';

export const LINDEN = { chain: 'Аптеки Липа', eik: '999900001' };
export const MINT = { chain: 'Аптеки Мента', eik: '999900002' };
export const ANALGIN_20 = 'АНАЛГИН ТАБЛ. 500МГ Х 20';

/** Fills in a shop in Sofia, and a code, for rows that give only `name` and `price`. */
export const completeRows = rows =>
  rows.map(row => ({
    ekatte: '68134',
    shop: 'ул. Рила 1',
    code: row.name,
    ...row,
  }));

/** A database with the demo's medicines and towns, and no pharmacy or price. All is closed when the test `t` ends. */
export const createSmallCatalogue = async t => {
  const database = await createTestDatabase();
  const { db } = database;
  const apps = [];
  t.after(async () => {
    await Promise.all(apps.map(app => app.close()));
    await database.drop();
  });
  await importDemoRegisters(db);

  return {
    ...database,
    importRows: (company, rows, pricedAt = new Date()) =>
      importPrices(db, priceFile(company, completeRows(rows)), { pricedAt }),
    startApp: async parts => {
      const app = await buildApp({ db, ...parts });
      apps.push(app);
      return app;
    },
  };
};

export const getJson = async (app, url) =>
  (await app.inject(encodeURI(url))).json();

/** The first product that a search finds, its pack of that size, and the pack's offers. */
export const findPack = async (app, query, size) => {
  const [product] = await getJson(app, `/products?q=${query}`);
  const pack = (await getJson(app, `/products/${product.id}/packs`)).find(
    candidate => candidate.size === size,
  );
  return {
    product,
    pack,
    offers: await getJson(app, `/packs/${pack.id}/offers`),
  };
};
