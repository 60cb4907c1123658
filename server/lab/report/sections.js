import { hasWord, isPaperwork, namesOtherFluid } from './vocabulary.js';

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

/** What a heading says of the rows below: `blood`, `other` for another fluid, or `unsure`. Null when it is none. */
export const sectionOf = ({ text, words }) => {
  const namesMaterial = /^(материал|проба|specimen|material|sample)/i.test(
    text,
  );
  if (words.length > 9 || (isPaperwork(text) && !namesMaterial)) {
    return null;
  }
  if (namesOtherFluid(text)) {
    return /кръв|серум|blood|serum/i.test(text) ? null : 'other';
  }
  if (namesBloodSection(text)) {
    return 'blood';
  }
  return continuesFluid(text) ? null : 'unsure';
};

/** After a heading or a page break that we can't read, a urine section may or may not have ended. */
export const nextSection = (current, heading) =>
  heading === 'unsure' && current === 'blood' ? current : (heading ?? current);

/** Markers that urine sections print under the same name and unit as blood. */
export const ALSO_IN_URINE = new Set(
  `glucose creatinine urea uric_acid total_protein albumin bilirubin_total amylase calcium
  phosphorus magnesium sodium potassium chloride cortisol osmolality copper blood_ph
  beta2_microglobulin`.split(/\s+/),
);
