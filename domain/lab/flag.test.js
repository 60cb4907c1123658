import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { flagOf } from './flag.js';

for (const [comparator, value, refLow, refHigh, flag] of [
  [null, 119, 120, 160, 'low'],
  [null, 160, 120, 160, 'normal'],
  [null, 5.3, null, 5.2, 'high'],
  [null, 1.4, 1.45, null, 'low'],
  [null, 4, null, null, 'unknown'],
  [null, null, 0, 5, 'unknown'],
  [null, 4, 6, 3, 'unknown'],
  ['<', 10, 0, 5, 'unknown'],
  ['<', 0.6, null, 5, 'normal'],
  ['<', 3, 1, 5, 'unknown'],
  ['<', 1, 1, 5, 'low'],
  ['<=', 1, 1, 5, 'unknown'],
  ['>', 90, 60, null, 'normal'],
  ['>', 50, 60, null, 'unknown'],
  ['>', 2000, 187, 883, 'high'],
  ['>', 500, 187, 883, 'unknown'],
]) {
  test(`${comparator ?? ''}${value} against ${refLow}–${refHigh} is ${flag}`, () => {
    assert.equal(flagOf({ comparator, value, refLow, refHigh }), flag);
  });
}

test('a bounded result has a flag only if every value that it allows has the same', () => {
  const small = fc.nat(20);
  holds(
    fc.property(small, small, small, small, (refLow, width, limit, value) => {
      fc.pre(value !== limit);
      const range = { refLow, refHigh: refLow + width };
      const comparator = value < limit ? '<' : '>';
      assert.ok(
        ['unknown', flagOf({ ...range, value })].includes(
          flagOf({ ...range, value: limit, comparator }),
        ),
      );
    }),
  );
});
