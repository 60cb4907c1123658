import { addTo, distinct } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';
import { strengthKey } from '../medicines/quantities.js';
import { remembered } from '../medicines/remembered.js';
import { boxTextOf } from './boxWords.js';
import { isAmong, runsOf, skeletonOf } from './compareNames.js';
import { createFormTermTest } from './formTerms.js';
import { MAKER_MEANINGS, otherNamesOf } from './makers.js';
import { figuresOf, potenciesIn, readFigures } from './readFigures.js';
import { readWords } from './readWords.js';
import {
  isFlavour,
  isSugarFree,
  meaningOf,
  VARIANT_MEANINGS,
} from './vocabulary.js';

const FEWEST_OF_A_LARGE_COMPANY = 12;
// A maker's shorter marks, such as DS, also name variants.
const SHORTEST_MAKER = 6;
const DAY_AND_NIGHT = ['day', 'night'].map(meaningOf);

const wordsIn = text => readWords(readFigures(text).rest);
const meaningsOf = remembered(text => wordsIn(text).map(word => word.meaning));
const meaningsIn = texts => distinct(texts.flatMap(meaningsOf));

const readName = remembered(name => {
  const words = wordsIn(name);
  return { words, runs: runsOf(words) };
});

const spell = words => words.map(word => word.meaning).join(' ');

/** `Senna (= Cassia angustifolia)` is sold under either name. */
const synonymsIn = name => name.split('=');

/** Augmentin 875 mg/125 mg is sold as 1000 mg. */
const withTotal = figures => {
  const value = figures.reduce((sum, figure) => sum + figure.value, 0);
  return figures.length === 2 &&
    figures.every(({ unit }) => unit === 'mg') &&
    value > 100
    ? [figures, [{ ...figures[0], value }]]
    : [figures];
};

/** Most names read alike in both scripts, and are weighed once. A lone letter also pairs by its looks. */
const distinctSpellings = names => [
  ...new Map(
    names
      .filter(({ words }) => words.length > 0)
      .map(name => [
        name.words
          .map(({ text, meaning }) => (text.length > 1 ? meaning : text))
          .join(' '),
        name,
      ]),
  ).values(),
];

