import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const listed = items => rowsIn(`Урея - 5 mmol/l; ${items}`).slice(1);

test('every result of a series is kept, and needs a check', () => {
  for (const step of ['; ', ', ', '..', '…', ' ... ', ' → ', '->']) {
    assert.deepEqual(
      listed(`CRP - ${['12,3', '8,1', '<5'].join(step)} mg/l; Калий - 4;`),
      ['crp 12.3 mg/L ?', 'crp 8.1 mg/L ?', 'crp <5 mg/L ?', 'potassium 4'],
      step,
    );
  }
});

test('a dotted range and a name that starts with a digit are no series', () => {
  assert.deepEqual(listed('Калий - 4,1 (3,5..5,1); 25-OH витамин D - 30;'), [
    'potassium 4.1 3.5..5.1 normal',
    'vitamin_d 30',
  ]);
});

test('figures that are no plain result are kept, and need a check', () => {
  assert.deepEqual(
    listed(
      'СУЕ - 10/25 mm/h; Калий - 4,1 при приемане; Глюкоза - 5,4 (12.03.2026);',
    ),
    ['esr 10/25 mm/h ?', 'potassium 4.1 ?', 'glucose 5.4 ?'],
  );
});

test('an unknown last item is kept, but not a person or the next sentence', () => {
  assert.deepEqual(listed('Алдолаза - 3. Стая - 12'), ['[Алдолаза] 3']);
  assert.deepEqual(listed('Джон Смит - 4471'), []);
});

test('a list needs no dashes or semicolons', () => {
  assert.deepEqual(
    rowsIn('Изследвания: Hb 135 g/l, Leu 5,4 G/l, глюкоза 5,1 mmol/l.'),
    ['haemoglobin 135 g/L', 'wbc 5.4 10^9/L', 'glucose 5.1 mmol/L'],
  );
});

test('urine opens its part of a list with or without a colon', () => {
  for (const lead of ['Урина:', 'Урина -', 'урина']) {
    assert.deepEqual(
      listed(`${lead} глюкоза - 0, левкоцити - 5 /ul;`),
      ['[глюкоза] 0', '[левкоцити] 5 /µL'],
      lead,
    );
  }
});

test('a list may be parted by commas, with a range after each result', () => {
  const rows = rowsIn(`
    Blood count: Hb 168 g/L (139 - 185), Er 5.18 T/L (4.53 - 6.08), Ht 0.469 L/L (0.388 -
    0.514), Leu 7.65 G/L (3.60 - 10.81).`);
  assert.deepEqual(rows, [
    'haemoglobin 168 g/L 139..185 normal',
    'rbc 5.18 10^12/L 4.53..6.08 normal',
    'haematocrit 0.469 L/L 0.388..0.514 normal',
    'wbc 7.65 10^9/L 3.6..10.81 normal',
  ]);
});

test('the numbers of a list are no results', () => {
  const rows = rowsIn(`
    Дата на пробата: 25.03.2026 г.; Лаб. № 4668
    ПКК:
    1. Левкоцити - 6,85 G/l /норма 3,5 - 10,5/
    2. Хемоглобин - 159 g/l /норма 120 - 160/`);
  assert.deepEqual(rows, [
    'wbc 6.85 10^9/L 3.5..10.5 normal',
    'haemoglobin 159 g/L 120..160 normal',
  ]);
});
