import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapInTurns } from './mapInTurns.js';

const block = milliseconds =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, milliseconds);

test('other work runs between slow items, whose order is kept', async () => {
  let hasOtherWorkRun = false;
  setImmediate(() => (hasOtherWorkRun = true));
  const results = await mapInTurns(['a', 'b'], (item, at) => {
    block(2);
    return [item, at, hasOtherWorkRun];
  });
  assert.deepEqual(results, [
    ['a', 0, false],
    ['b', 1, true],
  ]);
});
