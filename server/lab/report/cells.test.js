import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const GLUCOSE = 'glucose 5.1 mmol/L 3.3..6.1 normal';
const UREA = 'urea 9.2 mmol/L 3.2..7.4 high';

const LAYOUTS = {
  'labels before each part': `
    Изследване: Глюкоза
    Резултат: 5.1 mmol/l     Референтни граници: 3.3 - 6.1     Оценка: В норма

    Изследване: Урея
    Резултат: 9.2 mmol/l     Референтни граници: 3.2 - 7.4     Оценка: Висок`,
  'a verdict before the result, and an earlier result below it': `
    Глюкоза                          Normal 5.1 mmol/l
    Норма: 3.3 - 6.1                 Предишен: 7.7 (01.09.2025)

    Урея                        Над нормата 9.2 mmol/l
    Норма: 3.2 - 7.4                 Предишен: 4.4 (01.09.2025)`,
  'ranges between slashes': `
    1. Глюкоза    5,1   mmol/l    /3,3 - 6,1/
    2. Урея       9,2   mmol/l    /3,2 - 7,4/`,
  'a material close behind the result': `
    Глюкоза    mmol/l    3.3-6.1    5.1 серум
    Урея       mmol/l    3.2-7.4    9.2 H серум`,
  'a date close behind the range, and a material before the result': `
    Тест       Резултат     Ед.       Мин.    Макс.
    Глюкоза    серум 5.1    mmol/l    3.3     6.1 03.05.2026 11:20
    Урея       серум 9.2    mmol/l    3.2     7.4 03.05.2026 11:20`,
  'the result before the name': `
    5.1 mmol/l - Глюкоза (GLU) [3.3 ÷ 6.1]
    ↑ 9.2 mmol/l - Урея [3.2 ÷ 7.4]`,
  'a semicolon before the range': `
    1. Глюкоза - 5.1 mmol/l; реф.: 3.3 ÷ 6.1
    2. Урея - 9.2 mmol/l; реф.: 3.2 ÷ 7.4`,
  'names and restated results taking turns': `
    Глюкоза
     5.1 mmol/l = 92 mg/dL     (3.3-6.1)
    Урея
     9.2 mmol/l = 55 mg/dL     (3.2-7.4)`,
  'the limits of a bar under each row': `
    Тест       Резултат         Референтен диапазон
    Глюкоза    5.1 mmol/l
                                3.3             6.1

    Урея       9.2 mmol/l
                                3.2             7.4`,
  'a verdict close behind the unit': `
    Глюкоза    5.1 mmol/l В норма     3.3-6.1
    Урея       9.2 mmol/l Повишен     3.2-7.4`,
  'a drawing of the range': `
    Глюкоза    5.1    mmol/l    3.3-6.1    -[  *  ]-
    Урея       9.2    mmol/l    3.2-7.4    [      ]*`,
  'a caption under each name': `
    Глюкоза                 5.1    mmol/l    3.3-6.1
    серум, хексокиназен 37°C

    Урея                    9.2    mmol/l    3.2-7.4
    метод: уреаза GLDH 340`,
};

for (const [layout, text] of Object.entries(LAYOUTS)) {
  test(`rows are read with ${layout}`, () => {
    assert.deepEqual(rowsIn(text), [GLUCOSE, UREA]);
  });
}

test("an analyser's sign after a result is its flag", () => {
  const rows = rowsIn(`
    HGB    10.8 -   g/dL       12.0 - 16.0
    PLT    110 -    10^3/uL    140 - 440
    MCV    90.0 +   fL         82 - 96`);
  assert.deepEqual(rows, [
    'haemoglobin 10.8 g/dL 12..16 low',
    'platelets 110 10^9/L 140..440 low',
    'mcv 90 fL 82..96 normal ?',
  ]);
});

test('of several tiers, the desirable one is the range', () => {
  const rows = rowsIn(`
    Глюкоза       5.1    mmol/l    3.3 - 6.1

    Холестерол    5.8    mmol/l    желателно < 5.2
                                   гранично 5.2 - 6.2
                                   високо > 6.2

    Урея          9.2    mmol/l    3.2 - 7.4`);
  assert.equal(rows[1], 'cholesterol 5.8 mmol/L ..5.2 high');
});

