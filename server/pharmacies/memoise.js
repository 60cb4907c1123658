import { LRUCache } from 'lru-cache';

/** Remembers what `read` makes of a text, as lists repeat the same names, streets and hours. */
export const memoise = read => {
  const cache = new LRUCache({ max: 20000, memoMethod: text => read(text) });
  return text => cache.memo(text);
};
