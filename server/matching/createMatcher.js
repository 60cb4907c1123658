import { compareFigures, sizeOf } from './compareFigures.js';
import { indexProfiles } from './profiles.js';
import { readListing } from './readListing.js';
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

const weighPacks = (named, listing) =>
  named.profile.product.packs
    .filter(pack => pack.registered)
    .map(pack => {
      const figures = compareFigures(listing, named.profile, pack);
      const isUnpriced = pack.nationalNumbers.length === 0;
      const isProduct =
        !named.isRuledOut &&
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

const doubtAbout = ([best, ...rivals], weighed) => {
  const { pack, named, figures, isUnpriced } = best;
  // A pack with no state price is rarely on sale, so a priced rival is as likely as a better-named one.
  if (
    rivals.some(
      rival => byDoubt(best, rival) === 0 || (isUnpriced && !rival.isUnpriced),
    )
  ) {
    return 'several packs fit';
  }
  if (
    weighed.some(
      other =>
        other.isProduct &&
        other.named.profile.isPriced &&
        byDoubt(other.named, named) < 0,
    )
  ) {
    return 'the product of this name has no pack of this size';
  }
  if (
    !figures.size &&
    (isUnpriced || (pack.size > 1 && SOLD_SINGLY.test(pack.unit)))
  ) {
    return 'the pack size is not stated';
  }
  return named.missing.length > 0 && isUnpriced
    ? 'the name is incomplete'
    : null;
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
    const weighed = index
      .profilesNamedIn(listing)
      .flatMap(profile => weighName(profile, listing, index) ?? [])
      .filter((named, _, all) => !isLookAlike(named, all))
      .flatMap(named => weighPacks(named, listing))
      .sort((a, b) => a.faults - b.faults || byDoubt(a, b));
    const faultless = weighed.filter(
      ({ faults }) =>
        faults === 0 && !listing.isBundle && !listing.isPartOfPack,
    );
    const fitting = faultless.filter(
      crate => !faultless.some(bottle => isCrateOf(crate, bottle)),
    );

    const causeOf = () => {
      if (weighed.length === 0) {
        return 'no registered medicine has this name';
      }
      if (listing.isBundle) {
        return 'a bundle, not one pack';
      }
      if (listing.isPartOfPack) {
        return 'a part of a pack';
      }
      return fitting.length > 0
        ? doubtAbout(fitting, weighed)
        : 'no registered pack has this name, form, strength and size';
    };
    const cause = causeOf();
    return {
      packId: cause ? null : fitting[0].pack.id,
      cause,
      fitting: fitting.map(({ pack }) => pack.id),
      candidates: weighed.slice(0, MOST_CANDIDATES).map(({ pack }) => pack.id),
    };
  };
};
