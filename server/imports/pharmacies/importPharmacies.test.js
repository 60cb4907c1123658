import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  inventPharmacies,
  pharmaciesFile,
} from '../../../dev/demo/pharmacies.js';
import { workbookFile } from '../../../dev/demo/tables.js';
import {
  createTownsDatabase,
  listFile,
  shopsAlongStreet,
} from '../../../test/support/pharmacyFiles.js';
import { loadPharmacies } from '../../pharmacies/loadPharmacies.js';
import { describeReport } from '../report.js';
import { fileOf } from '../tables/files.js';
import { importPharmacies } from './importPharmacies.js';

const BULGARIAN_LIST = [
  ['Аптеки Липа'],
  [
    'Име',
    'ЕИК',
    'Населено място',
    'Адрес',
    'Координати',
    'Телефон',
    'Работно време',
    'Договор с НЗОК',
    'Зелени рецепти',
  ],
  [
    'Липа 1',
    'BG999900001',
    'гр. Варна',
    'ул. Рила 1',
    '43,21 27,91',
    '02/012 34 56',
    'сб 9-14',
    'Да',
    'не',
  ],
];

test('a list in Bulgarian reads the same as CSV and as XLSX', async t => {
  const { db } = await createTownsDatabase(t);
  await importPharmacies(
    db,
    fileOf('a.csv', BULGARIAN_LIST.map(row => row.join(';')).join('\r\n')),
  );
  const [first] = await loadPharmacies(db);
  assert.deepEqual(first, {
    id: first.id,
    updatedAt: first.updatedAt,
    name: 'Липа 1',
    chain: null,
    lat: 43.21,
    lng: 27.91,
    approximate: false,
    address: 'ул. Рила 1',
    city: 'Варна',
    ekatte: '10135',
    phone: '+35920123456',
    hours: [{ day: 6, open: '09:00', close: '14:00' }],
    is24h: false,
    nhifContract: true,
    greenRx: false,
  });

  await importPharmacies(db, await workbookFile('b.xlsx', BULGARIAN_LIST));
  assert.deepEqual(await loadPharmacies(db), [first]);
});

test('a bad row is rejected, and a bad detail stays unknown', async t => {
  const { db } = await createTownsDatabase(t);
  const changes = [
    { hours: 'по график', phone: '12', nhif: 'може би' },
    { city: 'Plovdiv' },
    { lat: 'север' },
    { name: '' },
    { city: '' },
    { city: 'Veliko Tarnovo', lat: '', lng: '' },
    { city: 'Атлантида', lat: '', lng: '' },
  ];
  const report = await importPharmacies(
    db,
    listFile(
      shopsAlongStreet(7).map((row, at) => ({ ...row, ...changes[at] })),
    ),
  );

  assert.deepEqual(
    report.rejected.map(({ line }) => line),
    [3, 4, 5, 8],
  );
  assert.deepEqual(
    report.warnings.map(({ line }) => line),
    [2, 2, 2, 7],
  );
  assert.match(
    describeReport(report),
    /list.csv:3: the position is 132 km from Пловдив/,
  );
  assert.match(describeReport(report), /list.csv:2: .*the hours "по график"/);
  assert.deepEqual(
    (await loadPharmacies(db)).map(each => [
      each.city,
      each.approximate,
      each.hours,
      each.phone,
      each.nhifContract,
    ]),
    [
      ['Велико Търново', true, [], null, null],
      ['София', false, [], null, null],
      ['София', false, [], null, null],
    ],
  );
  await assert.rejects(importPharmacies(db, listFile([{ name: '' }])), {
    code: 'no_rows',
  });
});

test("a chain's list speaks only for its own companies", async t => {
  const { db } = await createTownsDatabase(t);
  await importPharmacies(db, listFile([{ hours: '24/7' }]));
  const [linden] = await loadPharmacies(db);

  const report = await importPharmacies(
    db,
    listFile([{ hours: 'пн 9-10' }, { eik: '', hours: 'пн 9-10' }]),
    { source: 'mint', eiks: ['999900002'] },
  );
  assert.match(report.rejected[0].cause, /999900001 is not one of/);
  assert.deepEqual(
    (await loadPharmacies(db)).find(({ id }) => id === linden.id),
    linden,
  );
});

test('the demo goes in whole, and a dry run says so without storing it', async t => {
  const { db } = await createTownsDatabase(t);
  const invented = inventPharmacies();
  const dryReport = await importPharmacies(db, pharmaciesFile(invented), {
    isDryRun: true,
  });
  assert.deepEqual(await loadPharmacies(db), []);

  assert.deepEqual(
    await importPharmacies(db, pharmaciesFile(invented)),
    dryReport,
  );
  assert.deepEqual([dryReport.rejected, dryReport.warnings], [[], []]);
  assert.equal((await loadPharmacies(db)).length, invented.length);
});
