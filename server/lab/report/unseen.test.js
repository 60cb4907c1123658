import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rowsIn } from '../../../test/lab/readTyped.js';

const PHOTO = { isScanned: true, isPhoto: true };
const WHOLE = `
Калий       4.4    mmol/l   3.5-5.6
СУЕ         7      mm/h     <15
Натрий      140    mmol/l   136-151`;
const FADED = WHOLE.replace('7', ' ');

test('a marker whose result a picture does not show needs a check', () => {
  assert.equal(rowsIn(FADED, PHOTO)[1], 'esr null mm/h ..15 ?');
  assert.equal(rowsIn(FADED).length, 2);
});

test('another photo of the page may supply the result', () => {
  assert.deepEqual(
    rowsIn([FADED, WHOLE], PHOTO).sort(),
    rowsIn(WHOLE, PHOTO).sort(),
  );
  assert.deepEqual(rowsIn([FADED, FADED], PHOTO), rowsIn(FADED, PHOTO));
});

test('a picture that shows none of its results is refused', () => {
  assert.throws(() => rowsIn(FADED.replace(/4\.4|140/g, '   '), PHOTO), {
    code: 'page_unreadable',
    page: 1,
  });
});

test('in a picture, a name that is borrowed or stands alone needs a check', () => {
  const rows = rowsIn(
    `
    Глюкоза      5.1    mmol/l    3.3-6.1
    Урея         4.2    mmol/l    ↑ . ↑ 0 - 7.4
    Витамин D    52     ng/ml     30-100
                 148    pg/ml`,
    { isScanned: true },
  );
  assert.deepEqual(
    rows.map(row => row.endsWith('?')),
    [false, true, false, true],
  );
  const [, footer] = rowsIn(
    `
    Глюкоза: 5.1 mmol/l (3.3-6.1)



    Crp. 2`,
    { isScanned: true },
  );
  assert.equal(footer, 'crp 2 ?');
});

test('a range that lost its dash in a picture is read, and needs a check', () => {
  const rows = rowsIn(
    `
    Глюкоза    5.1    mmol/l    3.3 - 6.1
    Калий      4.1    mmol/l    3.5 - 5.1
    Натрий     140    mmol/l    136 - 145
    Урея       9.2    mmol/l    (3.2 7.4)`,
    { isScanned: true },
  );
  assert.equal(rows[3], 'urea 9.2 mmol/L 3.2..7.4 high ?');
});
