import { compareNames, isAmong } from './compareNames.js';
import {
  audienceOf,
  isNeverOmitted,
  meaningOf,
  VARIANT_MEANINGS,
} from './vocabulary.js';

const PROSE_WORDS = 3;
const VITAMIN = meaningOf('vitamin');

/** How many of the listing's form words the product only tolerates. Null if one rules it out. */
const formDoubt = (words, forms) => {
  const unfitting = words.filter(
    ({ form }) => form && !forms.some(text => form.fits.test(text)),
  );
  return unfitting.every(({ form }) =>
    forms.some(text => form.tolerated?.test(text)),
  )
    ? unfitting.length
    : null;
};

const weighSpelling = (name, profile, listing, index) => {
  const comparison = compareNames(name, listing);
  if (!comparison) {
    return [];
  }
  const { brandWord, isExact, extra } = comparison;
  const { isMaker } = profile;
  // A name's form may be omitted, but not its pen: Humalog is not Humalog KwikPen.
  const missing = comparison.missing.filter(
    word => (!word.form || word.form.units) && word.meaning !== VITAMIN,
  );
  // A firm that makes a rival's product under contract also sells its own.
  const isOwnCompany = word =>
    !missing.some(isMaker) &&
    (listing.companies.has(word)
      ? isAmong(profile.companyWords, word)
      : isMaker(word));
  const unexplained = extra.filter(
    word =>
      !word.form &&
      word.meaning !== VITAMIN &&
      !isOwnCompany(word) &&
      !isAmong(profile.substanceWords, word) &&
      !profile.boxWords.includes(word.meaning),
  );
  const isShared = index.isSharedName(name);
  // Named after its substance or its maker, so another maker means another product.
  const isGeneric =
    isShared ||
    isAmong(profile.substanceWords, name.words[0]) ||
    missing.some(isMaker);
  const lacksMaker =
    isGeneric &&
    (missing.length > 0 ||
      ((isShared || name.words.length === 1) && !extra.some(isMaker)));
  const lacksVariant = missing.some(
    word => !isGeneric || VARIANT_MEANINGS.has(word.meaning),
  );
  // A web shop's title may praise the goods: `против пърхот и себореен дерматит`.
  const isProse =
    missing.length === 0 &&
    !isGeneric &&
    !extra.includes(listing.words[0]) &&
    unexplained.filter(word => word.text.length > 4).length >= PROSE_WORDS;

  const isForeign = word => {
    const { text, meaning } = word;
    if (audienceOf(word)) {
      // Shops add these to tell two strengths apart.
      return name.words.some(
        other => audienceOf(other) && audienceOf(other) !== audienceOf(word),
      );
    }
    if (
      listing.companies.has(word) ||
      (text.length > 3 &&
        index.companyNames.has(meaning) &&
        !VARIANT_MEANINGS.has(meaning))
    ) {
      return lacksMaker;
    }
    if (isProse) {
      return VARIANT_MEANINGS.has(meaning);
    }
    return (
      listing.words.indexOf(word) < listing.nameLength ||
      (text.length > 1 &&
        (VARIANT_MEANINGS.has(meaning) ||
          (index.qualifiers.has(meaning) &&
            !index.companyWords.has(meaning)))) ||
      (text.length > 2 && (lacksMaker || missing.length > 0))
    );
  };

  const looseForms = formDoubt(extra, profile.product.forms);
  return {
    profile,
    brandWord,
    isExact,
    missing,
    isRuledOut:
      looseForms === null ||
      (profile.hasPotency && !extra.some(word => word.text === 'ch')) ||
      missing.some(word => isNeverOmitted(word, profile.product)) ||
      (looseForms > 0 && lacksVariant) ||
      unexplained.some(isForeign),
    needsStrength:
      isProse ||
      profile.hasPotency ||
      (lacksVariant && profile.product.rxRequired) ||
      (unexplained.some(word => audienceOf(word) === 'children') &&
        !listing.words.some(word => audienceOf(word) && !extra.includes(word))),
    doubts: [
      Number(!isExact),
      unexplained.length,
      Number(lacksVariant),
      Number(lacksMaker),
      looseForms ?? Infinity,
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
    .flatMap(name => weighSpelling(name, profile, listing, index))
    .sort(
      (a, b) =>
        a.isRuledOut - b.isRuledOut ||
        byDoubt(a, b) ||
        a.missing.length - b.missing.length,
    )[0];
