import { MEASURED_UNITS } from '@neven/domain/records/catalogue';
import { amountOf } from '../medicines/quantities.js';
import {
  isClose,
  isSameStrength,
  strengthAgreement,
} from './compareStrengths.js';
import { figuresFor } from './impliedFigures.js';

const SOLID_UNIT = /tablet|capsule|lozenge|suppository|pessary|patch/;
const SPIRIT_DENSITY = 0.8;
// A watery liquid's grams and millilitres differ by no more than this.
const DENSITY_MARGIN = 0.09;
const SYRUP_DENSITY = 1.3;
// A nasal spray's bottle, with its overfill, holds this many grams for each puff.
const GRAMS_A_PUFF = { least: 0.075, most: 0.2 };

export const sizeOf = pack =>
  MEASURED_UNITS.includes(pack.unit)
    ? { count: 1, content: { amount: pack.size, unit: pack.unit } }
    : { count: pack.size, content: pack.content };

/** The state may price a day-and-night pack as one set, where the agency counts its tablets. */
const wholePackOf = (pack, { hasTwoParts, product: { packs } }) =>
  hasTwoParts && pack.size === 1 && packs.length === 2
    ? packs.find(other => other !== pack)
    : pack;

const isInGrams = ([figure, ...others]) =>
  others.length === 0 &&
  !figure.per &&
  /g$/.test(figure.unit) &&
  amountOf(figure) >= 1000;

/**
 * Holds each figure of a listing against a pack. `strength` and `size` are each true when the
 * listing confirms them, false when it contradicts them, and null when it does not say.
 * `isStrained` marks strengths in another order, or a size in another unit. `isGuessed` marks a
 * size that was worked out, not stated, and `isUnitGuessed` a bare number taken for the size.
 * `hasUnchecked` marks a figure that the registers give nothing to compare with.
 */
