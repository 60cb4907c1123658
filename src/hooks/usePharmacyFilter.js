import { useCallback } from 'react';
import { passesFilters } from '@neven/domain/pharmacies/filters';
import { useNow } from './useNow';

/** A test of a pharmacy against `filters`, which changes each minute only if they depend on the time. */
export const usePharmacyFilter = filters => {
  const now = useNow();
  const openAt = filters.includes('openNow') ? now : null;
  return useCallback(
    pharmacy =>
      pharmacy
        ? passesFilters(pharmacy, filters, openAt)
        : filters.length === 0,
    [filters, openAt],
  );
};
