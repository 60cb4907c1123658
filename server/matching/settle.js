import { inTransaction, lock } from '../database/transaction.js';
import { RowFault } from '../imports/report.js';
import { settleHeldListing } from '../prices/bounds.js';
import { currentRegisters } from './currentRegisters.js';
import { rematchListings } from './listings.js';

const WORDS = [
  [/^(none|няма)$/, { packId: null }],
  [/^(auto|авто)$/, { isWithdrawn: true }],
  [/^(accept|приеми)$/, { verdict: 'accept' }],
  [/^(reject|откажи)$/, { verdict: 'reject' }],
];

const readDecision = (text, { packsById, packIdByNationalNumber }) => {
  const word = text.trim().toLowerCase();
  const packId = packsById.has(word) ? word : packIdByNationalNumber.get(word);
  const decision = packId
    ? { packId }
    : WORDS.find(([pattern]) => pattern.test(word))?.[1];
  if (!decision) {
    throw new RowFault(
      `"${text}" is not a pack's id, a national number, none, auto, accept or reject`,
    );
  }
  return decision;
};

/** The listing with this number, and its namesakes in the same chain. */
const findNamesakes = async (client, number) => {
  const { rows } = await client.query(
    `SELECT id, eik, name FROM listings
     WHERE (chain, name) = (SELECT chain, name FROM listings WHERE id = $1)`,
    [/^\d{1,9}$/.test(number) ? number : null],
  );
  if (rows.length === 0) {
    throw new RowFault(`no listing has the number "${number}"`);
  }
  return rows;
};

const judgePrices = async (client, listings, verdict) => {
  let wasHeld = false;
  for (const { id } of listings) {
    wasHeld = (await settleHeldListing(client, id, verdict)) || wasHeld;
  }
  if (!wasHeld) {
    throw new RowFault(`no price of "${listings[0].name}" is held`);
  }
};

const recordPack = async (client, listings, { packId, isWithdrawn }) => {
  const key = [listings.map(({ eik }) => eik), listings[0].name];
  await client.query(
    'DELETE FROM listing_decisions WHERE eik = ANY($1) AND name = $2',
    key,
  );
  if (!isWithdrawn) {
    await client.query(
      'INSERT INTO listing_decisions SELECT DISTINCT unnest($1::text[]), $2::text, $3::text',
      [...key, packId],
    );
  }
};

/**
 * Runs `work(settle)` in one transaction. `settle(number, decision, checkName)` records the
 * operator's word on a listing, or throws a RowFault and records nothing.
 */
export const settleListings = (db, work) =>
  inTransaction(db, async client => {
    // An import that is under way would store the match that it made before.
    await lock(client, 'medicines');
    const registers = await currentRegisters(client);
    const names = [];
    const result = await work(async (number, text, checkName = () => {}) => {
      const listings = await findNamesakes(client, number);
      checkName(listings[0].name);
      const decision = readDecision(text, registers);
      if (decision.verdict) {
        await judgePrices(client, listings, decision.verdict);
      } else {
        await recordPack(client, listings, decision);
        names.push(listings[0].name);
      }
    });
    await rematchListings(client, names);
    return result;
  });
