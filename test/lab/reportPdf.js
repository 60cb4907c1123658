import { capture } from './camera.js';
import { toPdf } from './paper.js';
import { typeset } from './typeset.js';

const LAYOUT = {
  font: 'Arimo',
  size: 10,
  rules: 'rows',
  columns: [
    ['name', 40],
    ['value', 12],
    ['flag', 8],
    ['unit', 14],
    ['range', 26],
  ],
};

/** The sheets of a plain report. A row is `{name, value, unit, range, flag}` as printed, or `{heading}`. */
export const reportSheets = ({ date = '2026-05-31', rows }) =>
  typeset(LAYOUT, {
    letterhead: [
      ['Медицинска лаборатория „Пример“'],
      ['Пациент: Примерна Пациентка', 'Пол: жена'],
      date ? [`Дата на пробата: ${date.split('-').reverse().join('.')}`] : [],
    ],
    footer: 'Синтетичен образец',
    titles: {
      name: 'Изследване',
      value: 'Резултат',
      flag: 'Флаг',
      unit: 'Единици',
      range: 'Референтни стойности',
    },
    rows,
  });

/** A text PDF of those rows, printed `pages` times. */
export const reportPdf = async ({ pages = 1, ...report }) =>
  toPdf(Array(pages).fill(reportSheets(report)).flat());

export const reportPhoto = (report, options) =>
  capture(reportSheets(report)[0], 'photo', options);
