import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';
import { inTransaction, lock } from '../database/transaction.js';
import { loadNews } from './news.js';
import { clearNotes, loadNotes } from './notes.js';

const THURSDAY = 4;
const SENDING_HOUR = 10;

const lastSendingTime = now => {
  const time = inSofia(now).day(THURSDAY).hour(SENDING_HOUR).startOf('hour');
  return time.isAfter(now) ? time.subtract(1, 'week') : time;
};

/** A week is named by the day on which its issue is due. */
export const dueWeek = now => sofiaDate(lastSendingTime(now));
export const comingWeek = now => sofiaDate(lastSendingTime(now).add(1, 'week'));

/** The operator's notes and the news since the last issue, or null if there is neither. */
export const composeIssue = async (db, now) => {
  const { rows } = await db.query(
    "SELECT coalesce(max(composed_at), $1::timestamptz - interval '7 days') AS since FROM newsletter_issues",
    [now],
  );
  const content = {
    notes: await loadNotes(db),
    ...(await loadNews(db, rows[0].since, now)),
  };
  return Object.values(content).some(Boolean)
    ? { date: sofiaDate(now), ...content }
    : null;
};

/**
 * Composes a week's issue and queues it for every subscriber, in one transaction and only once.
 * Resolves to how many it was queued for, or null if that week is already done.
 */
export const publishIssue = (db, week, now) =>
  inTransaction(db, async client => {
    await lock(client, 'newsletter');
    const done = await client.query(
      'SELECT FROM newsletter_issues WHERE week >= $1',
      [week],
    );
    if (done.rowCount > 0) {
      return null;
    }
    const content = await composeIssue(client, now);
    await client.query('INSERT INTO newsletter_issues VALUES ($1, $2, $3)', [
      week,
      now,
      content,
    ]);
    const { rowCount } = await client.query(
      `INSERT INTO newsletter_outbox (address_id, week, due_at)
       SELECT DISTINCT address_id, week, composed_at FROM newsletter_requests, newsletter_issues
       WHERE confirmed_at IS NOT NULL AND week = $1 AND content IS NOT NULL`,
      [week],
    );
    if (rowCount > 0) {
      await clearNotes(client);
    }
    return rowCount;
  });
