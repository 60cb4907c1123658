import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { medianOfSorted } from './median.js';
import { boundsOf } from './outliers.js';

const listing = (chain, price, shopCount = 1) => ({
  chain,
  shopCount,
  lowest: price,
  median: price,
  highest: price,
});

test('among single pharmacies, the bounds are a third of the median and three times it', () =>
  holds(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 1e9 }), {
        minLength: 3,
        maxLength: 300,
        size: 'max',
      }),
      prices => {
        const median = Math.round(
          medianOfSorted([...prices].sort((a, b) => a - b)),
        );
        assert.deepEqual(
          boundsOf(
            prices.map((price, at) => listing(at, price)),
            null,
          ),
          {
            medianMinor: median,
            least: Math.ceil(median / 3),
            most: median * 3,
            hasOutliers: prices.some(
              price => price * 3 < median || price > median * 3,
            ),
          },
        );
      },
    ),
  ));

test('10% over the ceiling is the most, and dearer prices do not move the median', () => {
  assert.equal(boundsOf([listing('a', 700)], 767).most, 843);
  assert.equal(
    boundsOf([listing('a', 184), listing('b', 1472, 9)], 767).medianMinor,
    184,
  );
});

test('a large chain does not outvote two others, but wins a tie', () => {
  const [large, ...small] = [
    listing('a', 20, 300),
    listing('b', 200),
    listing('c', 210),
  ];
  assert.equal(boundsOf([large, ...small], null).medianMinor, 200);
  assert.equal(boundsOf([large, small[0]], null).medianMinor, 20);
});

test('two prices without a ceiling do not judge each other', () => {
  assert.equal(
    boundsOf([listing('a', 200), listing('b', 2000)], null).hasOutliers,
    false,
  );
});
