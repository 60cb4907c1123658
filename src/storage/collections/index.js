import * as basics from './basics';
import * as household from './household';
import * as lab from './lab';
import * as newsletter from './newsletter';

/** Every stored collection. The store, backup and deletion all work from this list. */
export const COLLECTIONS = [basics, household, lab, newsletter].flatMap(
  Object.values,
);
