import { readUnit } from '@neven/domain/lab/units';
import { runsOf } from '../numbers.js';
import { textOf } from './lines.js';
import { matchName, namesMarker } from './names.js';
import {
  DATE,
  hasWord,
  isPaperwork,
  isWordResult,
  namesBlood,
  namesOtherFluid,
} from './vocabulary.js';

const namesBloodSection = hasWord(`
  хематолог кръвна_картина пкк$ дкк$ диференциал биохим клинична_химия хормон коагул хемостаз
  кръвосъсир имунолог серолог вирусолог електролит липиден липиди туморни витамини ензими
  щитовид тиреоидни ендокрин кръв$ серум$ кръвни_изсл кръвно-газ метаболити субстрати микроелем
  h[ae]+matolog blood$ cbc$ differential biochem chemistry hormones coagul h[ae]+mostas immunolog
  serolog electrolytes lipid$ lipids tumou?r vitamins enzymes endocrin serum$ thyroid_(func|pan)
`);

const continuesFluid = hasWord(
  'химичн физичн физикал микроскоп макроскоп тест-лент chemical physical microscop dipstick',
);

const namesTreatment = hasWord(
  'терапия лечение медикамент обективно статус therapy treatment medication',
);

/** What a heading says of the rows below: `blood`, `other` for another fluid, `treatment` or `unsure`. Null when it is none. */
export const sectionOf = ({ text, words }) => {
  const namesMaterial =
    /^(от дата|материал|проба|specimen|material|sample)/i.test(text);
  if (
    words.length > 9 ||
    (isPaperwork(text) && !namesMaterial && !namesOtherFluid(text))
  ) {
    return null;
  }
  if (namesOtherFluid(text)) {
    return /кръв|серум|blood|serum/i.test(text) ? null : 'other';
  }
  if (namesBloodSection(text)) {
    return 'blood';
  }
  if (namesTreatment(text) && text.endsWith(':')) {
    return 'treatment';
  }
  return continuesFluid(text) ? null : 'unsure';
};

/** Whether a line is a section's name and nothing more, wherever on the page it stands. */
export const isHeading = line =>
  line.cells.length === 1 &&
  ['blood', 'other'].includes(sectionOf(line)) &&
  !/\d/.test(
    line.text.replace(DATE, '').replace(/24\W*[чh]|№ ?\d+|^\d+\./, ''),
  ) &&
  !isWordResult(line.text) &&
  !namesMarker(line.text);

const ALSO_IN_URINE = new Set(
  `wbc rbc haemoglobin glucose creatinine creatinine_clearance urea uric_acid total_protein albumin
  bilirubin_total amylase calcium phosphorus magnesium sodium potassium chloride cortisol
  osmolality copper blood_ph vitamin_c beta2_microglobulin`.split(/\s+/),
);

const isOnlyInBlood = ({ name }) => {
  const { markers } = matchName(textOf(name));
  return (
    markers.length > 0 && !markers.some(({ code }) => ALSO_IN_URINE.has(code))
  );
};

const headingOf = ({ value, range, unit, line }) =>
  !value && range.length + unit.length === 0 && sectionOf(line);

/** Inside a urine section, `Кръв` may be a row left empty, and `Електролити` the first of its parts. */
const mayStayInFluid = ({ text }, hasNoRowsYet) =>
  /^(кръв|blood)\P{L}*$/iu.test(text) || (hasNoRowsYet && !namesBlood(text));

/**
 * Each page's rows that have a result, with the section that they stand in. After a page break or
 * a heading that we can't read, a urine section goes on unless a row can only be blood.
 */
export const withSections = pages => {
  let section = 'blood';
  let hasNoRowsYet = false;
  return pages.map(rows =>
    runsOf(rows, (_, row) => !headingOf(row)).flatMap(run => {
      const results = run.filter(({ value, name }) => value && name.length > 0);
      const heading = headingOf(run[0]) || 'unsure';
      const isUnsure =
        heading === 'unsure' ||
        (heading === 'blood' &&
          section === 'other' &&
          mayStayInFluid(run[0].line, hasNoRowsYet));
      if (!isUnsure) {
        section = heading;
        hasNoRowsYet = true;
      } else if (section === 'treatment' || results.some(isOnlyInBlood)) {
        section = 'blood';
      }
      hasNoRowsYet &&= results.length === 0;
      return results
        .filter(
          ({ unit }) =>
            section !== 'treatment' || unit.some(({ text }) => readUnit(text)),
        )
        .map(row => ({ ...row, isOtherFluid: section === 'other' }));
    }),
  );
};
