import { MEASURED_UNITS } from '@neven/domain/records/catalogue';
import { strengthAgreement } from './compareStrengths.js';
import { isContent, rolesOf } from './figureRoles.js';
import { figuresFor } from './impliedFigures.js';

export const sizeOf = pack =>
  MEASURED_UNITS.includes(pack.unit)
    ? { count: 1, content: { amount: pack.size, unit: pack.unit } }
    : { count: pack.size, content: pack.content };

/** The state may price a day-and-night pack as one set, where the agency counts its tablets. */
const wholePackOf = (pack, { hasTwoParts, product: { packs } }) =>
  hasTwoParts && pack.size === 1 && packs.length === 2
    ? packs.find(other => other !== pack)
    : pack;

/** Whether the count that ends a listing may be the first digits of a larger one. */
export const mayBeStartOf = (larger, stated, { lastDigits }) =>
  larger > stated &&
  String(stated) === lastDigits &&
  String(larger).startsWith(lastDigits);

/** The `Х 100` of a syrup is its volume, and the `Х 2` that ends a full field may be `Х 24`. */
const roleOfCount = (stated, against) => {
  const { count, listing } = against;
  if (count === 1 && stated !== 1 && isContent(stated, against)) {
    return { content: stated, isUnitGuessed: true };
  }
  return listing.fillsField && mayBeStartOf(count, stated, listing)
    ? { isCountCut: true }
    : { count: stated };
};

/**
 * Holds each figure of a listing against a pack. `strength` and `size` are each true when the
 * listing confirms them, false when it contradicts them, and null when it does not say.
 * `isStrained` marks strengths in another order, or a size in another unit. `isGuessed` marks a
 * size that was worked out, not stated, and `isUnitGuessed` a bare number taken for the size.
 * `hasUnchecked` marks a figure that the registers give nothing to compare with.
 */
export const compareFigures = (listing, profile, pack) => {
  const { count, content } = sizeOf(wholePackOf(pack, profile));
  const against = { listing, profile, pack, count, content };
  const roles = [
    ...listing.counts.map(stated => roleOfCount(stated, against)),
    ...rolesOf(figuresFor(listing, profile, content), against),
  ];
  const any = mark => roles.some(role => role[mark]);
  const [strengths, counts, contents] = ['strength', 'count', 'content'].map(
    kind => roles.map(role => role[kind]).filter(each => each !== undefined),
  );

  const agreement =
    strengths.length === 0
      ? 2
      : Math.max(
          ...profile.strengths.map(each =>
            strengthAgreement(strengths, each, content, profile.product),
          ),
        );
  // A bottle may be given both ways: `800 г/1 л`.
  const isSizeWrong =
    listing.words.some(({ form }) => form?.units?.test(pack.unit) === false) ||
    counts.some(stated => stated !== count) ||
    (contents.length > 0 && !contents.some(each => isContent(each, against)));
  const sizes = count === 1 && content ? contents : counts;
  return {
    strength:
      agreement > 0 &&
      !any('isStray') &&
      (strengths.length > 0 || any('isInName') || null),
    size: !isSizeWrong && (sizes.length > 0 || null),
    strengthCount: strengths.length,
    isGuessed: listing.isMultiplied || any('isGuessed'),
    isUnitGuessed: any('isUnitGuessed'),
    isCountCut: any('isCountCut'),
    hasUnchecked: any('isUnchecked'),
    isStrained:
      agreement === 1 ||
      any('isSlip') ||
      (content?.unit !== 'dose' &&
        listing.counts.some(stated => stated !== count)),
  };
};
