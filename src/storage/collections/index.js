import * as basics from './basics';

/** Every stored collection. The store, backup and deletion all work from this list. */
export const COLLECTIONS = [basics].flatMap(Object.values);
