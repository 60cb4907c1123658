import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

test('a name or a range may wrap, above or below its result', () => {
  const rows = rowsIn(`
    Средна концентрация на    331    g/l      310-360
    хемоглобин
    Билирубин                 3.0    umol/l   0-5
    директен
    Гликиран
    хемоглобин                5.5    %        4-5.7
    Феритин                   20     ng/ml    мъже: 30-400
                                              жени: 13-150
    Глюкоза                   9.0    mmol/l   <7.8
    след натоварване
    Пол: Ж`);
  assert.deepEqual(rows, [
    'mchc 331 g/L 310..360 normal',
    'bilirubin_direct 3 µmol/L 0..5 normal',
    'hba1c 5.5 % 4..5.7 normal',
    'ferritin 20 ng/mL 13..150 normal',
    '[Глюкоза след натоварване] 9 mmol/L ..7.8',
  ]);
});

test('an unknown heading or a remark spoils no row', () => {
  const rows = rowsIn(`
    Обмяна на желязото
    Желязо         12    umol/l   9-30
    Метод: фотометрия
    Феритин        20    ng/ml    13-150
    изследването е повторено
    Трансферин     2.5   g/l      2-3.6
    Забележка: стойности над 7.0 изискват консултация с лекар в срок до 30 дни`);
  assert.deepEqual(rows, [
    'iron 12 µmol/L 9..30 normal',
    'ferritin 20 ng/mL 13..150 normal',
    'transferrin 2.5 g/L 2..3.6 normal',
  ]);
});

test('a unit may stand in the name, the result or the range', () => {
  const rows = rowsIn(`
    Глюкоза (mmol/l)    5.4           3.3 to 6.1
    Урея, mmol/l        8.0H          3.2-7.4
    Левкоцити           ↑↑ 14.0G/l    3.5-10.5
    Тромбоцити          109 х109/L    130-440
    Калий               4.4           3.5-5.6 mmol/l`);
  assert.deepEqual(rows, [
    'glucose 5.4 mmol/L 3.3..6.1 normal',
    'urea 8 mmol/L 3.2..7.4 high',
    'wbc 14 10^9/L 3.5..10.5 high',
    'platelets 109 10^9/L 130..440 low',
    'potassium 4.4 mmol/L 3.5..5.6 normal',
  ]);
});

test('a name may hold numbers', () => {
  const rows = rowsIn(`
    CA 19-9             12      U/ml      <37
    CA 125              <5      U/ml      <35
    25(OH) Витамин D    22      ng/ml     >30; >150 toxic
    Интерлевкин 8       <5      pg/ml     <62
    17-OH прогестерон   1,1     ng/ml     0,2-1,3
    eGFR                >90     ml/min/1.73 m2   >60
    BE                  -3.1    mmol/l    -2.5 - +2.5`);
  assert.deepEqual(rows, [
    'ca_19_9 12 U/mL ..37 normal',
    'ca_125 <5 U/mL ..35 normal',
    'vitamin_d 22 ng/mL 30.. low',
    '[Интерлевкин 8] <5 pg/mL ..62',
    'hydroxyprogesterone 1.1 ng/mL 0.2..1.3 normal',
    'egfr >90 mL/min/1.73m² 60.. normal',
    'base_excess -3.1 mmol/L -2.5..2.5 low',
  ]);
});

test('a word is kept as printed', () => {
  const rows = rowsIn(`
    Изследване      Резултат         Единици   Референтни стойности
    HBsAg           Отрицателен                отрицателен
    Калий           хемолиза         mmol/l    3.5-5.6
    Кръвна група    A Rh(+)
    Натрий          140              mmol/l    136-151
    ANA             1:160                      <1:80`);
  assert.deepEqual(rows, [
    'hbsag Отрицателен отрицателен',
    'potassium хемолиза mmol/L 3.5..5.6',
    '[Кръвна група] A Rh(+)',
    'sodium 140 mmol/L 136..151 normal',
    'ana 1:160 <1:80',
  ]);
});

