import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  getJson,
  LINDEN,
} from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { eventually } from '../../test/support/eventually.js';
import {
  listFile,
  shopsAlongStreet,
} from '../../test/support/pharmacyFiles.js';
import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';

const operatorOf =
  url =>
  async (...args) => {
    const { status, stdout, stderr } = await runCatalogue(url, ...args);
    assert.equal(status, 0, stderr);
    return stdout;
  };

test("the operator's ties and retirements reach the API, and outlast imports", async t => {
  const { db, url, importRows, startApp } = await createSmallCatalogue(t);
  const run = operatorOf(url);
  const importAll = async () => {
    await importPharmacies(db, listFile([{}]));
    await importRows(LINDEN, [
      { shop: 'Липа Пазара', name: ANALGIN_20, price: '1.50' },
    ]);
  };
  await importAll();
  const app = await startApp();
  const expectServed = (pharmacyIds, offeredAt) =>
    eventually(async () => {
      const { offers } = await findPack(app, 'аналгин', 20);
      const pharmacies = await getJson(app, '/pharmacies');
      assert.deepEqual(
        offers.map(({ pharmacyId }) => pharmacyId),
        offeredAt,
      );
      assert.deepEqual(
        new Set(pharmacies.map(({ id }) => id)),
        new Set(pharmacyIds),
      );
    });

  const shop = JSON.parse(await run('shops', 'list', '--json'));
  const [{ id }] = shop.candidates;
  await run('shops', 'tie', shop.id, id);
  await importAll();
  await expectServed([id], [id]);

  await run('pharmacies', 'retire', id);
  await importAll();
  await expectServed([], []);
  assert.equal(
    await run('pharmacies', 'list', 'витоша'),
    `${id}\tretired\tАптека Липа\tСофия\tбул. Витоша 48\tlist.csv\n`,
  );

  await run('pharmacies', 'restore', id);
  await run('shops', 'untie', shop.id);
  await expectServed([id, shop.pharmacyId], [shop.pharmacyId]);

  const { status, stderr } = await runCatalogue(url, 'shops', 'tie', 'x', id);
  assert.deepEqual([status, stderr], [1, 'There is no shop x.\n']);
});

test('a held list names the command that accepts it', async t => {
  const { db, url } = await createSmallCatalogue(t);
  const run = operatorOf(url);
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(folder, { recursive: true }));
  const path = join(folder, 'list.csv');
  await importPharmacies(db, listFile(shopsAlongStreet(10)));
  await writeFile(path, await listFile(shopsAlongStreet(2)).open());

  assert.match(
    await run('import', 'pharmacies', path),
    /would retire 8 .* pharmacies accept "list.csv"/,
  );
  assert.match(
    await run('pharmacies', 'sources'),
    /10 rows, and a later list is held/,
  );
  assert.match(await run('pharmacies', 'accept', 'list.csv'), /8 retired/);
});
