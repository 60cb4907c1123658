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
  промили: '‰',
  процента: '%',
  секунди: 's',
  минути: 'min',
  микро: 'µ',
  мили: 'm',
  моль: 'mol',
  мол: 'mol',
  хил: 'k',
  млн: 'm',
  осм: 'osm',
  квм: 'm2',
  мекв: 'meq',
  гр: 'g',
  бр: 'cells',
  кл: 'cells',
  мин: 'min',
  сек: 's',
  час: 'h',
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
  [/\(?(feu|ddu)\)?|\(?(ngsp|dcct|ifcc)\)?|37°?c$|h2o$|[[\]{}_]/g, ''],
  [/\\|per/, '/'],
  [/(?<=.)cells?(?=\/)|^cells?(?=\/)|(?<=^pg)\/(cell|er)$/, ''],
  [/\/(1l|lt|liter|litre)$/, '/l'],
  [/^[xх×*·]?1000\//, 'k/'],
  [/^[xх×*·]?(?:10(?:[\^~*'+(]|\*\*|e\+?)?|1e)(3|6|9|12)\)?\//, '10^$1/'],
  [/(^|\/)(?:u|mc|mk|micro)(?=mol|g\/|i?u\/|l$|kat)/, '$1µ'],
  [/\/(mm\^?3|cmm|cumm)$/, '/µl'],
  [/^(10\^3|k|thou)\/µl$|^\/nl$|^(giga|gpt)\/l$/, '10^9/l'],
  [/^(10\^6|m|mill?(ion)?)\/µl$|^\/pl$|^t(era|pt)?\/l$/, '10^12/l'],
  [/^u(?=[il][ue]\/)/, 'µ'],
  [/(ui|ie|lu)\//, 'iu/'],
  [/^(units?|e)\//, 'u/'],
  [/^g[rm]\//, 'g/'],
  [/g(%|\/100ml)$/, 'g/dl'],
  [/^([mµnp])m\/l$/, '$1mol/l'],
  [/^mval/, 'meq'],
  [/^mosmol/, 'mosm'],
  [/^µi?u\/ml$|^mu\/l$/, 'miu/l'],
  [/^mm\/(1|1st|i)?h(r|our)?$/, 'mm/h'],
  [/^sec(ond)?s?$/, 's'],
  [/^min(ute)?s$/, 'min'],
  [/^[uµ]m\^?3$/, 'fl'],
  [/^vol%$|^\/100(wbc|leu)$/, '%'],
  [/^(o\/oo|%o)$/, '‰'],
  [/^ml\/\(?min[/*x×]?1[.,]73(m\^?2?|sqm)?\)?$/, 'ml/min/1.73m²'],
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
    .replace(/\s|\.$|\.(?=\/)|(?<=кв)\./g, '')
    .replace(/^\((.*)\)$|^\[(.*)\]$/, '$1$2');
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
