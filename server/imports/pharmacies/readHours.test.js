import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pharmacySchema } from '@neven/domain/records/pharmacy';
import fc from 'fast-check';
import { holds } from '../../../test/support/property.js';
import { groupBy } from '../../collections.js';
import { readHours } from './readHours.js';

/** Each range after its days, where 0 is Sunday: `12345 08:00-21:00`. */
const describe = text => {
  const week = readHours(text);
  return week?.is24h
    ? '24h'
    : week &&
        [...groupBy(week.hours, ({ open, close }) => `${open}-${close}`)]
          .map(
            ([range, days]) =>
              `${days.map(({ day }) => day).join('')} ${range}`,
          )
          .join('; ');
};

const expectWeeks = weeks => {
  for (const [week, texts] of Object.entries(weeks)) {
    texts.forEach(text => assert.equal(describe(text), week, text));
  }
};

test("reads OpenStreetMap's syntax", () =>
  expectWeeks({
    '24h': ['24/7', 'Mo-Su 00:00-24:00', '00:00-23:59', '24/7; PH off', '24h'],
    '12345 09:00-17:00': [
      'Mon-Fri 9am-5pm',
      'Mo-Fr 9.00-17.00',
      'Mo-Fr 09:00-17:00; Sa,Su,PH off',
      'Mo-Fr 09:00-17:00; PH 10:00-12:00; Dec 25,Jan 01 off',
      '09:00-17:00; Sa-Su closed',
    ],
    '1245 08:00-20:00; 3 10:00-12:00': ['Mo-Fr 08:00-20:00; We 10:00-12:00'],
    '1 08:00-12:00; 2 14:00-18:00': ['Mo-Tu 08:00-12:00; Tu 14:00-18:00'],
    '12 08:00-12:00; 2 14:00-18:00': ['Mo-Tu 08:00-12:00, Tu 14:00-18:00'],
    '056 10:00-24:00': ['Fr-Su 10:00-24:00', 'Fr-Su 10:00-00:00'],
    '5 22:00-02:00': ['Fr 22:00-02:00', 'Fr 22:00-26:00'],
    '5 22:00-02:00; 6 09:00-14:00': ['Fr 22:00-02:00; Sa 09:00-14:00'],
    '123456 00:00-24:00': ['24/7; Su off'],
  }));

test('reads hours as Bulgarians write them', () =>
  expectWeeks({
    '24h': [
      'денонощно',
      'ДЕНОНОЩНА',
      '24 часа',
      'Нон-стоп',
      'пн-нд 0-24',
      'денонощно, без почивен ден',
    ],
    '12345 08:00-21:00': [
      'Понеделник - Петък 08:00 - 21:00',
      'Работно време: от понеделник до петък от 8 до 21 часа',
      'Пон.–Пет.: 8.00ч. – 21.00ч.',
      'делнични дни 8,00-21,00; събота и неделя - почивни дни',
      '8-21 (пн-пт)',
      'пн, вт, ср, чт, пт 8-21',
    ],
    '12345 08:30-19:00; 6 09:00-14:00': [
      'пн-пт 8.30-19, сб 9-14',
      'пн-пт 8:30-19:00\nсб 9:00-14:00\nнд затворено',
      '8.30-19 пн-пт, 9-14 събота',
      'Пон-Пет 8.30-19 / Съб 9-14 / почивен ден: неделя',
      'пн-пт 8.30-19, сб 9-14, неделя и официални празници: не работи',
    ],
    '12345 08:30-12:30; 12345 14:00-19:30': [
      'пн-пт 8.30-12.30 и 14-19.30',
      'пн-пт 08:30-12:30,14:00-19:30',
      'пн-пт 8.30-19.30, обедна почивка 12.30-14',
    ],
    '0123456 08:00-20:00': ['всеки ден 8-20', '8-20 ч. без почивен ден'],
    '123456 08:00-20:00': [
      'всеки ден без неделя 8-20',
      '8-20 всеки ден освен неделя',
      '8-20, неделя почивен ден',
    ],
    '0 09:00-14:00; 123456 08:00-20:00': ['ежедневно 8-20, неделя 9-14'],
    '12345 00:00-24:00; 6 08:00-02:00': ['пн-пт денонощно, сб 8-2'],
  }));

test('leaves unknown what is unclear or not the same every week', () => {
  for (const text of [
    '',
    'по график',
    'пн-пт',
    'Mo-Fr',
    'off',
    'пн-пт 9-6',
    'пн-пт 8-25.70',
    'пн-пт 8-55',
    '8-20, сб 9-14',
    '8-20 пн-пт, неделя почивен',
    'лятно: 8-22, зимно: 9-18',
    'не е денонощна',
    'Jun-Sep 08:00-22:00',
    'Mo-Fr 08:00-20:00; Aug 01-14 off',
    'Sa[1] 09:00-12:00',
    'Mo-Fr 08:00+',
    'sunrise-sunset',
    'Mo-Fr 08:00-20:00 "by appointment"',
    'Mo-Fr 08:00-20:00 unknown',
    '2027-08-20',
  ]) {
    assert.equal(describe(text), null, text);
  }
});

test('any mix of the words gives valid hours or none', () => {
  const word = fc.constantFrom(
    ...'пн пт нд Mo Su PH - , ; 0-24 8-20 22-2 12-13 23.30 24/7 без почивка затворено off и'.split(
      ' ',
    ),
  );
  holds(
    fc.property(fc.array(word, { maxLength: 7 }), words => {
      pharmacySchema.shape.hours.parse(readHours(words.join(' '))?.hours ?? []);
    }),
    2000,
  );
});
