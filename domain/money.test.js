import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../test/support/property.js';
import { levaToEuroMinor, parseAmountMinor, toEuroMinor } from './money.js';

test('prices are read as shops write them', () => {
  assert.deepEqual(
    [
      '7.46',
      '7,46 €',
      '2.6300',
      '5.9399999999999995',
      '1 234,50',
      '1,234.50',
    ].map(parseAmountMinor),
    [746, 746, 263, 594, 123450, 123450],
  );
  assert.deepEqual(
    ['', '-1', '7,4x', '1.2.3', '5 лв'].map(parseAmountMinor),
    Array(5).fill(null),
  );
});

test('any amount survives either decimal mark', () => {
  holds(
    fc.property(
      fc.nat(1e8),
      fc.constantFrom('.', ','),
      (minor, mark) =>
        parseAmountMinor((minor / 100).toFixed(2).replace('.', mark)) === minor,
    ),
  );
});

test('leva convert to the nearest cent, and only before 2026', () => {
  holds(
    fc.property(
      fc.nat(1e8),
      stotinki =>
        Math.abs(levaToEuroMinor(stotinki) - stotinki / 1.95583) <= 0.5,
    ),
  );
  assert.deepEqual(
    [toEuroMinor(1000, '2025-12-31'), toEuroMinor(1000, '2026-01-01')],
    [511, 1000],
  );
});
