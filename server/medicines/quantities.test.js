import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { figuresIn, strengthKey } from './quantities.js';

test('a unit and a divisor belong to every figure before them', () => {
  const per = { amount: 5, unit: 'ml' };
  assert.deepEqual(figuresIn('400/57мг/5 мл'), [
    { value: 400, unit: 'mg', per },
    { value: 57, unit: 'mg', per },
  ]);
});

test('an amount is not a concentration, nor are units milligrams', () => {
  assert.equal(
    new Set(['500 mg', '500 mg/ml', '500 IU'].map(strengthKey)).size,
    3,
  );
  assert.equal(strengthKey('25 000 Ph. Eur. U'), strengthKey('25000 IU'));
});

test('every spelling of a strength has one key, and no other strength has it', () =>
  holds(
    fc.property(fc.integer({ min: 1, max: 999 }), mg => {
      const keysOf = (...texts) => new Set(texts.map(strengthKey)).size;
      assert.equal(
        keysOf(
          `${mg} mg`,
          `${mg}МГ`,
          `${mg / 1000} g`.replace('.', ','),
          `${mg * 1000} mcg`,
        ),
        1,
      );
      assert.equal(
        keysOf(
          `${mg} mg/ml`,
          `${mg * 5} mg/5 ml`,
          `${mg / 10}%`,
          `${mg / 10}% (${mg} mg/g)`,
        ),
        1,
      );
      assert.equal(keysOf(`${mg} mg`, `${mg + 1} mg`), 2);
    }),
  ));
