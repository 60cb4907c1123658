import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/node';
import { DEMO_OPERATOR } from '../../dev/demo/operator.js';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createKey } from '../../server/feeds/keys.js';
import { reportPdf } from '../lab/reportPdf.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
} from '../support/catalogue.js';
import { PUBLIC_URL } from '../support/newsletter.js';
import { PASS_ENV, passHeaders } from '../support/pass.js';
import { holds } from '../support/property.js';
import { startServer } from '../support/serverProcess.js';
import { zipOf } from '../support/zip.js';
import { badRequests } from './badRequests.js';

const REQUESTS_A_ROUTE = Number(process.env.BAD_REQUESTS ?? 120);

const tableOf = row => [Object.keys(row), ...Array(4).fill(Object.values(row))];

const TABLES = [
  {
    'Населено място': '68134',
    'Търговски обект': 'ул. Рила 1',
    'Наименование на продукта': ANALGIN_20,
    'Код на продукта': '1',
    Категория: '86',
    'Цена на дребно': '2.10',
    'Цена в промоция': '2.00',
    Наличност: '5',
    Баркод: '3800010640916',
    'Национален номер': '1',
  },
  {
    name: 'Аптека Липа',
    eik: LINDEN.eik,
    city: 'София',
    address: 'ул. Рила 1',
    lat: '42.69',
    lng: '23.32',
    phone: '02 981 1234',
    hours: 'Mo-Fr 08:00-20:00',
    nhif: 'да',
  },
].map(tableOf);

const FIELDS = {
  q: 'аналгин 500',
  otc: 'true',
  atc: 'N02',
  counted: 'true',
  bbox: '23,42,24,43',
  code: '3800010640916',
  at: new Date().toISOString(),
  eik: LINDEN.eik,
  dryRun: 'false',
  changes: ['1', '2', '3'].map(code => ({
    shop: 'ул. Рила 1',
    name: ANALGIN_20,
    code,
    price: '2.10',
    stock: '5',
    barcode: '3800010640916',
    nationalNumber: '1',
  })),
  email: 'reader@example.org',
  token: 'a'.repeat(32),
  store: 'google',
  appVersion: '1.0.0',
  name: 'TypeError',
  frames: ['render@1:2'],
};

// Pages for browsers, which /openapi.json leaves out.
const page = {
  parameters: ['token', 'lang'].map(name => ({ name, schema: {} })),
};
const PAGES = {
  '/terms': { get: page },
  '/privacy': { get: page },
  '/newsletter/confirm': { get: page, post: page },
  '/newsletter/unsubscribe': { get: page },
  '/{any}': { get: { parameters: [{ name: 'any', in: 'path', schema: {} }] } },
};

const routesIn = paths =>
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      path,
      operation,
    })),
  );

const makeFiles = async () => ({
  tables: TABLES,
  archives: await Promise.all(
    TABLES.flatMap(rows => [
      zipOf({ 'table.csv': rows.join('\n') }),
      writeExcelFile(
        rows.map(row => row.map(value => ({ value }))),
        { buffer: true },
      ),
    ]),
  ),
  pages: [
    await reportPdf({ rows: [{ name: 'CRP', value: '1', unit: 'mg/l' }] }),
    await sharp({
      create: { width: 8, height: 8, channels: 3, background: 'white' },
    })
      .png()
      .toBuffer(),
  ],
});

test('bad requests never give a 500', async t => {
  let server;
  t.after(() => server?.stop());
  const { db, url, importRows } = await createSmallCatalogue(t);
  await importRows(
    LINDEN,
    [{ name: ANALGIN_20, price: 2 }],
    new Date(Date.now() - 60000),
  );
  const mail = await startMailCatcher();
  t.after(mail.close);
  server = await startServer(url, {
    ...PASS_ENV,
    ...DEMO_OPERATOR,
    ...mail.env,
    PUBLIC_URL,
    TRUSTED_PROXIES: 'loopback',
  });

  const getJson = async path => (await fetch(server.url + path)).json();
  const [product] = await getJson('/products?q=analgin');
  const [pack] = await getJson(`/products/${product.id}/packs`);
  const key = await createKey(db, LINDEN.chain, [LINDEN.eik]);
  const files = await makeFiles();
  const { paths } = await getJson('/openapi.json');

  for (const route of [paths, PAGES].flatMap(routesIn)) {
    const { method, path } = route;
    await t.test(`${method.toUpperCase()} ${path}`, async () => {
      const { id } = path.startsWith('/packs') ? pack : product;
      const isFeed = path.startsWith('/feed');
      const credentials = isFeed
        ? { authorization: `Bearer ${key}` }
        : await passHeaders();
      const statuses = [];

      const isHandled = async ({ address, headers, type, body }) => {
        const response = await fetch(server.url + address, {
          method,
          headers: {
            'x-forwarded-for': `192.0.2.${statuses.length % 256}`,
            ...credentials,
            ...headers,
            ...(type && { 'content-type': type }),
          },
          body,
        });
        const text = await response.text();
        statuses.push(response.status);
        // The stores are not set up here.
        if (response.status >= 500 && !text.includes('not_configured')) {
          assert.fail(`${text}\n${server.log.at(-1)}`);
        }
      };
      await holds(
        fc.asyncProperty(
          badRequests(route, {
            ...files,
            takesFiles: isFeed,
            fields: { ...FIELDS, id },
          }),
          isHandled,
        ),
        REQUESTS_A_ROUTE,
      );
      assert.ok(
        statuses.some(status => ![400, 401, 413, 415, 429].includes(status)),
        'No request got past the guards. Does FIELDS lack an example?',
      );
    });
  }
});
