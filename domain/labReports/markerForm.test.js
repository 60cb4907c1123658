import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { markerWith, reportOf } from '../../test/support/labReports.js';
import { holds } from '../../test/support/property.js';
import {
  applyMarkerForm,
  blankMarker,
  markerFormSchema,
} from './markerForm.js';

const AS_READ = {
  code: 'haemoglobin',
  name: 'Haemoglobin',
  result: '135',
  unit: 'g/L',
  refLow: '120',
  refHigh: '160',
};
const DOUBTED = markerWith({ needsCheck: true });

const check = changes =>
  markerFormSchema(null).safeParse({ ...AS_READ, ...changes });
const submit = (changes, marker = DOUBTED) =>
  applyMarkerForm(marker, check(changes).data);

test('confirming a value is not a correction', () => {
  const { needsCheck, editedByUser } = submit({ result: ' 135,0 ' });
  assert.deepEqual([needsCheck, editedByUser], [false, false]);
});

test('the flag follows a corrected value or range', () => {
  for (const [changes, flag] of [
    [{ result: '13,5' }, 'low'],
    [{ refHigh: '<130' }, 'high'],
    [{ refLow: '', refHigh: '' }, 'unknown'],
    [{ result: '< 0,5', refLow: '', refHigh: '5' }, 'normal'],
    [{ result: '1 250' }, 'high'],
    [{ result: 'хемолиза' }, 'unknown'],
  ]) {
    const corrected = submit(changes);
    assert.deepEqual([corrected.flag, corrected.editedByUser], [flag, true]);
  }
  assert.equal(submit({ unit: 'umol/l' }).unit, 'µmol/L');
  assert.equal(submit({ result: '≥90' }).comparator, '>=');
  assert.equal(submit({ result: '1:160' }).valueText, '1:160');
});

test('a mistyped field is refused, by name', () => {
  for (const [field, typed] of [
    ...['5,4x', '5,4,1', '1O5', '1e9', '<', '', '9'.repeat(40)].map(result => [
      'result',
      result,
    ]),
    ['refLow', 'нисък'],
    ['refLow', '<5'],
    ['refHigh', '100'],
    ['name', '  '],
    ['unit', 'g'.repeat(201)],
  ]) {
    assert.deepEqual(
      check({ [field]: typed }).error?.issues[0].path,
      [field],
      typed,
    );
  }
});

test('a number reads the same with a comma or a point, and keeps its decimals', () => {
  const digits = fc.integer({ min: -99999, max: 99999 });
  holds(
    fc.property(
      digits,
      fc.nat(4),
      fc.constantFrom(',', '.'),
      (whole, places, separator) => {
        const number = whole / 10 ** places;
        const { value, decimals } = submit({
          result: number.toFixed(places).replace('.', separator),
        });
        assert.deepEqual([value, decimals.value], [number, places]);
      },
    ),
  );
});

test('whatever the form accepts can be stored', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'0019,.-<≥ µx'),
    maxLength: 4,
  });
  holds(
    fc.property(
      fc.record({ result: typed, unit: typed, refLow: typed }),
      changes => {
        fc.pre(check(changes).success);
        const [stored] = reportOf(null, [
          submit(changes, blankMarker('new', 'report')),
        ]).markers;
        assert.equal(stored.editedByUser, true);
      },
    ),
  );
});
