import { isAmong, soundAlike } from './compareNames.js';
import { explainMakers } from './explainMakers.js';
import { isAilmentOf, isHerbOf, KIND } from './purposes.js';
import {
  audienceOf,
  isFlavour,
  isSugarFree,
  meaningOf,
  NOT_MEDICINE,
  SALT,
} from './vocabulary.js';

const VITAMIN = meaningOf('vitamin');
const PLUS = meaningOf('plus');
const CLASSIC = meaningOf('classic');

const isReleaseMark = ({ text }) => /^([sxmec]?r|ср|мр)$/.test(text);

/**
 * Accounts for the words that a name and a listing do not share. `missing` are the name's that
 * matter. Of the listing's, `remarks` say something true of the product, and `unexplained` do not.
 */
export const explainWords = (name, comparison, profile, listing, index) => {
  const { brandWord, extra } = comparison;
  const makers = explainMakers(name, comparison, profile, listing);
  const { formerMakers } = makers;
  // Coldrex Junior is also `КОЛДРЕКС ЗА ДЕЦА`.
  const sharesAudience = (word, others) =>
    audienceOf(word) &&
    others.some(other => audienceOf(other) === audienceOf(word));
  // A name's form may be omitted, but not its pen: Humalog is not Humalog KwikPen.
  const missing = comparison.missing.filter(
    word =>
      (!word.form || word.form.units) &&
      word.meaning !== VITAMIN &&
      !makers.isImplied(word) &&
      !sharesAudience(word, extra),
  );
  const isShared = index.isSharedName(
    name.words.filter(
      word =>
        !missing.includes(word) &&
        !(word.form && comparison.missing.includes(word)),
    ),
  );
  const isMakerMissing = isShared
    ? missing.length > 0
    : missing.some(makers.isMakersMark);
  const isSubstance = isAmong(profile.innWords, name.words[0]);
  // Named after its substance or its maker, so another maker means another product.
  const isGeneric = isShared || isSubstance || isMakerMissing;
  const isWholeBrand = !isGeneric && missing.length === 0;

  // A firm that makes a rival's product under contract also sells its own.
  const isOwnCompany = word =>
    !isMakerMissing &&
    (listing.companies.has(word)
      ? isAmong(profile.companyWords, word)
      : profile.isMaker(word));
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
  const isTaste = word =>
    isFlavour(word) &&
    !listing.companies.has(word) &&
    !index.comesInFlavours(profile);
  const isSweetening = word =>
    isSugarFree(word) &&
    (profile.isOralLiquid ||
      (/lozenge/.test(profile.product.form) && !index.comesSugarFree(profile)));
  // `ХИДРОКОРТИЗОН+ХЛОРАМФЕНИКОЛ`
  const joinsNameWords = word => {
    const next = listing.words[listing.words.indexOf(word) + 1];
    return (
      word.meaning === PLUS &&
      next &&
      !next.form &&
      !extra.includes(next) &&
      isAmong(profile.substanceWords, next)
    );
  };
  const namesVariant =
    !isGeneric && name.words.length - comparison.missing.length > 1;
  const isDescription = word =>
    isAilment(word) ||
    isBesideAilment(word) ||
    (isWholeBrand && (isTaste(word) || isSweetening(word)));
  const isRemark = word =>
    isAmong(profile.substanceWords, word) ||
    isHerbOf(word, profile.product) ||
    SALT.test(word.text) ||
    KIND.test(word.text) ||
    profile.boxWords.includes(word.meaning) ||
    (isWholeBrand && word.meaning === CLASSIC) ||
    formerMakers.includes(word) ||
    isFormerName(word) ||
    sharesAudience(word, comparison.missing) ||
    (namesVariant && (isTaste(word) || isSweetening(word))) ||
    joinsNameWords(word) ||
    (profile.isProlonged &&
      isReleaseMark(word) &&
      !name.words.some(isReleaseMark)) ||
    ((word.isPurpose || !word.isInName) && isDescription(word));

  const spare = extra.filter(
    word =>
      !word.form &&
      word.meaning !== VITAMIN &&
      !isOwnCompany(word) &&
      !isRepeated(word),
  );
  const remarks = spare.filter(isRemark);
  const unexplained = spare.filter(word => !remarks.includes(word));
  return {
    missing,
    remarks,
    ownCompanies: extra.filter(
      word => !word.form && (isOwnCompany(word) || formerMakers.includes(word)),
    ),
    unexplained,
    isGeneric,
    // A name that holds the maker's own word is the better one.
    isMakerApart: makers.isRenamed || (isShared && makers.isNamedApart()),
    lacksMaker:
      isGeneric &&
      (missing.length > 0 ||
        makers.isOtherPharma(unexplained) ||
        ((isShared || name.words.length === 1) && !makers.isNamedApart())),
  };
};
