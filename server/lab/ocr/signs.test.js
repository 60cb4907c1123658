import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readChevron } from './shapes.js';
import { withBounds } from './signs.js';
import { spell } from './tokens.js';

test('a letter that may be a comparator is one only before a figure', () => {
  const bound = { text: '≤', confidence: 0.9 };
  const read = line =>
    spell(
      withBounds(
        [...line].map(text => ({
          text,
          confidence: 0.6,
          bound: text === 's' ? bound : null,
        })),
      ),
    );
  assert.deepEqual(['s5.2', ': s 34', 'sec', '31 s 25'].map(read), [
    '≤5.2',
    ': ≤ 34',
    'sec',
    '31 s 25',
  ]);
});

test('a comparator is known by its shape, and a V is none', () => {
  const less = Array.from({ length: 14 }, (_, x) => [
    [x, 7 - Math.round(x / 2)],
    [x, 7 + Math.round(x / 2)],
  ]).flat();
  assert.equal(readChevron(less), '<');
  assert.equal(readChevron(less.map(([x, y]) => [13 - x, y])), '>');
  assert.equal(readChevron(less.map(([x, y]) => [y, 13 - x])), undefined);
});
