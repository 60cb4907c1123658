import { isOneCompany } from './makers.js';
import { meaningOf } from './vocabulary.js';

const PHARMA = meaningOf('pharma');

const isPharma = word => word.meaning === PHARMA;

/** What a listing says of the maker in a register's name: `ВЕТПРОМ` stands for the DS of Indometacin DS. */
export const explainMakers = (name, { missing, extra }, profile, listing) => {
  const { isMaker, otherMakerNames } = profile;
  const isMakersMark = word =>
    isMaker(word) || otherMakerNames.includes(word.meaning);
  const renamed = missing.filter(word =>
    extra.some(other => isOneCompany(word, other)),
  );
  const isMakerNamed =
    renamed.length > 0 ||
    name.words.some(
      word => !isPharma(word) && !missing.includes(word) && isMaker(word),
    );
  const formerMakers = extra.filter(
    word =>
      renamed.some(own => isOneCompany(own, word)) ||
      (isMakerNamed && isPharma(word)) ||
      (otherMakerNames.includes(word.meaning) &&
        !isMaker(word) &&
        !listing.companies.has(word) &&
        !missing.some(isMakersMark)),
  );
  return {
    isMakersMark,
    formerMakers,
    isRenamed: renamed.length > 0,
    /** Whether the listing gives this word of the name in other words. */
    isImplied: word =>
      renamed.includes(word) || (isMakerNamed && isPharma(word)),
    /** Whether the listing names the maker, though not by the name's words. */
    isNamedApart: () =>
      formerMakers.length > 0 ||
      extra.some(word => !isPharma(word) && isMaker(word)),
    /** `НИКСЕН ФАРМА` is not the Pharma of Paracetamol-Pharma. */
    isOtherPharma: unexplained =>
      !isMakerNamed &&
      isPharma(name.words.at(-1)) &&
      unexplained.includes(
        listing.words[listing.words.findIndex(isPharma) - 1],
      ),
  };
};
