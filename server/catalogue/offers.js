import { gunzipSync } from 'node:zlib';
import { CURRENCY } from '@neven/domain/money';
import { LRUCache } from 'lru-cache';
import { prepareJson } from '../http/prepared.js';

// Compressed, a pack in 4,000 pharmacies takes about 55 KB.
const CACHE_BYTES = 192 * 1024 * 1024;

const loadAnswer = async (db, packId, oldestServed) => {
  const { rows } = await db.query({
    // One JSON value is parsed far sooner than thousands of rows.
    text: `SELECT json_agg(pharmacy_id) AS pharmacies, json_agg(price_minor) AS prices, json_agg(stock) AS stocks,
                  json_agg((date_part('epoch', updated_at) * 1000)::bigint) AS times
           FROM served_offers($1, $2)`,
    values: [packId, oldestServed],
  });
  const [{ pharmacies, prices, stocks, times }] = rows;
  const isoTimes = new Map(
    [...new Set(times)].map(time => [time, new Date(time).toISOString()]),
  );
  const { gzipped, etag } = await prepareJson(
    (pharmacies ?? []).map((pharmacyId, at) => ({
      packId,
      pharmacyId,
      priceMinor: prices[at],
      currency: CURRENCY,
      stock: stocks[at],
      updatedAt: isoTimes.get(times[at]),
    })),
  );
  return compact(gzipped, etag, Math.min(...isoTimes.keys()));
};

// Phones take gzip, so the plain text, which is ten times larger, is not kept.
const compact = (gzipped, etag, oldest) => ({
  gzipped,
  etag,
  oldest,
  get plain() {
    return gunzipSync(gzipped);
  },
});

/** Gives a pack's offers as a prepared answer, which is kept until one of them changes or expires. */
export const cacheOffers = (app, db, oldestServed) => {
  const answers = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ gzipped }) => gzipped.buffer.byteLength,
  });
  const loads = new Map();

  const forget = ({ packIds } = {}) => {
    for (const kept of [answers, loads]) {
      if (packIds) {
        packIds.forEach(id => kept.delete(id));
      } else {
        kept.clear();
      }
    }
  };
  app.changes.on('filedPacks', forget);
  app.changes.on(
    'offers',
    detail => detail?.arePacksAnnounced || forget(detail),
  );
  app.changes.on('pharmacies', detail => detail?.areTiesKept || forget());
  app.changes.on('medicines', () => forget());

  const load = async packId => {
    const loading = loadAnswer(db, packId, oldestServed());
    loads.set(packId, loading);
    const [{ value }] = await Promise.allSettled([loading]);
    // A change during the load has taken it off the list, as its answer may be out of date.
    if (loads.get(packId) === loading) {
      loads.delete(packId);
      answers.set(packId, value);
    }
    return loading;
  };

  return packId => {
    const answer = answers.get(packId);
    return answer?.oldest >= oldestServed()
      ? answer
      : (loads.get(packId) ?? load(packId));
  };
};
