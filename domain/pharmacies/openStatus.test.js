import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pharmacyRecord } from '../../test/support/pharmacyRecord.js';
import { holds } from '../../test/support/property.js';
import { passesFilters } from './filters.js';
import { openState, openStatus } from './openStatus.js';

const withHours = (...ranges) =>
  pharmacyRecord({
    hours: ranges.map(([day, open, close]) => ({ day, open, close })),
  });
const daily = (open, close) =>
  withHours(...[0, 1, 2, 3, 4, 5, 6].map(day => [day, open, close]));
// 10 January 2027 is a Sunday.
const at = (day, time) => Date.parse(`2027-01-${10 + day}T${time}+02:00`);
const summary = (pharmacy, now) => {
  const { state, next } = openStatus(pharmacy, now);
  return next ? `${state} until ${next.time} +${next.inDays}` : state;
};

test("Friday's night range counts on Saturday, and not on Friday morning", () => {
  const night = withHours([5, '22:00', '02:00']);
  assert.equal(summary(night, at(6, '01:00')), 'open until 02:00 +0');
  assert.equal(summary(night, at(5, '01:00')), 'closed until 22:00 +0');
  assert.equal(summary(night, at(6, '02:00')), 'closed until 22:00 +6');
});

test('at lunch it opens again today', () => {
  const split = withHours([1, '14:00', '19:30'], [1, '08:30', '12:30']);
  assert.equal(summary(split, at(1, '13:50')), 'closed until 14:00 +0');
  assert.equal(summary(split, at(1, '14:00')), 'open until 19:30 +0');
  assert.equal(summary(split, at(1, '19:30')), 'closed until 08:30 +7');
});

test("Sofia's clock holds on the days that it changes", () => {
  const sunday = withHours([0, '09:00', '18:00']);
  assert.equal(openState(sunday, Date.parse('2027-03-28T06:30Z')), 'open');
  assert.equal(openState(sunday, Date.parse('2027-10-31T06:30Z')), 'closed');
});

test('ranges that touch at midnight are one stretch', () => {
  const late = withHours([6, '20:00', '24:00'], [0, '00:00', '02:00']);
  assert.equal(summary(late, at(6, '23:00')), 'open until 02:00 +1');
  assert.equal(
    summary(daily('08:00', '00:00'), at(2, '23:59')),
    'open until 24:00 +0',
  );
  assert.equal(summary(daily('00:00', '24:00'), at(2, '23:59')), 'open');
});

test('no hours means unknown, unless it never closes', () => {
  assert.equal(summary(pharmacyRecord(), at(1, '12:00')), 'unknown');
  assert.equal(
    summary(pharmacyRecord({ is24h: true }), at(1, '03:00')),
    'open',
  );
});

test("hours may differ on Sofia's holiday, and when the next opening falls on one", () => {
  const mayDiffer = time =>
    openStatus(daily('08:00', '20:00'), Date.parse(time)).mayDiffer;
  assert.equal(mayDiffer('2027-03-02T12:00+02:00'), false);
  assert.equal(mayDiffer('2027-03-02T21:00+02:00'), true);
  assert.equal(mayDiffer('2027-03-03T12:00+02:00'), true);
  assert.equal(mayDiffer('2027-03-03T22:30Z'), false);
});

test('filters take only what is known, and all must hold', () => {
  const now = at(1, '12:00');
  for (const name of ['openNow', 'is24h', 'nhifContract', 'greenRx']) {
    assert.equal(passesFilters(pharmacyRecord(), [name], now), false);
  }
  const known = pharmacyRecord({
    is24h: true,
    nhifContract: true,
    greenRx: false,
  });
  assert.ok(passesFilters(known, ['openNow', 'is24h', 'nhifContract'], now));
  assert.equal(passesFilters(known, ['is24h', 'greenRx'], now), false);
});

test('any hours give what a walk through the week, half an hour at a time, finds', () => {
  const SLOTS = 7 * 48;
  const timeOf = slot =>
    `${String(Math.floor(slot / 2)).padStart(2, '0')}:${slot % 2 ? '30' : '00'}`;
  const range = fc.tuple(fc.nat(6), fc.nat(47), fc.nat(48));

  holds(
    fc.property(
      fc.array(range, { minLength: 1, maxLength: 20 }),
      fc.nat(SLOTS - 1),
      (ranges, slot) => {
        const week = Array(SLOTS).fill(false);
        for (const [day, open, close] of ranges) {
          for (
            let half = open;
            half < (close > open ? close : close + 48);
            half++
          ) {
            week[(day * 48 + half) % SLOTS] = true;
          }
        }
        const steps = week.findIndex(
          (_, step) => week[(slot + step) % SLOTS] !== week[slot],
        );

        const { state, next } = openStatus(
          withHours(
            ...ranges.map(([day, open, close]) => [
              day,
              timeOf(open),
              timeOf(close),
            ]),
          ),
          at(Math.floor(slot / 48), timeOf(slot % 48)),
        );
        assert.equal(state, week[slot] ? 'open' : 'closed');
        assert.equal(next?.inMinutes, steps < 0 ? undefined : steps * 30);
      },
    ),
    1000,
  );
});
