import { compareFigures, sizeOf } from './compareFigures.js';
import { runsOf } from './compareNames.js';
import { indexProfiles } from './profiles.js';
import { readListing } from './readListing.js';
import { audienceOf } from './vocabulary.js';
import { byDoubt, weighName } from './weighName.js';

const MOST_CANDIDATES = 5;
// Pharmacies open these boxes and sell them by the piece.
const SOLD_SINGLY = /ampoule|vial|sachet|syringe|bottle|tube|patch|piece/;

const shareBrand = (a, b) =>
  a.names.some(name =>
    b.names.some(other => name.words[0].meaning === other.words[0].meaning),
  );

/** A word that spells one brand is no misspelling of another: Tyrez is not Tores. */
const isLookAlike = (named, all) =>
  !named.isExact &&
  all.some(other => other.isExact && other.brandWord === named.brandWord) &&
  !all.some(other => other.isExact && shareBrand(other.profile, named.profile));

/** `ОЛМЕСТА 20МГ` lacks both the mark and the second strength of Olmesta A. */
const omitsIngredient = ({ profile, missing }, { strengthCount }) =>
  profile.product.rxRequired &&
  strengthCount === 1 &&
  profile.ingredientCount > 1 &&
  missing.some(word => !profile.isMaker(word));

const weighPacks = (named, listing) =>
  named.profile.product.packs
    .filter(pack => pack.registered)
    .map(pack => {
      const figures = compareFigures(listing, named.profile, pack);
      const isUnpriced = pack.nationalNumbers.length === 0;
      const isProduct =
        !named.isRuledOut &&
        !omitsIngredient(named, figures) &&
        !(named.looseForms > 0 && figures.isStrained) &&
        (named.needsStrength ? figures.strength : figures.strength !== false);
      return {
        pack,
        named,
        figures,
        isUnpriced,
        isProduct,
        faults: !isProduct * 2 + (figures.size === false),
        doubts: [
          ...named.doubts,
          Number(figures.isStrained),
          Number(isUnpriced),
          Number(!figures.size),
        ],
      };
    });

/** A bottle with no count is one bottle, though the state may price only the crate. */
const isCrateOf = (crate, { pack, named, figures }) =>
  crate.named === named &&
  figures.size &&
  !crate.figures.size &&
  sizeOf(pack).content?.amount >= 100;

/** The `Х 10` that ends a full field may be what is left of `Х 100`. */
const mayBeCutFrom = (other, best, { cutDigits }) =>
  other.named === best.named &&
  !other.isUnpriced &&
  other.pack.size > best.pack.size &&
  String(best.pack.size) === cutDigits &&
  String(other.pack.size).startsWith(cutDigits);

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

const doubtAbout = ([best, ...rivals], weighed, listing) => {
  const { pack, named, figures, isUnpriced } = best;
  const isAudienceGuessed = !figures.strength && named.missing.some(audienceOf);
  // A pack with no state price is rarely on sale, so a priced rival is as likely as a better-named one.
  if (
    rivals.some(
      rival =>
        byDoubt(best, rival) === 0 ||
        (isUnpriced && !rival.isUnpriced) ||
        (isAudienceGuessed &&
          rival.named !== named &&
          byDoubt(rival.named, named) === 0),
    ) ||
    (isUnpriced && weighed.some(other => isNamesakeOf(other, best)))
  ) {
    return 'several packs fit';
  }
  if (
    weighed.some(
      other =>
        other.isProduct &&
        (figures.isStrained || !other.figures.isStrained) &&
        other.named.profile.isPriced &&
        byDoubt(other.named, named) < 0,
    )
  ) {
    return 'the product of this name has no pack of this size';
  }
  if (
    (isUnpriced && (!figures.size || figures.isGuessed)) ||
    (!figures.size && pack.size > 1 && SOLD_SINGLY.test(pack.unit)) ||
    weighed.some(other => mayBeCutFrom(other, best, listing))
  ) {
    return 'the pack size is not stated';
  }
  if (named.hasOddWord && !isOnlyOneSpelledOut(best, weighed)) {
    return 'the name has an unknown word';
  }
  return named.missing.length > 0 && isUnpriced
    ? 'the name is incomplete'
    : null;
};

const weighListing = (listing, index) => {
  const weighed = index
    .profilesNamedIn(listing)
    .flatMap(profile => weighName(profile, listing, index) ?? [])
    .filter((named, _, all) => !isLookAlike(named, all))
    .flatMap(named => weighPacks(named, listing))
    .sort((a, b) => a.faults - b.faults || byDoubt(a, b));
  const isBundle =
    listing.isBundle ||
    (listing.isSum && !weighed[0]?.named.profile.hasTwoParts);
  const faultless = weighed.filter(
    ({ faults }) => faults === 0 && !isBundle && !listing.isPartOfPack,
  );
  const fitting = faultless.filter(
    crate => !faultless.some(bottle => isCrateOf(crate, bottle)),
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

/** An unknown first word may be a mistyped brand, if all else spells out one of its priced packs. */
const weighRespelled = (listing, index) => {
  const [first, ...others] = listing.words;
  const meaning = first && index.brandNear(first);
  if (!meaning) {
    return undefined;
  }
  const words = [{ ...first, meaning }, ...others];
  const result = weighListing(
    { ...listing, words, runs: runsOf(words) },
    index,
  );
  const [best] = result.fitting;
  const isSpelledOut =
    !result.cause &&
    best.figures.strength &&
    best.doubts.every(doubt => doubt === 0);
  return isSpelledOut ? result : undefined;
};

/**
 * Gives a function from a shop's text to `{packId, cause, fitting, candidates}`. Doubt leaves `packId`
 * null. `fitting` are the packs that the text allows, and `candidates` the nearest, allowed or not.
 */
export const createMatcher = async products => {
  const index = await indexProfiles(products);

  return text => {
    const listing = readListing(text);
    listing.companies = index.companiesIn(listing);
    const asWritten = weighListing(listing, index);
    const isBrandKnown = asWritten.weighed.some(
      ({ named }) => named.brandWord === listing.words[0],
    );
    const { weighed, fitting, cause } =
      (asWritten.cause && !isBrandKnown && weighRespelled(listing, index)) ||
      asWritten;
    return {
      packId: cause ? null : fitting[0].pack.id,
      cause,
      fitting: fitting.map(({ pack }) => pack.id),
      candidates: weighed.slice(0, MOST_CANDIDATES).map(({ pack }) => pack.id),
    };
  };
};
