import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPhone } from './readPhone.js';

test('gives one spelling for a number however it is written', () => {
  for (const text of [
    '02/ 012 34 56',
    '(02) 012-34-56',
    '+359 2 012 3456',
    '00359 2 0123456',
    '+359 (0)2 0123456',
    '35920123456',
    '20123456',
    'тел. 02 012 3456, 02 012 3457',
    '12; +359 2 0123456',
  ]) {
    assert.equal(readPhone(text), '+35920123456', text);
  }
});

test('gives nothing that could dial a stranger', () => {
  for (const text of ['няма', '0888 12', '3.59888E+11', '+372 7442224']) {
    assert.equal(readPhone(text), null, text);
  }
});
