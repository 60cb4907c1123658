import { compareNames } from './compareNames.js';
import { explainWords } from './explainWords.js';
import { isColdOrCough } from './purposes.js';
import {
  audienceOf,
  isNeverOmitted,
  meaningOf,
  NOT_MEDICINE,
  VARIANT_MEANINGS,
} from './vocabulary.js';

// A brand's Intensive has another substance, so only the strength shows that it is meant.
const INTENSIVE = meaningOf('intensive');
const PROSE_WORDS = 3;
// Shorter words are marks, such as the ZOK of Betaloc.
const SHORTEST_ODD_WORD = 5;

/** How many of the listing's form words a register's form only tolerates. Infinity if one rules it out. */
const formDoubt = (words, text) => {
  const unfitting = words.filter(({ form }) => form && !form.fits.test(text));
  return unfitting.every(({ form }) => form.tolerated?.test(text))
    ? unfitting.length
    : Infinity;
};

/** Some firms have everyday names, so straight after a brand only a large one counts: `СМЕКТА ФЛОРА`. */
const isCompany = (word, listing, index) =>
  listing.companies.has(word) ||
  (word.text.length > 3 &&
    (word.isInName && word !== listing.words[0]
      ? index.isLargeCompany(word)
      : index.isCompany(word)) &&
    !VARIANT_MEANINGS.has(word.meaning));

/** `сироп за деца` describes a brand's only syrup, but `КИДС сироп` may name another. */
const mayNameChildrens = (word, profile, index) =>
  audienceOf(word) === 'children' &&
  ((word.isInName && !/^де[цт]/.test(word.text)) ||
    !index.isOnlyOfItsLiquid(profile));

const hasOtherPotency = ({ hasPotency, potencies }, listing) =>
  (hasPotency && !listing.words.some(word => word.text === 'ch')) ||
  (potencies.length > 0 &&
    listing.potencies.some(each => !potencies.includes(each)));

const weighSpelling = (name, profile, listing, index) => {
  const comparison = compareNames(name, listing);
  if (!comparison || (name.isUnregistered && comparison.missing.length > 0)) {
    return undefined;
  }
  const { brandWord, isExact, extra } = comparison;
  const explained = explainWords(name, comparison, profile, listing, index);
  const { missing, remarks, unexplained, isGeneric, lacksMaker } = explained;
  const lacksVariant = missing.some(
    word => !isGeneric || VARIANT_MEANINGS.has(word.meaning),
  );
  const leadsTitle =
    missing.length === 0 && !lacksMaker && !extra.includes(listing.words[0]);
  const unknown = unexplained.filter(
    word =>
      !audienceOf(word) &&
      !isCompany(word, listing, index) &&
      !(index.isFormTerm(word) && !index.isVariant(word)),
  );
  const long = unknown.filter(word => word.text.length >= SHORTEST_ODD_WORD);
  // A web shop's title may praise the goods: `против пърхот и себореен дерматит`.
  const isProse = leadsTitle && long.length >= PROSE_WORDS;
  // A purpose that no rule knows may be a cosmetic's, so the strength must vouch for it.
  const oddPurposes = unknown.filter(
    word =>
      word.isPurpose &&
      missing.length === 0 &&
      (isColdOrCough(word) || (word.isInName && !index.isVariant(word))),
  );
  // `ПУЛМИКОРТ РЕСПУЛИ`: a word that no register uses, which may yet be on the box.
  const oddWord =
    leadsTitle && !isProse
      ? long.find(
          word => word.isInName && !word.isPurpose && !index.isVariant(word),
        )
      : undefined;

  // After the figures, another brand's variant may be a mere note.
  const borrowed = long.filter(
    word =>
      !word.isInTitle &&
      !lacksMaker &&
      index.isVariant(word) &&
      !index.isVariantOf(profile, word),
  );

  const isForeign = word => {
    const { text, meaning } = word;
    if (NOT_MEDICINE.test(text)) {
      return true;
    }
    if (audienceOf(word)) {
      // Shops add these to tell two strengths apart.
      return name.words.some(
        other => audienceOf(other) && audienceOf(other) !== audienceOf(word),
      );
    }
    if (!unknown.includes(word) || oddPurposes.includes(word)) {
      return lacksMaker;
    }
    if (isProse) {
      return VARIANT_MEANINGS.has(meaning);
    }
    return (
      (word.isInName && word !== oddWord) ||
      (text.length > 1 && index.isVariant(word) && !borrowed.includes(word)) ||
      (name.isUnregistered && (text.length > 2 || /[а-я]/.test(text))) ||
      (text.length > 2 &&
        (lacksMaker || (missing.length > 0 && word.isInTitle)))
    );
  };

  const looseForms = Math.min(
    ...profile.forms.map(form => formDoubt(extra, form)),
  );
  // Tablets called Alzancer are likelier to be Alzancer than Alzancer ODT.
  const omittedForms = extra.some(word => word.form)
    ? comparison.missing.filter(word => word.form).length
    : 0;
  // An importer may be registered for one variant of a brand and carry them all.
  const ownCompanies = isGeneric ? [] : explained.ownCompanies;
  return {
    profile,
    brandWord,
    isExact,
    missing,
    isFullyExplained: unexplained.length === 0,
    isGeneric,
    lacksVariant,
    lacksMaker,
    looseForms,
    audience: unexplained.map(audienceOf).find(Boolean),
    hasUnknownWord: unknown.length > 0,
    hasOddWord: Boolean(oddWord),
    needsSize: missing.length > 0 && unknown.some(word => word.text.length > 2),
    isRuledOut:
      looseForms === Infinity ||
      hasOtherPotency(profile, listing) ||
      missing.some(word => isNeverOmitted(word, profile.product)) ||
      (looseForms > 0 && lacksVariant) ||
      unexplained.some(isForeign),
    needsStrength:
      isProse ||
      oddPurposes.length > 0 ||
      borrowed.length > 0 ||
      // Some shops put the form inside the name: `ОТРИВИН спрей БРИЙД КЛИЙН`.
      long.some(word => word.isInTitle && !word.isPurpose) ||
      profile.hasPotency ||
      missing.some(word => word.meaning === INTENSIVE) ||
      (lacksVariant && profile.product.rxRequired) ||
      (unexplained.some(word => mayNameChildrens(word, profile, index)) &&
        !listing.words.some(word => audienceOf(word) && !extra.includes(word))),
    doubts: [
      Number(!isExact),
      unexplained.length + ownCompanies.length,
      Number(lacksVariant),
      Number(lacksMaker),
      looseForms,
      remarks.length + omittedForms + Number(explained.isMakerApart),
      Number(comparison.isShortened),
    ],
  };
};

export const byDoubt = (a, b) =>
  a.doubts.map((doubt, at) => doubt - b.doubts[at]).find(Boolean) ?? 0;

/**
 * How well a listing's words name a product, in the spelling that suits them best. `doubts` run
 * from the gravest down. Undefined when the listing lacks the brand.
 */
export const weighName = (profile, listing, index) =>
  profile.names
    .map(name => weighSpelling(name, profile, listing, index))
    .filter(Boolean)
    .sort(
      (a, b) =>
        a.isRuledOut - b.isRuledOut ||
        byDoubt(a, b) ||
        a.missing.length - b.missing.length,
    )[0];
