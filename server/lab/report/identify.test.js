import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MARKERS } from '@neven/domain/lab/lookup';
import { readTyped } from '../../../test/lab/readTyped.js';
import { identify, usualUnitOf } from './identify.js';

test('every spelling of every marker is read as that marker', () => {
  const misread = MARKERS.flatMap(marker =>
    marker.names.filter(name => {
      const row = (label, ...cells) =>
        label.padEnd(60) + cells.map(cell => `${cell}`.padEnd(18)).join('');
      const { markers } = readTyped(
        `${row('Алдолаза', 3, 'U/L', '1 - 7')}\n${row(name, marker.plausible[1], usualUnitOf(marker), '> 1')}`,
      );
      return markers[1]?.code !== marker.code || markers[1].needsCheck;
    }),
  );
  assert.deepEqual(misread, []);
});

test('a sedimentation rate in millimetres is per hour', () => {
  assert.equal(identify({ name: 'СУЕ', unit: 'мм', value: 12 }).unit, 'mm/h');
});

test('names are known in any order, shortened, split or in mixed alphabets', () => {
  for (const [name, unit, code] of [
    ['HGB ( Хемоглобин )', 'g/l', 'haemoglobin'],
    ['Xемoглoбин', 'g/dl', 'haemoglobin'],
    ['АЛАТ(ГПТ)/ALAT(GPT)', 'IU/l', 'alt'],
    ['МС НС', 'g/l', 'mchc'],
    ['Ср. конц. на Hb', 'g/l', 'mchc'],
    ['Холестерол HDL', 'mmol/l', 'hdl'],
    ['Холестерол/HDL', '', 'cholesterol_hdl_ratio'],
    ['HDL-холестерол', '', 'hdl'],
    ['Билирубин дир.', 'umol/l', 'bilirubin_direct'],
    ['S-Creatinine (Jaffe)', 'mg/dl', 'creatinine'],
    ['Калий (K+)', 'mmol/l', 'potassium'],
    ['Витамин D (25-OH) общ', 'nmol/l', 'vitamin_d'],
    ['Непознато (P)', 'mmol/l', undefined],
    ['АЛАТ/AST', 'U/l', undefined],
    ['Хемоглобин', '%', undefined],
  ]) {
    assert.equal(identify({ name, unit, value: 2 })?.marker.code, code, name);
  }
});
