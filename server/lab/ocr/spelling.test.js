import assert from 'node:assert/strict';
import { test } from 'node:test';
import { respell } from './spelling.js';

/** A `?` follows a word in doubt. */
const respelt = phrase =>
  respell(
    phrase.split(' ').map((word, i) => ({
      text: word.replace('?', ''),
      isDoubted: word.endsWith('?'),
      x0: 100 * i,
      x1: 100 * i + 80,
    })),
  )
    .map(({ text, isDoubted }) => text + (isDoubted ? '?' : ''))
    .join(' ');

test('a garbled word before a limit is spelt again', () => {
  assert.equal(respelt('норма μ0 20'), 'норма до 20');
  assert.equal(respelt('жени: на/ 1.2'), 'жени: над 1.2');
});

test('an arrow read as a letter or a 1 leaves its result in doubt', () => {
  assert.equal(respelt('t 11,2'), '* 11,2?');
  assert.equal(respelt('49,9 1?'), '49,9? *?');
  assert.equal(respelt('f 11,2 fL'), '* 11,2? fL?');
  assert.equal(respelt('88 f'), '88 f');
  assert.equal(respelt('12 1'), '12 1');
});