test('the unit chooses between markers of one name', () => {
  const rows = rowsIn(`
    Неутрофили            60     %          44-76
    Неутрофили            4.1    G/L        2-7.8
    ХЕМОГЛОБИН            135    G/L        120-160
    HbA1c                 5.5    %          4-5.7
    HbA1c                 37     mmol/mol   20-39
    Протромбиново време   12     sec        10-14
    Протромбиново време   95     %          70-120
    PCT                   0.2    %          0.1-0.4
    PCT                   0.2    ng/ml      <0.5`);
  assert.deepEqual(rows, [
    'neutrophils_pct 60 % 44..76 normal',
    'neutrophils_abs 4.1 10^9/L 2..7.8 normal',
    'haemoglobin 135 g/L 120..160 normal',
    'hba1c 5.5 % 4..5.7 normal',
    'hba1c_ifcc 37 mmol/mol 20..39 normal',
    'prothrombin_time 12 s 10..14 normal',
    'prothrombin_pct 95 % 70..120 normal',
    'plateletcrit 0.2 % 0.1..0.4 normal',
    'procalcitonin 0.2 ng/mL ..0.5 normal',
  ]);
});

test('a test that only resembles a marker is kept as printed', () => {
  const rows = rowsIn(`
    Антитела срещу инсулин   3      U/ml     <10
    Инсулин 60 мин           40     mIU/l    <100
    Витамин K                1      ng/ml    0.2-3
    Албумин/Креатинин        2      mg/mmol  <3
    Свободен кортизол        20     nmol/l   5-30
    EBV IgG                  3      U/ml     <20`);
  assert.deepEqual(rows, [
    '[Антитела срещу инсулин] 3 U/mL ..10',
    '[Инсулин 60 мин] 40 mIU/L ..100',
    '[Витамин K] 1 ng/mL 0.2..3',
    '[Албумин/Креатинин] 2 mg/mmol ..3',
    '[Свободен кортизол] 20 nmol/L 5..30',
    '[EBV IgG] 3 U/mL ..20',
  ]);
});

test('a second scale may follow without a name', () => {
  const rows = rowsIn(`
    HbA1c       5.5    %          4-5.7
                37     mmol/mol   20-39
    Лимфоцити   30     %          20-40
                2.1    G/l        0.6-4.1`);
  assert.deepEqual(rows, [
    'hba1c 5.5 % 4..5.7 normal',
    'hba1c_ifcc 37 mmol/mol 20..39 normal',
    'lymphocytes_pct 30 % 20..40 normal',
    'lymphocytes_abs 2.1 10^9/L 0.6..4.1 normal',
  ]);
});

test('a percentage and a count may share a row', () => {
  const rows = rowsIn(`
    Неутрофили   60   %   44-76    4.1   G/l   2-7.8
    Лимфоцити    30   %   20-40    2.1   G/l   0.6-4.1`);
  assert.deepEqual(rows, [
    'neutrophils_pct 60 % 44..76 normal',
    'neutrophils_abs 4.1 10^9/L 2..7.8 normal',
    'lymphocytes_pct 30 % 20..40 normal',
    'lymphocytes_abs 2.1 10^9/L 0.6..4.1 normal',
  ]);
});

test('an unknown test with a unit and a range is kept outside a table too', () => {
  const rows = rowsIn(`
    Глюкоза: 5,4 mmol/L (3,3 - 6,1)
    Зонулин: 38 ng/ml (0 - 48)`);
  assert.equal(rows[1], '[Зонулин] 38 ng/mL 0..48');
});

test('an enzyme is spelled in U/L, and a hormone keeps its IU/L', () => {
  const rows = rowsIn(`
    АЛАТ     20     IU/L    0-41
    FSH      5      IU/L    2-12`);
  assert.deepEqual(rows, [
    'alt 20 U/L 0..41 normal',
    'fsh 5 IU/L 2..12 normal',
  ]);
});

test('a range on another scale than its result needs a check', () => {
  const rows = rowsIn(`
    Хематокрит   42     %       0.36-0.48
    Глюкоза      90     mg/dl   3.3-6.1 mmol/l
    Желязо       90     ug/dl   11-28 umol/l`);
  assert.deepEqual(
    rows.map(row => row.at(-1)),
    ['?', '?', '?'],
  );
});
