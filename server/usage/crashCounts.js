import { hash } from 'node:crypto';

// Anybody can send a report, so a day's different ones are bounded.
const MOST_KINDS_A_DAY = 1000;

export const countCrash = (db, day, report) =>
  db.query(
    `INSERT INTO crash_counts (day, fingerprint, report)
     SELECT $1, $2, $3
     WHERE (SELECT count(*) FROM crash_counts WHERE day = $1 AND fingerprint <> $2) < $4
     ON CONFLICT (day, fingerprint) DO UPDATE SET crashes = crash_counts.crashes + 1`,
    [day, hash('sha256', JSON.stringify(report)), report, MOST_KINDS_A_DAY],
  );

export const listCrashes = async (db, { since, limit }) =>
  (
    await db.query(
      `SELECT report, sum(crashes)::int AS crashes, max(day) AS "lastDay"
       FROM crash_counts WHERE day >= $1 GROUP BY report ORDER BY 2 DESC, 3 DESC LIMIT $2`,
      [since, limit],
    )
  ).rows.map(({ report, ...counts }) => ({ ...counts, ...report }));
