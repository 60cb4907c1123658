import { KEPT_DAYS } from '@neven/domain/retention';
import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';

/** The first of `days` days that end with today. */
export const firstOfLastDays = (days, now) =>
  sofiaDate(inSofia(now).subtract(days - 1, 'days'));

export const expireUsage = (db, now) =>
  db.query(
    `WITH searches AS (DELETE FROM search_counts WHERE day < $1)
     DELETE FROM crash_counts WHERE day < $2`,
    [KEPT_DAYS.searchCounts, KEPT_DAYS.crashReports].map(days =>
      firstOfLastDays(days, now),
    ),
  );
