import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../test/support/property.js';
import { metresBetween } from './distance.js';
import {
  bestNearbyOffer,
  bestOffer,
  isStale,
  locateOffers,
  nearestOffer,
  sortByDistance,
  sortByPrice,
} from './offers.js';
import { STOCK_LEVELS } from './records/catalogue.js';

const HERE = { lat: 42.7, lng: 23.3 };

const located = shops =>
  locateOffers(
    shops.map(({ priceMinor = 100, stock = 'in_stock' }, at) => ({
      pharmacyId: at,
      priceMinor,
      stock,
    })),
    new Map(
      shops.map(({ kilometres, approximate = false, city = 'София' }, at) => [
        at,
        { ...HERE, lat: HERE.lat + kilometres / 111, approximate, city },
      ]),
    ),
    HERE,
  );

test('Sofia is 133 km from Plovdiv', () => {
  assert.equal(
    Math.round(
      metresBetween(
        { lat: 42.6977, lng: 23.3219 },
        { lat: 42.1354, lng: 24.7453 },
      ) / 1000,
    ),
    133,
  );
});

test('the best price is the lowest that can be had, and heads the list', () => {
  const shop = fc.record({
    priceMinor: fc.nat(9),
    stock: fc.constantFrom(...STOCK_LEVELS),
    kilometres: fc.nat(20),
    approximate: fc.boolean(),
  });
  holds(
    fc.property(fc.array(shop), shops => {
      const offers = located(shops);
      const prices = shops
        .filter(({ stock }) => stock !== 'out')
        .map(({ priceMinor }) => priceMinor);
      assert.equal(
        bestOffer(offers)?.priceMinor ?? Infinity,
        Math.min(...prices),
      );
      assert.equal(
        bestOffer(offers),
        prices.length > 0 ? sortByPrice(offers)[0] : null,
      );
    }),
  );
});

test('a tie goes to the nearer shop, and an unplaced shop loses it', () => {
  assert.equal(
    bestOffer(
      located([
        { kilometres: 0, approximate: true },
        { kilometres: 3 },
        { kilometres: 2 },
      ]),
    ).pharmacyId,
    2,
  );
});

test('the best nearby is placed and within 5 km', () => {
  assert.equal(
    bestNearbyOffer(
      located([
        { kilometres: 6, priceMinor: 1 },
        { kilometres: 0, priceMinor: 2, approximate: true },
        { kilometres: 4 },
      ]),
    ).pharmacyId,
    2,
  );
});

test('unconfirmed stock is the nearest only when none is confirmed', () => {
  const doubtful = [
    { kilometres: 1, stock: 'out' },
    { kilometres: 2, stock: 'unknown' },
  ];
  assert.equal(nearestOffer(located(doubtful)).pharmacyId, 1);
  assert.equal(
    nearestOffer(located([...doubtful, { kilometres: 9, stock: 'low' }]))
      .pharmacyId,
    2,
  );
});

test("an unplaced shop sorts after its town's placed shops", () => {
  const offers = located([
    { kilometres: 30, city: 'Перник' },
    { kilometres: 0, approximate: true },
    { kilometres: 7 },
  ]);
  assert.deepEqual(
    sortByDistance(offers, HERE).map(({ pharmacyId }) => pharmacyId),
    [2, 1, 0],
  );
});

test('an offer is stale after 24 hours', () => {
  const offer = { updatedAt: '2027-01-06T10:00:00Z' };
  assert.deepEqual(
    ['2027-01-07T10:00:00Z', '2027-01-07T10:00:01Z'].map(now =>
      isStale(offer, Date.parse(now)),
    ),
    [false, true],
  );
});
