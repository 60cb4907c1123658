import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('a heading under two tables holds for neither of them', () => {
  const rows = rowsIn(`
    Хемоглобин   133   g/L   120-160      Глюкоза   4,6   mmol/L   3,9-6,1
    Левкоцити    6,1   G/L   3,5-10,5     Урея      3,3   mmol/L   2,8-8,1
    Урина
    Глюкоза      отр.`);
  assert.deepEqual(rows, [
    'haemoglobin 133 g/L 120..160 normal',
    'wbc 6.1 10^9/L 3.5..10.5 normal',
    'glucose 4.6 mmol/L 3.9..6.1 normal',
    'urea 3.3 mmol/L 2.8..8.1 normal',
    '[Глюкоза] отр.',
  ]);
});

test('tiles of unequal heights are read lane by lane', () => {
  const rows = rowsIn(`
    Желязо                        Желязосвързващ
    25.5 µmol/L     В норма       капацитет
    Норма: 11.6 - 31.3            42.9 µmol/L     Нисък
                                  Норма: 45 - 72

    Феритин                       Трансферин
    434 ng/mL       Висок         2.27 g/L        В норма
    Норма: 30 - 400               Норма: 2.0 - 3.6`);
  assert.deepEqual(rows, [
    'iron 25.5 µmol/L 11.6..31.3 normal',
    'ferritin 434 ng/mL 30..400 high',
    'tibc 42.9 µmol/L 45..72 low',
    'transferrin 2.27 g/L 2..3.6 normal',
  ]);
});

test('a table on its side gives each name the result under it', () => {
  const rows = rowsIn(`
    Натрий    Калий     INR     Фибриноген    СУЕ
    135       3,7       1,03    2,34          23
    mmol/L    mmol/L            g/L           mm/h
    136-145   3,5-5,1           2-4           <20`);
  assert.deepEqual(rows, [
    'sodium 135 mmol/L 136..145 low',
    'potassium 3.7 mmol/L 3.5..5.1 normal',
    'inr 1.03',
    'fibrinogen 2.34 g/L 2..4 normal',
    'esr 23 mm/h ..20 high',
  ]);
});

test('on its side, the latest dated line counts, and undated rivals need a check', () => {
  const table = (first, second) => `
                  Натрий    Калий     Урея    Глюкоза
    ${first}    139       4,1       5,0     6,2
    ${second}    135       3,7       4,4     5,1`;
  assert.deepEqual(rowsIn(table('03.02.2026', '09.02.2026')), [
    'sodium 135',
    'potassium 3.7',
    'urea 4.4',
    'glucose 5.1',
  ]);
  const undated = rowsIn(table('при прием ', 'след това '));
  assert.deepEqual(
    undated.map(row => row.endsWith('?')),
    [true, true, true, true],
  );
});

test('a chart beside a table adds nothing to its rows', () => {
  const rows = rowsIn(`
    WBC    8.4    10^9/L   3.5-10.5      WBC
    RBC    4.44   10^12/L  3.7-5.3
    HGB    131    g/L      120-160
    HCT    40.9   %        36-48
    MCV    92.1   fL       82-96
    MCH    29.6   pg       27-33        0     100    200`);
  assert.equal(rows[0], 'wbc 8.4 10^9/L 3.5..10.5 normal');
  assert.equal(rows[5], 'mch 29.6 pg 27..33 normal');
});

test('a glucose curve gives a row for each time', () => {
  const rows = rowsIn(`
    Време               0 мин.     60 мин.    120 мин.
    Глюкоза, mmol/L     5.2        9.1        8.5
    Норма               3.9-6.1    до 10      до 7.8`);
  assert.deepEqual(rows, [
    'glucose 5.2 mmol/L 3.9..6.1 normal',
    'glucose_60 9.1 mmol/L ..10 normal',
    'glucose_120 8.5 mmol/L ..7.8 high',
  ]);
});

test('on its side, the units may stand between the names and the results', () => {
  const rows = rowsIn(`
    Изследвания от 22.09.26:
    Leu       Er         Hb     MCV
    10^9/l    10^12/l    g/l    fl
    6.51      5.41       156    82.0`);
  assert.deepEqual(rows, [
    'wbc 6.51 10^9/L',
    'rbc 5.41 10^12/L',
    'haemoglobin 156 g/L',
    'mcv 82 fL',
  ]);
});
