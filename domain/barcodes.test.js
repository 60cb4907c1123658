import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../test/support/property.js';
import { checkDigitOf, normaliseBarcode } from './barcodes.js';

test('every length of one code gives the same 14 digits', () => {
  assert.equal(normaliseBarcode('4006381333931'), '04006381333931');
  assert.equal(normaliseBarcode('04006381333931'), '04006381333931');
  assert.equal(normaliseBarcode(' 4 006381 333931'), '04006381333931');
  assert.equal(normaliseBarcode('036000291452'), '00036000291452');
  assert.equal(normaliseBarcode('96385074'), '00000096385074');
});

test('what is not a barcode gives null', () => {
  for (const text of ['', '123', '4,00638E+12', '0000000000000', 'abcdefgh']) {
    assert.equal(normaliseBarcode(text), null, text);
  }
});

test('one wrong digit is always noticed', () =>
  holds(
    fc.property(
      fc.stringMatching(/^[1-9]\d{11}$/),
      fc.nat(12),
      fc.integer({ min: 1, max: 9 }),
      (body, at, shift) => {
        const digits = [...(body + checkDigitOf(body))];
        assert.equal(normaliseBarcode(digits.join('')), `0${digits.join('')}`);
        digits[at] = (Number(digits[at]) + shift) % 10;
        assert.equal(normaliseBarcode(digits.join('')), null);
      },
    ),
  ));
