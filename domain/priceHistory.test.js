import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceLine } from './priceHistory.js';

test('a line breaks over missing days, and not over a change of the clocks', () => {
  const history = [
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
    '2026-10-28',
    '2026-12-01',
  ].map((date, at) => ({ date, lowestMinor: 100 + at }));
  assert.deepEqual(
    priceLine(history, 'lowestMinor').map(({ value }) => value),
    [100, 101, 102, null, 103, null, 104],
  );
});
