import { weakMapMemoize } from '@reduxjs/toolkit';
import { getAllPharmacies } from '../api/pharmacies';
import { useAnswer } from './useAnswer';

const REFRESH_AFTER_SECONDS = 60 * 60;

const indexById = weakMapMemoize(
  (pharmacies = []) =>
    new Map(pharmacies.map(pharmacy => [pharmacy.id, pharmacy])),
);

/** The country's pharmacies, as `useAnswer` gives them, and `byId`. */
export const usePharmacyDirectory = ({ skip = false } = {}) => {
  const answer = useAnswer(getAllPharmacies, undefined, {
    skip,
    refetchOnMountOrArgChange: REFRESH_AFTER_SECONDS,
  });
  return { ...answer, byId: indexById(answer.value) };
};
