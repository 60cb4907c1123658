import { toLatinTwins } from './twins.js';

const PREFIXES = { k: 1e3, '': 1, m: 1e-3, µ: 1e-6, n: 1e-9, p: 1e-12 };
const VOLUMES = { L: 1, dL: 0.1, mL: 1e-3 };
const AMOUNTS = {
  g: 'mass',
  mol: 'moles',
  Eq: 'charge',
  U: 'activity',
  IU: 'activity',
  kat: 'catalysis',
};
const UNRELATED = [
  'fL',
  'pg',
  'fmol',
  's',
  'min',
  'mm/h',
  'mmol/mol',
  'mg/mmol',
  'mg/g',
  'mg/24h',
  'g/24h',
  'mmol/24h',
  'mL/min',
  'mL/min/1.73m²',
  'mOsm/kg',
  'AU/mL',
  'BAU/mL',
  'S/CO',
  'COI',
  'index',
  'ratio',
  'INR',
  '/HPF',
];

/** Every unit in its one spelling, with what it measures and its size among its kind. */
export const UNITS = new Map([
  ...Object.entries(AMOUNTS).flatMap(([amount, kind]) =>
    Object.entries(PREFIXES).flatMap(([prefix, multiple]) =>
      Object.entries(VOLUMES).map(([volume, litres]) => [
        `${prefix}${amount}/${volume}`,
        { kind, size: multiple / litres },
      ]),
    ),
  ),
  ['10^12/L', { kind: 'count', size: 1e12 }],
  ['10^9/L', { kind: 'count', size: 1e9 }],
  ['10^6/L', { kind: 'count', size: 1e6 }],
  ['/µL', { kind: 'count', size: 1e6 }],
  ['L/L', { kind: 'share', size: 1 }],
  ['%', { kind: 'share', size: 0.01 }],
  ['‰', { kind: 'share', size: 0.001 }],
  ['mmHg', { kind: 'pressure', size: 1 }],
  ['kPa', { kind: 'pressure', size: 7.50062 }],
  ...UNRELATED.map(unit => [unit, { kind: unit, size: 1 }]),
]);

const BY_LOWER_CASE = new Map(
  [...UNITS.keys()].map(unit => [unit.toLowerCase(), unit]),
);

const BULGARIAN_PARTS = {
  мол: 'mol',
  мин: 'min',
  сек: 's',
  час: 'h',
  екв: 'eq',
  мк: 'µ',
  ме: 'iu',
  ед: 'u',
  е: 'u',
  м: 'm',
  н: 'n',
  п: 'p',
  ф: 'f',
  д: 'd',
  к: 'k',
  г: 'g',
  т: 't',
  л: 'l',
  ч: 'h',
  с: 's',
};
const BULGARIAN_PART = new RegExp(Object.keys(BULGARIAN_PARTS).join('|'), 'g');

const RESPELLINGS = [
  [/^[xх×*·.]?10[\^~*e]?(3|6|9|12)\//, '10^$1/'],
  [/(^|\/)(?:u|mc|mk|micro)(?=mol|g\/|i?u\/|l$|kat)/, '$1µ'],
  [/\/mm3$/, '/µl'],
  [/^(10\^3|k)\/µl$|^\/nl$|^giga\/l$/, '10^9/l'],
  [/^(10\^6|m)\/µl$|^\/pl$|^t(era)?\/l$/, '10^12/l'],
  [/^(cells?|бр\.?)\//, '/'],
  [/ui\//, 'iu/'],
  [/g%$/, 'g/dl'],
  [/^µi?u\/ml$|^mu\/l$/, 'miu/l'],
  [/^mm\/1?h(r|our)?$/, 'mm/h'],
  [/^sec(onds?)?$/, 's'],
  [/^[uµ]m\^?3$/, 'fl'],
  [/^ml\/min\/?1[.,]73(m\^?2?)?$/, 'ml/min/1.73m²'],
  [/\(?feu\)?/, ''],
];

const lookUp = text =>
  BY_LOWER_CASE.get(
    RESPELLINGS.reduce((result, [from, to]) => result.replace(from, to), text),
  );

/** A printed unit in its one spelling (`umol/l` is `µmol/L`), or null when it is no unit. */
export const readUnit = text => {
  const compact = text
    .normalize('NFKC')
    .replace(/μ/g, 'µ')
    .replace(/\s|\.$/g, '')
    .replace(/^[[(](.*)[\])]$/, '$1');
  // Only the letter's case tells giga from gram.
  if (/^[GГ]\/[lLлЛ]$/.test(compact)) {
    return '10^9/L';
  }
  const lower = compact.toLowerCase();
  return (
    lookUp(lower.replace(BULGARIAN_PART, part => BULGARIAN_PARTS[part])) ??
    lookUp(toLatinTwins(lower)) ??
    null
  );
};

/** The one spelling of a unit that we know, and any other as it was typed. */
export const spellUnit = text => readUnit(text) ?? text.trim();
