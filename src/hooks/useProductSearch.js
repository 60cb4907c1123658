import { squeezeSpaces } from '@neven/domain/text/fold';
import { searchProducts } from '../api/medicines';
import { useAnswer } from './useAnswer';
import { useDebounced } from './useDebounced';

const SHORTEST_TERM = 2;
const DEBOUNCE_MS = 300;

/**
 * The answer for what is being typed. `isActive` is false while that is too short to search.
 * A `link`'s `atc` narrows the search for as long as the text is its `query`.
 * The server keeps the term only with `isCounted`, since a field may also hold the user's own words.
 */
export const useProductSearch = (
  text,
  { isOtcOnly = false, isCounted = false, link } = {},
) => {
  const term = squeezeSpaces(text);
  const q = useDebounced(term.toLowerCase(), DEBOUNCE_MS);
  const atc = q === link?.query ? link.atc : undefined;
  const answer = useAnswer(
    searchProducts,
    {
      q,
      otc: isOtcOnly || undefined,
      atc,
      counted: isCounted ? undefined : false,
    },
    { skip: q.length < SHORTEST_TERM },
  );
  return {
    ...answer,
    term,
    answeredTerm: q,
    isActive: term.length >= SHORTEST_TERM,
  };
};
