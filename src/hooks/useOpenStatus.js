import { openStatus } from '@neven/domain/pharmacies/openStatus';
import { useTranslation } from 'react-i18next';
import { useNow } from './useNow';

const CLOSING_SOON_MINUTES = 30;
const DAY_MINUTES = 24 * 60;
const OPENING_PHRASES = {
  0: 'opensToday',
  1: 'opensTomorrow',
  7: 'opensNextWeek',
};

const describe = ({ state, next }) => {
  if (state === 'unknown') {
    return { phrase: 'unknown', tone: 'neutral' };
  }
  if (state === 'closed') {
    return {
      phrase: OPENING_PHRASES[next.inDays] ?? 'opensOnDay',
      tone: 'bad',
    };
  }
  return next
    ? {
        phrase: next.inMinutes < DAY_MINUTES ? 'until' : 'untilDay',
        tone: next.inMinutes <= CLOSING_SOON_MINUTES ? 'caution' : 'good',
      }
    : { phrase: 'always', tone: 'good' };
};

/** What comes next for a pharmacy, kept up to the minute: `{state, title, tone, holidayNote}`. Null without a pharmacy. */
export const useOpenStatus = pharmacy => {
  const { t } = useTranslation();
  const now = useNow();
  if (!pharmacy) {
    return null;
  }
  const status = openStatus(pharmacy, now);
  const { phrase, tone } = describe(status);
  const { day, time } = status.next ?? {};
  return {
    state: status.state,
    title: t(`pharmacies.status.${phrase}`, {
      time,
      day:
        time &&
        t(
          `pharmacies.${status.state === 'open' ? 'untilDay' : 'onDay'}.${day}`,
        ),
    }),
    tone,
    holidayNote: status.mayDiffer ? t('pharmacies.status.holiday') : null,
  };
};
