import { compareFigures } from './compareFigures.js';
import { amountOf, concentrationOf } from '../medicines/quantities.js';
import { byDoubt, weighName } from './weighName.js';

const SPECIAL_TABLET = /(dispersible|effervescent) tablet/;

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

/** NaN for tablets and sachets, whose weaker kind need not be for children. */
const doseOf = ({ strengthFigures: [first], product }) =>
  /suppositor/.test(product.form) && first
    ? amountOf(first)
    : ((first && concentrationOf(first)) ?? NaN);

/** Of a medicine that comes in two strengths, the weaker is the children's. Null if that tells nothing. */
const suitsAudience = ({ audience, profile, lacksVariant }, all) => {
  if (!audience || lacksVariant || profile.product.rxRequired) {
    return null;
  }
  const others = all.filter(
    other =>
      other.profile !== profile &&
      other.profile.isPriced &&
      other.profile.nameWords[0] === profile.nameWords[0] &&
      !other.lacksVariant &&
      !other.isRuledOut &&
      other.looseForms === 0 &&
      doseOf(other.profile) > 0,
  );
  const excess =
    others.length === 1 &&
    others[0].profile.product.form === profile.product.form &&
    doseOf(profile) - doseOf(others[0].profile);
  return excess ? excess > 0 === (audience === 'adults') : null;
};

const compareWithPacks = (named, all, listing) =>
  named.profile.product.packs
    .filter(pack => pack.registered)
    .map(pack => {
      const figures = compareFigures(listing, named.profile, pack);
      figures.strength ??= suitsAudience(named, all);
      return { pack, named, figures };
    });

/** A shop that writes `ТАБЛ` would say so if they were effervescent, or melted in the mouth. */
const isSpecialFormUnsaid = (
  { profile, hasUnknownWord, looseForms },
  { words },
) =>
  !hasUnknownWord &&
  looseForms === 0 &&
  SPECIAL_TABLET.test(profile.product.form) &&
  words.some(({ form }) => form?.fits.test('tablet'));

const isNamedProduct = ({ named, figures }) =>
  !named.isRuledOut &&
  !omitsIngredient(named, figures) &&
  !(named.looseForms > 0 && figures.isStrained) &&
  (named.needsStrength ? figures.strength : figures.strength !== false);

/**
 * Every pack of the brands in a listing, best first. `faults` is 0 for those that the text allows,
 * and `isProduct` holds where only the size may be wrong.
 */
export const weighPacks = (listing, index) => {
  const compared = index
    .profilesNamedIn(listing)
    .flatMap(profile => weighName(profile, listing, index) ?? [])
    .filter((named, _, all) => !isLookAlike(named, all))
    .flatMap((named, _, all) => compareWithPacks(named, all, listing));
  // A figure that is one product's strength is not passed over for another.
  const isStrengthKnown = compared.some(
    each =>
      each.figures.strength &&
      !each.figures.hasUnchecked &&
      isNamedProduct(each),
  );
  // A text that could be tablets or ampoules says so when it is ampoules.
  const mayBeInjected =
    listing.words.some(word => word.form) ||
    listing.figures.some(({ unit, per }) => per || unit !== 'mg') ||
    compared.every(({ named }) => named.profile.isInjected);
  return compared
    .map(({ pack, named, figures }) => {
      const isUnpriced = pack.nationalNumbers.length === 0;
      const isProduct =
        isNamedProduct({ named, figures }) &&
        !(isStrengthKnown && figures.hasUnchecked && !figures.strength);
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
          Number(named.profile.isInjected && !mayBeInjected),
          Number(isUnpriced),
          Number(!figures.size),
          Number(isSpecialFormUnsaid(named, listing)),
        ],
      };
    })
    .sort((a, b) => a.faults - b.faults || byDoubt(a, b));
};
