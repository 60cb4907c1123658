import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../../test/support/property.js';
import { compareAddresses } from './addresses.js';

const PAIRS = {
  same: [
    ['бул. „Витоша“ №48, ет. 1', 'Витоша 48'],
    ['гр. София 1000, БУЛ.ВИТОША 48', 'bul. Vitosha 48'],
    ['София, Витоша 48', 'булевард Витоша 48'],
    ['ул.Г.С.Раковски 3', 'Георги Сава Раковски 3'],
    ['ул В.Левски15', 'бул. Васил Левски 15'],
    ['бул.Цар Борис III N:223', 'Цар Борис 3 №223'],
    ['Бул. 8ми Приморски Полк 112', 'бул. Осми приморски полк 112'],
    ['бул. 6-ти септември 10', 'Шести септември 10'],
    ['бул.Стефан Караджа, 4-Б', 'Стефан Караджа 4б'],
    ['ул. Граф Игнатиев №52-54', 'Граф Игнатиев 54'],
    ['ж.к. Овча Купел 1 ул. Монтевидео 47', 'Монтевидео 47'],
    ['жк. Младост 2, бл. 272, вх. Г', 'Младост 2 блок 272'],
  ],
  different: [
    ['бул. Съединение 41', 'бул. Съединение 43'],
    ['ул. Рила 1', 'ул. Рила 11'],
    ['ул. Рила 2А', 'ул. Рила 2Б'],
    ['ул. Рила 52-54', 'ул. Рила 53'],
    ['ж.к. Чайка бл. 184', 'ж.к. Чайка бл. 18'],
  ],
  unsure: [
    ['ул. Рила 2А', 'ул. Рила 2'],
    ['ул. Иван Вазов 9', 'ул. Иван Асен 9'],
    ['ул. Любен Каравелов 6', 'ул. П. Каравелов 6'],
    ['ул. Цар Борис I 5', 'ул. Цар Борис III 5'],
    ['пл. Съединение 2', 'ул. Съединение 2'],
    ['ж.к. Младост 1, бл. 12', 'ж.к. Младост, бл. 12'],
  ],
  unknown: [
    ['ул. Рила', 'ул. Рила 2'],
    [null, 'ул. Рила 2'],
    ['ж.к. Младост 2', 'ж.к. Младост 2'],
    ['бул. Константин Фружин -ДКЦ 3', 'бул. Константин Фружин 3'],
  ],
};

for (const [verdict, pairs] of Object.entries(PAIRS)) {
  test(`addresses that are ${verdict}`, () => {
    for (const [a, b] of pairs) {
      assert.equal(compareAddresses(a, b), verdict, `${a} | ${b}`);
      assert.equal(compareAddresses(b, a), verdict, `${b} | ${a}`);
    }
  });
}

test('any two texts get one verdict, in either order', () => {
  const address = fc
    .array(
      fc.constantFrom(
        ...'ул. бл. ж.к. Рила Р. III 2 2-4 9-1 А , - № ( " 99999'.split(' '),
      ),
    )
    .map(words => words.join(' '));
  holds(
    fc.property(
      address,
      address,
      (a, b) => compareAddresses(a, b) === compareAddresses(b, a),
    ),
    1000,
  );
});
