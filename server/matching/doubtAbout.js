import { mayBeStartOf, sizeOf } from './compareFigures.js';
import { audienceOf, isInhaler } from './vocabulary.js';
import { byDoubt } from './weighName.js';

export const SIZE_UNSTATED = 'the pack size is not stated';

const VITAMIN_OR_MINERAL = /^(A1[12]|B03B)/;
// Pharmacies open these boxes and sell them by the piece.
const SOLD_SINGLY = /ampoule|vial|sachet|syringe|bottle|tube|patch|piece/;

/** The `Х 10` that ends a full field may be what is left of `Х 100`. */
const mayBeCutFrom = (other, best, listing) =>
  (listing.fillsField || best.isUnpriced) &&
  other.named === best.named &&
  !other.isUnpriced &&
  mayBeStartOf(other.pack.size, best.pack.size, listing);

/** A priced pack of the same name that only a stray word rules out. */
const isNamesakeOf = (other, best) =>
  !other.isUnpriced &&
  other.named.profile.product.name === best.named.profile.product.name &&
  other.named.looseForms === 0 &&
  other.figures.strength !== false &&
  other.figures.size;

/** An odd word is passed over only where the figures leave the brand one product. */
const isOnlyOneSpelledOut = (best, weighed) =>
  best.figures.size &&
  !best.isUnpriced &&
  best.named.looseForms === 0 &&
  best.figures.strengthCount <=
    Math.max(best.named.profile.ingredientCount, 1) &&
  !weighed.some(
    ({ named, figures }) =>
      named !== best.named &&
      named.looseForms !== Infinity &&
      figures.strength !== false &&
      figures.size !== false,
  );

/** The 200 of `АЦЦ 200` is a size only if no other product has it as a strength or a count. */
const readsPlainer = ({ named, figures, isUnpriced }, best) =>
  best.figures.isUnitGuessed &&
  named !== best.named &&
  !isUnpriced &&
  !named.isRuledOut &&
  !figures.isUnitGuessed &&
  figures.strength !== false &&
  figures.size !== false &&
  (figures.size || (figures.strength && !best.figures.strength));

/** Shops write `СИМБИКОРТ ИНХ.` for the Turbuhaler as for the aerosol. */
const omitsOnlyInhaler = ({ named: { missing }, figures, isUnpriced }) =>
  !isUnpriced &&
  figures.strength &&
  missing.length > 0 &&
  missing.every(isInhaler);

/** Supplements go by the same plain names as these medicines. */
const mayBeSupplement = ({
  named: { lacksMaker, lacksVariant, missing, profile },
  figures,
}) =>
  (lacksMaker || lacksVariant) &&
  !profile.isInjected &&
  VITAMIN_OR_MINERAL.test(profile.product.atcCode) &&
  !(figures.strength && figures.size && missing.every(profile.isMaker));

/** A supplement may share an unsold medicine's name, but not its form and strength too. */
const isUnsoldNamesake = ({ named, figures, isUnpriced }) =>
  isUnpriced &&
  (named.missing.length > 0 ||
    (named.looseForms > 0 &&
      !figures.strength &&
      named.profile.product.rxRequired));

const isMeasured = ({ pack }) => sizeOf(pack).count === 1;

/** A better-named product that lacks this size. `15МЛ` tells nothing against one that comes in tablets. */
const isBetterNamed = (other, best) =>
  other.isProduct &&
  (best.figures.isStrained || !other.figures.isStrained) &&
  other.named.profile.isPriced &&
  byDoubt(other.named, best.named) < 0 &&
  (isMeasured(other) || !isMeasured(best) || !best.figures.size);

/** The text may mean less than a box: it counts no ampoules or sachets, or its count is cut off. */
export const mayBePiece = ({ pack, figures }) =>
  figures.isCountCut ||
  (!figures.size && pack.size > 1 && SOLD_SINGLY.test(pack.unit));

/** Why the first of the packs that fit is not certain, or null. Whether a whole box is meant is left open. */
export const doubtAbout = ([best, ...rivals], weighed, listing) => {
  const { named, figures, isUnpriced } = best;
  const isAudienceGuessed = !figures.strength && named.missing.some(audienceOf);
  // A pack with no state price is rarely on sale, so a priced rival is as likely as a better-named one.
  if (
    rivals.some(
      rival =>
        byDoubt(best, rival) === 0 ||
        (isUnpriced && !rival.isUnpriced) ||
        omitsOnlyInhaler(rival) ||
        (rival.named.looseForms < named.looseForms && !rival.isUnpriced) ||
        (isAudienceGuessed &&
          rival.named !== named &&
          !rival.isUnpriced &&
          byDoubt(rival.named, named) === 0),
    ) ||
    weighed.some(
      other =>
        (isUnpriced && isNamesakeOf(other, best)) || readsPlainer(other, best),
    )
  ) {
    return 'several packs fit';
  }
  if (weighed.some(other => isBetterNamed(other, best))) {
    return 'the product of this name has no pack of this size';
  }
  if (
    (isUnpriced && (!figures.size || figures.isGuessed)) ||
    weighed.some(other => mayBeCutFrom(other, best, listing))
  ) {
    return SIZE_UNSTATED;
  }
  if (
    (named.hasOddWord && !isOnlyOneSpelledOut(best, weighed)) ||
    (named.needsSize && !figures.size)
  ) {
    return 'the name has an unknown word';
  }
  return mayBeSupplement(best) || isUnsoldNamesake(best)
    ? 'the name is incomplete'
    : null;
};
