import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { subscribeSchema } from './newsletter.js';

const read = email => subscribeSchema.safeParse({ email }).data?.email;

test('capitals, and spaces around an address or its parts, are forgiven', () => {
  const word = fc.stringMatching(/^[a-zA-Z]{2,8}$/);
  const gap = fc.constantFrom('', ' ', '\u00a0', ' \n');
  holds(
    fc.property(word, word, word, gap, (name, host, zone, space) => {
      const parts = ['', name, '@', host, '.', zone, ''];
      assert.equal(read(parts.join(space)), parts.join('').toLowerCase());
    }),
  );
});

test('what is not one plain address is refused', () => {
  for (const text of [
    '',
    'maria',
    'maria@abv',
    'maria petrova@abv.bg',
    'maria@abv.bg, ivan@abv.bg',
    'Maria <maria@abv.bg>',
    'maria@abv.bg\r\nBcc: ivan@abv.bg',
    'maria\0@abv.bg',
    `${'m'.repeat(250)}@abv.bg`,
  ]) {
    assert.equal(read(text), undefined, text);
  }
});
