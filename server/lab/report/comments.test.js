import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const TABLE = `
    TSH         1.9    mIU/l    0.27 - 4.2
    Феритин     80     ng/ml    30 - 400`;
const ROWS = [
  'tsh 1.9 mIU/L 0.27..4.2 normal',
  'ferritin 80 ng/mL 30..400 normal',
];

const COMMENTS = [
  'TSH при бременност: I триместър 0,1 - 2,5; II триместър 0,2 - 3,0 mIU/l.',
  'Феритин под 30 ng/ml при CRP до 5 mg/l насочва към железен дефицит.',
  'Витамин D: дефицит под 20 ng/ml; недостатъчност 20 - 29 ng/ml; токсичност над 150 ng/ml.',
  'Бележка: При тромбоцити под 100 G/l броят се потвърждава. Глюкоза на гладно\n    6,1 - 6,9 mmol/l е показание за ОГТТ. HbA1c над 6,5 % е диабет.',
  'В предходното изследване стойността на фибриноген е била 1,79 g/L',
];

test("a comment's figures are no results, under a table or on a page of their own", () => {
  for (const comment of COMMENTS) {
    assert.deepEqual(rowsIn(`${TABLE}\n    ${comment}`), ROWS, comment);
    assert.deepEqual(rowsIn([TABLE, `    ${comment}`]), ROWS, comment);
  }
});

test('a result keeps its row, though advice follows it', () => {
  const rows = rowsIn(`
    Витамин D: 25 ng/ml (дефицит < 20; норма 30 - 100)
    Глюкоза - 5.1; Урея - 4.0; Калий - 4.4; цел при лечение - 7.0;`);
  assert.deepEqual(rows, [
    'vitamin_d 25 ng/mL 30..100 low',
    'glucose 5.1',
    'urea 4',
    'potassium 4.4',
  ]);
});
