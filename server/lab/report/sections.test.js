import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('urine rows never become blood markers, also over a page break', () => {
  const rows = rowsIn([
    `
    Глюкоза          5.0     mmol/l   3.3-6.1
    Урина
    Химично изследване
    pH               6.0              5-7
    Белтък           отр.             отр.
    Седимент
    Левкоцити        2-3     /HPF     0-5
    Еритроцити       единични`,
    `
    Клинична лаборатория „Пример“
    Креатинин        9.0     mmol/l   3-22
    Хормони
    Кортизол         300     nmol/l   170-540`,
  ]);
  assert.deepEqual(rows, [
    'glucose 5 mmol/L 3.3..6.1 normal',
    '[pH] 6 5..7',
    '[Белтък] отр. отр.',
    '[Левкоцити] 2-3 /HPF 0..5',
    '[Еритроцити] единични',
    '[Креатинин] 9 mmol/L 3..22',
    'cortisol 300 nmol/L 170..540 normal',
  ]);
});

test('a name or a material marks urine without a heading', () => {
  const rows = rowsIn(`
    Калций в урина   3.0    mmol/l   2.5-7.5
    U-Amylase        200    U/l      <460
    Креатинин        9.0    mmol/l   3-22      урина
    Креатинин        80     umol/l   44-97     серум`);
  assert.deepEqual(rows, [
    '[Калций в урина] 3 mmol/L 2.5..7.5',
    '[U-Amylase] 200 U/L ..460',
    '[Креатинин] 9 mmol/L 3..22',
    'creatinine 80 µmol/L 44..97 normal',
  ]);
});

test('a discharge letter lists results in a run', () => {
  const rows = rowsIn(`
    ЕПИКРИЗА
    Обективно: АН - 120/80; пулс - 72; тегло - 80 кг;
    Изследвания:
    От дата: 12.03.2026 г. Хемоглобин - 135; Левкоцити - 5,4 G/l; Пикочна
    киселина - 300 umol/l (137-363); CRP - <0,5; CA 19-9 - 12; Калий-4.4; Алдолаза -
    3 U/l; Урина: Глюкоза - 0; Белтък - отр.
    Терапия: Аспирин - 100 mg; Магнезий - 500 mg; Витамин D - 1000 IU;`);
  assert.deepEqual(rows, [
    'haemoglobin 135',
    'wbc 5.4 10^9/L',
    'uric_acid 300 µmol/L 137..363 normal',
    'crp <0.5',
    'ca_19_9 12',
    'potassium 4.4',
    '[Алдолаза] 3 U/L',
    '[Глюкоза] 0',
    '[Белтък] отр',
  ]);
});

test('no name or personal number is copied', () => {
  const rows = rowsIn(`
    Пациент: Иван Петров Георгиев     ЕГН: 7503140000
    Изследване      Резултат     Единици   Норма
    Глюкоза         5.0          mmol/l    3.3-6.1
    Иван Георгиев   7503140000
    Мария Стоянова  12
    Възраст         51           г.
    Урея            4.0          mmol/l    3.2-7.4
    Валидирал       д-р Колева
    John Smith      1234`);
  assert.deepEqual(rows, [
    'glucose 5 mmol/L 3.3..6.1 normal',
    'urea 4 mmol/L 3.2..7.4 normal',
  ]);
});

test('a heading counts wherever it stands', () => {
  for (const heading of [
    '           Урина - общо изследване',
    'Урина 24 ч.',
    'Урина      Резултат     Норма',
  ]) {
    const row = 'Глюкоза    5.0  mmol/l  3.3-6.1';
    assert.deepEqual(
      rowsIn([row, heading, row].join('\n')),
      ['glucose 5 mmol/L 3.3..6.1 normal', '[Глюкоза] 5 mmol/L 3.3..6.1'],
      heading,
    );
  }
});

test('a misread letterhead is no row', () => {
  const rows = rowsIn(`
    Пол:   K   Възраст:   46
    СУЕ                   18   mm/h   <15 m; <20 f`);
  assert.deepEqual(rows, ['esr 18 mm/h ..20 normal']);
});

test('a dash before a listed result is no minus sign', () => {
  assert.deepEqual(
    rowsIn('Глюкоза -5.4 mmol/l; BE -3.1 mmol/l; Витамин B12 -300;'),
    ['glucose 5.4 mmol/L', 'base_excess -3.1 mmol/L', 'vitamin_b12 300'],
  );
});

test('a name of any origin between results is not copied, and a bare test is', () => {
  const between = (name, value, rest = '') =>
    rowsIn(`
    Глюкоза                   5.0          mmol/l    3.3-6.1
    ${name.padEnd(26)}${value.padEnd(13)}${rest}
    Урея                      4.0          mmol/l    3.2-7.4`).slice(1, -1);
  for (const row of [
    ['Джон Смит', '4471'],
    ['MÜLLER, HANS', '20817'],
    ["S. O'Connor", '12.30'],
    ['Jan van Dijk', '54', 'г.'],
    ['Юсуф', '0888-123'],
    ['Смяна', 'Нина Шварц'],
  ]) {
    assert.deepEqual(between(...row), [], row[0]);
  }
  for (const row of [
    ['Индекс Кастели', '4'],
    ['Specific Gravity', '1020'],
    ['КРЪВНА ГРУПА', '0'],
    ['Слуз', '2'],
    ['Chlamydia Trachomatis', 'negative'],
    ['Bence Jones', '12', 'mg/l'],
    ['Киселина хомованилова', '12', 'umol/l    7-45'],
  ]) {
    assert.equal(between(...row).length, 1, row[0]);
  }
});

test('a urine section outlasts its first subheading and an empty row for blood', () => {
  const glucose = 'Глюкоза     2.0   mmol/l   0-0.8';
  for (const start of [
    'Материал: урина\nКлинична химия',
    'Урина\nБелтък      отр.\n\nКръв        -',
  ]) {
    assert.equal(
      rowsIn(`${start}\n${glucose}`).at(-1),
      '[Глюкоза] 2 mmol/L 0..0.8',
    );
  }
});

test('blood in urine is a row, though it names a material', () => {
  const rows = rowsIn(`
    Урина
    Глюкоза     2.0     mmol/l   0-0.8
    Кръв        следи`);
  assert.equal(rows[1], '[Кръв] следи');
});
