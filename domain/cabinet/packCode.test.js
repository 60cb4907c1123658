import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { readPackCode } from './packCode.js';

const GS = '\u001d';
const barcode = '03800000000010';

test('day 00 is its month, whatever leads the code', () => {
  for (const lead of ['', ']d2', GS, `]d2${GS}`]) {
    assert.deepEqual(readPackCode(`${lead}010380000000001017270700`), {
      barcode,
      expiry: '2027-07',
      possibleExpiries: [],
    });
  }
  assert.equal(
    readPackCode(`(01)${barcode}(10)A1(17)270731`).expiry,
    '2027-07',
  );
});

test('an EAN-13 gives the same barcode, and anything else none', () => {
  assert.deepEqual(readPackCode('3800000000010'), {
    barcode,
    expiry: null,
    possibleExpiries: [],
  });
  for (const text of [
    '',
    '3800000000011',
    '010380000000001117270700',
    'https://example.com',
    '0'.repeat(1e6),
  ]) {
    assert.equal(readPackCode(text), null);
  }
});

test('dates in a batch that no separator ends are only offered', () => {
  assert.deepEqual(readPackCode(`01${barcode}10A1728010021B17290300`), {
    barcode,
    expiry: null,
    possibleExpiries: ['2028-01', '2029-03'],
  });
});

test('in any order of fields, the expiry is right or, with no separators, among those offered', () => {
  const text = fc.stringMatching(/^[A-Z0-9]{1,4}(17300100)?[A-Z0-9]{0,6}$/);
  const order = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  holds(
    fc.property(
      text,
      text,
      order,
      fc.constantFrom(GS, ''),
      (batch, serial, places, end) => {
        const fields = ['17270731', `10${batch}${end}`, `21${serial}${end}`];
        const { expiry, possibleExpiries } = readPackCode(
          `01${barcode}${places.map(at => fields[at]).join('')}`,
        );
        return expiry
          ? expiry === '2027-07'
          : !end && possibleExpiries.includes('2027-07');
      },
    ),
  );
});
