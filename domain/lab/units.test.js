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

test("analysers', UCUM's and written-out units are read too", () => {
  for (const [unit, spellings] of Object.entries({
    '10^9/L': ['x10(9)/L', '10^9 кл/л', 'хил./мкл', 'x1000/µL', '10^3/cmm'],
    '10^12/L': ['×101²/L', 'млн/мкл', 'mill/mm3'],
    'g/L': ['гр./л', 'gr/l'],
    'mg/dL': ['mg%', 'mg/100 ml'],
    'µmol/L': ['мкмоль/л', 'umol/lt'],
    'µg/mL': ['ugFEU/mL', 'µg/mL (DDU)'],
    'mIU/L': ['m[IU]/L', 'u[IU]/mL', 'mlU/L'],
    'U/L': ['ед./л', 'U/L 37°C'],
    'mOsm/kg': ['мОсм/кг', 'mosmol/kg H2O'],
    'mL/min/1.73m²': ['mL/min/{1.73_m2}', 'мл/мин/1,73 кв.м'],
    '%': ['% NGSP', '/100 WBC'],
    s: ['сек.', 'секунди'],
  })) {
    assert.deepEqual(new Set(spellings.map(readUnit)), new Set([unit]));
  }
});

test('initials, methods and words are no units', () => {
  const texts = ['П.Г.', 'м.и.н.', 'IFCC', 'FEU', 'super', 'бр.', 'гр.'];
  assert.deepEqual(texts.filter(readUnit), []);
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