test('a full cell is parted from the next where each lines up with its column', () => {
  const rows = rowsIn(`
    Глюкоза    GOD-PAP         5.1    mmol/l    3.3-6.1
    Урея       UV тест         9.2    mmol/l    3.2-7.4
    Калий      ISE             4.4    mmol/l    3.5-5.6
    Натрий     ISE             140    mmol/l    136-151
    Калций     Arsenazo III-CA 2.3    mmol/l    2.1-2.6`);
  assert.equal(rows[4], 'calcium 2.3 mmol/L 2.1..2.6 normal');
});

test('a wrapped word is one result, and a list keeps its unknown items', () => {
  assert.deepEqual(
    rowsIn(`
    Глюкоза    5.1         mmol/l    3.3-6.1
    HBsAg      Non-
               reactive`),
    [GLUCOSE, 'hbsag Non-reactive'],
  );
  assert.deepEqual(
    rowsIn(`
    Глюкоза: 5.1 mmol/l (реф. 3.3 - 6.1)
    Коензим Q10: 1.60 mg/L (реф. 0.5 - 1.7)
    Урея: 9.2 mmol/l (реф. 3.2 - 7.4)`),
    [GLUCOSE, '[Коензим Q10] 1.6 mg/L 0.5..1.7', UREA],
  );
});

test("a letter's scans and medicines are no results", () => {
  const rows = rowsIn(`
    Глюкоза - 5.1 mmol/l (3.3-6.1); Урея - 9.2 mmol/l (3.2-7.4).
    ЕхоКГ
    ЛП 48 мм, ТДО 138 мл, ФИ 41 %.
    Терапия за дома
    Бизопролол      2.5 mg      1 - 0 - 0
    Торасемид       10 mg       1 - 0 - 0`);
  assert.deepEqual(rows, [GLUCOSE, UREA]);
});

test('a footnote adds no digit, and an uncertainty is no result', () => {
  const rows = rowsIn(`
    Глюкоза    5.1¹         mmol/l    3.3-6.1
    Урея²      9.2 ± 0.4    mmol/l    3.2-7.4`);
  assert.deepEqual(rows, [GLUCOSE, UREA]);
});

test('two results side by side are not one number in thousands', () => {
  const rows = rowsIn(`
    Тест         Резултат Предишен   Ед.       Норма
    Глюкоза           5.1 5.5        mmol/l    3.3-6.1
    Урея              9.2 8.0        mmol/l    3.2-7.4
    Калий             4.4 4.1        mmol/l    3.5-5.6
    Калций            2.3 2.2        mmol/l    2.1-2.6
    Хемоглобин        113 119        g/l       120-160`);
  assert.equal(rows[4], 'haemoglobin 113 g/L 120..160 low');
});

test('an indented part takes the name above it, but not from a row with a result', () => {
  const rows = rowsIn(`
    Билирубин
       общ           12.1    umol/l    3-21
       директен      3.1     umol/l    0-5
    Холестерол       4.1     mmol/l    <5.2
       абс. брой     3.3     G/l       2-7`);
  assert.deepEqual(rows, [
    'bilirubin_total 12.1 µmol/L 3..21 normal',
    'bilirubin_direct 3.1 µmol/L 0..5 normal',
    'cholesterol 4.1 mmol/L ..5.2 normal',
    '[абс. брой] 3.3 10^9/L 2..7',
  ]);
});

test('a part never takes the name of the group below it', () => {
  const rows = rowsIn(`
    Неутрофили
     - относителен дял    58.0    %      42-72
     - абсолютен брой     4.60    G/l    2-7
    Лимфоцити
     - относителен дял    30.9    %      20-44
     - абсолютен брой     2.45    G/l    1-3.8`);
  assert.deepEqual(rows, [
    'neutrophils_pct 58 % 42..72 normal',
    'neutrophils_abs 4.6 10^9/L 2..7 normal',
    'lymphocytes_pct 30.9 % 20..44 normal',
    'lymphocytes_abs 2.45 10^9/L 1..3.8 normal',
  ]);
});

test('a labelled range that lost its dash is no result, and needs a check', () => {
  const rows = rowsIn(
    `
    Глюкоза                          5.1 mmol/l
    Референтни стойности: 3.3   6.1 mmol/l

    Урея                             9.2 mmol/l
    Референтни стойности: 3.2 - 7.4 mmol/l`,
    { isScanned: true },
  );
  assert.deepEqual(rows, [
    'glucose 5.1 mmol/L Референтни стойности: 3.3 6.1 ?',
    UREA,
  ]);
});
