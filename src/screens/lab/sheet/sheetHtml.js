import { inUnit, readingsByCode } from '@neven/domain/labReports/trend';
import escape from 'lodash/escape';
import i18n from '../../../locales';
import { createFormat } from '../../../utils/format';
import { createMarkerText, isOutOfRange } from '../markerText';

const MOST_EARLIER = 2;
const ARROWS = { low: '↓', high: '↑' };
const MARKS = { edited: '*', unconfirmed: '(?)' };

// Black on white, with words and weight in place of colour, for any printer.
const STYLE = `
  body { margin: 0; font: 9.5pt/1.3 Helvetica, Roboto, Arial, sans-serif; color: black }
  h1 { margin: 0 0 6pt; font-size: 17pt }
  p { margin: 0 0 3pt }
  header p { font-size: 11pt }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; table-layout: fixed }
  thead { display: table-header-group }
  tr, footer { break-inside: avoid; page-break-inside: avoid }
  th, td { padding: 4pt 6pt 4pt 0; text-align: left; vertical-align: top; overflow-wrap: break-word }
  th { border-bottom: 1.5pt solid; font-size: 8.5pt }
  td { border-bottom: 0.5pt solid gray }
  td:last-child, footer { font-size: 8.5pt; font-weight: normal }
  .out { font-weight: bold }
`;
const COLUMN_PERCENTS = {
  name: 25,
  result: 13,
  unit: 11,
  range: 14,
  flag: 12,
  earlier: 25,
};

/** An element around text, which is never taken for markup. */
const tag = (name, text) => `<${name}>${escape(text)}</${name}>`;

/** The doctor's sheet for `report`, with earlier values from the same person's other `reports`. */
export const sheetHtml = ({ report, reports, personName, language }) => {
  const t = i18n.getFixedT(language);
  const format = createFormat(language);
  const text = createMarkerText(language);
  const history = readingsByCode(reports, report.memberId);

  const earlierOf = ({ code }) =>
    (history.get(code) ?? [])
      .filter(({ date }) => report.testDate && date < report.testDate)
      .slice(-MOST_EARLIER)
      .reverse();

  const marked = marker =>
    [
      text.result(marker),
      marker.editedByUser && MARKS.edited,
      marker.needsCheck && MARKS.unconfirmed,
    ]
      .filter(Boolean)
      .join(' ');

  const earlierLine = (reading, { unit }) => {
    const comparable = inUnit(reading, unit);
    const isOtherUnit = reading.unit !== unit;
    return [
      `${format.date(reading.date)}:`,
      marked(comparable ?? reading),
      isOtherUnit &&
        (comparable
          ? `(${text.resultWithUnit(reading)})`
          : reading.unit || t('lab.sheet.noUnit')),
      ARROWS[reading.flag],
    ]
      .filter(Boolean)
      .join(' ');
  };

  const row = marker => {
    const hasVerdict = !marker.needsCheck && marker.flag !== 'unknown';
    const cells = [
      text.name(marker),
      marked(marker),
      marker.unit,
      text.range(marker),
      hasVerdict ? t(`lab.flag.${marker.flag}`) : '–',
    ];
    const earlier = earlierOf(marker).map(reading =>
      tag('div', earlierLine(reading, marker)),
    );
    return `<tr${hasVerdict && isOutOfRange(marker) ? ' class="out"' : ''}>${cells.map(cell => tag('td', cell)).join('')}<td>${earlier.join('')}</td></tr>`;
  };

  const printed = report.markers.flatMap(marker => [
    marker,
    ...earlierOf(marker),
  ]);
  const paragraphs = (...lines) =>
    lines
      .filter(Boolean)
      .map(line => tag('p', line))
      .join('');
  const headings = Object.entries(COLUMN_PERCENTS).map(
    ([column, percent]) =>
      `<th style="width: ${percent}%">${escape(t(`lab.sheet.columns.${column}`))}</th>`,
  );
  const header = paragraphs(
    `${t('lab.sheet.patient')}: ${personName ?? '_'.repeat(36)}`,
    `${t('lab.report.testDate')}: ${report.testDate ? format.date(report.testDate) : t('lab.sheet.noDate')}`,
  );
  const footer = paragraphs(
    printed.some(marker => marker.editedByUser) &&
      `${MARKS.edited} ${t('lab.sheet.edited')}`,
    printed.some(marker => marker.needsCheck) &&
      `${MARKS.unconfirmed} ${t('lab.sheet.unconfirmed')}`,
    t('lab.sheet.source'),
    t('lab.disclaimer'),
  );

  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8">${tag('title', t('lab.sheet.title'))}<style>${STYLE}</style></head>
<body>
<header>${tag('h1', t('lab.sheet.title'))}${header}</header>
<table><thead><tr>${headings.join('')}</tr></thead><tbody>
${report.markers.map(row).join('\n')}
</tbody></table>
<footer>${footer}</footer>
</body>
</html>`;
};
