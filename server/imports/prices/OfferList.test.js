import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STOCK_LEVELS } from '@neven/domain/records/catalogue';
import fc from 'fast-check';
import { holds } from '../../../test/support/property.js';
import { OfferList } from './OfferList.js';

const keptOf = offers => {
  const list = new OfferList();
  offers.forEach(offer => list.add(...offer));
  list.dropRepeats();
  const kept = [];
  list.forEach((...offer) => kept.push(offer));
  return kept;
};

test('offers come back as they went in, by shop', () => {
  const offer = fc.tuple(
    fc.nat(9999),
    fc.integer({ min: 1, max: 1e9 }),
    fc.constantFrom(...STOCK_LEVELS),
  );
  holds(
    fc.property(fc.uniqueArray(offer, { selector: ([shop]) => shop }), offers =>
      assert.deepEqual(
        keptOf([...offers, ...offers]),
        offers.sort(([a], [b]) => a - b),
      ),
    ),
  );
});

test("of a shop's rows for one product, the dearest that can be had is kept", () => {
  assert.deepEqual(
    keptOf([
      [0, 300, 'out'],
      [0, 250, 'low'],
      [0, 200, 'in_stock'],
    ]),
    [[0, 250, 'low']],
  );
});
