import { isAmong, soundAlike } from './compareNames.js';
import { isOneCompany } from './makers.js';
import { isAilmentOf, KIND } from './purposes.js';
import {
  audienceOf,
  isFlavour,
  isSugarFree,
  meaningOf,
  NOT_MEDICINE,
  SALT,
} from './vocabulary.js';

const VITAMIN = meaningOf('vitamin');
const PHARMA = meaningOf('pharma');
const CLASSIC = meaningOf('classic');

/**
 * Accounts for the words that a name and a listing do not share. `missing` are the name's that
 * matter. Of the listing's, `remarks` say something true of the product, and `unexplained` do not.
 */
export const explainWords = (name, comparison, profile, listing, index) => {
  const { brandWord, extra } = comparison;
  const { isMaker } = profile;
  const isMakersMark = word =>
    isMaker(word) || profile.otherMakerNames.includes(word.meaning);
  // `ВЕТПРОМ` stands for the DS of Indometacin DS.
  const isRenamed = word =>
    word !== name.words[0] && extra.some(other => isOneCompany(word, other));
  const isMakerNamed = name.words.some(
    word =>
      word.meaning !== PHARMA &&
      (isRenamed(word) ||
        (isMaker(word) && !comparison.missing.includes(word))),
  );
  const formerMakers = extra.filter(
    word =>
      comparison.missing.some(own => isOneCompany(own, word)) ||
      (isMakerNamed && word.meaning === PHARMA) ||
      (profile.otherMakerNames.includes(word.meaning) &&
        !isMaker(word) &&
        !listing.companies.has(word) &&
        !comparison.missing.some(isMakersMark)),
  );
  // Coldrex Junior is also `КОЛДРЕКС ЗА ДЕЦА`.
  const sharesAudience = (word, others) =>
    audienceOf(word) &&
    others.some(other => audienceOf(other) === audienceOf(word));
  // A name's form may be omitted, but not its pen: Humalog is not Humalog KwikPen.
  const missing = comparison.missing.filter(
    word =>
      (!word.form || word.form.units) &&
      word.meaning !== VITAMIN &&
      !isRenamed(word) &&
      !sharesAudience(word, extra) &&
      !(isMakerNamed && word.meaning === PHARMA),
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
    : missing.some(isMakersMark);
  const isSubstance = isAmong(profile.innWords, name.words[0]);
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
  const isTaste = word =>
    isFlavour(word) &&
    !listing.companies.has(word) &&
    !index.comesInFlavours(profile);
  const namesVariant =
    !isGeneric && name.words.length - comparison.missing.length > 1;
  const isDescription = word =>
    isAilment(word) ||
    isBesideAilment(word) ||
    (isWholeBrand &&
      (isTaste(word) || (profile.isOralLiquid && isSugarFree(word))));
  const isRemark = word =>
    isAmong(profile.substanceWords, word) ||
    SALT.test(word.text) ||
    KIND.test(word.text) ||
    profile.boxWords.includes(word.meaning) ||
    (isWholeBrand && word.meaning === CLASSIC) ||
    formerMakers.includes(word) ||
    isFormerName(word) ||
    sharesAudience(word, comparison.missing) ||
    (namesVariant && isTaste(word)) ||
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
  // `НИКСЕН ФАРМА` is not the Pharma of Paracetamol-Pharma.
  const isOtherPharma =
    !isMakerNamed &&
    name.words.at(-1).meaning === PHARMA &&
    unexplained.includes(
      listing.words[
        listing.words.findIndex(word => word.meaning === PHARMA) - 1
      ],
    );
  const namesMaker = () =>
    formerMakers.length > 0 ||
    extra.some(word => word.meaning !== PHARMA && isMaker(word));
  return {
    missing,
    remarks,
    ownCompanies: extra.filter(
      word => !word.form && (isOwnCompany(word) || formerMakers.includes(word)),
    ),
    unexplained,
    isGeneric,
    // A name that holds its maker is better than one that the firm only manufactures, or sells under another name.
    isMakerApart:
      (isShared && namesMaker()) || comparison.missing.some(isRenamed),
    lacksMaker:
      isGeneric &&
      (missing.length > 0 ||
        isOtherPharma ||
        ((isShared || name.words.length === 1) && !namesMaker())),
  };
};
