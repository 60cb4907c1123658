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
