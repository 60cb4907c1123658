import { useMemo } from 'react';
import { createTownFinder } from '@neven/domain/pharmacies/find';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSettlements } from './useSettlements';

const finderFor = weakMapMemoize(createTownFinder);

/** An answer whose value is the settlements that fit the text. The search runs on the phone. */
export const useTownSearch = text => {
  const { value: settlements, ...answer } = useSettlements();
  const value = useMemo(
    () => settlements && (text ? finderFor(settlements)(text) : []),
    [settlements, text],
  );
  return { ...answer, value };
};
