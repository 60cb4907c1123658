import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPublicHoliday } from './holidays.js';

const holidaysIn = year =>
  Array.from({ length: 365 }, (_, at) =>
    new Date(Date.UTC(year, 0, 1 + at)).toISOString().slice(0, 10),
  )
    .filter(date => isPublicHoliday(date))
    .map(date => date.slice(5))
    .join(' ');

test('Labour Day on Holy Saturday frees the Tuesday after Easter Monday', () => {
  assert.equal(
    holidaysIn(2027),
    '01-01 03-03 04-30 05-01 05-02 05-03 05-04 05-06 05-24 09-06 09-22 12-24 12-25 12-26 12-27 12-28',
  );
});

test('a substitute day skips the holidays that follow it', () => {
  assert.equal(
    holidaysIn(2022),
    '01-01 01-03 03-03 04-22 04-23 04-24 04-25 05-01 05-02 05-06 05-24 09-06 09-22 12-24 12-25 12-26 12-27 12-28',
  );
});

test('Orthodox Easter runs from Friday to Monday', () => {
  for (const easter of [
    '2023-04-16',
    '2025-04-20',
    '2026-04-12',
    '2028-04-16',
    '2029-04-08',
  ]) {
    assert.deepEqual(
      [-3, -2, -1, 0, 1, 2].map(days => isPublicHoliday(easter, days)),
      [false, true, true, true, true, false],
      easter,
    );
  }
});
