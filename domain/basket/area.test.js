import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isInArea, nearestTownWith } from './area.js';

const offerIn = (city, lat, facts) => ({
  pharmacy: { city, ekatte: null, lat, lng: 25, approximate: true },
  metres: null,
  priceMinor: 300,
  stock: 'unknown',
  ...facts,
});

test('a town is told by its code, and by its name only where there is no code', () => {
  const isInByala = pharmacy =>
    isInArea({ pharmacy }, { ekatte: '07603', name: 'Бяла' });
  assert.equal(isInByala({ ekatte: '07598', city: 'Бяла' }), false);
  assert.equal(isInByala({ ekatte: null, city: 'Бяла' }), true);
  assert.equal(isInByala(null), false);
});

test('the nearest town that has a pack counts unplaced shops, and gives its best price', () => {
  const soldOut = offerIn('Трявна', 42.1, { stock: 'out' });
  const position = { lat: 42, lng: 25 };
  const { town, priceMinor } = nearestTownWith(
    [
      soldOut,
      offerIn('Русе', 43.8, { priceMinor: 100 }),
      offerIn('Габрово', 42.3),
      offerIn('Габрово', 42.31, { priceMinor: 250 }),
    ],
    position,
  );
  assert.deepEqual([town.name, priceMinor], ['Габрово', 250]);
  assert.equal(nearestTownWith([soldOut], position), null);
});
