import { foldText } from '@neven/domain/text/fold';
import { remembered } from './remembered.js';

// [spellings, unit, factor to that unit]
const UNITS = [
  ['micrograms?|микрограма?|mcg|мкг|мцг|[µμu]g', 'mg', 0.001],
  ['mg|мгр?', 'mg', 1],
  ['ml|мл', 'ml', 1],
  ['kg|кг', 'g', 1000],
  ['gr?|грама?|гр?', 'g', 1],
  ['l|litres?|литър|л', 'ml', 1000],
  ['%', '%', 1],
  ['miu|million iu', 'iu', 1e6],
  ['(?:ph\\. ?eur\\. ?)?(?:units?|u)|iu|ui|ме|ие|ед|е', 'iu', 1],
  [
    'doses?|actuations?|puffs?|sprays|inhalations?|доз[аи]?|д|впръскван[еия]+|впр',
    'dose',
    1,
  ],
  ['броя|бр|pcs', 'count', 1],
].map(([spellings, unit, factor]) => ({
  spellings,
  pattern: new RegExp(`^(${spellings})$`),
  unit,
  factor,
}));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// An `x` may follow a unit with no space: `500мгх20`.
const UNIT = `(?:${UNITS.map(({ spellings }) => spellings).join('|')})(?=[xх] ?\\d|[^a-zа-я]|$)`;
const FIGURE = `${NUMBER}(?: ?${UNIT})?`;
const QUANTITY = new RegExp(
  `${FIGURE}(?:\\.? ?[/+] ?(?:${FIGURE}|${UNIT}))*`,
  'g',
);
const PART = new RegExp(`(${NUMBER})? ?(${UNIT})?`);

const round = value => Number(value.toPrecision(8));

const readPart = text => {
  const [, number, spelling] = PART.exec(text.trim());
  const { unit = null, factor = 1 } =
    UNITS.find(({ pattern }) => pattern.test(spelling ?? '')) ?? {};
  return {
    number: number ? Number(number.replace(',', '.')) : 1,
    unit,
    factor,
  };
};

const readQuantity = text => {
  const parts = text.split(/[/+]/).map(readPart);
  const figures = [];
  let divisor = null;
  let last = { unit: null, factor: 1 };
  // From the right, as `30/20 mg/g` gives its unit and its divisor to both figures.
  for (const [at, part] of [...parts.entries()].reverse()) {
    const divides =
      at > 0 &&
      parts[at - 1].unit !== '%' &&
      (['ml', 'dose'].includes(part.unit) ||
        (part.unit === 'g' && [1, 100].includes(part.number)));
    if (divides && divisor?.at === at + 1) {
      // `30 mg/5 ml/120 ml` ends with the bottle's size.
      figures.unshift({ value: divisor.amount, unit: divisor.unit, per: null });
    }
    if (divides) {
      divisor = { amount: part.number * part.factor, unit: part.unit, at };
    } else {
      last = part.unit || last.unit === 'count' ? part : last;
      figures.unshift({
        value: round(part.number * last.factor),
        unit: last.unit,
        per: divisor && { amount: divisor.amount, unit: divisor.unit },
      });
    }
  }
  return figures;
};

const tidy = text =>
  foldText(text)
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d) (?=000\b|000[a-zа-я])/g, '');

/**
 * The figures in a text, as `{value, unit, per}`, and the text without them.
 * `200 mg/5 ml` is 200 `mg` per `{amount: 5, unit: 'ml'}`. A bare number has no unit.
 */
export const extractFigures = text => {
  const figures = [];
  const rest = tidy(text).replace(QUANTITY, quantity => {
    figures.push(...readQuantity(quantity));
    return ' ';
  });
  return { figures, rest };
};

export const figuresIn = remembered(text => extractFigures(text).figures);

/** Milligrams or international units. */
export const amountOf = ({ value, unit }) =>
  unit === 'g' ? value * 1000 : value;

/** Milligrams in a millilitre or gram, so that 50% equals 500 mg/ml. Null for a plain amount. */
export const concentrationOf = figure => {
  if (figure.unit === '%') {
    return round(figure.value * 10);
  }
  return figure.per && figure.per.unit !== 'dose'
    ? round(amountOf(figure) / figure.per.amount)
    : null;
};

/** Equal for two spellings of one strength. Empty when the text has none. Brackets only restate it. */
export const strengthKey = remembered(text =>
  figuresIn(text.replace(/\(.*?\)/g, ' '))
    .map(figure => {
      const concentration = concentrationOf(figure);
      return `${concentration === null ? amountOf(figure) : `${concentration}c`}${figure.unit === 'iu' ? 'iu' : ''}`;
    })
    .join('/'),
);

/** No medicine comes as both 50/1000 mg and 1000/50 mg, but many do as 5/10 mg and 10/5 mg. */
export const couldBeSwapped = amounts =>
  amounts.some(low => amounts.some(high => high > low && high <= low * 4));