export const compareFigures = (listing, profile, pack) => {
  const { count, content } = sizeOf(wholePackOf(pack, profile));
  const { strengths, nameFigures, isSpirit, isInjected } = profile;
  const isContent = value =>
    Boolean(content) &&
    (isClose(content.amount, value) ||
      (isSpirit &&
        content.unit === 'g' &&
        isClose(content.amount, value * SPIRIT_DENSITY)));
  const isContentByWeight = ({ value, unit }) =>
    profile.isLiquid &&
    !isInjected &&
    ['g ml', 'ml g'].includes(`${unit} ${content?.unit}`) &&
    (isClose(content.amount, value, DENSITY_MARGIN) ||
      (profile.product.form === 'syrup' &&
        unit === 'ml' &&
        isClose(content.amount, value * SYRUP_DENSITY)));
  const isStrength = figure =>
    !(figure.per?.unit === 'ml' && SOLID_UNIT.test(pack.unit)) &&
    profile.strengthFigures.some(each => isSameStrength(figure, each, content));
  const found = { strengths: [], counts: [], contents: [], strays: [] };
  const statesSize = listing.figures.some(({ unit }) =>
    MEASURED_UNITS.includes(unit),
  );
  // Grams may be a sachet's weight, but not where the dose is in grams too.
  const gramsAreDose = isInjected || (!content && strengths.some(isInGrams));
  // `ТЕМПАЛГИН 20` counts tablets, though its second ingredient weighs 20 mg.
  const isLoneSize = ({ value, unit, per }) =>
    !unit &&
    !per &&
    (count === 1 && content ? isContent(value) : value === count) &&
    listing.counts.length === 0 &&
    listing.figures.length === 1 &&
    strengths.every(
      ([first]) => first.value !== value || (first.per && !profile.isLiquid),
    );
  // A spray's strength is registered by the puff, which no percentage can be held against.
  const isComparableStrength = ({ unit }) =>
    strengths.length > 0 &&
    !(unit === '%' && profile.isInMicrograms && profile.isNasal);
  const isOtherBottle = ({ value, unit }) =>
    profile.isNasal &&
    unit === 'dose' &&
    (content.amount < value * GRAMS_A_PUFF.least ||
      content.amount > value * GRAMS_A_PUFF.most);
  let isNumberedName = false;
  let isGuessed = listing.isMultiplied;
  let isSlip = false;
  let isUnitGuessed = false;
  let hasUnchecked = false;

  for (const stated of listing.counts) {
    const isVolume = count === 1 && stated !== 1 && isContent(stated);
    found[isVolume ? 'contents' : 'counts'].push(stated);
    isUnitGuessed ||= isVolume;
  }
  for (const figure of figuresFor(listing, profile, content)) {
    const { value, unit, per } = figure;
    const isSize = MEASURED_UNITS.includes(unit) && !per;
    if ((isSize || (unit === 'g' && !isInjected)) && isContent(value)) {
      found.contents.push(value);
    } else if (unit === 'dose' && value === count && !per) {
      found.counts.push(value);
    } else if (
      (!isSize || unit === 'g') &&
      isStrength(figure) &&
      !isLoneSize(figure)
    ) {
      found.strengths.push(figure);
      isSlip ||= Boolean(figure.isMended);
    } else if (
      !isSize &&
      !per &&
      !(unit === '%' && strengths.length > 0) &&
      nameFigures.some(each => each.value === value)
    ) {
      isNumberedName = true;
    } else if (
      figure === listing.tailFigure &&
      (!profile.product.rxRequired || found.strengths.length > 0) &&
      !isContent(value)
    ) {
      hasUnchecked = true;
    } else if (isSize && isContentByWeight(figure)) {
      found.contents.push(content.amount);
      isGuessed = isSlip = true;
    } else if (isSize && !(unit === 'g' && gramsAreDose)) {
      const isComparable = content
        ? (content.unit === 'dose') === (unit === 'dose') ||
          isOtherBottle(figure)
        : SOLID_UNIT.test(pack.unit);
      found.contents.push(...(isComparable ? [value] : []));
      hasUnchecked ||= !isComparable && unit === 'g';
    } else if (!unit && isContent(per?.amount) && isStrength({ value })) {
      found.strengths.push({ value });
      found.contents.push(per.amount);
    } else if (
      !per &&
      isContent(value) &&
      !statesSize &&
      (!unit || unit === 'mg')
    ) {
      // `170 МГ` on a bottle of 170 ml is a slip of the finger.
      found.contents.push(value);
      isSlip ||= unit === 'mg';
      isUnitGuessed = true;
    } else if (!unit && listing.counts.length === 0 && value === count) {
      found.counts.push(value);
      isGuessed = isUnitGuessed = true;
    } else if (
      !unit ||
      isComparableStrength(figure) ||
      nameFigures.some(each => each.unit === unit)
    ) {
      found.strays.push(figure);
    } else {
      hasUnchecked = true;
    }
  }

  const agreement =
    found.strengths.length === 0
      ? 2
      : Math.max(
          ...strengths.map(each =>
            strengthAgreement(found.strengths, each, content, profile.product),
          ),
        );
  // A bottle may be given both ways: `800 г/1 л`.
  const isSizeWrong =
    listing.words.some(({ form }) => form?.units?.test(pack.unit) === false) ||
    found.counts.some(stated => stated !== count) ||
    (found.contents.length > 0 && !found.contents.some(isContent));
  const sizes = count === 1 && content ? found.contents : found.counts;
  return {
    strength:
      agreement > 0 &&
      found.strays.length === 0 &&
      (found.strengths.length > 0 || isNumberedName || null),
    size: !isSizeWrong && (sizes.length > 0 || null),
    strengthCount: found.strengths.length,
    isGuessed,
    isUnitGuessed,
    hasUnchecked,
    isStrained:
      agreement === 1 ||
      isSlip ||
      (content?.unit !== 'dose' &&
        listing.counts.some(stated => stated !== count)),
  };
};
