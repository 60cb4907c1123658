import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('a bounded result is told from a bounded range by its column, and an empty result is no row', () => {
  const rows = rowsIn(`
    Тест            Норма       Резултат   Ед.
    CRP             <5          <0,5       mg/l
    Глюкоза         3,3-6,1     6,4        mmol/l
    Холестерол      <5,2                   mmol/l
    Омега 3         4-8                    %
    Триглицериди    до 1,7      1,1        mmol/l`);
  assert.deepEqual(rows, [
    'crp <0.5 mg/L ..5 normal',
    'glucose 6.4 mmol/L 3.3..6.1 high',
    'triglycerides 1.1 mmol/L ..1.7 normal',
  ]);
});

test('row numbers, materials and methods are no results', () => {
  const rows = rowsIn(`
    1   Хемоглобин   кръв    SLS      135    g/l      120 - 160
    2   Левкоцити    кръв    FCM      11     G/l      3.5 ÷ 10.5
    3   Натрий       серум   ISE      140    mmol/l   136 - 151`);
  assert.deepEqual(rows, [
    'haemoglobin 135 g/L 120..160 normal',
    'wbc 11 10^9/L 3.5..10.5 high',
    'sodium 140 mmol/L 136..151 normal',
  ]);
});

test('an earlier result is left out', () => {
  const rows = rowsIn(`
    Показател     Предишен резултат   Резултат   Единици   Норма
    Глюкоза       7.0                 5.1        mmol/l    3.3-6.1
    Урея          4.0                            mmol/l    3.2-7.4
    Калий                             4.4        mmol/l    3.5-5.6`);
  assert.deepEqual(rows, [
    'glucose 5.1 mmol/L 3.3..6.1 normal',
    'potassium 4.4 mmol/L 3.5..5.6 normal',
  ]);
});

test('of results under dates, the latest is taken', () => {
  const rows = rowsIn(`
    Показател     01.02.2026   03.09.2026   Единици   Норма
    Глюкоза       7.0          5.1          mmol/l    3.3-6.1
    Урея          4.0          3.0          mmol/l    3.2-7.4`);
  assert.deepEqual(rows, [
    'glucose 5.1 mmol/L 3.3..6.1 normal',
    'urea 3 mmol/L 3.2..7.4 low',
  ]);
});

test('two unexplained columns of results need a check', () => {
  const rows = rowsIn(`
    Глюкоза       7.0     5.1     mmol/l    3.3-6.1
    Урея          4.0     6.0     mmol/l    3.2-7.4`);
  assert.deepEqual(rows, [
    'glucose 7 mmol/L 3.3..6.1 high ?',
    'urea 4 mmol/L 3.2..7.4 normal ?',
  ]);
});

test('the ends of a range may stand in columns of their own', () => {
  const rows = rowsIn(`
    Test          Low    High    Result   Unit
    Glucose       3.3    6.1     7.0      mmol/l
    Urea          3.2    7.4     4.0      mmol/l
    Cholesterol          5.2     4.1      mmol/l`);
  assert.deepEqual(rows, [
    'glucose 7 mmol/L 3.3..6.1 high',
    'urea 4 mmol/L 3.2..7.4 normal',
    'cholesterol 4.1 mmol/L ..5.2 normal',
  ]);
});

test('a range may be spread out, and a dash may fill an empty cell', () => {
  const rows = rowsIn(`
    Глюкоза     5.4    -    mmol/l     3.3  -   6.1
    INR         1.1    -    -          0.8  -   1.2
    Натрий      130    L    mmol/l     136  -   151`);
  assert.deepEqual(rows, [
    'glucose 5.4 mmol/L 3.3..6.1 normal',
    'inr 1.1 0.8..1.2 normal',
    'sodium 130 mmol/L 136..151 low',
  ]);
});

test('lines without columns are read too', () => {
  const rows = rowsIn(`
    Глюкоза: 5,4 mmol/L (3,3 - 6,1)
    Витамин B12 ...... 150 pg/ml (реф. 187-883)
    TSH = 2.1 mIU/l
    С-реактивен протеин 12 mg/l H до 5`);
  assert.deepEqual(rows, [
    'glucose 5.4 mmol/L 3.3..6.1 normal',
    'vitamin_b12 150 pg/mL 187..883 low',
    'tsh 2.1 mIU/L',
    'crp 12 mg/L ..5 high',
  ]);
});

