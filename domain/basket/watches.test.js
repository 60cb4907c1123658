import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterCheck, bringsNews, newsOf, sightingOf } from './watches.js';

const at = (priceMinor, isConfirmed = true) => ({ priceMinor, isConfirmed });
const GONE = at(null, false);

/** What each check announces, for a watch that began with the first sighting. */
const announced = (first, ...checks) => {
  let watch = { seen: first, latest: first };
  return checks.map(sighting => {
    const before = watch;
    watch = afterCheck(before, sighting);
    return bringsNews(before, watch) ? newsOf(watch) : null;
  });
};

test('a fall is announced once, and a further fall again', () =>
  assert.deepEqual(announced(at(200), at(200), at(190), at(190), at(180)), [
    null,
    'cheaper',
    null,
    'cheaper',
  ]));

test('a fall back after a rise is no news', () =>
  assert.deepEqual(announced(at(200), at(250), at(200)), [null, null]));

test('a return is called stock only when a pharmacy confirms it', () =>
  assert.deepEqual(
    announced(at(200), GONE, at(250, false), at(250), GONE, at(260)),
    [null, 'offered', 'back', null, 'back'],
  ));

test('a watch in a town sees only what can be had there', () => {
  const offer = (ekatte, priceMinor, stock) => ({
    pharmacy: { ekatte },
    priceMinor,
    stock,
  });
  const offers = [
    offer('1', 90, 'out'),
    offer('1', 150, 'unknown'),
    offer('2', 100, 'low'),
  ];
  assert.deepEqual(sightingOf(offers, { ekatte: '1' }), at(150, false));
  assert.deepEqual(sightingOf(offers, null), at(100));
  assert.deepEqual(sightingOf(offers, { ekatte: '3' }), GONE);
});
