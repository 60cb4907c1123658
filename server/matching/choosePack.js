import { sizeOf } from './compareFigures.js';
import { audienceOf } from './vocabulary.js';
import { byDoubt } from './weighName.js';
import { weighPacks } from './weighPacks.js';

// Pharmacies open these boxes and sell them by the piece.
const SOLD_SINGLY = /ampoule|vial|sachet|syringe|bottle|tube|patch|piece/;

/** A bottle with no count is one bottle, though the state may price only the crate. */
const isCrateOf = (crate, { pack, named, figures }) =>
  crate.named === named &&
  figures.size &&
  !crate.figures.size &&
  sizeOf(crate.pack).count > 1 &&
  sizeOf(pack).content?.amount >= 100;

/** A shop that omits a word of Express Forte would still name the Compact of Express Forte Compact. */
const isElaborationOf = (longer, plain) =>
  longer.named.missing.length > plain.named.missing.length &&
  byDoubt(longer, plain) === 0 &&
  !plain.named.isGeneric &&
  !plain.named.profile.product.rxRequired &&
  longer.named.profile.strength === plain.named.profile.strength &&
  plain.named.profile.names.some(({ words }) =>
    words.every(word => longer.named.profile.nameWords.includes(word.meaning)),
  );

/** The `Х 10` that ends a full field may be what is left of `Х 100`. */
const mayBeCutFrom = (other, best, { fillsField, lastDigits }) =>
  (fillsField || best.isUnpriced) &&
  other.named === best.named &&
  !other.isUnpriced &&
  other.pack.size > best.pack.size &&
  String(best.pack.size) === lastDigits &&
  String(other.pack.size).startsWith(lastDigits);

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

const isMeasured = ({ pack }) => sizeOf(pack).count === 1;

/** A better-named product that lacks this size. `15МЛ` tells nothing against one that comes in tablets. */
const isBetterNamed = (other, best) =>
  other.isProduct &&
  (best.figures.isStrained || !other.figures.isStrained) &&
  other.named.profile.isPriced &&
  byDoubt(other.named, best.named) < 0 &&
  (isMeasured(other) || !isMeasured(best) || !best.figures.size);

const doubtAbout = ([best, ...rivals], weighed, listing) => {
  const { pack, named, figures, isUnpriced } = best;
  const isAudienceGuessed = !figures.strength && named.missing.some(audienceOf);
  // A pack with no state price is rarely on sale, so a priced rival is as likely as a better-named one.
  if (
    rivals.some(
      rival =>
        byDoubt(best, rival) === 0 ||
        (isUnpriced && !rival.isUnpriced) ||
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
    (!figures.size && pack.size > 1 && SOLD_SINGLY.test(pack.unit)) ||
    weighed.some(other => mayBeCutFrom(other, best, listing))
  ) {
    return 'the pack size is not stated';
  }
  if (
    (named.hasOddWord && !isOnlyOneSpelledOut(best, weighed)) ||
    (named.needsSize && !figures.size)
  ) {
    return 'the name has an unknown word';
  }
  return named.missing.length > 0 && isUnpriced
    ? 'the name is incomplete'
    : null;
};

/** The packs that a listing may be, and the `cause` of doubt if the first of `fitting` is not certain. */
export const choosePack = (listing, index) => {
  const weighed = weighPacks(listing, index);
  const isBundle =
    listing.isBundle ||
    (listing.isSum && !weighed[0]?.named.profile.hasTwoParts);
  const faultless = weighed.filter(
    ({ faults }) => faults === 0 && !isBundle && !listing.isPartOfPack,
  );
  const fitting = faultless.filter(
    each =>
      !faultless.some(
        other => isCrateOf(each, other) || isElaborationOf(each, other),
      ),
  );

  const causeOf = () => {
    if (weighed.length === 0) {
      return 'no registered medicine has this name';
    }
    if (isBundle) {
      return 'a bundle, not one pack';
    }
    if (listing.isPartOfPack) {
      return 'a part of a pack';
    }
    return fitting.length > 0
      ? doubtAbout(fitting, weighed, listing)
      : 'no registered pack has this name, form, strength and size';
  };
  return { weighed, fitting, cause: causeOf() };
};
