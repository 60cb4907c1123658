import { localDayOf } from '@neven/domain/text/dates';
import { useNow } from '../../hooks/useNow';

/** The day on the phone's clock, which changes at midnight. */
export const useToday = () => localDayOf(useNow());
