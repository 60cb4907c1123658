import { normaliseBarcode } from '@neven/domain/barcodes';
import { wordsOf } from '@neven/domain/text/fold';
import { groupBy } from '../collections.js';
import { mapInTurns } from '../mapInTurns.js';
import { reviewPacks } from '../prices/bounds.js';
import { currentRegisters } from './currentRegisters.js';
import { decide } from './decide.js';

/** Equal for `Аптеки Гален` and `ГАЛЕН`, and for `Аптека 36,6 Марина` and `36.6 Пазара`. */
const chainOf = ({ eik, brand = '' }) =>
  wordsOf(brand).find(word => !/^апте[кч]/.test(word)) ?? eik;

const loadEvidence = async (client, eik, listings) => {
  const { rows } = await client.query(
    `SELECT given.barcode, given."nationalNumber",
            CASE WHEN decided.name IS NOT NULL THEN json_build_object('packId', decided.pack_id) END AS decision,
            (SELECT json_build_object('packId', pack_id, 'chains', chains)
             FROM barcodes WHERE given.barcode IS NOT NULL AND barcode = given.barcode) AS known
     FROM (
       SELECT sent.name, position, coalesce(sent.barcode, listings.barcode) AS barcode,
              coalesce(sent.national_number, listings.national_number) AS "nationalNumber"
       FROM unnest($2::text[], $3::text[], $4::text[], $5::text[])
            WITH ORDINALITY AS sent (code, name, barcode, national_number, position)
       LEFT JOIN listings ON listings.eik = $1 AND listings.code = sent.code AND listings.name = sent.name
     ) AS given
     LEFT JOIN listing_decisions AS decided ON decided.eik = $1 AND decided.name = given.name
     ORDER BY position`,
    [
      eik,
      listings.map(({ code }) => code),
      listings.map(({ name }) => name),
      listings.map(({ barcode }) => normaliseBarcode(barcode ?? '')),
      listings.map(
        ({ nationalNumber }) => nationalNumber?.replace(/^0+/, '') || null,
      ),
    ],
  );
  return rows;
};

/**
 * Adds `packId` and `cause` to each of a company's `{code, name, barcode, nationalNumber}`, and
 * stores nothing. A listing that omits its barcode or number keeps the one that it had. `priceOf`
 * is asked only about the few listings that a price may settle.
 */
export const matchListings = async (
  client,
  company,
  listings,
  priceOf = ({ priceMinor }) => priceMinor,
) => {
  const { matchText, packIdByNationalNumber } = await currentRegisters(client);
  const evidence = await loadEvidence(client, company.eik, listings);
  const byText = await mapInTurns(listings, ({ name }) => matchText(name));
  const ownChain = chainOf(company);
  return listings.map((listing, at) => {
    const chain = listing.chain ?? ownChain;
    const { barcode, nationalNumber, decision, known } = evidence[at];
    return {
      ...listing,
      chain,
      barcode,
      nationalNumber,
      ...decide({
        decision,
        numberedPackId: packIdByNationalNumber.get(nationalNumber),
        known,
        byText: byText[at],
        chain,
        price: () => priceOf(listing),
      }),
    };
  });
};

const STORED_FIELDS = [
  'code',
  'name',
  'packId',
  'cause',
  'chain',
  'barcode',
  'nationalNumber',
  'witnessedPackId',
];
const MATCH_COLUMNS = [
  'pack_id',
  'cause',
  'chain',
  'barcode',
  'national_number',
  'witnessed_pack_id',
];
const matchIn = table => MATCH_COLUMNS.map(column => `${table}.${column}`);

/** Stores what `matchListings` gave, and gives the listings' ids in the same order. */
export const saveListings = async (client, eik, listings) => {
  const { rows } = await client.query(
    `WITH given AS (
       SELECT given.*, listings.id
       FROM unnest(${STORED_FIELDS.map((_, at) => `$${at + 2}::text[]`)})
            WITH ORDINALITY AS given (code, name, ${MATCH_COLUMNS}, position)
       LEFT JOIN listings ON listings.eik = $1 AND listings.code = given.code AND listings.name = given.name
     ), changed AS (
       UPDATE listings SET (${MATCH_COLUMNS}) = (${matchIn('given')}) FROM given
       WHERE listings.id = given.id AND (${matchIn('listings')}) IS DISTINCT FROM (${matchIn('given')})
     ), added AS (
       INSERT INTO listings (eik, code, name, ${MATCH_COLUMNS})
       SELECT $1, code, name, ${MATCH_COLUMNS} FROM given WHERE id IS NULL RETURNING id, code, name
     )
     SELECT coalesce(given.id, added.id) AS id FROM given LEFT JOIN added USING (code, name) ORDER BY position`,
    [
      eik,
      ...STORED_FIELDS.map(field => listings.map(listing => listing[field])),
    ],
  );
  return rows.map(({ id }) => id);
};

const rematch = async (client, stored) => {
  const packIds = [];
  for (const [eik, listings] of groupBy(stored, listing => listing.eik)) {
    const matched = await matchListings(client, { eik }, listings);
    await saveListings(client, eik, matched);
    packIds.push([...listings, ...matched].map(({ packId }) => packId));
  }
  return packIds.flat();
};

/** Matches stored listings again: all, or those with one of `names` or its barcode. A transaction's last step. */
export const rematchListings = async (client, names = null) => {
  const { rows } = await client.query(
    `SELECT eik, chain, code, name, barcode, pack_id AS "packId",
            (SELECT min(median_minor) FROM listing_prices WHERE listing_id = id) AS "priceMinor"
     FROM listings
     WHERE $1::text[] IS NULL OR name = ANY($1)
        OR barcode IN (SELECT barcode FROM listings WHERE name = ANY($1))`,
    [names],
  );
  // The first round may change what a barcode means.
  const packIds = [
    ...(await rematch(client, rows)),
    ...(await rematch(
      client,
      rows.filter(({ barcode }) => barcode),
    )),
  ];
  await reviewPacks(client, names && packIds);
};

export const listListings = async db => {
  const { rows } = await db.query(
    `SELECT listings.id, eik, code, name, pack_id AS "packId", coalesce(facts->'nationalNumbers', '[]') AS "nationalNumbers"
     FROM listings LEFT JOIN packs ON packs.id = pack_id
     WHERE EXISTS (SELECT FROM listing_prices WHERE listing_id = listings.id)
     ORDER BY eik, code, name`,
  );
  return rows;
};
