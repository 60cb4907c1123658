import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('a space may group thousands in a result or a range', () => {
  const rows = rowsIn(`
    Феритин          1 250,5 H    ng/ml    30 - 400
    Холинестераза    7 450        U/l      5 320 - 12 920
    Витамин B12      > 2 000      pg/ml    200-1 100`);
  assert.deepEqual(rows, [
    'ferritin 1250.5 ng/mL 30..400 high',
    'cholinesterase 7450 U/L 5320..12920 normal',
    'vitamin_b12 >2000 pg/mL 200..1100 high',
  ]);
});

test('a result close to its range is no group of thousands', () => {
  for (const cell of ['99 120 - 160', '99 120-160']) {
    assert.deepEqual(rowsIn(`1   Хемоглобин    ${cell}    g/l`), [
      'haemoglobin 99 g/L 120..160 low',
    ]);
  }
  assert.deepEqual(rowsIn('ГГТ    6 - 42 120    U/l'), [
    'ggt 120 U/L 6..42 high',
  ]);
});

test('a separator that may group thousands needs a check', () => {
  for (const [result, range, end] of [
    ['1,250', '3.3-6.1', ' ?'],
    ['1.250', '3,3-6,1', ' ?'],
    ['1,250', '3,3-6,1', ''],
    ['1.250', '3.3-6.1', ''],
  ]) {
    const [row] = rowsIn(`
      Феритин    ${result}    ng/ml     30-400
      Глюкоза    5        mmol/l    ${range}`);
    assert.equal(row, `ferritin 1.25 ng/mL 30..400 low${end}`);
  }
});

test('a limit that opens with a point gives no flag', () => {
  const [row] = rowsIn(`
    CRP    2     mg/l    .5 - 10
    ГГТ    20    U/l     6 - 42`);
  assert.equal(row, 'crp 2 mg/L .5 - 10');
});
