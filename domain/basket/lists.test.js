import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  hasRoomFor,
  listFormSchema,
  MOST_ITEMS,
  withItem,
  withSwap,
} from './lists.js';

const item = (id, quantity = 1) => ({ pack: { id }, quantity });

test('a pack is listed once, and keeps its place', () => {
  assert.deepEqual(withItem([item('a')], item('b')), [item('a'), item('b')]);
  assert.deepEqual(withItem([item('a'), item('b')], item('a', 3)), [
    item('a', 3),
    item('b'),
  ]);
});

test('a swap adds to a pack that is listed, and a second tap changes nothing', () => {
  const swapped = withSwap(
    [item('a'), item('b'), item('c', 2)],
    'a',
    item('c'),
  );
  assert.deepEqual(swapped, [item('c', 3), item('b')]);
  assert.deepEqual(withSwap(swapped, 'a', item('c')), swapped);
});

test('a pack that is listed by a former id is not listed again', () => {
  const merged = { pack: { id: 'new', formerIds: ['old'] }, quantity: 3 };
  const items = [item('a'), item('old')];
  assert.deepEqual(withItem(items, merged), [item('a'), item('old', 3)]);
  assert.deepEqual(withSwap(items, 'a', merged), [item('old', 4)]);
});

test('a full list has room only for its own packs', () => {
  const items = Array.from({ length: MOST_ITEMS }, (_, at) => item(`p${at}`));
  assert.deepEqual(
    [
      { id: 'p0' },
      { id: 'new', formerIds: ['p0'] },
      { id: 'new' },
      undefined,
    ].map(pack => hasRoomFor(items, pack)),
    [true, true, false, false],
  );
});

test('a name is tidied, and must be new', () => {
  const read = name => listFormSchema(['За мама']).safeParse({ name });
  assert.equal(read('  За   татко ').data.name, 'За татко');
  assert.deepEqual(
    [' ', 'за МАМА', 'я'.repeat(41)].map(
      name => read(name).error.issues[0].message,
    ),
    ['lists.errors.empty', 'lists.errors.taken', 'lists.errors.long'],
  );
});
