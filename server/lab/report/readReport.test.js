import assert from 'node:assert/strict';
import { test } from 'node:test';
import { analysisSchema } from '@neven/domain/records/analysis';
import fc from 'fast-check';
import { readTyped, rowsIn } from '../../../test/lab/readTyped.js';
import { holds } from '../../../test/support/property.js';

const PHOTO = { isScanned: true, isPhoto: true };
const TABLE = `
Калий       4.4    mmol/l   3.5-5.6
Натрий      140    mmol/l   136-151
Урея        4.0    mmol/l   3.2-7.4
`;

test('the date is that of the sample, or null', () => {
  for (const [heading, date] of [
    ['Дата на раждане: 01.01.1995   Дата: 26.03.2026 08:15', '2026-03-26'],
    ['Регистриран на 4.3.2026 г., взета проба: 05/03/26', '2026-03-05'],
    ['Collected: 5 March 2026   Reported: 2026-03-07', '2026-03-05'],
    ['Роден на     Дата на пробата\n01.01.1995   07.04.2026', '2026-04-07'],
    ['Дата на изследване:     07.04.2026г.', '2026-04-07'],
    ['Дата на раждане: 01.01.1995\nОтпечатано на 30.12.2026', null],
    ['Дата: 01.03.2026\nДата: 02.03.2026', null],
    ['Дата: 31.02.2026', null],
    ['Дата: 01.03.2086', null],
    ['Дата: 01.03.2026?', null],
  ]) {
    assert.equal(readTyped(`${heading}\n${TABLE}`).testDate, date, heading);
  }
});

test('a range by sex follows the printed sex only', () => {
  for (const [heading, rest] of [
    ['Пациент: ТЕСТОВ (Ж, 46 г.)', '..20 normal'],
    ['Пол:   М', '..15 high'],
    ['Пол    Възраст\nЖ      44', '..20 normal'],
    ['Пол: М / Ж', '<15 m; <20 f'],
    ['Sex: Female', '..20 normal'],
    ['ж.к. Младост, ЕГН 7503140000', '<15 m; <20 f'],
  ]) {
    assert.deepEqual(rowsIn(`${heading}\n\nСУЕ   18   mm/h   <15 m; <20 f`), [
      `esr 18 mm/h ${rest}`,
    ]);
  }
});

test('a suspect row needs a check, and its number is never repaired', () => {
  for (const [row, expected] of [
    ['Глюкоза     5.4?   mmol/l   3.3-6.1', '5.4 mmol/L 3.3..6.1 normal ?'],
    ['Глюкоза     5.4    mmol/l   3.3-6.1?', '5.4 mmol/L 3.3..6.1 normal ?'],
    ['Глюкоза     5.4    mmol/l   3.3-6.1   H', '5.4 mmol/L 3.3..6.1 normal ?'],
    ['Глюкоза     540    mmol/l   3.3-6.1   H', '540 mmol/L 3.3..6.1 high ?'],
    ['Глюкоза     41     mmol/l   3.3-6.1', '41 mmol/L 3.3..6.1 high ?'],
    ['Глюкоза     5.4    mmol/l   3.3-61', '5.4 mmol/L 3.3..61 normal ?'],
    ['Глюжоза     5.4    mmo1/I   3.3-6.1', '5.4 mmol/L 3.3..6.1 normal'],
  ]) {
    assert.equal(rowsIn(TABLE + row, PHOTO).at(-1), `glucose ${expected}`);
  }
});

test('a page photographed twice adds nothing, and a difference needs a check', () => {
  const page = `${TABLE}Урина\nГлюкоза     0.1    mmol/l   0-0.8`;
  assert.deepEqual(rowsIn([page, page], PHOTO), rowsIn(page, PHOTO));
  assert.deepEqual(
    rowsIn([TABLE, TABLE.replace('4.0', '4.8')], PHOTO).slice(2),
    ['urea 4 mmol/L 3.2..7.4 normal ?'],
  );
});

test('a page that is too poor, or no report, is refused by its number', () => {
  assert.throws(
    () => readTyped([TABLE, TABLE.replaceAll('    mmol', '?   mmol')], PHOTO),
    { code: 'page_unreadable', page: 2 },
  );
  assert.throws(
    () =>
      readTyped(
        [TABLE, 'Хляб   2   1.80\nМляко  1   2.40\nМед    1   9.90'],
        PHOTO,
      ),
    { code: 'not_a_report', page: 2 },
  );
  assert.equal(rowsIn([TABLE, 'Подпис\nСтраница 2 от 2'], PHOTO).length, 3);
});

test('any jumble of what reports hold gives a valid answer or a refusal', () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    ...[
      'Глюкоза WBC Урина Резултат Норма мъже: До От дата:',
      '5,4 <3 3-5 -1 01.02.2026 1e999',
      '- ; ( ) / H ↑ % G/l mmol/l',
    ].map(words => fc.constantFrom(...words.split(' '))),
    fc.constant(`<${'9'.repeat(400)}`),
  );
  const page = fc
    .array(fc.tuple(word, fc.constantFrom(' ', '   ', '   ', '\n')), {
      maxLength: 40,
      size: 'max',
    })
    .map(parts => TABLE + parts.flat().join(''));
  holds(
    fc.property(page, fc.boolean(), (text, isScanned) => {
      try {
        analysisSchema.parse(readTyped(text, { isScanned }));
      } catch (error) {
        assert.equal(error.statusCode, 422, error.stack);
      }
    }),
  );
});

test('a figure in a note under the table is not taken for a sure result', () => {
  assert.deepEqual(
    rowsIn(`${TABLE}\nHbA1c > 6.5 %\nГлюкоза: 7.0 mmol/l`).slice(3),
    ['glucose 7 mmol/L ?'],
  );
});
