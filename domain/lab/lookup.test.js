import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertValue } from './convert.js';
import { MARKERS, describeMarker, listMarkers } from './lookup.js';
import { spellUnit } from './units.js';

test('at least 200 markers are named and explained in two or three sentences, in both languages', () => {
  for (const [language, letter] of [
    ['bg', /[а-я]/],
    ['en', /^[^а-я]+$/],
  ]) {
    const markers = listMarkers(language);
    assert.ok(markers.length >= 200);
    assert.equal(new Set(markers.map(({ name }) => name)).size, markers.length);
    for (const { code, explanation } of markers) {
      assert.match(explanation, /^([^.]+\.){2,3}$/, code);
      assert.match(explanation, letter, code);
    }
  }
  assert.equal(describeMarker('constructor', 'bg'), null);
});

test("each of a marker's units is spelt our way, and converts by its own factor", () => {
  for (const { code, units } of MARKERS) {
    for (const [unit, factor] of Object.entries(units)) {
      assert.equal(spellUnit(unit), unit, code);
      assert.equal(
        convertValue(code, 1, unit, Object.keys(units)[0]),
        factor,
        code,
      );
    }
  }
  assert.equal(convertValue('glucose', 100, 'mg/dl', 'mmol/L'), 5.551);
  assert.equal(convertValue('ferritin', 40, 'ug/l', 'ng/mL'), 40);
  assert.equal(convertValue('hba1c', 5.5, '%', 'mmol/mol'), null);
});
