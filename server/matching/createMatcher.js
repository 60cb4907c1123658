import { choosePack } from './choosePack.js';
import { indexProfiles } from './profiles.js';
import { readListing } from './readListing.js';
import { respellBrand } from './respellBrand.js';

const MOST_CANDIDATES = 5;

/**
 * Gives a function from a shop's text to `{packId, cause, fitting, candidates}`. Doubt leaves `packId`
 * null. `fitting` are the packs that the text allows, and `candidates` the nearest, allowed or not.
 */
export const createMatcher = async products => {
  const index = await indexProfiles(products);

  return text => {
    const listing = readListing(text);
    listing.companies = index.companiesIn(listing);
    const asWritten = choosePack(listing, index);
    const isBrandKnown =
      !listing.isBrandShortened &&
      asWritten.weighed.some(
        ({ named }) => named.brandWord === listing.words[0],
      );
    const { weighed, fitting, cause } =
      (asWritten.cause && !isBrandKnown && respellBrand(listing, index)) ||
      asWritten;
    return {
      packId: cause ? null : fitting[0].pack.id,
      cause,
      fitting: fitting.map(({ pack }) => pack.id),
      candidates: weighed.slice(0, MOST_CANDIDATES).map(({ pack }) => pack.id),
    };
  };
};
