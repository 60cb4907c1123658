import { MEASURED_UNITS } from '@neven/domain/records/catalogue';
import { amountOf, concentrationOf } from '../medicines/quantities.js';
import { isClose, isSameStrength } from './compareStrengths.js';

const SOLID_UNIT = /tablet|capsule|lozenge|suppository|pessary|patch/;
const SPIRIT_DENSITY = 0.8;
// A watery liquid's grams and millilitres differ by no more than this.
const DENSITY_MARGIN = 0.09;
const SYRUP_DENSITY = 1.3;
const USUAL_SYRUP = { ml: 100, g: 125 };
// A nasal spray's bottle, with its overfill, holds this many grams for each puff.
const GRAMS_A_PUFF = { least: 0.075, most: 0.2 };

const isMeasure = ({ unit, per }) => MEASURED_UNITS.includes(unit) && !per;

export const isContent = (value, { content, profile }) =>
  Boolean(content) &&
  (isClose(content.amount, value) ||
    (profile.isSpirit &&
      content.unit === 'g' &&
      isClose(content.amount, value * SPIRIT_DENSITY)));

const isStrength = (figure, { profile, pack, content }) =>
  !(figure.per?.unit === 'ml' && SOLID_UNIT.test(pack.unit)) &&
  profile.strengthFigures.some(each => isSameStrength(figure, each, content));

/** `ТЕМПАЛГИН 20` counts tablets, though its second ingredient weighs 20 mg. */
const isLoneSize = ({ value, unit, per }, against) => {
  const { listing, profile, count, content } = against;
  return (
    !unit &&
    !per &&
    (count === 1 && content ? isContent(value, against) : value === count) &&
    listing.counts.length === 0 &&
    listing.figures.length === 1 &&
    profile.strengths.every(
      ([first]) => first.value !== value || (first.per && !profile.isLiquid),
    )
  );
};

const isInGrams = ([figure, ...others]) =>
  others.length === 0 &&
  !figure.per &&
  /g$/.test(figure.unit) &&
  amountOf(figure) >= 1000;

const isOtherBottle = ({ value, unit }, { profile, content }) =>
  profile.isNasal &&
  unit === 'dose' &&
  (content.amount < value * GRAMS_A_PUFF.least ||
    content.amount > value * GRAMS_A_PUFF.most);

/** A spray's strength is registered by the puff, which no concentration can be held against. */
const isComparableStrength = (figure, profile) =>
  profile.strengths.length > 0 &&
  !(concentrationOf(figure) && profile.isInMicrograms && profile.isNasal);

const asContent = (figure, against) =>
  (isMeasure(figure) || (figure.unit === 'g' && !against.profile.isInjected)) &&
  isContent(figure.value, against) && { content: figure.value };

const asDoses = ({ value, unit, per }, { count }) =>
  unit === 'dose' && value === count && !per && { count };

const asStrength = (figure, against) =>
  (!isMeasure(figure) || figure.unit === 'g') &&
  isStrength(figure, against) &&
  !isLoneSize(figure, against) && { strength: figure, isSlip: figure.isMended };

const asPartOfName = (figure, { profile }) =>
  !isMeasure(figure) &&
  !figure.per &&
  !(figure.unit === '%' && profile.strengths.length > 0) &&
  profile.nameFigures.some(({ value }) => value === figure.value) && {
    isInName: true,
  };

const asNote = (figure, against, earlier) =>
  figure === against.listing.tailFigure &&
  (!against.profile.product.rxRequired ||
    earlier.some(({ strength }) => strength)) &&
  !isContent(figure.value, against) && { isUnchecked: true };

/** Where a liquid comes in one size, shop and register may even weigh it and write `ml`. */
const asContentByWeight = (figure, { profile, content }) => {
  const { isLiquid, isInjected, product } = profile;
  const { value, unit } = figure;
  if (!isMeasure(figure) || !isLiquid || isInjected || !content) {
    return false;
  }
  const units = `${unit} ${content.unit}`;
  const isMislabelled =
    units === 'ml ml' &&
    product.packs.length === 1 &&
    (profile.isDrops || product.rxRequired);
  const [less, more] = [value, content.amount].sort((a, b) => a - b);
  const isSyrupWeighed =
    product.form === 'syrup' &&
    ((less === USUAL_SYRUP.ml && more === USUAL_SYRUP.g) ||
      (units === 'ml g' && isClose(content.amount, value * SYRUP_DENSITY)));
  return (
    (isMislabelled || ['g ml', 'ml g'].includes(units)) &&
    (isClose(more, less, DENSITY_MARGIN) || isSyrupWeighed) && {
      content: content.amount,
      isGuessed: true,
      isSlip: true,
    }
  );
};

const asOtherContent = (figure, against) => {
  const { profile, pack, content } = against;
  // Grams may be a sachet's weight, but not where the dose is in grams too.
  const isDose =
    figure.unit === 'g' &&
    (profile.isInjected || (!content && profile.strengths.some(isInGrams)));
  if (!isMeasure(figure) || isDose) {
    return false;
  }
  const isComparable = content
    ? (content.unit === 'dose') === (figure.unit === 'dose') ||
      isOtherBottle(figure, against)
    : SOLID_UNIT.test(pack.unit);
  return isComparable
    ? { content: figure.value }
    : { isUnchecked: figure.unit === 'g' };
};

/** In `0,1/10МЛ`, and in the `500МГ/20МЛ` of drops, the slash parts the strength from the bottle. */
const asStrengthAndBottle = ({ value, unit, per }, against) =>
  (!unit || (unit === 'mg' && against.profile.isDrops)) &&
  isContent(per?.amount, against) &&
  isStrength({ value, unit }, against) && {
    strength: { value, unit },
    content: per.amount,
    isSlip: Boolean(unit),
  };

/** `170 МГ` on a bottle of 170 ml is a slip of the finger. */
const asBareContent = ({ value, unit, per }, against) =>
  !per &&
  (!unit || unit === 'mg') &&
  isContent(value, against) &&
  !against.listing.figures.some(each => MEASURED_UNITS.includes(each.unit)) && {
    content: value,
    isSlip: unit === 'mg',
    isUnitGuessed: true,
  };

const asBareCount = ({ value, unit }, { listing, count }) =>
  !unit &&
  listing.counts.length === 0 &&
  value === count && { count, isGuessed: true, isUnitGuessed: true };

const asStray = (figure, { profile }) =>
  !figure.unit ||
  isComparableStrength(figure, profile) ||
  profile.nameFigures.some(({ unit }) => unit === figure.unit)
    ? { isStray: true }
    : { isUnchecked: true };

const ROLES = [
  asContent,
  asDoses,
  asStrength,
  asPartOfName,
  asNote,
  asContentByWeight,
  asOtherContent,
  asStrengthAndBottle,
  asBareContent,
  asBareCount,
  asStray,
];

/** What each of a listing's figures would be on one pack: the first role that it can play. */
export const rolesOf = (figures, against) => {
  const roles = [];
  for (const figure of figures) {
    roles.push(
      ROLES.reduce((role, read) => role || read(figure, against, roles), false),
    );
  }
  return roles;
};
