import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { reportOf } from '../../test/support/labReports.js';
import { holds } from '../../test/support/property.js';
import { readingsByCode, trendOf } from './trend.js';

/** The trend of one marker over monthly reports. A list stands for several results on one date. */
const monthly = (...results) => {
  const reports = results.map((markers, at) =>
    reportOf(`2026-0${at + 1}-15`, [markers].flat()),
  );
  return trendOf([...readingsByCode(reports, null).values()][0]);
};

test('the same amount in another unit makes a flat line, with its range converted', () => {
  const haemoglobin = monthly(
    { value: 13.5, unit: 'g/dL', refLow: 12, refHigh: null },
    {},
  );
  assert.deepEqual(
    haemoglobin.points.map(({ value, refLow, refHigh }) => [
      value,
      refLow,
      refHigh,
    ]),
    [
      [135, 120, null],
      [135, 120, 160],
    ],
  );
  assert.equal(haemoglobin.direction, 'same');

  const code = 'haematocrit';
  const haematocrit = monthly(
    { code, value: 42, unit: '%' },
    { code, value: 0.42, unit: 'L/L' },
  );
  assert.deepEqual(
    haematocrit.points.map(({ value }) => value),
    [0.42, 0.42],
  );
  assert.equal(monthly({ value: 8.4, unit: 'mmol/L' }, {}).direction, 'same');
});

test('a word, or a unit that cannot be compared, is no point', () => {
  const word = { value: null, valueText: 'хемолиза', unit: '' };
  const { points, unit, latest, direction } = monthly(
    { unit: '' },
    { value: 120 },
    {},
    word,
  );
  assert.deepEqual(
    [points.length, unit, latest.valueText, direction],
    [2, 'g/L', 'хемолиза', null],
  );
});

test('a direction is given only when it is certain', () => {
  const under = value => ({ value, comparator: '<' });
  for (const [results, direction] of [
    [[{}], null],
    [[{ value: 134 }, {}], 'up'],
    [[{ value: 136 }, {}], 'down'],
    [[under(0.5), { value: 3 }], 'up'],
    [[{ value: 3 }, under(0.5)], 'down'],
    [[{ value: 0.3 }, under(0.5)], null],
    [[under(0.5), under(0.5)], null],
    [[{}, [{ value: 100 }, { value: 150 }]], null],
    [[{ value: 100 }, { unit: 'boxes' }, {}], null],
  ]) {
    assert.equal(
      monthly(...results).direction,
      direction,
      JSON.stringify(results),
    );
  }
});

test("a trend holds exactly one person's confirmed, dated, recognised results, in date order", () => {
  const result = fc.record({
    memberId: fc.constantFrom(null, 'child'),
    date: fc.constantFrom(null, '2025-12-31', '2026-02-01', '2026-11-05'),
    code: fc.constantFrom('haemoglobin', 'unknown'),
    needsCheck: fc.boolean(),
  });
  holds(
    fc.property(
      fc.array(result),
      fc.constantFrom(null, 'child'),
      (results, person) => {
        const reports = results.map(({ memberId, date, ...marker }) =>
          reportOf(date, [marker], { memberId }),
        );
        const expected = results.filter(
          ({ memberId, date, code, needsCheck }) =>
            memberId === person && date && code !== 'unknown' && !needsCheck,
        );
        assert.deepEqual(
          [...readingsByCode(reports, person).values()]
            .flat()
            .map(({ date }) => date),
          expected.map(({ date }) => date).sort(),
        );
      },
    ),
  );
});
