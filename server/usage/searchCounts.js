import { sofiaDate } from '@neven/domain/sofiaTime';
import { foldText, squeezeSpaces } from '@neven/domain/text/fold';

const MOST_WAITING_TERMS = 10000;
// An e-mail address, or as many digits as a phone or personal number has.
const LOOKS_PERSONAL = /@|\d{6}|(\d[ -]?){9}/;

const tidy = term => squeezeSpaces(foldText(term).replace(/\p{C}/gu, ' '));

/** `count` only adds to a number in memory. `flush` does the rest, for many searches at once. */
export const createSearchCounts = ({ db, clock }) => {
  let waiting = new Map();

  return {
    count: (term, isUnanswered) => {
      const counts = waiting.get(term);
      if (counts) {
        counts.searches += 1;
        counts.unanswered += Number(isUnanswered);
      } else if (waiting.size < MOST_WAITING_TERMS) {
        waiting.set(term, { searches: 1, unanswered: Number(isUnanswered) });
      }
    },

    flush: async () => {
      const rows = [...waiting]
        .map(([term, counts]) => ({ term: tidy(term), ...counts }))
        .filter(({ term }) => term && !LOOKS_PERSONAL.test(term));
      waiting = new Map();
      if (rows.length > 0) {
        // In one order, so that two servers never deadlock.
        await db.query(
          `INSERT INTO search_counts
           SELECT $1, term, sum(searches), sum(unanswered)
           FROM json_populate_recordset(null::search_counts, $2) GROUP BY term ORDER BY term
           ON CONFLICT (day, term) DO UPDATE SET
             searches = search_counts.searches + excluded.searches,
             unanswered = search_counts.unanswered + excluded.unanswered`,
          [sofiaDate(clock.now()), JSON.stringify(rows)],
        );
      }
    },
  };
};

export const listSearches = async (db, { since, isUnansweredOnly, limit }) =>
  (
    await db.query(
      `SELECT term, sum(searches)::int AS searches, sum(unanswered)::int AS unanswered
       FROM search_counts WHERE day >= $1 GROUP BY term
       HAVING NOT $2 OR sum(unanswered) > 0
       ORDER BY CASE WHEN $2 THEN sum(unanswered) ELSE sum(searches) END DESC, term LIMIT $3`,
      [since, isUnansweredOnly, limit],
    )
  ).rows;
