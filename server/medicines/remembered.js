import { LRUCache } from 'lru-cache';

/** A pure function of a text, run once for each: the registers repeat a few thousand texts endlessly. */
export const remembered = (compute, max = 20000) => {
  const results = new LRUCache({ max, memoMethod: text => compute(text) });
  return text => results.memo(text);
};
