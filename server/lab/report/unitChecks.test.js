import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const SCAN = { isScanned: true };

const lastRow = (row, traits = SCAN) =>
  rowsIn(
    `
    Глюкоза       5.0     mmol/l    3.3-6.1
    Урея          4.0     mmol/l    3.2-7.4
    Калий         4.1     mmol/l    3.5-5.1
    ${row}`,
    traits,
  ).at(-1);

test('a garbled Cyrillic МЕ is an international unit, and no thousandth of one', () => {
  for (const [row, read] of Object.entries({
    'Anti-TPO      22      МЕ/MI     0-34': 'anti_tpo 22 IU/mL 0..34 normal',
    'FSH           6.6     ME/n      3-12': 'fsh 6.6 IU/L 3..12 normal',
    'Пролактин     372     ММЕ/я     102-496':
      'prolactin 372 mIU/L 102..496 normal',
  })) {
    assert.equal(lastRow(row), read);
  }
});

test('a unit on a scale that the marker is not measured on is checked in a picture', () => {
  const row = 'FSH           6.6     mIU/L     3-12';
  assert.equal(lastRow(row), 'fsh 6.6 mIU/L 3..12 normal ?');
  assert.equal(lastRow(row, {}), 'fsh 6.6 mIU/L 3..12 normal');
});

test('an equal unit, decilitres and a scale that the value shows need no check', () => {
  for (const row of [
    'FSH           6.6     mIU/mL    3-12',
    'FSH           6.6     U/L       3-12',
    'CRP           0.3     mg/dL     0-0.5',
    'Холинестераза  8.2    kU/L      5.3-12.9',
    'CA 125        21      U/mL      0-35',
  ]) {
    assert.match(lastRow(row), / normal$/);
  }
});

test('U/mL is checked in a picture where IU/mL is usual', () => {
  const row = 'Anti-TPO      22      U/mL      0-34';
  assert.equal(lastRow(row), 'anti_tpo 22 U/mL 0..34 normal ?');
  assert.equal(lastRow(row, {}), 'anti_tpo 22 U/mL 0..34 normal');
});

test('a stray letter is no percent sign', () => {
  assert.equal(
    lastRow('Албумин       45      и         35-52'),
    'albumin 45 g/L 35..52 normal ?',
  );
});

test('a row kept as printed is checked when its unit may be lost', () => {
  for (const [row, read] of Object.entries({
    'Калций        3.0               2.5-7.5   урина': '[Калций] 3 2.5..7.5 ?',
    'Алдолаза      2.4               1.2 - 7.6 E/т':
      '[Алдолаза] 2.4 1.2..7.6 ?',
    'Индекс Кастели  3.1             1.0-4.5': '[Индекс Кастели] 3.1 1..4.5',
  })) {
    assert.equal(lastRow(row), read);
  }
});

test('an item without a unit is checked when nearly all the others have one', () => {
  const items = 'Хемоглобин - 141 g/l; СУЕ - 15 mm/h; MCH - 29 pg; CRP - 2.3;';
  assert.equal(rowsIn(items, SCAN).at(-1), 'crp 2.3');
  assert.equal(rowsIn(`MCV - 86 fl; ${items}`, SCAN).at(-1), 'crp 2.3 ?');
});
