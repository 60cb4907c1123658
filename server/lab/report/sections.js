import { readUnit } from '@neven/domain/lab/units';
import { runsOf } from '../numbers.js';
import { splitFinding } from './findings.js';
import { fluidOf } from './fluids.js';
import { isUnitWithSlash } from './measures.js';
import { namesMarker } from './names.js';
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
  `терапия лечение медикамент обективно статус анамнеза препоръки консулт ехо екг$ рентген
  examination: history: therapy treatment medication recommendation ultrasound echocardio ecg$`,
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
  if (namesTreatment(text) && (text.endsWith(':') || words.length <= 3)) {
    return 'treatment';
  }
  return continuesFluid(text) ? null : 'unsure';
};

/** Whether a line is a section's name and nothing more, wherever on the page it stands. */
export const isHeading = line =>
  line.cells.length === 1 &&
  !/^\p{Ll}/u.test(line.text) &&
  ['blood', 'other'].includes(sectionOf(line)) &&
  !/\d/.test(
    line.text.replace(DATE, '').replace(/24\W*[чh]|№ ?\d+|^\d+\./, ''),
  ) &&
  !isWordResult(line.text) &&
  !splitFinding(line.words) &&
  !namesMarker(line.text);

const headingOf = ({ value, range, unit, line, section }) =>
  section ?? (!value && range.length + unit.length === 0 && sectionOf(line));

/** Inside a urine section, `Кръв` may be a row left empty, and `Биохимия` one of its parts. */
const surelyNamesBlood = ({ text }) =>
  namesBlood(text) && !/^(кръв|blood)\P{L}*$/iu.test(text);

/**
 * Each page's rows that have a result, with the section that they stand in. A urine section goes on
 * over page breaks and headings, until a heading names blood or a row after one shows it.
 */
export const withSections = pages => {
  let section = 'blood';
  let sectionNumber = 0;
  return pages.map(rows =>
    runsOf(rows, (_, row) => !headingOf(row)).flatMap(run => {
      const results = run.filter(({ value, name }) => value && name.length > 0);
      const heading = headingOf(run[0]) || 'unsure';
      if (heading !== 'unsure') {
        sectionNumber++;
      }
      const mayStayInFluid =
        section === 'other' &&
        (heading === 'unsure' ||
          (heading === 'blood' && !surelyNamesBlood(run[0].line)));
      const fluids = mayStayInFluid ? results.map(fluidOf) : [];
      const firstOfBlood = fluids.indexOf('blood');
      if (!mayStayInFluid || firstOfBlood >= 0) {
        section = heading === 'unsure' ? 'blood' : heading;
      }
      return results
        .map((row, i) => ({
          ...row,
          sectionNumber,
          isOtherFluid:
            section === 'other' || i < firstOfBlood || fluids[i] === 'other',
        }))
        .filter(
          ({ name, unit }) =>
            section !== 'treatment' ||
            (name.some(({ isName }) => isName) &&
              unit.some(({ text }) => readUnit(text))) ||
            unit.some(isUnitWithSlash),
        );
    }),
  );
};
