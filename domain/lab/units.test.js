import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertValue } from './convert.js';
import { UNITS, readUnit, spellUnit } from './units.js';

test('each unit has one spelling', () => {
  for (const [unit, spellings] of Object.entries({
    '10^9/L': ['G/l', 'х109/L', 'x10^9/l', '10⁹/L', '10*3/uL', '× 10 9 /л'],
    '10^12/L': ['T/l', 'Т/L', '10e12/l', '10^6/µL'],
    'g/L': ['g/l', 'г/л', '[g/L]'],
    'µmol/L': ['umol/l', 'μmol/L', 'мкмол/л', 'mcmol/l'],
    'mmol/L': ['mmоl/l', 'ммол/л', 'MMOL/L'],
    'mIU/L': ['uIU/ml', 'mU/l', 'µIU/mL'],
    'U/L': ['U/l', 'Е/л'],
    'mm/h': ['мм/ч', 'mm/hr'],
    pg: ['рg', 'пг'],
    'mL/min/1.73m²': ['ml/min/1,73 m2'],
  })) {
    assert.deepEqual(new Set(spellings.map(readUnit)), new Set([unit]));
  }
});

test('spelling a unit twice changes nothing, and an unknown one stays as typed', () => {
  for (const unit of UNITS.keys()) {
    assert.equal(readUnit(readUnit(unit)), readUnit(unit));
  }
  assert.equal(spellUnit(' капки '), 'капки');
});

test('values convert between units of one marker, and nowhere else', () => {
  assert.equal(convertValue('haemoglobin', 13.5, 'g/dl', 'g/L'), 135);
  assert.equal(convertValue('haematocrit', 42, '%', 'L/L'), 0.42);
  assert.equal(convertValue('haemoglobin', 10, 'mmol/L', 'g/dL'), 16.114);
  assert.equal(convertValue('haemoglobin', 135, 'g/L', '%'), null);
  assert.equal(convertValue('haemoglobin', null, 'g/L', 'g/dL'), null);
  assert.equal(convertValue('unknown', 3, 'mmol/L', 'mg/dL'), null);
});
