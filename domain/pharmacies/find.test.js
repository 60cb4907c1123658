import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pharmacyRecord } from '../../test/support/pharmacyRecord.js';
import { holds } from '../../test/support/property.js';
import { createPharmacyFinder, createTownFinder } from './find.js';

const findPharmacies = createPharmacyFinder(
  [
    { id: 'linden' },
    {
      id: 'mint',
      name: 'Мента',
      chain: 'SOpharmacy',
      address: 'бул. „Витоша“ №4',
    },
    {
      id: 'pine',
      name: 'Бор',
      address: 'ул. Цар Освободител 6',
      city: 'Шумен',
    },
    { id: 'ash', name: 'Ясен', address: '', city: 'Велико Търново' },
  ].map(pharmacyRecord),
);

test('a pharmacy is found by name, chain, street or town, however it is typed', () => {
  const expected = {
    ЛИПА: 'linden',
    lipa: 'linden',
    'аптека мента': 'mint',
    софармаси: 'mint',
    sopharm: 'mint',
    'vitosha sofia': 'linden mint',
    'улица Витоша 4': 'mint linden',
    'tsar osvoboditel': 'pine',
    '6umen': 'pine',
    6: 'pine',
    'veliko tarnovo': 'ash',
    turnovo: 'ash',
    qsen: 'ash',
    'липа шумен': '',
    ' .* ': '',
  };
  for (const [text, ids] of Object.entries(expected)) {
    assert.equal(
      findPharmacies(text)
        .map(({ id }) => id)
        .join(' '),
      ids,
      text,
    );
  }
});

test('one more word never finds more', () => {
  holds(
    fc.property(fc.string({ unit: 'grapheme' }), text =>
      findPharmacies(`витоша ${text}`).every(({ address }) =>
        address.includes('Витоша'),
      ),
    ),
  );
});

test('towns come before villages, and no namesake is left out', () => {
  const findTowns = createTownFinder([
    { name: 'Пловка', isTown: false },
    { name: 'Пловдив', isTown: true },
    { name: 'Долна баня', isTown: true },
    ...Array.from({ length: 6 }, () => ({ name: 'Баня', isTown: false })),
  ]);
  const namesFor = text => findTowns(text).map(({ name }) => name);

  assert.deepEqual(namesFor('plov'), ['Пловдив', 'Пловка']);
  assert.deepEqual(namesFor('гр. Пловдив'), ['Пловдив']);
  assert.deepEqual(namesFor('banya'), Array(6).fill('Баня'));
});
