import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { basketOf, bruteForce, pairTotal } from '../../test/support/baskets.js';
import { holds } from '../../test/support/property.js';
import { isInArea } from './area.js';
import { MOST_LISTED, quoteAt, solveBasket } from './solve.js';

const solve = (...basket) => solveBasket(...basketOf(...basket));
const idsOf = stops => stops.map(({ pharmacy }) => pharmacy.id);
const within = metres => shop => isInArea(shop, metres && { metres });

// Narrow prices make ties, and the widest reach the dearest medicine there is.
const anyBasket = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.constantFrom(3, 5000, 3e8))
  .chain(([length, dearest]) => {
    const each = value =>
      fc.array(value, { minLength: length, maxLength: length });
    const shop = fc.record({
      prices: each(
        fc.option(fc.integer({ min: 1, max: dearest }), { freq: 9 }),
      ),
      stocks: each(
        fc.constantFrom(...Array(9).fill('in_stock'), 'low', 'unknown', 'out'),
      ),
      metres: fc.integer({ min: 0, max: 9000 }),
      approximate: fc.constantFrom(false, false, false, true),
    });
    return fc.tuple(
      each(fc.integer({ min: 1, max: 99 })),
      fc.array(shop, { maxLength: 60, size: 'max' }),
      fc.constantFrom(null, 5000),
    );
  })
  .map(([quantities, shops, metres]) =>
    basketOf(quantities, shops, { accepts: within(metres) }),
  );

test('the one-stop answers equal a brute-force search', () =>
  holds(
    fc.property(anyBasket, basket => {
      const { cheapest, nearest, incomplete } = solveBasket(...basket);
      const complete = bruteForce(...basket).rows.filter(
        row => pairTotal(row, row) < Infinity,
      );
      assert.deepEqual(
        cheapest.map(({ totalMinor }) => totalMinor),
        complete
          .map(row => pairTotal(row, row))
          .sort((a, b) => a - b)
          .slice(0, MOST_LISTED),
      );

      const placed = complete.filter(({ metres }) => metres !== null);
      const sure = placed.filter(({ isSure }) => isSure);
      assert.equal(
        nearest?.metres ?? Infinity,
        Math.min(...(sure.length > 0 ? sure : placed).map(row => row.metres)),
      );
      assert.ok(incomplete.every(({ lacking }) => lacking.length > 0));
    }),
    500,
  ));

test('the two-stop answer equals a brute-force search, ties included', () => {
  const walkOf = stops =>
    stops.reduce((sum, { metres }) => sum + (metres ?? 1e6), 0);
  let splitCount = 0;
  holds(
    fc.property(anyBasket, basket => {
      const { split } = solveBasket(...basket);
      const { rows, oneStop, twoStops } = bruteForce(...basket);
      assert.equal(split !== null, twoStops < oneStop);
      if (!split) {
        return;
      }
      splitCount++;
      assert.equal(split.totalMinor, twoStops);
      assert.equal(split.savingMinor ?? Infinity, oneStop - twoStops);

      const bought = split.stops.flatMap(({ lines }) => lines);
      assert.equal(new Set(bought.map(({ item }) => item)).size, bought.length);
      assert.equal(bought.length, basket[0].length);

      const equallyCheap = rows
        .flatMap(a => rows.map(b => [a, b]))
        .filter(pair => pairTotal(...pair) === twoStops);
      assert.equal(walkOf(split.stops), Math.min(...equallyCheap.map(walkOf)));
    }),
    500,
  );
  assert.ok(splitCount > 200);
});

test('a pharmacy that lacks an item is listed apart, with what it lacks', () => {
  const [items, surroundings] = basketOf(
    [1, 2],
    [
      { prices: [100, null] },
      { prices: [500, 500] },
      { prices: [50, 50], stocks: ['out', 'low'] },
      { prices: [null, null] },
    ],
  );
  const { cheapest, incomplete, split } = solveBasket(items, surroundings);
  assert.deepEqual(idsOf(cheapest), ['shop-1']);
  assert.deepEqual(
    incomplete.map(({ lacking }) => lacking),
    [[items[1]], [items[0]]],
  );
  assert.equal(split.savingMinor, 1300);

  const quote = quoteAt(surroundings.pharmaciesById.get('shop-2'), items);
  assert.deepEqual([quote.totalMinor, quote.lacking], [100, [items[0]]]);
});

test('an unplaced shop can be cheapest, but loses ties and is never nearest or within a distance', () => {
  const shops = [
    { prices: [100], approximate: true, metres: 0 },
    { prices: [200], approximate: true, metres: 0 },
    { prices: [200], metres: 4000 },
  ];
  const { cheapest, nearest } = solve([1], shops);
  assert.deepEqual(idsOf(cheapest), ['shop-0', 'shop-2', 'shop-1']);
  assert.equal(nearest.pharmacy.id, 'shop-2');
  assert.deepEqual(
    idsOf(solve([1], shops, { accepts: within(5000) }).cheapest),
    ['shop-2'],
  );
});

test('without a position nothing is nearest, and an empty list has no answers', () => {
  const shops = [{ prices: [100] }, { prices: [90] }];
  assert.equal(solve([1], shops, { position: null }).nearest, null);
  const { cheapest, split, incomplete } = solve([], shops);
  assert.deepEqual([cheapest, split, incomplete], [[], null, []]);
});
