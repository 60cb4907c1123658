import { sofiaDate } from '@neven/domain/sofiaTime';

const MOST_NAMED = 10;

const loadPharmacies = async (db, condition, period) => {
  const { rows } = await db.query(
    `SELECT name, address, city, count(*) OVER ()::int AS total FROM pharmacies
     WHERE retired_at IS NULL AND NOT approximate AND ${condition} <@ tstzrange($1, $2, '(]')
     ORDER BY city, name, address LIMIT ${MOST_NAMED}`,
    period,
  );
  return rows.length === 0
    ? null
    : {
        named: rows.map(({ total, ...pharmacy }) => pharmacy),
        othersCount: rows[0].total - rows.length,
      };
};

/** Each pack's median on the latest day beside a week before. Only totals, so that no medicine is named. */
const loadPriceMoves = async (db, until) => {
  const { rows } = await db.query(
    `SELECT count(*)::int AS compared,
       count(*) FILTER (WHERE latest.median_minor < earlier.median_minor)::int AS cheaper,
       count(*) FILTER (WHERE latest.median_minor > earlier.median_minor)::int AS dearer,
       100 * exp(avg(ln(latest.median_minor::float / earlier.median_minor))) - 100 AS percent
     FROM daily_prices latest
     JOIN daily_prices earlier ON earlier.pack_id = latest.pack_id AND earlier.day = latest.day - 7
     WHERE latest.day = (SELECT max(day) FROM daily_prices WHERE day BETWEEN $1::date - 1 AND $1)`,
    [sofiaDate(until)],
  );
  return rows[0].cheaper + rows[0].dearer > 0 ? rows[0] : null;
};

/** What changed in the catalogue. A part with no news is null. */
export const loadNews = async (db, since, until) => ({
  added: await loadPharmacies(db, 'NOT is_24h AND created_at', [since, until]),
  roundTheClock: await loadPharmacies(
    db,
    'is_24h AND coalesce(became_24h_at, created_at)',
    [since, until],
  ),
  prices: await loadPriceMoves(db, until),
});
