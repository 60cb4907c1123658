import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pharmacyRecord } from '../../test/support/pharmacyRecord.js';
import { nearestOpen, sortPharmacies } from './nearest.js';

const HERE = { lat: 42.69, lng: 23.3201 };
const MONDAY_NIGHT = Date.parse('2027-01-11T03:00+02:00');
const PHARMACIES = [
  { id: 'plovdiv', lat: 42.14, lng: 24.75, ekatte: '56784', is24h: true },
  { id: 'unplaced', ...HERE, approximate: true, is24h: true },
  { id: 'open', lat: 42.72, is24h: true },
  {
    id: 'closed',
    lat: 42.692,
    hours: [{ day: 1, open: '08:00', close: '20:00' }],
  },
  { id: 'unknown', lat: 42.691 },
].map(pharmacyRecord);

test("an unplaced shop sorts after its town's placed ones, and before the next town", () => {
  assert.deepEqual(
    sortPharmacies(PHARMACIES, HERE).map(({ id }) => id),
    ['unknown', 'closed', 'open', 'unplaced', 'plovdiv'],
  );
});

test('the nearest open pharmacy is placed, known to be open, and within reach', () => {
  assert.equal(nearestOpen(PHARMACIES, HERE, MONDAY_NIGHT).id, 'open');
  assert.equal(nearestOpen(PHARMACIES, HERE, MONDAY_NIGHT, 1000), null);
});
