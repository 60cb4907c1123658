import {
  amountOf,
  concentrationOf,
  couldBeSwapped,
} from '../medicines/quantities.js';

export const isClose = (a, b, margin = 0.011) =>
  Math.abs(a - b) <= margin * Math.max(a, b);

/** Whether a listing's figure is one of a register's, in any unit: 50% is 500 mg/ml, and 1 g in 2 ml. */
export const isSameStrength = (figure, strength, content) => {
  const stated = concentrationOf(figure);
  const concentration = concentrationOf(strength);
  const amounts = [
    strength.unit === '%' ? concentration : amountOf(strength),
    concentration * content?.amount,
  ];
  if (stated === null) {
    // A bare `0,25` is in grams, as on a prescription.
    const inGrams =
      figure.value < 1 && !strength.per ? amountOf(strength) / 1000 : NaN;
    const bare = figure.unit
      ? []
      : [strength.value, concentration / 10, inGrams];
    return [...amounts, ...bare].some(each => isClose(each, amountOf(figure)));
  }
  // Shops write `50 mg/ml` for an ampoule's 50 mg/2 ml, but a syrup may truly come in both.
  const isWholeDose =
    figure.unit !== '%' &&
    (concentration === null ||
      (figure.per.amount === 1 && strength.per?.amount === content?.amount)) &&
    isClose(amounts[0], amountOf(figure));
  // `7,5/100Г` lacks its first unit.
  const isUnitOmitted =
    !figure.unit &&
    figure.value === strength.value &&
    figure.per.amount === strength.per?.amount;
  return (
    isWholeDose ||
    isUnitOmitted ||
    isClose(stated, concentration ?? amounts[0] / content?.amount)
  );
};

/** 2 when the figures are a strength's own in its order, 1 in another order, 0 when they are not. */
export const strengthAgreement = (
  figures,
  strength,
  content,
  { rxRequired },
) => {
  const taken = [];
  for (const figure of figures) {
    const fits = strength.map(each => isSameStrength(figure, each, content));
    const free = fits.findIndex((fit, at) => fit && !taken.includes(at));
    // A single strength may be restated, but 10/10 is not 10/5.
    if (free < 0 && !(strength.length === 1 && fits[0])) {
      return 0;
    }
    taken.push(Math.max(free, 0));
  }
  const amounts = strength.map(amountOf);
  // A combination may go by its first or its largest figure, but Augmentin 125 is not 875/125.
  // Nor is a bare digit enough: the 3 of `ЯСМИН 3 Х 21` may count blisters.
  const isMinor = at =>
    at > 0 &&
    (amounts[at] < Math.max(...amounts) ||
      (!figures[0].unit && /^\d$/.test(figures[0].value)));
  if (rxRequired && taken.length === 1 && !content && isMinor(taken[0])) {
    return 0;
  }
  const swaps = taken.flatMap((at, step) =>
    taken
      .slice(0, step)
      .filter(earlier => earlier > at)
      .map(earlier => [amounts[earlier], amounts[at]]),
  );
  if (swaps.length === 0) {
    return 2;
  }
  return (rxRequired || strength.length === 2) && swaps.some(couldBeSwapped)
    ? 0
    : 1;
};
