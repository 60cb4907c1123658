import { isAmong, soundAlike } from './compareNames.js';
import { isAilmentOf, KIND } from './purposes.js';
import { isFlavour, meaningOf, NOT_MEDICINE, SALT } from './vocabulary.js';

const VITAMIN = meaningOf('vitamin');
const PHARMA = meaningOf('pharma');

/**
 * Accounts for the words that a name and a listing do not share. `missing` are the name's that
 * matter. Of the listing's, `remarks` say something true of the product, and `unexplained` do not.
 */
export const explainWords = (name, comparison, profile, listing, index) => {
  const { brandWord, extra } = comparison;
  const { isMaker } = profile;
  const formerMakers = extra.filter(
    word =>
      profile.otherMakerNames.includes(word.meaning) &&
      !isMaker(word) &&
      !listing.companies.has(word),
  );
  // A name's form may be omitted, but not its pen: Humalog is not Humalog KwikPen.
  const missing = comparison.missing.filter(
    word =>
      (!word.form || word.form.units) &&
      word.meaning !== VITAMIN &&
      !(formerMakers.length > 0 && isMaker(word)),
  );
  const isShared = index.isSharedName(
    name.words.filter(word => !missing.includes(word)),
  );
  const isMakerMissing = isShared ? missing.length > 0 : missing.some(isMaker);
  const isSubstance = isAmong(profile.substanceWords, name.words[0]);
  // Named after its substance or its maker, so another maker means another product.
  const isGeneric = isShared || isSubstance || isMakerMissing;
  const isWholeBrand = !isGeneric && missing.length === 0;

  // A firm that makes a rival's product under contract also sells its own.
  const isOwnCompany = word =>
    !isMakerMissing &&
    (listing.companies.has(word)
      ? isAmong(profile.companyWords, word)
      : isMaker(word));
  // The name again in its other script, or its maker twice.
  const isRepeated = ({ meaning }) =>
    missing.length === 0
      ? profile.nameWords.includes(meaning)
      : name.words.some(
          own => !missing.includes(own) && soundAlike(own.meaning, meaning),
        );
  // In `НОВОПРОФЕН /ИБУПРОФЕН/` the second name is only the substance.
  const isFormerName = word =>
    listing.hasTwoNames &&
    !isSubstance &&
    listing.words[0] === word &&
    listing.words[1] === brandWord;
  const isAilment = word => isAilmentOf(word, profile.product);
  // One known ailment vouches for the rest of `при главоболие и зъбобол`.
  const isBesideAilment = word =>
    word.isPurpose &&
    !index.isVariant(word) &&
    !NOT_MEDICINE.test(word.text) &&
    extra.some(other => other.isPurpose && isAilment(other));
  const isDescription = word =>
    isAilment(word) ||
    isBesideAilment(word) ||
    (isWholeBrand && isFlavour(word) && !index.comesInFlavours(profile));
  const isRemark = word =>
    isAmong(profile.substanceWords, word) ||
    SALT.test(word.text) ||
    KIND.test(word.text) ||
    formerMakers.includes(word) ||
    isFormerName(word) ||
    ((word.isPurpose || !word.isInName) && isDescription(word));

  const spare = extra.filter(
    word =>
      !word.form &&
      word.meaning !== VITAMIN &&
      !isOwnCompany(word) &&
      !isRepeated(word) &&
      !profile.boxWords.includes(word.meaning),
  );
  const remarks = spare.filter(isRemark);
  const namesMaker = () =>
    formerMakers.length > 0 ||
    extra.some(word => word.meaning !== PHARMA && isMaker(word));
  return {
    missing,
    remarks,
    unexplained: spare.filter(word => !remarks.includes(word)),
    isGeneric,
    isWholeBrand,
    lacksMaker:
      isGeneric &&
      (missing.length > 0 ||
        ((isShared || name.words.length === 1) && !namesMaker())),
  };
};
