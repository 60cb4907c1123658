import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import seedrandom from 'seedrandom';
import { capture, scanToPdf } from './camera.js';
import { toPdf } from './paper.js';
import { typeset } from './typeset.js';
import { FLAG_STYLES, RANGE_STYLES, UNIT_STYLES, WORDING } from './wording.js';

const ANALYTES = parse(readFileSync(new URL('analytes.csv', import.meta.url)), {
  columns: true,
});

const inventResult = (analyte, sex, random) => {
  const male = [analyte.low, analyte.high];
  const female = analyte.femaleHigh && [analyte.femaleLow, analyte.femaleHigh];
  const own = (sex === 'female' && female) || male;
  const [refLow, refHigh] = own.map(end => (end ? Number(end) : null));
  const [from, to] = [refLow ?? refHigh / 3, refHigh ?? refLow * 2];
  const drawn = Math.max(
    from * 0.7,
    from + (to - from) * (random() * 1.4 - 0.2),
  );
  const printed = drawn.toFixed(own.find(Boolean).split('.')[1]?.length);
  const value = Number(printed);
  const comparator =
    refLow === null && value < refHigh && random() < 0.2 ? '<' : null;
  const flag =
    (value < refLow && 'low') || (value > (refHigh ?? Infinity) && 'high');
  return {
    ...analyte,
    own,
    male,
    female,
    printed,
    value,
    comparator,
    refLow,
    refHigh,
    flag,
  };
};

const cellsOf = (result, i, layout, wording) => {
  const local = text =>
    layout.comma ? text.replace(/(\d)\.(?=\d)/g, '$1,') : text;
  const value = (result.comparator ?? '') + local(result.printed);
  const unit = UNIT_STYLES[layout.units ?? 'plain'](result.unit);
  const range = local(
    RANGE_STYLES[layout.ranges ?? 'signs'](result.own, result),
  );
  const flag = FLAG_STYLES[layout.flags ?? 'letters'][result.flag] ?? '';
  return {
    section: result.section,
    index: String(i + 1),
    short: result.short,
    name: layout.names.replace(/bg|short|en/g, key => result[key]),
    value,
    unit,
    range,
    flag,
    low: local(result.own[0]),
    high: local(result.own[1]),
    previous: local((result.value * 1.07).toFixed(1)),
    valueFlag: `${value} ${flag}`.trim(),
    flagValue: `${flag} ${value}`.trim(),
    valueUnit: `${value} ${unit}`,
    rangeUnit: `${range} ${unit}`,
    method: { blood: 'FCM', hormones: 'ECLIA' }[result.section] ?? 'Photometry',
    material: wording.materials[result.section] ?? wording.materials.other,
  };
};

/** An invented report in a layout: its `sheets`, and the `truth` that a reader should find on them. */
export const generateReport = (layout, seed, { share = 0.62 } = {}) => {
  const random = seedrandom(`${layout.font} ${layout.size} ${seed}`);
  const wording = WORDING[layout.language ?? 'bg'];
  const sex = random() < 0.5 ? 'male' : 'female';
  const testDate = new Date(Date.UTC(2025, 0, 1 + random() * 360))
    .toISOString()
    .slice(0, 10);
  const date = testDate.split('-').reverse().join('.');
  const results = ANALYTES.filter(() => random() < share).map(analyte =>
    inventResult(analyte, sex, random),
  );
  const cells = results.map((result, i) => cellsOf(result, i, layout, wording));
  const sections = Object.entries(wording.sections)
    .map(([key, heading]) => ({
      heading,
      rows: cells.filter(({ section }) => section === key),
    }))
    .filter(({ rows }) => rows.length > 0);
  const listOf = ({ heading, rows }) =>
    `${heading}: ${rows.map(row => `${row.name} - ${row.valueUnit};`).join(' ')}`;
  const { value, range } = wording.titles;

  return {
    sheets: typeset(layout, {
      letterhead: wording.letterhead({ sex, date }),
      footer: wording.footer,
      titles: !layout.untitled && {
        ...wording.titles,
        valueFlag: value,
        flagValue: value,
        valueUnit: value,
        rangeUnit: range,
      },
      rows: sections.flatMap(({ heading, rows }) => [{ heading }, ...rows]),
      paragraphs:
        layout.prose &&
        sections.map(section => `От дата: ${date} ${listOf(section)}`),
    }),
    truth: {
      testDate,
      markers: results.map(result =>
        layout.prose ? { ...result, refLow: null, refHigh: null } : result,
      ),
    },
  };
};

/** The files that a user would send: a text `pdf`, a `scan`, or a `photo` or `bad` photo of each sheet. */
export const filesOf = async (sheets, kind, options) => {
  if (kind === 'pdf') {
    return [toPdf(sheets)];
  }
  return kind === 'scan'
    ? [await scanToPdf(sheets, options)]
    : Promise.all(sheets.map(sheet => capture(sheet, kind, options)));
};
