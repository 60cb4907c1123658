import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('titles wrapped over two lines tell an earlier result from the present one', () => {
  const rows = rowsIn(`
    Test         Previous (20    Current    Units     Reference
                 Nov 2025)       result
    Glucose      7.0             5.1        mmol/L    3.3-6.1
    Urea         4.0             4.2        mmol/L    3.2-7.4`);
  assert.deepEqual(rows, [
    'glucose 5.1 mmol/L 3.3..6.1 normal',
    'urea 4.2 mmol/L 3.2..7.4 normal',
  ]);
});

test('a column of ranges for each sex follows the printed sex', () => {
  const report = patient => `
    ${patient}

    Показател     Резултат   Ед.    Референтни стойности
                                    мъже        жени
    Хемоглобин    130        g/l    135-180     120-160
    Еритроцити    4.1        T/l    4.4-5.9     3.7-5.3`;
  assert.deepEqual(
    ['Пол: жена', 'Пол: мъж', ''].map(sex => rowsIn(report(sex))[0]),
    [
      'haemoglobin 130 g/L 120..160 normal',
      'haemoglobin 130 g/L 135..180 low',
      'haemoglobin 130 g/L мъже: 135-180; жени: 120-160;',
    ],
  );
});

test('a code is no range, and a price no result', () => {
  const rows = rowsIn(`
    Код       Изследване    Цена    Резултат   Ед.       Норма
    01-007    Глюкоза       2.50    5.1        mmol/l    3.3-6.1
    01-014    Урея          3.20    4.2        mmol/l    3.2-7.4`);
  assert.deepEqual(rows, [
    'glucose 5.1 mmol/L 3.3..6.1 normal',
    'urea 4.2 mmol/L 3.2..7.4 normal',
  ]);
});

test('a section may be named in a column of its own', () => {
  const rows = rowsIn(`
    Биохимия    Глюкоза      5.1     mmol/l    3.3-6.1
                Урея         4.2     mmol/l    3.2-7.4
    Урина       pH           5.5               5.0-7.5
                Билирубин    2       umol/l    0-17`);
  assert.deepEqual(rows.slice(1), [
    'urea 4.2 mmol/L 3.2..7.4 normal',
    '[pH] 5.5 5..7.5',
    '[Билирубин] 2 µmol/L 0..17',
  ]);
});

test("a letterhead's labels title no column", () => {
  const rows = rowsIn(`
    Пол:     женски            Дата на резултата:   22.04.2026
    Хемоглобин     131     g/L       120             160
    Левкоцити      11,0    G/L       3,5             10,5
    Урея           2,1     mmol/L    2,8             8,1`);
  assert.equal(rows[0], 'haemoglobin 131 g/L 120..160 normal');
});
