import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { importDemoRegisters } from '../../dev/demo/seed.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  LINDEN,
  MINT,
} from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { eventually } from '../../test/support/eventually.js';
import { fileAt, fileOf } from '../imports/tables/files.js';
import { readSheets } from '../imports/tables/workbook.js';
import { listDoubts } from './doubts.js';
import { settleListings } from './settle.js';
import { importDecisions } from './sheet.js';

const SISTER = { ...LINDEN, eik: '999900003' };
const NO_SIZE = 'ПАНАДОЛ ТАБЛ 500МГ';
const FORMULA = '=HYPERLINK("x";"ЧАЙ")';
const ROWS = [
  { name: NO_SIZE, price: '2.00' },
  { name: 'АНАЛГИН ТАБЛ. 500МГ Х 10', price: '1.10' },
];

test('settling listings', async t => {
  const { db, url, importRows, startApp } = await createSmallCatalogue(t);
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(folder, { recursive: true }));
  const importAll = async () => {
    await importRows(LINDEN, [...ROWS, { name: ANALGIN_20, price: '14.72' }]);
    await importRows(SISTER, ROWS);
    await importRows(MINT, [...ROWS, { name: FORMULA, price: '3.00' }]);
  };
  await importAll();
  const app = await startApp();
  const hasOffers = (query, size, count) =>
    eventually(async () =>
      assert.equal((await findPack(app, query, size)).offers.length, count),
    );
  const unmatched = async () =>
    (await listDoubts(db, 'unmatched')).map(
      ({ chain, name }) => `${chain} ${name}`,
    );
  const [widest] = await listDoubts(db, 'unmatched');

  await t.test(
    'a name is listed once for a chain, most widespread first',
    async () => {
      const { stdout } = await runCatalogue(
        url,
        'listings',
        'unmatched',
        '--json',
      );
      const doubts = stdout.trim().split('\n').map(JSON.parse);
      assert.deepEqual(
        doubts.map(({ shops }) => shops),
        [2, 1, 1],
      );
      assert.match(
        doubts[0].candidates[0].description,
        /^Panadol, 500 mg, .* 12 /,
      );
    },
  );

  await t.test(
    "a decision reaches the chain's companies, and no other",
    async () => {
      const [number] = widest.candidates[0].nationalNumbers;
      await runCatalogue(url, 'listings', 'settle', widest.id, number);
      await hasOffers('панадол таблетки', 12, 2);
      assert.ok((await unmatched()).includes(`мента ${NO_SIZE}`));
    },
  );

  await t.test('a decision that names nothing is refused', async () => {
    const { status, stderr } = await runCatalogue(
      url,
      'listings',
      'settle',
      widest.id,
      'perhaps',
    );
    assert.equal(status, 1);
    assert.match(stderr, /^Nothing changed: "perhaps" is not a pack's id/);
  });

  await t.test('a sheet comes back as Bulgarian Excel saves CSV', async () => {
    const path = join(folder, 'doubts.xlsx');
    await runCatalogue(url, 'listings', 'export', path);
    assert.deepEqual((await importDecisions(db, fileAt(path))).counts, {
      settled: 0,
      undecided: 3,
    });

    const [[header, ...rows]] = await readSheets(fileAt(path));
    const decisions = {
      [NO_SIZE]: '1',
      [FORMULA]: 'Няма',
      [ANALGIN_20]: 'accept',
    };
    const edited = [
      header,
      ...rows.map(row => row.with(2, decisions[row[1]])),
      [widest.id, 'ДРУГО ИМЕ', 'none'],
      ['99999999999', NO_SIZE, 'none'],
      [widest.id, NO_SIZE, '3'],
      [widest.id, NO_SIZE, 'reject'],
      [widest.id, NO_SIZE, '7'],
    ];
    const report = await importDecisions(
      db,
      fileOf(
        'doubts.csv',
        iconv.encode(stringify(edited, { delimiter: ';' }), 'windows-1251'),
      ),
    );
    assert.equal(report.counts.settled, 3);
    assert.deepEqual(report.rejected, [
      {
        line: 5,
        cause: `listing ${widest.id} is "${NO_SIZE}", not "ДРУГО ИМЕ"`,
      },
      { line: 6, cause: 'no listing has the number "99999999999"' },
      { line: 7, cause: 'the row has no candidate 3' },
      { line: 8, cause: `no price of "${NO_SIZE}" is held` },
      { line: 9, cause: 'the row has no candidate 7' },
    ]);
    await hasOffers('панадол таблетки', 12, 3);
    await hasOffers('аналгин таблетки', 20, 1);
  });

  await t.test('decisions survive new registers and prices', async () => {
    await importDemoRegisters(db);
    await importAll();
    assert.deepEqual(
      [await unmatched(), await listDoubts(db, 'held')],
      [[], []],
    );
    await hasOffers('панадол таблетки', 12, 3);
  });

  await t.test('auto withdraws a decision', async () => {
    await settleListings(db, settle => settle(widest.id, 'auto'));
    assert.deepEqual(await unmatched(), [`липа ${NO_SIZE}`]);
    await hasOffers('панадол таблетки', 12, 1);
  });
});
