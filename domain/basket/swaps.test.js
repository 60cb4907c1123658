import assert from 'node:assert/strict';
import { test } from 'node:test';
import { basketOf } from '../../test/support/baskets.js';
import { solveBasket } from './solve.js';
import { bestSwap, shortlistSwaps, suggestSwaps, swapsFor } from './swaps.js';

const packOf = (size, facts) => ({
  id: `pack-${size}`,
  size,
  unit: 'tablet',
  content: null,
  rxRequired: false,
  lowestPriceMinor: 100,
  ...facts,
});
const quantitiesFor = (pack, quantity, others) =>
  swapsFor(
    [{ pack, quantity }],
    0,
    others.map(other => ({ pack: other })),
  ).map(swap => swap.quantity);

test('a swap holds exactly the same amount, and the likeliest to be cheap is first', () =>
  assert.deepEqual(
    quantitiesFor(
      packOf(20),
      3,
      [10, 20, 28, 30, 60, 100].map(size => packOf(size)),
    ),
    [1, 2, 6],
  ));

test('a swap never changes the units, needs a new prescription or is sold nowhere', () => {
  const ampoules = (size, amount) =>
    packOf(size, {
      unit: 'ampoule',
      content: amount && { amount, unit: 'ml' },
    });
  assert.deepEqual(
    quantitiesFor(ampoules(10, 2), 1, [ampoules(5, 2), ampoules(2, 10)]),
    [2],
  );
  assert.deepEqual(
    quantitiesFor(ampoules(10, null), 1, [ampoules(5, null)]),
    [],
  );
  assert.deepEqual(
    quantitiesFor(packOf(20), 1, [
      packOf(10, { unit: 'capsule' }),
      packOf(10, { rxRequired: true }),
      packOf(10, { lowestPriceMinor: null }),
    ]),
    [],
  );
});

// The third price is the swap's, for the first item.
const swapAmong = shops => {
  const [[first, second, swap], surroundings] = basketOf([1, 1, 1], shops);
  const best = bestSwap(solveBasket([first, second], surroundings), 0, [swap]);
  return best && [best.pharmacy.id, best.savingMinor];
};

test("the saving is what the cheapest pharmacy's total falls by", () => {
  const cheapest = { prices: [500, 500, 450] };
  assert.deepEqual(swapAmong([cheapest, { prices: [500, null, 1] }]), [
    'shop-0',
    50,
  ]);
  assert.deepEqual(swapAmong([cheapest, { prices: [null, 600, 300] }]), [
    'shop-1',
    100,
  ]);
  assert.equal(
    swapAmong([{ prices: [500, 500, 500] }, { prices: [900, 900, 200] }]),
    null,
  );
  assert.equal(
    swapAmong([{ ...cheapest, stocks: ['low', 'low', 'out'] }]),
    null,
  );
});

test('where no pharmacy has everything, the item is priced alone', () => {
  assert.deepEqual(
    swapAmong([{ prices: [500, null, null] }, { prices: [null, null, 300] }]),
    ['shop-1', 200],
  );
  assert.equal(swapAmong([{ prices: [null, 500, 300] }]), null);
});

test('a size and an alternative are each suggested, and what cannot be cheaper is not loaded', () => {
  const [[priced, ...others], surroundings] = basketOf(
    [2, 1, 1],
    [{ prices: [300, 500, 400] }],
  );
  const items = [{ ...priced, product: { id: 'own' }, pack: packOf(20) }];
  const solution = solveBasket(items, surroundings);
  const shortlist = shortlistSwaps(solution, items, () => [
    { product: { id: 'own' }, pack: packOf(40), offers: others[0].offers },
    { product: { id: 'own' }, pack: packOf(10, { lowestPriceMinor: 150 }) },
    { product: { id: 'other' }, pack: packOf(40), offers: others[1].offers },
  ]);
  assert.equal(shortlist.length, 2);
  assert.deepEqual(
    suggestSwaps(solution, items, shortlist).map(({ swap, savingMinor }) => [
      swap.kind,
      savingMinor,
    ]),
    [
      ['alternative', 200],
      ['size', 100],
    ],
  );
});
