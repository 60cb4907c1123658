import { choosePack } from './choosePack.js';
import { devoiced, isMistyped, runsOf } from './compareNames.js';

const SHORTEST_TO_RESPELL = 7;

const brandsNear = ({ words: [{ meaning }], isBrandShortened }, index) => {
  if (isBrandShortened) {
    return index.brands.filter(brand => brand.startsWith(meaning));
  }
  const near =
    meaning.length < SHORTEST_TO_RESPELL
      ? []
      : index.brands.filter(brand => isMistyped(brand, meaning));
  return near.length === 1 ? near : [];
};

/** Supplements borrow a medicine's name with another ending, so there only the strength shows a slip. */
const endsAlike = (a, b) => devoiced(a).slice(-2) === devoiced(b).slice(-2);

const isSpelledOut = ({ named, figures, isUnpriced }) =>
  named.isExact &&
  named.isFullyExplained &&
  !named.lacksVariant &&
  !named.lacksMaker &&
  named.looseForms === 0 &&
  figures.size &&
  !figures.isStrained &&
  !isUnpriced;

/** A first word may be a mistyped or shortened brand, if all else spells out one priced pack. */
export const respellBrand = (listing, index) => {
  const [first, ...others] = listing.words;
  const results = (first ? brandsNear(listing, index) : []).flatMap(meaning => {
    const words = [{ ...first, meaning }, ...others];
    const result = choosePack(
      { ...listing, words, runs: runsOf(words) },
      index,
    );
    const [best] = result.fitting;
    return best ? { result, best, meaning } : [];
  });
  if (results.length !== 1) {
    return undefined;
  }
  const [{ result, best, meaning }] = results;
  const isVouchedFor =
    best.figures.strength ||
    listing.isBrandShortened ||
    endsAlike(meaning, first.meaning);
  return !result.cause && isSpelledOut(best) && isVouchedFor
    ? result
    : undefined;
};
