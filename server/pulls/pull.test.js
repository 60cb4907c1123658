import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { sofiaDate } from '@neven/domain/sofiaTime';
import { registerFiles } from '../../dev/demo/medicines.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
} from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { eventually } from '../../test/support/eventually.js';
import { forgetPrices, priceBytes } from '../../test/support/feed.js';
import { zipOf } from '../../test/support/zip.js';
import { listSources } from '../prices/status.js';
import { pullAll } from './pull.js';
import { readPullSettings } from './settings.js';

const stateZip = async (lindenPrice, mintPrice) =>
  zipOf({
    'Липа (ЛИПА ЕООД)_999900001.csv': await priceBytes([
      { name: ANALGIN_20, price: lindenPrice },
    ]),
    'Мента_999900002.csv': await priceBytes([
      { name: ANALGIN_20, price: mintPrice },
    ]),
    'Хипер_999900003.csv': await priceBytes([
      { name: 'ХЛЯБ', price: 1, category: 1 },
    ]),
    'Дрогерия_999900004.csv': await priceBytes([
      { name: 'ГЕЛ ЗА РЪЦЕ', price: 1 },
    ]),
  });

test('pulls', async t => {
  const { db, url, startApp } = await createSmallCatalogue(t);
  const published = {};
  const server = createServer((request, response) => {
    const content = published[request.url];
    return typeof content === 'function'
      ? content(response)
      : response.writeHead(content ? 200 : 404).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  t.beforeEach(() => forgetPrices(db));
  const site = `http://127.0.0.1:${server.address().port}`;

  const pull = (env, date = '2026-05-13') =>
    pullAll(db, {
      ...readPullSettings(env),
      now: Date.parse(`${date}T10:00Z`),
    });
  const offers = async () =>
    (await db.query('SELECT * FROM pack_offers ORDER BY eik')).rows.map(
      offer => `${offer.price_minor} ${sofiaDate(offer.updated_at)}`,
    );

  await t.test(
    "take only pharmacies from the day's ZIP, and never re-date an unchanged file",
    async () => {
      const env = { PULL_PRICES_URLS: `${site}/{date}.zip` };
      published['/2026-05-12.zip'] = await stateZip(2, 2.1);
      const [{ summary }] = await pull(env);
      assert.match(summary, /2 imported, 0 unchanged, 0 held, 2 skipped/);
      assert.deepEqual(await offers(), ['200 2026-05-12', '210 2026-05-12']);

      published['/2026-05-13.zip'] = await stateZip(2, 2.2);
      await pull(env);
      assert.deepEqual(await offers(), ['200 2026-05-12', '220 2026-05-13']);
      const { rows } = await db.query(
        'SELECT median_minor FROM daily_prices ORDER BY day',
      );
      assert.deepEqual(rows, [{ median_minor: 205 }, { median_minor: 210 }]);
    },
  );

  await t.test('date a fixed address by its last change', async () => {
    const zip = await stateZip(2, 2.1);
    for (const day of ['10', '12']) {
      published['/latest'] = response =>
        response
          .setHeader('last-modified', `${day} May 2026 09:00 GMT`)
          .end(zip);
      await pull({ PULL_PRICES_URLS: `${site}/latest` });
      assert.deepEqual(await offers(), ['200 2026-05-10', '210 2026-05-10']);
    }
  });

  await t.test(
    'do not re-date what the import command or another address brought',
    async () => {
      published['/2026-05-01.zip'] = await stateZip(2, 2.1);
      await runCatalogue(url, 'import', 'prices', `${site}/2026-05-01.zip`);
      published['/first'] = await stateZip(2, 2.2);
      await pull({ PULL_PRICES_URLS: `${site}/first` }, '2026-05-05');
      published['/second'] = published['/first'];
      await pull({ PULL_PRICES_URLS: `${site}/second` }, '2026-05-09');
      assert.deepEqual(await offers(), ['200 2026-05-01', '220 2026-05-05']);

      published['/second'] = await stateZip(2, 2.1);
      await pull({ PULL_PRICES_URLS: `${site}/second` }, '2026-05-10');
      assert.deepEqual(await offers(), ['200 2026-05-01', '210 2026-05-10']);
    },
  );

  await t.test('leave the status with their address', async () => {
    const shown = async () =>
      (await listSources(db))
        .filter(({ kind }) => kind === 'pull')
        .map(({ name, problem }) => [name.split('/')[1], Boolean(problem)]);
    published['/right'] = await stateZip(2, 2.1);
    await pull({ PULL_PRICES_URLS: `${site}/misspelt` });
    assert.deepEqual(await shown(), [['misspelt', true]]);
    await pull({ PULL_PRICES_URLS: `${site}/right` });
    assert.deepEqual(await shown(), [['right', false]]);
    await startApp();
    assert.deepEqual(await shown(), []);
  });

  await t.test(
    'take registers and lists, and note each failure without its secret',
    async () => {
      const [register] = await registerFiles('01.01.2099');
      published['/register_05_2026.xlsx'] = await buffer(await register.open());
      published['/list.csv'] = 'name,address,ekatte\nЛипа,ул. Дунав 2,68134';
      published['/huge.zip'] = response =>
        response.writeHead(200, { 'content-length': 2 ** 40 }).write('PK');
      const outcomes = await pull({
        PULL_MEDICINES_URLS: `${site}/gone?token=secret ${site}/register_{date:MM_YYYY}.xlsx`,
        PULL_PHARMACIES_URLS: `${site}/list.csv`,
        PULL_PRICES_URLS: `${site}/huge.zip`,
      });
      assert.deepEqual(
        outcomes.map(({ hasFailed }) => hasFailed),
        [true, false, false, true],
      );
      const status = JSON.stringify(await listSources(db));
      assert.match(status, /gone answered 404.*larger than 512 MB/);
      assert.doesNotMatch(status, /secret/);
    },
  );

  await t.test(
    'run once for two servers, and again after a failure',
    async () => {
      const zip = await stateZip(2, 2.1);
      let requests = 0;
      published['/shaky.zip'] = response =>
        response.writeHead(++requests === 1 ? 503 : 200).end(zip);
      const env = {
        PULL_PRICES_URLS: `${site}/shaky.zip`,
        PULL_CRON: '0 4 29 2 *',
        PULL_RETRY_SECONDS: '1',
      };
      await Promise.all([startApp({ env }), startApp({ env })]);
      await eventually(async () => {
        const { rows } = await db.query(
          "SELECT state FROM pgboss.job WHERE name = 'pull'",
        );
        assert.deepEqual(rows, [{ state: 'completed' }]);
      });
      assert.deepEqual([requests, (await offers()).length], [2, 2]);
    },
  );

  await t.test("log in with an address's password", async () => {
    const zip = await stateZip(2.04, 2.14);
    published['/closed/2026-05-13.zip'] = response =>
      response.req.headers.authorization === `Basic ${btoa('neven:p@ss')}`
        ? response.end(zip)
        : response.writeHead(401).end();
    const address = `${site.replace('//', '//neven:p%40ss@')}/closed/{date}.zip`;
    await pull({ PULL_PRICES_URLS: address });
    assert.deepEqual(await offers(), ['204 2026-05-13', '214 2026-05-13']);
  });

  await t.test('can be made by the import command', async () => {
    await runCatalogue(
      url,
      'import',
      'prices',
      `${site}/2026-05-13.zip`,
      `${site}/2026-05-12.zip`,
    );
    assert.deepEqual(await offers(), ['200 2026-05-13', '220 2026-05-13']);
    assert.equal((await db.query('SELECT FROM daily_prices')).rowCount, 2);
  });
});

test('a setting that is no list of addresses is named', () => {
  assert.throws(
    () => readPullSettings({ PULL_PRICES_URLS: 'prices.zip' }),
    /PULL_PRICES_URLS/,
  );
});
