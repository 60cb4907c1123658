import { addTo, distinct } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';
import { extractFigures, figuresIn } from '../medicines/quantities.js';
import { remembered } from '../medicines/remembered.js';
import { boxTextOf } from './boxWords.js';
import { isAmong, runsOf, skeletonOf } from './compareNames.js';
import { readWords } from './readWords.js';
import { VARIANT_MEANINGS } from './vocabulary.js';

// Heparins name their assay inside the unit: `9500 anti-Xa IU/ml`.
const ASSAY = /(?:iu )?anti-xa (?=iu)/i;

const wordsIn = text => readWords(extractFigures(text).rest);
const meaningsOf = remembered(text => wordsIn(text).map(word => word.meaning));
const meaningsIn = texts => distinct(texts.flatMap(meaningsOf));

const readName = remembered(name => {
  const words = wordsIn(name);
  return { words, runs: runsOf(words) };
});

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

const profileOf = product => {
  const box = boxTextOf(product);
  const companyWords = meaningsIn(product.companies);
  return {
    product,
    names: product.names
      .flatMap(synonymsIn)
      .map(readName)
      .filter(({ words }) => words.length > 0),
    nameFigures: product.names.flatMap(figuresIn),
    strengths: [...product.strengths, ...box.strengths]
      .map(text => figuresIn(text.replace(ASSAY, '')))
      .filter(figures => figures.length > 0)
      .flatMap(withTotal),
    companyWords,
    isMaker: word =>
      !VARIANT_MEANINGS.has(word.meaning) && isAmong(companyWords, word),
    substanceWords: meaningsIn([
      ...product.substances,
      product.substanceBg ?? '',
      product.formBg ?? '',
    ]),
    boxWords: meaningsIn(box.words),
    isSpirit: /^spiritus/i.test(product.name),
    isInMicrograms: product.strengths.some(text => text.includes('µg')),
    // Without its potency, a remedy's name is a herb's or a mineral's.
    hasPotency: /^\d+ ?CH$/.test(product.strength),
    isInjected: /injection|infusion/.test(product.form),
    isPriced: product.packs.some(pack => pack.nationalNumbers.length > 0),
  };
};

const spell = words => words.map(word => word.meaning).join(' ');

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
  const companyPairs = new Set(holders.map(meanings => pairsOf(meanings)[0]));

  return {
    /** Whether makers add their own names to this one, as to `Етилов спирт`. */
    isSharedName: name => sharedNames.has(spell(name.words)),
    qualifiers: new Set(
      names.flatMap(({ words }) => words.slice(1).map(word => word.meaning)),
    ),
    companyWords: new Set(holders.flat()),
    companyNames: new Set(holders.map(([first]) => first)),
    profilesNamedIn: ({ runs }) =>
      distinct(runs.flatMap(run => byBrand.get(skeletonOf(run.meaning)) ?? [])),
    /** The words that spell a company together: the МЕД of `БЕСТА МЕД` is no flavour. */
    companiesIn: ({ words }) =>
      new Set(
        pairsOf(words.map(word => word.meaning)).flatMap((pair, at) =>
          companyPairs.has(pair) ? words.slice(at, at + 2) : [],
        ),
      ),
  };
};
