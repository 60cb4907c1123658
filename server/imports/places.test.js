import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEkatte } from './places.js';

test("a settlement's code survives being formatted as a number", () => {
  const spellings = {
    68134: ['68134-01', '68\u00a0134', '68,134', '68.134', '68 134,00'],
    '07079': ['7079', '7079.0', '7 079'],
    '00014': ['14', '14,000'],
  };
  for (const [code, texts] of Object.entries(spellings)) {
    texts.forEach(text => assert.equal(readEkatte(text), code, text));
  }
  assert.throws(() => readEkatte('68.13'), /not a settlement code/);
});
