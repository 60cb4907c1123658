import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settlementsFile } from '../../dev/demo/towns.js';
import { createTestDatabase } from '../../test/support/database.js';
import { osmFile, osmNode } from '../../test/support/pharmacyFiles.js';
import { sharedPath, WITHOUT_SHARED } from '../../test/support/sharedData.js';
import { loadGazetteer } from '../pharmacies/gazetteer.js';
import { loadPharmacies } from '../pharmacies/loadPharmacies.js';
import { loadSettlements } from '../pharmacies/loadSettlements.js';
import { importPharmacies } from './pharmacies/importPharmacies.js';
import { importSettlements } from './settlements.js';
import { fileAt, fileOf } from './tables/files.js';

const openEmpty = async t => {
  const { db, drop } = await createTestDatabase();
  t.after(drop);
  return db;
};

test('reads settlements as a spreadsheet saves them, and reports bad rows', async t => {
  const db = await openEmpty(t);
  const lines = [
    'Село;Име;ЕКАТТЕ;Община;Област;geo',
    '0;Бургас;7079;Бургас;Бургас;27.47, 42.5',
    '1;Обърнато;1;;;42.5,27.47',
    '0;Пирот;2;;;22.59,43.15',
    '0;Без код;х;;;27.47,42.5',
  ];
  const { rejected } = await importSettlements(
    db,
    fileOf('towns.csv', lines.join('\n')),
  );

  assert.deepEqual(await loadSettlements(db), [
    {
      ekatte: '07079',
      name: 'Бургас',
      isTown: true,
      municipality: 'Бургас',
      province: 'Бургас',
      lat: 42.5,
      lng: 27.47,
    },
  ]);
  assert.deepEqual(
    rejected.map(({ cause }) => /swapped|outside|EKATTE/.exec(cause)[0]),
    ['swapped', 'outside', 'EKATTE'],
  );
});

test('pharmacies that came before the settlements get theirs afterwards', async t => {
  const db = await openEmpty(t);
  await importPharmacies(db, osmFile([osmNode(1, { name: 'Липа' })]));
  await importSettlements(db, settlementsFile());
  const [{ city, ekatte }] = await loadPharmacies(db);
  assert.deepEqual([city, ekatte], ['София', '68134']);
});

test(
  'the real settlements all go in, and are found by name and position',
  { skip: WITHOUT_SHARED },
  async t => {
    const db = await openEmpty(t);
    const report = await importSettlements(
      db,
      fileAt(sharedPath('data/places/settlements_loc.csv')),
    );
    assert.deepEqual([report.counts.settlements, report.rejected], [5267, []]);

    const { named, likeliest } = await loadGazetteer(db);
    assert.deepEqual(
      named('гр. Бяла', { province: 'обл. Русе' }).map(({ ekatte }) => ekatte),
      ['07603'],
    );
    assert.equal(
      likeliest({ lat: 42.88, lng: 27.88 }, named('Byala', {})).ekatte,
      '07598',
    );
    const mladost = { lat: 42.63, lng: 23.38 };
    assert.equal(likeliest(mladost).name, 'София');
    assert.equal(likeliest({ lat: 42.586, lng: 23.362 }).name, 'Бистрица');
  },
);
