import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseRange } from './ranges.js';

for (const [printed, sex, expected] of [
  ['3.6-10.0', null, '3.6..10.0'],
  ['3,5 ÷ 10,5', null, '3,5..10,5'],
  ['от 3 до 5', null, '3..5'],
  ['-2 - 2', null, '-2..2'],
  ['До 4.00', null, '..4.00'],
  ['Над 1.45', null, '1.45..'],
  ['>=1.55', null, '1.55..'],
  ['up to 40 U/l', null, '..40'],
  ['Препоръчителни нива <5.20', null, '..5.20'],
  ['<15 m; <20 f', 'female', '..20'],
  ['<15 m; <20 f', null, null],
  ['м: 135-180 ж: 120-160', 'male', '135..180'],
  ['мъже - 135-180, жени - 120-160', 'female', '120..160'],
  ['135-180 (M) / 120-160 (F)', 'female', '120..160'],
  ['мъже: до 12', 'male', '..12'],
  ['мъже: до 12', 'female', null],
  ['мъже: до 12', null, null],
  ['>30; >150 toxic', null, '30..'],
  ['дефицит <20; недостатъчност 20-30; норма 30-100', null, '30..100'],
  ['непушачи <3.8 , пушачи < 5.5', 'male', null],
  ['фоликулна фаза 2-12; лутеална фаза 1-9', 'female', null],
  ['до 50 г. <2.5; над 50 г. <3.5', 'male', null],
  ['18-60 г. 3-5', 'male', null],
  ['Mb)ke: до 41 жени: до 33', null, null],
  ['3.5.10.5', null, null],
  ['3.5.1-10', null, null],
  ['3-10.5.1', null, null],
]) {
  test(`"${printed}" for ${sex ?? 'an unknown sex'} is ${expected ?? 'not chosen'}`, () => {
    const range = chooseRange(printed, sex);
    assert.equal(range && [range.low, range.high].join('..'), expected);
  });
}

test('beside a range for men, a misread Ж still marks the one for women', () => {
  for (const text of ['M.135 - 180; x.120 - 160', 'M: 135-180 )к: 120-160']) {
    assert.deepEqual(chooseRange(text, 'female'), { low: '120', high: '160' });
    assert.deepEqual(chooseRange(text, 'male'), { low: '135', high: '180' });
    assert.equal(chooseRange(text, null), null);
  }
});
