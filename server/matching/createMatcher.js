import { choosePack } from './choosePack.js';
import { mendWords } from './mendWords.js';
import { indexProfiles } from './profiles.js';
import { readListing } from './readListing.js';
import { respellBrand } from './respellBrand.js';

const MOST_CANDIDATES = 5;

/**
 * Gives a function from a shop's text to `{packId, cause, fitting, candidates, byPrice}`. Doubt leaves
 * `packId` null. `fitting` are the packs that the text allows, and `candidates` the nearest, allowed
 * or not. `byPrice` is the pack that a price would settle the doubt for, if there is one.
 */
export const createMatcher = async products => {
  const index = await indexProfiles(products);

  const read = text => {
    const listing = readListing(text);
    listing.companies = index.companiesIn(listing);
    return listing;
  };

  const chooseRespelled = (listing, { weighed }) => {
    const isBrandKnown =
      !listing.isBrandShortened &&
      weighed.some(({ named }) => named.brandWord === listing.words[0]);
    return isBrandKnown ? undefined : respellBrand(listing, index);
  };

  const chooseMended = text => {
    const mended = mendWords(text, index);
    const choice = mended !== text && choosePack(read(mended), index);
    return choice && !choice.cause && choice.fitting[0].figures.size && choice;
  };

  return text => {
    const listing = read(text);
    const asWritten = choosePack(listing, index);
    const { weighed, fitting, cause, byPrice } =
      (asWritten.cause &&
        (chooseRespelled(listing, asWritten) || chooseMended(text))) ||
      asWritten;
    return {
      packId: cause ? null : fitting[0].pack.id,
      cause,
      fitting: fitting.map(({ pack }) => pack.id),
      candidates: weighed.slice(0, MOST_CANDIDATES).map(({ pack }) => pack.id),
      byPrice,
    };
  };
};
