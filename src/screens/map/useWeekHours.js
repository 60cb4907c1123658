import {
  openStatus,
  rangesOn,
  sofiaClock,
} from '@neven/domain/pharmacies/openStatus';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** Each day as `{name, lines, isToday}`, or no days if the hours are unknown. */
export const useWeekHours = pharmacy => {
  const { t } = useTranslation();
  const now = useNow();
  const today = sofiaClock(now).day;
  const { state, next } = openStatus(pharmacy, now);
  if (state === 'unknown') {
    return [];
  }

  const linesOn = day => {
    if (pharmacy.is24h) {
      return [t('pharmacies.detail.allDay')];
    }
    const ranges = rangesOn(pharmacy, day);
    if (ranges.length > 0) {
      return ranges.map(({ open, close }) => `${open}–${close}`);
    }
    // Last night's range may still be running on a day that has none of its own.
    return day === today && state === 'open'
      ? [`00:00–${next.time}`]
      : [t('pharmacies.state.closed')];
  };
  return MONDAY_FIRST.map(day => ({
    name: t(`pharmacies.day.${day}`),
    lines: linesOn(day),
    isToday: day === today,
  }));
};
