import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readScannedUnit, withSpeltUnit } from './unitShapes.js';

test('a unit is known through the slips of an engine', () => {
  for (const [read, unit] of Object.entries({
    umolt: 'µmol/L',
    mmout: 'mmol/L',
    'мкмол/': 'µmol/L',
    'g/1': 'g/L',
    'G/1': '10^9/L',
    'x10%/L': '10^9/L',
    'x10~9/m': '10^9/L',
    'x102/1': '10^12/L',
    'mVmin/1.73m2': 'mL/min/1.73m²',
  })) {
    assert.equal(readScannedUnit(read), unit, read);
  }
});

test('the end of a range in slashes is no unit', () => {
  assert.deepEqual(['106/', '10/', '109'].map(readScannedUnit), [
    null,
    null,
    null,
  ]);
});

test('a misread unit is parted from its result, which stays as it is', () => {
  const spelt = text => withSpeltUnit({ text }).text;
  assert.equal(spelt('405umoVL'), '405 µmol/L');
  assert.equal(spelt('0.3741/I'), '0.3741/I');
});

test('a Cyrillic unit is known without its slash or its last letter', () => {
  for (const [read, unit] of Object.entries({
    гл: 'g/L',
    мкмолл: 'µmol/L',
    'мкмол/J1': 'µmol/L',
    'ммол/я': 'mmol/L',
    nr: 'pg',
  })) {
    assert.equal(readScannedUnit(read), unit, read);
  }
});

test('a unit is parted from the range or bar that touches it', () => {
  for (const [text, spelt] of Object.entries({
    'mmol//норма': 'mmol/L/норма',
    '4,4-5,9T/I': '4,4-5,9 10^12/L',
    '39110~9/': '391 10^9/L',
    '|10~12/': '| 10^12/L',
  })) {
    assert.equal(withSpeltUnit({ text }).text, spelt);
  }
});
