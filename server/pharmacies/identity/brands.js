import { wordsOf } from '@neven/domain/text/fold';
import { memoise } from '../memoise.js';
import { isNumber, isSameWord, wholeWords } from './words.js';

export const LEGAL_FORM = wholeWords('е?оод|е?ад|ет|сд|e?ood|ead|ltd');
const GENERIC =
  /^(аптек(а|и|ата|ите)|дрогерия|денонощна|верига|частна|ча|обект|филиал|и|aptek[ai]|pharmac(y|ies)|and)$/;

export const isCompanyName = text => LEGAL_FORM.test(text);

/** The words of a name that tell it from others: "Аптека Гален 3" has `гален`. "36,6" is a word. */
export const brandWords = memoise(name =>
  wordsOf(name).filter(
    word => !isNumber(word) && !GENERIC.test(word) && !isCompanyName(word),
  ),
);

/** A branch's name begins with its brand: "Марешки Витоша" is of Марешки, not of Витоша. */
const beginsWith = (words, brand) =>
  words.some((_, at) =>
    isSameWord(words.slice(0, at + 1).join(''), brand.join('')),
  );

const brandsOf = names =>
  names.map(name => brandWords(name ?? '')).filter(words => words.length > 0);

const anyAgree = (brands, others) =>
  brands.some(brand =>
    others.some(other => beginsWith(brand, other) || beginsWith(other, brand)),
  );

/** Whether two `{name, chain}` bear one sign: 'same', 'different', or 'unknown' when one is just "Аптека". */
export const compareBrands = (a, b) => {
  const [signs, otherSigns] = [a, b].map(({ name, chain }) =>
    brandsOf([name, chain]),
  );
  if (signs.length === 0 || otherSigns.length === 0) {
    return 'unknown';
  }
  const [chains, otherChains] = [a, b].map(({ chain }) => brandsOf([chain]));
  // Two chains may each call a branch "Център".
  const isSame =
    chains.length > 0 && otherChains.length > 0
      ? anyAgree(chains, otherSigns) || anyAgree(otherChains, signs)
      : anyAgree(signs, otherSigns);
  return isSame ? 'same' : 'different';
};

const branchNumber = memoise(name => wordsOf(name).filter(isNumber).join());

/** "Гален 1" and "Гален 3". */
export const areOtherBranches = (a, b) => {
  const [number, other] = [a, b].map(({ name }) => branchNumber(name ?? ''));
  return number !== '' && other !== '' && number !== other;
};

/** A name without its case, punctuation and generic words. Empty for just "Аптека". */
export const nameKey = name => brandWords(name).join('') + branchNumber(name);
