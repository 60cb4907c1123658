import { MEASURED_UNITS } from '@neven/domain/records/catalogue';
import { amountOf, concentrationOf } from '../medicines/quantities.js';

const isClose = (a, b) => Math.abs(a - b) <= 0.011 * Math.max(a, b);
const includesClose = (values, value) =>
  values.some(other => isClose(other, value));

const sizeOf = pack =>
  MEASURED_UNITS.includes(pack.unit)
    ? { count: 1, content: { amount: pack.size, unit: pack.unit } }
    : { count: pack.size, content: pack.content };

const fitsStrength = (figure, strengths, content) => {
  const amounts = strengths.filter(({ unit }) => unit !== '%').map(amountOf);
  const concentrations = strengths.map(concentrationOf).filter(Boolean);
  const stated = concentrationOf(figure);
  if (stated !== null) {
    return concentrations.length > 0
      ? includesClose(concentrations, stated)
      : includesClose(amounts, stated * content?.amount) ||
          (figure.unit !== '%' && includesClose(amounts, amountOf(figure)));
  }
  const inContainer = concentrations.map(
    concentration => concentration * content?.amount,
  );
  const bare = figure.unit ? [] : strengths.map(({ value }) => value);
  return includesClose([...amounts, ...inContainer, ...bare], amountOf(figure));
};

/**
 * Holds each figure of a listing against a pack. Gives what the listing confirms,
 * `{strength, size}`, or null when any figure contradicts the pack.
 */
export const compareFigures = (listing, { strengths, nameNumbers }, pack) => {
  const { count, content } = sizeOf(pack);
  const confirmed = { strength: false, count: false, content: false };
  const isContent = value => Boolean(content) && isClose(content.amount, value);

  for (const stated of listing.counts) {
    if (stated === count) {
      confirmed.count = true;
    } else if (count === 1 && isContent(stated)) {
      confirmed.content = true;
    } else {
      return null;
    }
  }
  for (const figure of listing.figures) {
    const isSize = MEASURED_UNITS.includes(figure.unit) && !figure.per;
    if (isSize && isContent(figure.value)) {
      confirmed.content = true;
    } else if (
      (!isSize || figure.unit === 'g') &&
      (fitsStrength(figure, strengths, content) ||
        (!figure.per && nameNumbers.includes(figure.value)))
    ) {
      confirmed.strength = true;
    } else if (isSize) {
      const isComparable = content
        ? (content.unit === 'dose') === (figure.unit === 'dose')
        : /tablet|capsule|lozenge/.test(pack.unit);
      if (isComparable) {
        return null;
      }
    } else if (!figure.unit && isContent(figure.value)) {
      confirmed.content = true;
    } else if (
      !figure.unit &&
      listing.counts.length === 0 &&
      figure.value === count
    ) {
      confirmed.count = true;
    } else if (figure.unit ? strengths.length > 0 : figure.value > 9) {
      // A lone digit is a shelf mark. Any other number must be accounted for.
      return null;
    }
  }
  return {
    strength: confirmed.strength,
    size: count === 1 && content ? confirmed.content : confirmed.count,
  };
};
