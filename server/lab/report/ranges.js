import { parseDecimal } from '@neven/domain/text/decimal';
import { foldText } from '@neven/domain/text/fold';
import { hasWord } from './vocabulary.js';

export const NUMBER = String.raw`\d{1,9}(?:[.,]\d{1,6})?`;

const BELOW = String.raw`<=?|(?<!\p{L})(?:до|под|по-малко от|макс\.?|up\s?to|below|under|less than|max\.?)`;
const ABOVE = String.raw`>=?|(?<!\p{L})(?:над|повече от|от|above|over|(?:more|greater) than|min\.?)`;
const NOT_AN_AGE = String.raw`(?![.,]?\d|\s*(?:г\.|г(?![\p{L}/])|год|мес|седм|дни|y(?:ears?|rs?)?(?!\p{L})))`;
const LIMITS = new RegExp(
  String.raw`(?:(?:от\s*)?(?<!\d[.,]?)(?<low>(?:(?<![\p{L}\d]\s*)-)?${NUMBER})\s*(?:-{1,2}|÷|\+|~|\.(?: ?\.)+|до|to)\s*(?<high>[+-]?${NUMBER})` +
    String.raw`|(?:${BELOW})\s*(?<most>${NUMBER})|(?:${ABOVE})\s*(?<least>${NUMBER})(?!\s*до))${NOT_AN_AGE}`,
  'gu',
);

const SEXES = {
  male: hasWord('мъж м$ m$ men$ man$ male'),
  female: hasWord('жен ж$ x: f$ w$ wom[ae]n female'),
};
const isAbnormal = hasWord(`
  токси интокси дефицит недост недоим риск гранич висок повиш нисък ниск(?!.*риск) умерен диабет
  преддиабет предиабет положител патолог терап toxic deficien insuffic risk borderline high
  elevated low$ moderate diabet prediabet positiv therap
`);
const isNormal = hasWord(`
  норм оптимал препоръч желател желан достатъч рефер реф$ отрицател (без|нисък|няма)_риск
  normal optimal recommend desirable sufficien ref$ reference negativ (no|low)_risk
`);
const isNextTier = hasWord(
  'близо близк почти субоптим над_(оптим|норм) near above_(optim|norm) suboptim',
);
const isConditional = hasWord(`
  пушач непушач фаза фоликул лутеал овула менопауз постменопауз пременопауз бремен тримест деца
  дете новород сутрин вечер следобед smok non-?smok phase follicul luteal ovula menopaus
  postmenopaus pregnan trimester child newborn morning evening am$ pm$
`);
const isAdult = hasWord('възрастни adult');

/** Whether text holds a word that labs put beside a range. */
export const labelsRange = text =>
  [...Object.values(SEXES), isAbnormal, isNormal, isConditional, isAdult].some(
    test => test(text),
  );

const limitsIn = text => [...foldText(text).matchAll(LIMITS)];

export const hasLimits = text => limitsIn(text).length > 0;

export const startsWithLimits = text =>
  limitsIn(text.replace(/^[([/]\s*/, ''))[0]?.index === 0;

/** `{value, decimals}` of a printed number. */
export const readNumber = text => ({
  value: text ? parseDecimal(text.replace('+', '')) : null,
  decimals: text?.split(/[.,]/)[1]?.length ?? 0,
});

const alternativesIn = part => {
  const matches = limitsIn(part);
  const between = [0, ...matches.map(m => m.index + m[0].length)].map(
    (start, i) => part.slice(start, matches[i]?.index),
  );
  const labelLeads = /\p{L}/u.test(between[0]);
  // In `3.9-26.8 дефицит <20` the label may belong to either side.
  const isUnclear =
    !labelLeads &&
    matches.length === 2 &&
    isAbnormal(between[1]) &&
    !/\p{L}/u.test(between[2]);
  return matches.map(({ groups }, i) => ({
    low: groups.low ?? groups.least,
    high: groups.high ?? groups.most,
    isUnclear,
    label: (matches.length === 1
      ? between.join(' ')
      : between[labelLeads ? i : i + 1]
    ).replace(/\S{2,}\/\S+(\s?m[2²])?/g, ''),
  }));
};

export const sexesIn = label =>
  Object.keys(SEXES).filter(sex => SEXES[sex](label));

/** An engine reads Ж as K, X or a star. Beside a range for men, such a mark can only be for women. */
const withMisreadSex = alternatives =>
  alternatives.length === 2 &&
  alternatives.some(({ label }) => SEXES.male(label))
    ? alternatives.map(own =>
        /^\W*([kкxхж*]{1,2})[\s.:)]*$/u.test(own.label)
          ? { ...own, label: 'ж' }
          : own,
      )
    : alternatives;

/**
 * The printed `{low, high}` that apply to a person of `sex`, each possibly absent. Null when
 * the choice depends on what we don't know, such as smoking, age or the phase of a cycle.
 */
export const chooseRange = (text, sex) => {
  const alternatives = withMisreadSex(
    foldText(text)
      .replace(/(?<=^|[\s;(])([\p{L}*]{1,2})\.(?=\d)/gu, '$1. ')
      .split(/[;·•]|(?<!\d),|,(?!\d)/)
      .flatMap(alternativesIn),
  );
  const isBySex = alternatives.some(({ label }) => sexesIn(label).length === 1);
  const offered = alternatives
    .filter(({ label }) => !isBySex || sexesIn(label).includes(sex))
    .filter(({ label }) => isNormal(label) || !isAbnormal(label))
    .filter(({ label }) => !isNextTier(label));
  // In `.5 - 10` the point may be a decimal one or a speck.
  if (offered.length !== 1 || /(^|[\s<>(-])[.,]\d/.test(text)) {
    return null;
  }
  const [{ label, low, high, isUnclear }] = offered;
  return isUnclear || isConditional(label) || /\d/.test(label)
    ? null
    : { low, high };
};

const TWO_ENDS = new RegExp(
  String.raw`^[([]? ?(${NUMBER}) (${NUMBER}) ?[)\]]?$`,
);

/** A photo may lose the thin dash of `3.50 - 10.50`. The ends, if they rise and have equal decimals, or null. */
export const rangeWithoutDash = text => {
  const [, low, high] = TWO_ENDS.exec(text) ?? [];
  const [from, to] = [low, high].map(readNumber);
  return low && from.value < to.value && from.decimals === to.decimals
    ? { low, high }
    : null;
};
