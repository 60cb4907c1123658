import { reportOf } from '../../../../test/support/labReports';
import { sheetHtml } from './sheetHtml';

const sheetOf = (report, others = [], personName) =>
  sheetHtml({
    report,
    reports: [report, ...others],
    personName,
    language: 'en',
  });

test("earlier values are the same person's last two confirmed ones, in today's unit", () => {
  const html = sheetOf(reportOf('2026-06-01', [{}]), [
    reportOf('2026-01-01', [{ value: 101 }]),
    reportOf('2026-02-01', [
      { value: 11.2, unit: 'g/dL', refLow: 12, refHigh: 16 },
    ]),
    reportOf('2026-03-01', [{ value: 130, editedByUser: true }]),
    reportOf('2026-04-01', [{ value: 104 }], { memberId: 'child' }),
    reportOf('2026-05-01', [{ value: 105, needsCheck: true }]),
    reportOf('2026-07-01', [{ value: 107 }]),
  ]);
  expect(html.match(/(?<=<div>).*?(?=<\/div>)/g)).toEqual([
    '01.03.2026: 130 *',
    '01.02.2026: 112 (11.2 g/dL) ↓',
  ]);
  expect(html).toContain('* Corrected or entered by the user.');
});

test("what was typed or read never becomes the sheet's markup", () => {
  const markup = '<img src=x>';
  const marker = { code: 'unknown', value: null, refLow: null, refHigh: null };
  for (const field of ['name', 'valueText', 'unit', 'refText']) {
    marker[field] = markup;
  }
  const html = sheetOf(reportOf(null, [marker]), [], markup);
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(5);
});
