import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDay, parseMonth } from './dates.js';

test('a month is read alike however it is typed', () => {
  for (const text of [
    '03.2027',
    '3/27',
    '2027-03',
    '03,2027',
    ' 3 2027 г.',
    '032027',
    '0327',
    '2027/3',
    '03-27',
  ]) {
    assert.equal(parseMonth(text), '2027-03', text);
  }
  for (const text of [
    '',
    '2027',
    '13.2027',
    '0.27',
    '3.202',
    '3.2027x',
    '1.3.2027',
  ]) {
    assert.equal(parseMonth(text), null, text);
  }
});

test('a day is read alike however it is typed', () => {
  for (const text of [
    '7.1.2027',
    '07/01/27',
    '2027-01-07',
    '7,1,2027',
    '07.01.2027 г.',
  ]) {
    assert.equal(parseDay(text), '2027-01-07', text);
  }
  for (const text of ['', '29.2.2027', '1.13.2027', '7.1', 'вчера']) {
    assert.equal(parseDay(text), null, text);
  }
});
