import { addTo, distinct } from '../collections.js';
import { figuresIn } from '../medicines/quantities.js';
import { compareFigures } from './compareFigures.js';
import {
  compareNames,
  nameWordsOf,
  runsOf,
  skeletonOf,
  soundAlike,
} from './compareNames.js';
import { readListing } from './readListing.js';
import { VARIANT_MEANINGS } from './vocabulary.js';

const meaningsIn = texts =>
  distinct(texts.flatMap(nameWordsOf).map(word => word.meaning));

const profileOf = product => ({
  product,
  names: product.names
    .map(nameWordsOf)
    .filter(words => words.length > 0)
    .map(words => ({ words, runs: runsOf(words) })),
  nameNumbers: product.names.flatMap(figuresIn).map(({ value }) => value),
  strengths: product.strengths.flatMap(figuresIn),
  companyWords: meaningsIn(product.companies),
  substanceWords: meaningsIn([...product.substances, product.formBg ?? '']),
});

const isAmong = (meanings, word) =>
  meanings.some(
    meaning =>
      soundAlike(meaning, word.meaning) ||
      (word.meaning.length > 3 && meaning.startsWith(word.meaning)),
  );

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

const byDoubt = (a, b) =>
  a.doubts.map((doubt, at) => doubt - b.doubts[at]).find(Boolean) ?? 0;

/** Gives a function from a shop's text to `{packId, cause, candidates}`. Doubt leaves `packId` null. */
export const createMatcher = products => {
  const profiles = products
    .filter(product => product.registered)
    .map(profileOf);
  const profilesByBrand = new Map();
  for (const profile of profiles) {
    const brands = profile.names.flatMap(({ words, runs }) =>
      runs.filter(run => run.members[0] === words[0]),
    );
    distinct(brands.map(run => skeletonOf(run.meaning))).forEach(skeleton =>
      addTo(profilesByBrand, skeleton, profile),
    );
  }
  const companyWords = new Set(
    profiles.flatMap(profile => profile.companyWords),
  );
  const qualifiers = new Set(
    profiles.flatMap(profile =>
      profile.names.flatMap(({ words }) =>
        words.slice(1).map(word => word.meaning),
      ),
    ),
  );
  const isVariant = ({ meaning }) =>
    VARIANT_MEANINGS.has(meaning) ||
    (qualifiers.has(meaning) && !companyWords.has(meaning));

  const weighName = (profile, listing) =>
    profile.names
      .map(name => ({ name, comparison: compareNames(name, listing) }))
      .filter(({ comparison }) => comparison)
      .map(({ name, comparison: { isExact, missing, extra } }) => ({
        profile,
        isExact,
        missing,
        extra,
        unexplained: extra.filter(
          word =>
            !word.form &&
            (VARIANT_MEANINGS.has(word.meaning) ||
              !isAmong(profile.companyWords, word)) &&
            !isAmong(profile.substanceWords, word),
        ),
        // Named after its substance or its maker, so another maker means another product.
        isGeneric:
          isAmong(profile.substanceWords, name.words[0]) ||
          missing.some(word => isAmong(profile.companyWords, word)),
      }))
      .sort(
        (a, b) =>
          a.unexplained.length - b.unexplained.length ||
          a.missing.length - b.missing.length,
      )[0];

  const weighPacks = (
    { profile, isExact, missing, extra, unexplained, isGeneric },
    listing,
  ) => {
    const looseForms = formDoubt(extra, profile.product.forms);
    const isForeign = word =>
      word === listing.words[0] ||
      (word.text.length > 1 && isVariant(word)) ||
      ((isGeneric || missing.length > 0) && word.text.length > 2);
    if (looseForms === null || unexplained.some(isForeign)) {
      return [];
    }
    return profile.product.packs.flatMap(pack => {
      const confirmed =
        pack.registered && compareFigures(listing, profile, pack);
      const isUnpriced = pack.nationalNumbers.length === 0;
      return confirmed
        ? {
            pack,
            profile,
            confirmed,
            missing,
            isUnpriced,
            doubts: [
              Number(!isExact),
              unexplained.length,
              Math.sign(missing.length),
              looseForms,
              Number(isUnpriced),
            ],
          }
        : [];
    });
  };

  const doubtAbout = ([best, rival], listing) => {
    if (listing.isBundle) {
      return 'a bundle, not one pack';
    }
    if (!best) {
      return 'no registered pack has this name, form, strength and size';
    }
    // A pack with no state price can't be on sale, so a priced rival is as likely as a better-named one.
    if (
      rival &&
      (byDoubt(best, rival) === 0 || (best.isUnpriced && !rival.isUnpriced))
    ) {
      return 'several packs fit';
    }
    if (!best.confirmed.size && best.profile.product.packs.length > 1) {
      return 'the pack size is not stated';
    }
    return best.missing.length > 0 && best.isUnpriced
      ? 'the name is incomplete'
      : null;
  };

  return text => {
    const listing = readListing(text);
    listing.runs = runsOf(listing.words);
    const fitting = distinct(
      listing.runs.flatMap(
        run => profilesByBrand.get(skeletonOf(run.meaning)) ?? [],
      ),
    )
      .flatMap(profile => weighName(profile, listing) ?? [])
      .flatMap(named => weighPacks(named, listing))
      .sort(byDoubt);
    const cause = doubtAbout(fitting, listing);
    return {
      packId: cause ? null : fitting[0].pack.id,
      cause,
      fitting: fitting.map(({ pack }) => pack.id),
      candidates: fitting.slice(0, 5).map(({ pack }) => pack.id),
    };
  };
};
