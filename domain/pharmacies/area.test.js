import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { metresBetween } from '../distance.js';
import { AREA_REACH_METRES, areaAround } from './area.js';

test('people 25 km apart ask for the same area', () => {
  assert.equal(
    areaAround({ lat: 42.69364, lng: 23.32123 }),
    '23.20,42.45,23.55,42.80',
  );
  assert.equal(
    areaAround({ lat: 42.501, lng: 23.499 }),
    '23.20,42.45,23.55,42.80',
  );
});

test('anywhere in the country, the area holds everything within its reach', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  holds(
    fc.property(between(41.2, 44.3), between(22.3, 28.7), (lat, lng) => {
      const here = { lat, lng };
      const [west, south, east, north] = areaAround(here)
        .split(',')
        .map(Number);
      assert.ok(west < lng && lng < east && south < lat && lat < north);
      for (const edge of [
        { lng: west },
        { lng: east },
        { lat: south },
        { lat: north },
      ]) {
        assert.ok(
          metresBetween(here, { ...here, ...edge }) >= AREA_REACH_METRES,
        );
      }
    }),
  );
});
