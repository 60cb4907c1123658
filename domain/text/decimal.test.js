import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal } from './decimal.js';

test('either decimal mark is read, and nothing is guessed', () => {
  assert.deepEqual(
    ['7,5', ' 7.5 ', ',5', '-2'].map(parseDecimal),
    [7.5, 7.5, 0.5, -2],
  );
  assert.deepEqual(
    ['', '5,4x', '1e3', '1,2,3', '0x10'].map(parseDecimal),
    Array(5).fill(null),
  );
});
