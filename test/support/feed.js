import { buffer } from 'node:stream/consumers';
import { priceFile } from '../../dev/demo/prices.js';
import { createKey } from '../../server/feeds/keys.js';
import { completeRows, LINDEN } from './catalogue.js';

export const PANADOL_12 = 'ПАНАДОЛ ТАБЛ 500МГ Х 12';
export const EFFERALGAN_16 = 'ЕФЕРАЛГАН ЕФ. ТАБЛ 500МГ Х 16';

const START = Date.now();

/** The same moment on every call. */
export const minutesAgo = minutes => new Date(START - minutes * 60000);

export const priceBytes = async (rows, company = LINDEN) =>
  buffer(await priceFile(company, completeRows(rows)).open());

/** What the database serves now of the pack that a listing's name is matched to, as sorted `price stock` texts. */
export const servedAs = async (db, name) => {
  const { rows } = await db.query(
    `SELECT price_minor || ' ' || stock AS offer FROM (SELECT DISTINCT pack_id AS id FROM listings WHERE name = $1) AS pack,
       served_offers(pack.id, now() - interval '14 days') ORDER BY price_minor, stock`,
    [name],
  );
  return rows.map(({ offer }) => offer);
};

/** A chain with a key. Its calls resolve to the answer's body, with its `statusCode`. */
export const joinFeed = async (db, app, company = LINDEN) => {
  const key = await createKey(db, company.chain, [company.eik]);
  const post = async (route, query, payload, headers) => {
    const response = await app.inject({
      method: 'POST',
      url: `/feed/${route}`,
      query,
      payload,
      headers: { authorization: `Bearer ${key}`, ...headers },
    });
    return { statusCode: response.statusCode, ...response.json() };
  };
  return {
    key,
    post,
    sendRows: async (rows, at, query) =>
      post(
        'prices',
        { at: at.toISOString(), ...query },
        await priceBytes(rows),
      ),
    sendChanges: (changes, at, query) =>
      post('changes', query, {
        at,
        changes: changes.map(change => ({ shop: 'ул. Рила 1', ...change })),
      }),
  };
};

/** Empties a test's catalogue of prices, which is quicker than making another. */
export const forgetPrices = db =>
  db.query(
    [
      'offers',
      'listing_prices',
      'price_files',
      'price_bounds',
      'price_decisions',
      'daily_prices',
    ]
      .map(table => `DELETE FROM ${table};`)
      .join(''),
  );