const profileOf = product => {
  const box = boxTextOf(product);
  const companyWords = meaningsIn(product.companies);
  const names = distinctSpellings([
    ...product.names.flatMap(synonymsIn).map(readName),
    ...box.names.map(name => ({ ...readName(name), isUnregistered: true })),
  ]);
  const isInSachets = product.packs.every(({ unit }) => unit === 'sachet');
  const nameWords = names.flatMap(({ words }) =>
    words.map(word => word.meaning),
  );
  const strengths = [...product.strengths, ...box.strengths]
    .map(figuresOf)
    .filter(figures => figures.length > 0)
    .flatMap(withTotal);
  return {
    product,
    names,
    forms: product.forms.map(form => (isInSachets ? `${form} sachet` : form)),
    nameFigures: product.names.flatMap(figuresOf),
    nameWords,
    potencies: product.names.flatMap(potenciesIn),
    strength: strengthKey(product.strength),
    strengths,
    strengthFigures: strengths.flat(),
    companyWords,
    otherMakerNames: otherNamesOf(companyWords),
    isMaker: word =>
      !VARIANT_MEANINGS.has(word.meaning) && isAmong(companyWords, word),
    innWords: meaningsIn([product.substance ?? '', product.substanceBg ?? '']),
    substanceWords: meaningsIn([
      ...product.substances,
      product.substanceBg ?? '',
      product.formBg ?? '',
      product.form,
    ]),
    boxWords: meaningsIn(box.words),
    isSpirit: /^spiritus/i.test(product.name),
    isInMicrograms: product.strengths.some(text => text.includes('µg')),
    // Without its potency, a remedy's name is a herb's or a mineral's.
    hasPotency: /^\d+ ?CH$/.test(product.strength),
    isInjected: /injection|infusion/.test(product.form),
    isLiquid: /solution|syrup|drop|spray|liquid|suspension/.test(product.form),
    isProlonged: /prolonged|modified/.test(product.form),
    isDrops: /drop/.test(product.form),
    isNasal: /nasal/.test(product.form),
    isOralLiquid: /syrup|^oral (solution|suspension)/.test(product.form),
    ingredientCount: figuresOf(product.strength.replace(/\(.*/, '')).length,
    hasTwoParts:
      /tablets? and capsule/.test(product.form) ||
      DAY_AND_NIGHT.every(meaning => nameWords.includes(meaning)),
    isPriced: product.packs.some(pack => pack.nationalNumbers.length > 0),
  };
};

const pairsOf = meanings =>
  meanings
    .slice(1)
    .map((meaning, at) => `${meanings[at]} ${skeletonOf(meaning)}`);

/** The registered products as matching sees them, and what their words are used for. */
export const indexProfiles = async products => {
  const profiles = await mapInTurns(
    products.filter(each => each.registered),
    profileOf,
  );
  const byBrand = new Map();
  await mapInTurns(profiles, profile => {
    const brands = profile.names.flatMap(({ words, runs }) =>
      runs.filter(run => run.members[0] === words[0]),
    );
    distinct(brands.map(run => skeletonOf(run.meaning))).forEach(skeleton =>
      addTo(byBrand, skeleton, profile),
    );
  });
  const beforeMakers = await mapInTurns(profiles, profile =>
    profile.names.flatMap(({ words }) => {
      const makerAt = words.findIndex(profile.isMaker);
      return makerAt > 0 ? spell(words.slice(0, makerAt)) : [];
    }),
  );
  const sharedNames = new Set(beforeMakers.flat());
  const names = profiles.flatMap(profile => profile.names);
  const holders = distinct(products.flatMap(({ companies }) => companies)).map(
    meaningsOf,
  );
  const productsByCompany = new Map();
  await mapInTurns(products, product =>
    distinct(product.companies.map(company => meaningsOf(company)[0])).forEach(
      first => addTo(productsByCompany, first, product),
    ),
  );
  const companyPairs = new Set(holders.map(meanings => pairsOf(meanings)[0]));

  const qualifiers = new Set(
    names.flatMap(({ words }) => words.slice(1).map(word => word.meaning)),
  );
  const companyWords = new Set([
    ...holders.flat(),
    ...[...MAKER_MEANINGS].filter(name => name.length >= SHORTEST_MAKER),
  ]);
  const nameWords = new Set(profiles.flatMap(profile => profile.nameWords));
  const brands = distinct(names.map(({ words }) => words[0].meaning));
  const profilesNamedIn = ({ runs }) =>
    distinct(runs.flatMap(run => byBrand.get(skeletonOf(run.meaning)) ?? []));
  const brandOf = ({ names: [name] }) =>
    byBrand.get(skeletonOf(name.words[0].meaning));
  /** The products of this one's brand that come in the same unit, itself among them. */
  const kinOf = profile =>
    brandOf(profile).filter(
      other => other.product.packs[0]?.unit === profile.product.packs[0]?.unit,
    );

  return {
    /** Whether makers add their own names to this one, as to `Етилов спирт`. */
    isSharedName: words => sharedNames.has(spell(words)),
    /** Whether the word tells some product from another of its brand. */
    isVariant: ({ meaning }) =>
      VARIANT_MEANINGS.has(meaning) ||
      (qualifiers.has(meaning) && !companyWords.has(meaning)),
    isVariantOf: (profile, { meaning }) =>
      VARIANT_MEANINGS.has(meaning) ||
      brandOf(profile).some(other => other.nameWords.includes(meaning)),
    hasWord: ({ meaning }) =>
      nameWords.has(meaning) || companyWords.has(meaning),
    isFormTerm: createFormTermTest(profiles.map(({ product }) => product)),
    isCompany: ({ meaning }) =>
      MAKER_MEANINGS.has(meaning) || productsByCompany.has(meaning),
    isLargeCompany: ({ meaning }) =>
      MAKER_MEANINGS.has(meaning) ||
      productsByCompany.get(meaning)?.length >= FEWEST_OF_A_LARGE_COMPANY,
    profilesNamedIn,
    comesSugarFree: profile =>
      kinOf(profile).some(other =>
        other.names.some(({ words }) => words.some(isSugarFree)),
      ),
    comesInFlavours: profile =>
      kinOf(profile).some(
        other =>
          other.strengthFigures[0]?.value ===
            profile.strengthFigures[0]?.value &&
          other.names.some(({ words }) => words.some(isFlavour)),
      ),
    /** Whether this is the only syrup, or the only drops, of its brand that has a state price. */
    isOnlyOfItsLiquid: profile =>
      [each => each.isOralLiquid, each => each.isDrops].some(
        isKind =>
          isKind(profile) &&
          !kinOf(profile).some(
            other => other !== profile && other.isPriced && isKind(other),
          ),
      ),
    brands,
    /** The words that spell a company together: the МЕД of `БЕСТА МЕД` is no flavour. */
    companiesIn: ({ words }) =>
      new Set(
        pairsOf(words.map(word => word.meaning)).flatMap((pair, at) =>
          companyPairs.has(pair) ? words.slice(at, at + 2) : [],
        ),
      ),
  };
};
