import assert from 'node:assert/strict';
import { test } from 'node:test';
import { identify } from './identify.js';

/** `code unit`, with `?` when the row is to be checked. */
const read = (name, unit, value, more) => {
  const found = identify({ name, unit, value, isScanned: true, ...more });
  return (
    found &&
    `${found.marker.code} ${found.unit}${found.isAmbiguous ? ' ?' : ''}`
  );
};

test('letters of the same shape spell a name for sure', () => {
  assert.equal(read('CVE (Вестергрен)', 'mm/h', 19), 'esr mm/h');
  assert.equal(read('Среден обем на Ег', 'fL', 88), 'mcv fL');
  assert.equal(read('CI', 'mmol/L', 103), 'chloride mmol/L');
  assert.equal(read('BHT.B12', 'pg/mL', 307), 'vitamin_b12 pg/mL');
  assert.equal(read('Парциално налягане на 02', 'mmHg', 90), 'po2 mmHg');
});

test('a garbled short word gives a marker that is to be checked', () => {
  assert.equal(read('до', 'U/L', 53), 'alp U/L ?');
  assert.equal(read('Гама TT', 'U/L', 41), 'ggt U/L ?');
  assert.equal(read('АЛАТ (гот)', 'U/L', 53), 'alt U/L ?');
  assert.equal(read('а', 'mmol/L', 103), 'chloride mmol/L ?');
});

test('no name is guessed against its unit or value, or in typed text', () => {
  assert.equal(read('до', 'mm/h', 53), null);
  assert.equal(read('а', 'mmol/L', 4), null);
  assert.equal(read('GLDH', 'U/L', 4), null);
  assert.equal(read('Гама TT', 'U/L', 41, { isScanned: false }), null);
});

test('cholesterol with a garbled start never passes for the total', () => {
  for (const start of ['МЪ.Ют.-', 'ТО', 'Л-']) {
    assert.notEqual(
      read(`${start}холестерол`, 'mmol/L', 1.2),
      'cholesterol mmol/L',
    );
  }
});

test("a garbled or lost unit is the marker's own, and is to be checked", () => {
  assert.equal(read('MCH', 'реф', 30), 'mch pg ?');
  assert.equal(read('MPV', '', 8.1, { lacksUnit: true }), 'mpv fL ?');
  assert.equal(read('MPV', '', 8.1), 'mpv undefined');
});
