import { readUnit } from '@neven/domain/lab/units';
import { UNKNOWN_CODE } from '@neven/domain/records/analysis';
import { refuse } from '../refusals.js';
import { decimalMarksIn } from './checks.js';
import { findTestDate } from './dates.js';
import { describeLine } from './describeLine.js';
import { linesOf } from './lines.js';
import { withFluidsOfNeighbours } from './neighbours.js';
import { createPersonalTest, findSex } from './patient.js';
import { withoutRepeats } from './repeats.js';
import { withSections } from './sections.js';
import { rowsOfPages } from './tables.js';
import { isTestRow } from './testRows.js';
import { toMarker } from './toMarker.js';
import { withSpeltUnit } from './unitShapes.js';
import {
  hasResult,
  withUnseenResult,
  withoutNeedlessBlanks,
} from './unseen.js';
import { hasWord } from './vocabulary.js';

const MOST_DOUBTED_SHARE = 0.5;
const NEARLY_ALL = 0.8;

/** The rows that have a result, each with its page and the section that it stands in. */
const resultRows = (pages, lines) =>
  withFluidsOfNeighbours(
    withSections(
      rowsOfPages(lines).map((rows, i) =>
        pages[i].isScanned ? rows.map(withUnseenResult) : rows,
      ),
    ),
  ).map((rows, i) => {
    const unitShare = rows.filter(({ unit }) => unit[0]).length / rows.length;
    const kinds = new Set(rows.map(({ value }) => value.kind));
    return rows.map(row => ({
      ...row,
      page: i + 1,
      isScanned: pages[i].isScanned,
      isAmongRanges: kinds.has('range') && !kinds.has('number'),
      isAmongUnits: unitShare >= NEARLY_ALL,
      lacksUnit:
        unitShare > 0.5 &&
        !row.unit[0] &&
        (!row.value.isInline || row.range.length > 0),
    }));
  });

const withoutPersonal = (marker, isPersonal) => ({
  ...marker,
  unit: isPersonal(marker.unit) ? '' : marker.unit,
  refText: isPersonal(marker.refText ?? '') ? null : marker.refText,
});

const endsReport = hasWord(`
  лаборатор урина страница стр\\. валидир лекар$ д-р епикриз отделение
  urine laborator page$ validated physician dr$
`);

const isRecognised = ({ code }) => code !== UNKNOWN_CODE;

/** A receipt can list `Мед` too, so a marker's name alone makes no report. */
const holdsResults = (markers, lines) =>
  markers.filter(isRecognised).length >= 3 ||
  (markers.length > 0 &&
    lines.some(({ header }) => header?.some(({ role }) => role === 'range'))) ||
  markers.some(
    marker =>
      [
        isRecognised(marker),
        readUnit(marker.unit),
        marker.refHigh ?? marker.refLow ?? marker.valueText,
      ].filter(Boolean).length >= 2,
  );

const checkPages = (pages, markers, lines) => {
  const hasResults = markers.map((own, i) => holdsResults(own, lines[i]));
  pages.forEach(({ isScanned, isPhoto, isBlurred }, i) => {
    // A form may leave most of its rows empty, but not all.
    const counted = markers[i].some(hasResult)
      ? markers[i].filter(hasResult)
      : markers[i];
    const doubted = counted.filter(marker => marker.needsCheck).length;
    const isMostlyDoubted =
      doubted > 2 && doubted > MOST_DOUBTED_SHARE * counted.length;
    if (isScanned && (isBlurred || isMostlyDoubted)) {
      throw refuse('page_unreadable', i + 1);
    }
    // A report's last page may hold only signatures.
    const belongs =
      hasResults.includes(true) &&
      (!isPhoto || lines[i].some(({ text }) => endsReport(text)));
    if (!hasResults[i] && !belongs) {
      throw refuse('not_a_report', i + 1);
    }
  });
};

/** `{testDate, markers}` from pages of placed words, whether a PDF held them or an engine read them. */
export const readReport = (pages, { language, today }) => {
  const lines = pages.map(({ words, isScanned }) =>
    linesOf(isScanned ? words.map(withSpeltUnit) : words).map(describeLine),
  );
  const rows = resultRows(pages, lines);
  const isPersonal = createPersonalTest(lines.flat());
  const report = {
    language,
    sex: findSex(lines.flat()),
    printsFlags: rows.flat().filter(({ flag }) => flag.length > 0).length > 1,
    decimalMarks: decimalMarksIn(rows.flat()),
  };
  const found = rows.map(own =>
    own.flatMap(row => {
      const marker = toMarker(row, report);
      return isTestRow(row, marker, isPersonal)
        ? withoutPersonal(marker, isPersonal)
        : [];
    }),
  );
  const markers = withoutNeedlessBlanks(found);
  checkPages(pages, markers, lines);
  return {
    testDate: findTestDate(lines.flat(), today),
    markers: withoutRepeats(markers),
  };
};
