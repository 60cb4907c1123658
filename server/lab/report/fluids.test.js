import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const afterUrine = rows =>
  rowsIn(`
    Урина
    Белтък        0.1    g/l      0-0.15

    Биохимия
${rows}`).slice(1);

test('a subheading stays in urine when no row shows blood', () => {
  const rows = afterUrine(`
    Калций        2.6    mmol/l
    hCG           отр.
    Натрий        130    mmol/l   54-190`);
  assert.deepEqual(rows, [
    '[Калций] 2.6 mmol/L',
    '[hCG] отр.',
    '[Натрий] 130 mmol/L 54..190',
  ]);
});

test('blood resumes at the first row whose range is one for blood', () => {
  const rows = afterUrine(`
    Калций        2.6    mmol/l   2.5-7.5
    Натрий        130    mmol/l   136-151
    Калий         4.1    mmol/l`);
  assert.deepEqual(rows, [
    '[Калций] 2.6 mmol/L 2.5..7.5',
    'sodium 130 mmol/L 136..151 low',
    'potassium 4.1 mmol/L',
  ]);
});

test('a urine row without a heading is never a sure blood marker', () => {
  const rows = rowsIn(`
    Калций        2.6    mmol/l   2.5-7.5
    АСАТ          22     U/l      0-35
    Левкоцити     5      /поле    0-5`);
  assert.deepEqual(rows, [
    'calcium 2.6 mmol/L 2.5..7.5 normal ?',
    'ast 22 U/L 0..35 normal',
    '[Левкоцити] 5 /поле 0..5',
  ]);
});