test('one row is a report', () => {
  const rows = rowsIn(`
    Изследване     Резултат   Единици   Референтни стойности
    CRP            <10        mg/l      0 - 5`);
  assert.deepEqual(rows, ['crp <10 mg/L 0..5']);
});

test('sections may place their columns differently', () => {
  const rows = rowsIn(`
    Хематология
    Хемоглобин  135  g/l  120-160
    Еритроцити  4.5  T/l  3.7-5.3
    Биохимия
    Аланин аминотрансфераза     20     U/l      <33
    Общ холестерол              6.0    mmol/l   <5.2`);
  assert.deepEqual(rows, [
    'haemoglobin 135 g/L 120..160 normal',
    'rbc 4.5 10^12/L 3.7..5.3 normal',
    'alt 20 U/L ..33 normal',
    'cholesterol 6 mmol/L ..5.2 high',
  ]);
});

test('titles may wrap or be in two languages', () => {
  const rows = rowsIn(`
    Изследване / Test   Резултат / Result   Мерни      Референтни
                                            единици    стойности
    Хемоглобин          135                 g/l        120-160
    Hemoglobin
    Глюкоза             5.0                 mmol/l     3.3-6.1
    Glucose`);
  assert.deepEqual(rows, [
    'haemoglobin 135 g/L 120..160 normal',
    'glucose 5 mmol/L 3.3..6.1 normal',
  ]);
});

test('an earlier result never passes for one that is left empty', () => {
  const both = 'Глюкоза    7.0        5.1        mmol/l    3.3-6.1';
  const today = 'Глюкоза               5.1        mmol/l    3.3-6.1';
  const lone = 'Урея       4.0                   mmol/l    3.2-7.4';
  const titled = title =>
    `Тест       ${title.padEnd(11)}Резултат   Единици   Норма`;
  const doubted = ['urea 4 mmol/L 3.2..7.4 normal ?'];
  for (const [header, first, expected] of [
    [titled('Предх.'), both, []],
    [titled('Предишен'), today, []],
    [`           Предишен\n${titled('резултат')}`, both, []],
    [titled('Архив'), both, doubted],
    ['', both, doubted],
  ]) {
    const rows = rowsIn([header, first, lone].join('\n'));
    assert.deepEqual(rows.slice(1), expected, header);
  }
});

test('a lone result under the last page’s earlier results needs a check', () => {
  const rows = rowsIn([
    `Тест     Предишен   Резултат   Единици   Норма\nКалий    4.0        4.4        mmol/l    3.5-5.1`,
    'АСАТ     45                    U/l       0-32',
  ]);
  assert.equal(rows[1], 'ast 45 U/L 0..32 high ?');
});

test('three rising columns without titles need a check', () => {
  const rows = rowsIn(`
    Калий     3.5    5.1    5.9    mmol/l
    Натрий    136    145    150    mmol/l`);
  assert.deepEqual(
    rows.map(row => row.at(-1)),
    ['?', '?'],
  );
});

test('a table beside another may hold one row, and no known name', () => {
  const rows = rowsIn(`
    Калий    4.4   mmol/l   3.5-5.1     Зонулин   14   ng/ml   0-48
    Урея     4.0   mmol/l   3-8`);
  assert.deepEqual(rows, [
    'potassium 4.4 mmol/L 3.5..5.1 normal',
    'urea 4 mmol/L 3..8 normal',
    '[Зонулин] 14 ng/mL 0..48',
  ]);
});

test('the number of a wrapped method is no result', () => {
  const rows = rowsIn(`
    Глюкоза      5.0    mmol/l   3.3-6.1    Хексокиназен
    Урея         4.0    mmol/l   3.2-7.4    Кинетичен
    Пикочна      300    umol/l   140-340    Cobas
    киселина                                311`);
  assert.deepEqual(rows.slice(2), ['uric_acid 300 µmol/L 140..340 normal']);
});
