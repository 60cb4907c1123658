import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../../test/support/property.js';
import { readLabel } from './readLabel.js';

const read = label =>
  readLabel({ label, brand: 'АПТЕКИ ЛИПА', town: 'Велико Търново' });

test('finds the name and the address in a label', () => {
  for (const [label, name, address] of [
    [
      'Аптека Липа Велико Търново / 794 / гр.В.Търново, ул.Рила №1, ет.1',
      'Аптека Липа',
      'ул. Рила 1',
    ],
    [
      'ЛИПА 2014 ООД / 763 / ул,Г.С.Раковски 3 а, ДКЦ 5',
      'Аптека Липа',
      'ул. Г. С. Раковски 3А',
    ],
    [
      'ЛИПА-Пазара" ВЕЛИКО ТЪРНОВО "ИВАН ВАЗОВ" - 30"',
      'Аптека Липа-Пазара',
      'Иван Вазов 30',
    ],
    [
      'ЛИПА 3 жк Чайка бл.184 вх.В магазин 2',
      'Аптека Липа 3',
      'ж.к. Чайка, бл. 184, вх. В',
    ],
    [
      'Бор ЕООД - Липа Ново село - гр. Велико Търново улХан Крум"14',
      'Аптека Липа Ново село',
      'ул. Хан Крум 14',
    ],
    [
      'АПТЕКА МЕНТА, пл. Свобода УПИ-XII-64, кв.18',
      'Аптека Мента',
      'пл. Свобода',
    ],
    ['Витоша 48', 'Аптека Липа', 'Витоша 48'],
  ]) {
    assert.deepEqual(read(label), { name, address }, label);
  }
});

test("does not take a branch's number for a house number", () => {
  for (const [label, name] of [
    ['Липа Бузлуджа 2', 'Аптека Липа Бузлуджа 2'],
    ['БОР АД АПТЕКА-5 ВЕЛИКО ТЪРНОВО', 'Аптека Липа 5'],
    ['Велико Търново 8', 'Аптека Липа 8'],
    ['Обект 12', 'Аптека Липа 12'],
  ]) {
    assert.deepEqual(read(label), { name, address: '' }, label);
  }
});

test('any label gives a name', () =>
  holds(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      label => read(label).name !== '',
    ),
  ));
