import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const afterBlood = text =>
  rowsIn(`
    Показател        Резултат   Единици   Реф. граници
    Хемоглобин       135        g/l       120-160
    АСАТ             22         U/l       0-35
${text}`).slice(2);

const sedimentTable = rows =>
  afterBlood(`
    Седимент
    Показател        Резултат             Реф. граници${rows}`);

test('a table of counts alone is kept as printed', () => {
  const rows = sedimentTable(`
    Левкоцити        2-3 в зр. поле       0-5
    Еритроцити       1-2                  0-2
    Бактерии         малко`);
  assert.deepEqual(rows, [
    '[Левкоцити] 2-3 в зр. поле 0..5',
    '[Еритроцити] 1-2 0..2',
    '[Бактерии] малко',
  ]);
});

test('a table of words alone is kept as printed', () => {
  const rows = sedimentTable(`
    Епителни клетки  единични плоски
    Цилиндри         не се наблюдават     липсват
    Кристали         калциев оксалат`);
  assert.deepEqual(rows, [
    '[Епителни клетки] единични плоски',
    '[Цилиндри] не се наблюдават липсват',
    '[Кристали] калциев оксалат',
  ]);
});

test('the range of a sediment is never taken for its result', () => {
  const empty = sedimentTable(`
    Левкоцити                             0-5 в зр. поле
    Цилиндри                              липсват`);
  assert.deepEqual(empty, []);
  const rangeFirst = afterBlood(`
    Седимент
    Показател        Реф. граници     Резултат
    Левкоцити        0-5              2-3
    Цилиндри         липсват          единични`);
  assert.deepEqual(rangeFirst, [
    '[Левкоцити] 2-3 0..5',
    '[Цилиндри] единични липсват',
  ]);
});

test('a finding after its name and a colon or a dash is kept as printed', () => {
  for (const [line, row] of Object.entries({
    'Левкоцити: 2-3': '[Левкоцити] 2-3',
    'Левкоцити: 2-3 в зр. поле (реф. 0-5)': '[Левкоцити] 2-3 в зр. поле 0..5',
    'Еритроцити: ++': '[Еритроцити] ++',
    'Бактерии - липсват': '[Бактерии] липсват',
    'Цилиндри: не се наблюдават в препарата':
      '[Цилиндри] не се наблюдават в препарата',
    'Цвят: кехлибарен': '[Цвят] кехлибарен',
    'Седимент: много бактерии': '[Седимент] много бактерии',
    'Casts: none seen': '[Casts] none seen',
  })) {
    assert.deepEqual(afterBlood(`\n    Урина\n    ${line}`), [row]);
  }
});

test('a letter keeps each finding whole', () => {
  const rows = rowsIn(`
    Хемоглобин - 135 g/l; СУЕ - 12 mm/h; Урина: левкоцити 2-3 в зр. поле,
    бактерии - много; седимент - 1-2 еритроцита, единични цилиндри;`);
  assert.deepEqual(rows.slice(2), [
    '[левкоцити] 2-3 в зр. поле',
    '[бактерии] много',
    '[седимент] 1-2 еритроцита, единични цилиндри',
  ]);
});

test('an amount in words is a result at the end of a blood table', () => {
  assert.deepEqual(afterBlood('    Таргетни клетки  редки'), [
    '[Таргетни клетки] редки',
  ]);
});

test('a range for blood, a remark and a person are no findings', () => {
  for (const text of [
    'Левкоцити: 4-10',
    'Урина\n    Забележка: малко материал',
    'Урина\n    Цвят: Джон Смит',
  ]) {
    assert.deepEqual(afterBlood(`\n    ${text}`), [], text);
  }
});
