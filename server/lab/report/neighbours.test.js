import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const BLOOD = `
    Тромбоцити        250      G/l      140-400
    АСАТ              22       U/l      0-35`;

const afterBlood = (rows, ...pages) =>
  rowsIn([BLOOD + rows, ...pages]).slice(2);

test('rows among and after urine tests are urine, though no heading says so', () => {
  const rows = afterBlood(
    `
    Специфично тегло  1.020
    pH                6
    Белтък            отр.
    Глюкоза           5.5      mmol/l
    Кетони            отр.
    Левкоцити         5`,
    `
    Еритроцити        4
    Бактерии          малко
    Албумин           12       mg/l     0-20`,
  );
  assert.deepEqual(rows, [
    '[Специфично тегло] 1.02',
    '[pH] 6',
    '[Белтък] отр.',
    '[Глюкоза] 5.5 mmol/L',
    '[Кетони] отр.',
    '[Левкоцити] 5',
    '[Еритроцити] 4',
    '[Бактерии] малко',
    '[Албумин] 12 mg/L 0..20',
  ]);
});

test('a letter that lists urine without its name gives no blood markers for it', () => {
  assert.deepEqual(
    rowsIn(
      'Креатинин - 80; СУЕ - 12 mm/h; белтък - отр.; глюкоза - 3; уробилиноген - норм.; левкоцити - 5;',
    ),
    [
      'creatinine 80',
      'esr 12 mm/h',
      '[белтък] отр',
      '[глюкоза] 3',
      '[уробилиноген] норм',
      '[левкоцити] 5',
    ],
  );
});

test('a row between blood and urine is checked, unless it shows which it is', () => {
  const rows = afterBlood(`
    Глюкоза           5.5
    Нитрити           отр.
    pH                5.5
    Билирубин         12       umol/l   3-21
    Левкоцити         6.5      G/l
    Натрий            140`);
  assert.deepEqual(rows, [
    'glucose 5.5 ?',
    '[Нитрити] отр.',
    '[pH] 5.5',
    'bilirubin_total 12 µmol/L 3..21 normal',
    'wbc 6.5 10^9/L',
    'sodium 140',
  ]);
});

test('a row labelled as urine does not make its one neighbour urine', () => {
  const rows = afterBlood(`
    Креатинин         80
    Албумин в урина   12
    Глюкоза           5.5
    Калций в урина    3
    Урея              5.1      mmol/l
    Натрий в урина    90
    Хлориди           101`);
  assert.deepEqual(rows, [
    'creatinine 80',
    '[Албумин в урина] 12',
    '[Глюкоза] 5.5',
    '[Калций в урина] 3',
    'urea 5.1 mmol/L ?',
    '[Натрий в урина] 90',
    'chloride 101',
  ]);
});

test('a spoilt sample is no urine, and a heading for blood ends the doubt', () => {
  const rows = afterBlood(`
    Калий             хемолиза
    Натрий            140
    АЛАТ              20       U/l      0-35
    Нитрити           отр.

    Биохимия
    Глюкоза           5.5`);
  assert.deepEqual(
    rows.filter(row => /^(potassium|sodium|glucose)/.test(row)),
    ['potassium хемолиза', 'sodium 140', 'glucose 5.5'],
  );
});
