import * as basics from './basics';
import * as cabinet from './cabinet';
import * as household from './household';
import * as lab from './lab';
import * as lists from './lists';
import * as newsletter from './newsletter';

/** Every stored collection. The store, backup and deletion all work from this list. */
export const COLLECTIONS = [
  basics,
  cabinet,
  household,
  lab,
  lists,
  newsletter,
].flatMap(Object.values);
