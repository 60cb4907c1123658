import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTownsDatabase,
  inSofia,
  listFile,
  osmFile,
  osmNode,
  shopsAlongStreet,
} from '../../test/support/pharmacyFiles.js';
import { importPharmacies } from '../imports/pharmacies/importPharmacies.js';
import { loadPharmacies } from './loadPharmacies.js';
import {
  acceptHeldList,
  forgetSource,
  listPharmacySources,
} from './sources.js';

const servedIds = async db => (await loadPharmacies(db)).map(({ id }) => id);

test("a chain's own facts win, and other sources fill its gaps", async t => {
  const { db } = await createTownsDatabase(t);
  await importPharmacies(db, listFile([{ hours: 'сб 9-14' }]), {
    source: 'linden',
    eiks: ['999900001'],
  });
  await importPharmacies(db, listFile([{ hours: 'нд 9-10', nhif: 'да' }]));
  await importPharmacies(
    db,
    osmFile([
      osmNode(
        1,
        { name: 'Lipa', opening_hours: '24/7', phone: '020123456' },
        inSofia(20),
      ),
    ]),
  );

  assert.deepEqual(
    (await loadPharmacies(db)).map(each => [
      each.name,
      each.lat,
      each.is24h,
      each.hours[0].day,
      each.nhifContract,
      each.phone,
    ]),
    [['Аптека Липа', inSofia().lat, false, 6, true, '+35920123456']],
  );
});

test('a pharmacy keeps its id through changes, and notes when it became round-the-clock', async t => {
  const { db } = await createTownsDatabase(t);
  const importRow = async row => {
    await importPharmacies(db, listFile([row]));
    const { rows } = await db.query('SELECT * FROM pharmacies');
    assert.equal(rows.length, 1);
    return rows[0];
  };
  const first = await importRow({ hours: 'сб 9-14' });
  const renamed = { name: 'Липа Център', address: 'Витоша №48', hours: '24/7' };
  const second = await importRow(renamed);

  assert.deepEqual(
    [second.id, second.created_at, second.name],
    [first.id, first.created_at, renamed.name],
  );
  assert.deepEqual(
    [first.became_24h_at, second.became_24h_at],
    [null, second.updated_at],
  );
  assert.deepEqual(await importRow(renamed), second);
});

test('a pharmacy is retired once all its sources omit it, and may come back', async t => {
  const { db } = await createTownsDatabase(t);
  const shops = shopsAlongStreet(3);
  const nodes = shops.map((shop, at) => osmNode(at, { name: 'Липа' }, shop));
  await importPharmacies(db, listFile(shops));
  await importPharmacies(db, osmFile(nodes));
  const ids = await servedIds(db);

  await importPharmacies(db, listFile(shops.slice(1)));
  assert.deepEqual(await servedIds(db), ids);
  const { counts } = await importPharmacies(db, osmFile(nodes.slice(1)));
  assert.deepEqual([counts.retired, (await servedIds(db)).length], [1, 2]);

  await importPharmacies(db, listFile(shops));
  assert.deepEqual(await servedIds(db), ids);
  await forgetSource(db, 'list.csv');
  assert.equal((await servedIds(db)).length, 2);
});

test('a mistyped row, or another file of the same name, retires nothing', async t => {
  const { db } = await createTownsDatabase(t);
  const [first, second, third] = shopsAlongStreet(3);
  await importPharmacies(db, listFile([first, second]));
  await importPharmacies(db, listFile([first, { ...second, lat: '4269' }]));
  const { source } = await importPharmacies(db, listFile([third]));

  assert.equal(source, 'list.csv (2)');
  assert.equal((await servedIds(db)).length, 3);
});

test('a list that would retire many is held until it is accepted or replaced', async t => {
  const { db } = await createTownsDatabase(t);
  const importFirst = count =>
    importPharmacies(db, listFile(shopsAlongStreet(count)));
  await importFirst(20);

  assert.equal((await importFirst(5)).held, true);
  assert.equal((await servedIds(db)).length, 20);
  const [{ rows, heldAt }] = await listPharmacySources(db);
  assert.deepEqual([rows, heldAt instanceof Date], [20, true]);

  await importFirst(19);
  await assert.rejects(acceptHeldList(db, 'list.csv'), { code: 'not_found' });

  await importFirst(5);
  assert.equal((await acceptHeldList(db, 'list.csv')).retired, 14);
  assert.equal((await servedIds(db)).length, 5);
});

test('a corrected entry joins its shop, and one under a new sign leaves it', async t => {
  const { db } = await createTownsDatabase(t);
  const namesWith = async (name, metres) => {
    await importPharmacies(
      db,
      osmFile([osmNode(1, { name }, inSofia(metres))]),
    );
    return (await loadPharmacies(db)).map(each => each.name).sort();
  };
  await importPharmacies(db, listFile([{}]));

  assert.deepEqual(await namesWith('Липа', 200), ['Аптека Липа', 'Липа']);
  assert.deepEqual(await namesWith('Липа', 10), ['Аптека Липа']);
  assert.deepEqual(await namesWith('Мента', 10), ['Аптека Липа', 'Мента']);
});

test('files named for different days are lists of one source', async t => {
  const { db } = await createTownsDatabase(t);
  const counts = [];
  for (const [name, count] of [
    ['list-2027-01-01.csv', 9],
    ['list_8.1.2027.csv', 8],
    ['list 20270115 (1).csv', 7],
  ]) {
    await importPharmacies(db, { ...listFile(shopsAlongStreet(count)), name });
    counts.push((await servedIds(db)).length);
  }
  assert.deepEqual(counts, [9, 8, 7]);
});
