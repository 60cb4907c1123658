import { isOpen } from './openStatus.js';

// A fact that no source gives is null, and passes no filter.
const RULES = {
  openNow: isOpen,
  is24h: pharmacy => pharmacy.is24h,
  nhifContract: pharmacy => pharmacy.nhifContract === true,
  greenRx: pharmacy => pharmacy.greenRx === true,
};

export const FILTER_NAMES = Object.keys(RULES);

/** `filters` lists some of `FILTER_NAMES`, all of which must hold. */
export const passesFilters = (pharmacy, filters, now) =>
  filters.every(name => RULES[name](pharmacy, now));
