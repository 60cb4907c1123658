import assert from 'node:assert/strict';
import { request } from 'node:http';
import { once } from 'node:events';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { workbookFile } from '../../dev/demo/tables.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import {
  EFFERALGAN_16,
  forgetPrices,
  joinFeed,
  minutesAgo,
  PANADOL_12,
  priceBytes,
  servedAs,
} from '../../test/support/feed.js';
import { zipOf } from '../../test/support/zip.js';
import { setCompanies } from './keys.js';
import { feedAnswerSchema } from './schemas.js';

const at = minutesAgo(60).toISOString();
const analgin = { name: ANALGIN_20, price: '2.10' };
const EXCEL_ROWS = [
  [
    'Населено място',
    'Търговски обект',
    'Наименование на продукта',
    'Код на продукта',
    'Цена на дребно',
    'Наличност',
  ],
  [68134, 'ул. Рила 1', ANALGIN_20, 7, '2,15', 'да'],
];

const dumpTables = async db => {
  const { rows } = await db.query(
    "SELECT schema_to_xml('public', true, false, '') AS dump",
  );
  return rows[0].dump;
};

test('the feed routes', async t => {
  const { db, startApp } = await createSmallCatalogue(t);
  const app = await startApp({ env: { FEED_MAX_UPLOAD_MB: '1' } });
  const feed = await joinFeed(db, app);
  t.beforeEach(() => forgetPrices(db));

  await t.test(
    'count what was taken, and give each other row its line and cause',
    async () => {
      const { statusCode, ...answer } = await feed.sendRows(
        [
          { ...analgin, category: 5, stock: '12' },
          { name: PANADOL_12, price: 'две' },
          { name: 'ЧЕТКА ЗА ЗЪБИ', price: '3' },
          { name: EFFERALGAN_16, price: '36' },
          { ...analgin, ekatte: '99999' },
        ],
        minutesAgo(60),
      );
      feedAnswerSchema.strict().parse(answer);
      assert.deepEqual([statusCode, answer.status], [200, 'applied']);
      assert.deepEqual(answer.counts, {
        rows: 5,
        taken: 3,
        unmatched: 1,
        shops: 1,
        withdrawn: 0,
        held: 1,
        rejected: 2,
      });
      assert.deepEqual(answer.rejected, [
        { line: 3, cause: '"две" is not a price' },
        { line: 6, cause: 'no settlement has the code 99999' },
      ]);
      assert.deepEqual(
        answer.unmatched.map(({ line }) => line),
        [4],
      );
      assert.equal(answer.heldPrices[0].line, 5);
      assert.match(answer.heldPrices[0].cause, /^36\.00 .* ceiling of 4\.50$/);
      assert.deepEqual(await servedAs(db, ANALGIN_20), ['210 in_stock']);
    },
  );

  await t.test('change nothing in a dry run', async () => {
    await feed.sendRows([analgin], minutesAgo(60));
    const before = await dumpTables(db);
    const dry = { dryRun: 'true' };
    for (const answer of [
      await feed.post(
        'shops',
        dry,
        'name,address,ekatte,lat,lng\nЛипа,ул. Рила 1,68134,42.69,23.32',
      ),
      await feed.sendRows(
        [analgin, { name: 'НОВ', shop: 'Нов обект', price: '1' }],
        minutesAgo(50),
        dry,
      ),
      await feed.sendChanges(
        [{ code: ANALGIN_20, price: 2 }],
        minutesAgo(40),
        dry,
      ),
    ]) {
      assert.deepEqual([answer.status, answer.dryRun], ['applied', true]);
    }
    assert.equal(await dumpTables(db), before);
  });

  await t.test('take what Bulgarian Excel saves, also in a ZIP', async () => {
    const csv = iconv.encode(
      EXCEL_ROWS.map(row => row.join(';')).join('\r\n'),
      'windows-1251',
    );
    const workbook = await workbookFile('prices.xlsx', EXCEL_ROWS);
    for (const body of [
      csv,
      await workbook.open(),
      await zipOf({ 'цени.csv': csv }),
    ]) {
      await forgetPrices(db);
      await feed.post('prices', { at }, body, { 'content-type': 'text/plain' });
      assert.deepEqual(await servedAs(db, ANALGIN_20), ['215 in_stock']);
    }
  });

  await t.test('say when a file is held or late', async () => {
    const rows = ['1', '2', '3'].map(shop => ({ ...analgin, shop }));
    await feed.sendRows(rows, minutesAgo(60));
    const held = await feed.sendRows(rows.slice(0, 1), minutesAgo(50));
    assert.deepEqual([held.statusCode, held.status], [202, 'held']);
    assert.match(held.reason, /withdraw 2 of the company's 3 offers/);
    const late = await feed.sendRows(rows, minutesAgo(70));
    assert.deepEqual([late.status, late.counts.rows], ['ignored', rows.length]);
  });

  await t.test(
    'warn once of a barcode or a stock that a spreadsheet may have spoilt',
    async () => {
      const panadol = { name: PANADOL_12, price: 2, barcode: '3,80001E+12' };
      const { counts, warnings } = await feed.sendRows(
        [
          { ...analgin, barcode: '3800000000010', stock: '12,000' },
          panadol,
          { ...panadol, shop: 'ул. Рила 2', stock: '1,200' },
          { ...panadol, shop: 'ул. Рила 3', stock: '2.000' },
        ],
        minutesAgo(60),
      );
      assert.equal(counts.taken, 4);
      assert.deepEqual(
        warnings.map(({ line }) => line),
        [3, 4],
      );
      assert.match(warnings[0].cause, /barcode "3,80001E\+12" is ignored/);
      assert.match(warnings[1].cause, /stock "1,200".* is read as low/);
    },
  );

  await t.test('refuse what they cannot take, and name the cause', async () => {
    const file = await priceBytes([analgin]);
    const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
    for (const [status, cause, ...call] of [
      [401, /key/, 'prices', { at }, file, { authorization: 'Bearer other' }],
      [401, /key/, 'shops', {}, file, { authorization: '' }],
      [403, /does not cover/, 'prices', { at, eik: MINT.eik }, file],
      [403, /does not cover/, 'changes', { eik: MINT.eik }, { changes: [{}] }],
      [400, /say when/, 'prices', {}, file],
      [400, /zone/, 'prices', { at: at.slice(0, 19) }, file],
      [400, /future/, 'prices', { at: minutesAgo(-600).toISOString() }, file],
      [400, /dry_run/, 'prices', { at, dry_run: '1' }, file],
      [400, /empty/, 'prices', { at }, ''],
      [400, /Цена на дребно/, 'prices', { at }, 'Населено място\n68134'],
      [400, /ZIP/, 'prices', { at }, 'PK\x03\x04 and no more'],
      [
        400,
        /has 2/,
        'prices',
        { at },
        await zipOf({ 'a.csv': file, 'b.csv': file }),
      ],
      [415, /data-binary/, 'prices', { at }, file, multipart],
      [400, /JSON/, 'changes', {}, '{"changes": ['],
      [
        400,
        /UTF-8/,
        'changes',
        {},
        iconv.encode(
          JSON.stringify({ at, changes: [analgin] }),
          'windows-1251',
        ),
      ],
      [400, /dryRun/, 'changes', {}, { dryRun: true, changes: [{}] }],
      [400, /1000/, 'changes', {}, { changes: Array(1001).fill({}) }],
      [413, /1 MB/, 'prices', { at }, Buffer.alloc(2 ** 20 + 1)],
    ]) {
      const { statusCode, message } = await feed.post(...call);
      assert.equal(statusCode, status, message);
      assert.match(message, cause);
    }
    assert.deepEqual(await servedAs(db, ANALGIN_20), []);
  });

  await t.test('refuse an endless upload as it passes the limit', async () => {
    const url = await app.listen({ port: 0, host: '127.0.0.1' });
    const upload = request(`${url}/feed/prices?at=${at}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${feed.key}` },
    });
    upload.write(Buffer.alloc(2 ** 20 + 1));
    const [response] = await once(upload, 'response');
    upload.destroy();
    assert.equal(response.statusCode, 413);
  });

  await t.test(
    'keep a key to its companies, and ask which of several is meant',
    async () => {
      const list = `name,address,ekatte,eik\nЛипа,ул. Дунав 2,68134,${LINDEN.eik}\nМента,ул. Шипка 3,68134,${MINT.eik}`;
      const { rejected } = await feed.post('shops', {}, list);
      assert.deepEqual(
        rejected.map(({ line }) => line),
        [3],
      );

      await setCompanies(db, LINDEN.chain, [LINDEN.eik, MINT.eik]);
      assert.equal(
        (await feed.sendRows([analgin], minutesAgo(9))).code,
        'no_company',
      );
      await feed.sendRows([analgin], minutesAgo(9), { eik: MINT.eik });
      const { rows } = await db.query('SELECT eik FROM pack_offers');
      assert.deepEqual(rows, [{ eik: MINT.eik }]);
    },
  );
});
