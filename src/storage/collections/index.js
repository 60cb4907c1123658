import * as basics from './basics';
import * as household from './household';

/** Every stored collection. The store, backup and deletion all work from this list. */
export const COLLECTIONS = [basics, household].flatMap(Object.values);
