import { getSettlements } from '../api/pharmacies';
import { useAnswer } from './useAnswer';

/** The country's towns and villages, as `useAnswer` gives them. They hardly change, so one load serves a whole run. */
export const useSettlements = ({ skip = false } = {}) =>
  useAnswer(getSettlements, undefined, {
    skip,
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
  });
