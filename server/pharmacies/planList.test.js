import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inSofia } from '../../test/support/pharmacyFiles.js';
import { planList } from './planList.js';

const entry = (key, name, address, metres, more) => ({
  key,
  facts: {
    name,
    address,
    chain: null,
    eik: null,
    phone: null,
    ekatte: '68134',
    position: metres === null ? null : inSofia(metres),
    ...more,
  },
});

/** The pharmacy of each key, after importing each list as a source of its own. */
const idsAfter = lists =>
  Object.fromEntries(
    lists
      .reduce(
        (stored, entries, at) => [
          ...stored,
          ...planList({ source: `list ${at}`, entries, rejected: [] }, stored)
            .entries,
        ],
        [],
      )
      .map(({ key, pharmacyId }) => [key, pharmacyId]),
  );

const expectCount = (count, ...lists) => {
  for (const order of [lists, lists.toReversed()]) {
    assert.equal(
      new Set(Object.values(idsAfter(order))).size,
      count,
      JSON.stringify(order),
    );
  }
};

const LINDEN = entry('own', 'Аптека Липа Център 1', 'бул. Витоша 48', 0, {
  chain: 'Аптеки Липа',
  eik: '999900001',
});

test('one shop from two sources is one pharmacy', () => {
  for (const other of [
    ['Липа', null, 40],
    ['Lipa Pharmacy', 'Vitosha 48', 300],
    ['ЛИПА', 'ул. Неофит Рилски 20', 10],
    ['Липа', 'бул.Витоша №48', null],
    ['Аптека', 'Витоша 48', 30],
    [null, null, 5],
    ['Бор ЕООД', 'Витоша 48', 20, { eik: '999900001' }],
  ]) {
    expectCount(1, [LINDEN], [entry('other', ...other)]);
  }
});

test('two shops next door stay two', () => {
  for (const other of [
    ['Мента', 'бул. Витоша 48', 0],
    ['Мента', null, 3],
    ['Липа', 'бул. Витоша 50', 10],
    ['Липа 2', null, 10],
    ['Център', null, 10],
    ['Липа', null, 10, { eik: '999900002' }],
    ['Липа', null, 150],
    ['Аптека', null, 30],
    ['Липа', 'бул. Витоша 48', null, { ekatte: '56784' }],
  ]) {
    expectCount(2, [LINDEN], [entry('other', ...other)]);
  }
});

test('an unnamed point between two shops does not make them one', () =>
  expectCount(
    2,
    [LINDEN],
    [entry('node/1', null, null, 2)],
    [entry('mint', 'Мента', null, 4)],
  ));

test("one source's points are two shops, but a point in its building is one", () => {
  const point = entry('node/1', 'Липа', null, 0);
  expectCount(2, [point, entry('node/2', 'Липа', null, 20)]);
  expectCount(1, [point, entry('way/2', 'Липа', null, 5)]);
});

test("a chain's neighbouring shops each join their nearest point", () => {
  const ids = idsAfter([
    [entry('node/1', 'Липа', null, 0), entry('node/2', 'Липа', null, 30)],
    [
      entry('north', 'Липа', 'ул. Рила 43', 14),
      entry('south', 'Липа', 'ул. Рила 41', 2),
    ],
  ]);
  assert.deepEqual([ids.south, ids.north], [ids['node/1'], ids['node/2']]);
});
