import { squeezeSpaces } from '@neven/domain/text/fold';
import { searchProducts } from '../api/medicines';
import { useAnswer } from './useAnswer';
import { useDebounced } from './useDebounced';

const SHORTEST_TERM = 2;
const DEBOUNCE_MS = 300;

/** The answer for what is being typed. `isActive` is false while that is too short to search. */
export const useProductSearch = (text, { isOtcOnly = false } = {}) => {
  const term = squeezeSpaces(text);
  const q = useDebounced(term.toLowerCase(), DEBOUNCE_MS);
  const answer = useAnswer(
    searchProducts,
    isOtcOnly ? { q, otc: true } : { q },
    { skip: q.length < SHORTEST_TERM },
  );
  return {
    ...answer,
    term,
    answeredTerm: q,
    isActive: term.length >= SHORTEST_TERM,
  };
};
