import { levaToEuroMinor } from '@neven/domain/money';
import { medianOfSorted } from '../../prices/median.js';
import { MEDIAN_FACTOR } from '../../prices/outliers.js';

const LEVA_PER_EURO = 1e6 / levaToEuroMinor(1e6);
const LEVA_TOLERANCE = 0.15;
const LEVA_SHARE = 0.8;
// Other companies' prices differ anyway, so it takes more of them to tell.
const FEWEST_COMPARED = { own: 2, market: 20 };

const movedByLeva = (ratios, fewest) =>
  ratios.length >= fewest &&
  [LEVA_PER_EURO, 1 / LEVA_PER_EURO].some(
    rate =>
      ratios.filter(ratio => Math.abs(ratio / rate - 1) <= LEVA_TOLERANCE)
        .length >=
      ratios.length * LEVA_SHARE,
  );

/** Each such price would be held, which would drop the chain's offers as surely as omitting them. */
const movedOutOfBounds = ratios =>
  ratios.length >= FEWEST_COMPARED.market &&
  ratios.filter(ratio => Math.max(ratio, 1 / ratio) > MEDIAN_FACTOR).length *
    2 >
    ratios.length;

const breaksMostCeilings = ratios =>
  ratios.length >= FEWEST_COMPARED.market &&
  ratios.filter(ratio => ratio > 1).length >= ratios.length * LEVA_SHARE;

/** Compares with the company's last prices or, where it has too few, with the ceilings and everyone's prices. */
const findUnitMistake = async (client, file) => {
  const { rows } = await client.query(
    `SELECT fresh.median_minor::float / (
              SELECT median_minor FROM current_listings AS own
              WHERE own.pack_id = listings.pack_id AND own.eik = listings.eik
              ORDER BY own.source <> $2, own.listing_id <> listings.id LIMIT 1
            ) AS own,
            fresh.median_minor::float / (
              SELECT median_minor FROM price_bounds WHERE pack_id = listings.pack_id
            ) AS market,
            fresh.median_minor::float / (
              SELECT nullif((facts->>'ceilingMinor')::integer, 0) FROM packs WHERE id = listings.pack_id
            ) AS ceiling
     FROM listing_prices AS fresh,
          LATERAL (SELECT id, eik, pack_id FROM listings WHERE id = listing_id OFFSET 0) AS listings
     WHERE file_id = $1`,
    [file.id, file.source],
  );
  const ratiosTo = kind => rows.map(row => row[kind]).filter(Boolean);
  const kind = ratiosTo('own').length >= FEWEST_COMPARED.own ? 'own' : 'market';
  const ratios = ratiosTo(kind).sort((a, b) => a - b);
  if (kind === 'market' && breaksMostCeilings(ratiosTo('ceiling'))) {
    return 'nearly all its prices are over their legal ceilings, as if they were in leva';
  }
  if (kind === 'own' && movedOutOfBounds(ratios)) {
    return 'most of its prices are over three times the last ones, or under a third of them';
  }
  return movedByLeva(ratios, FEWEST_COMPARED[kind])
    ? `its prices are about ${medianOfSorted(ratios).toFixed(2)} times ${kind === 'own' ? 'the last ones' : "other pharmacies'"}, as if leva and euro were mixed up`
    : null;
};

// These outlive the files that omit them. Counted, they would pile up until a sound file was held.
const KEPT_SOLD_OUT = "has_state_price AND stock = 'out'";

const countKeptSoldOut = async (client, { id, source }) => {
  if (source === 'state') {
    return 0;
  }
  const { rows } = await client.query(
    `SELECT count((SELECT pack_id FROM listings WHERE id = listing_id))::integer
     FROM offers WHERE file_id = $1 AND ${KEPT_SOLD_OUT}`,
    [id],
  );
  return rows[0].count;
};

/** By pack and shop, so that a renamed product is not taken for a withdrawn one. */
const countWithdrawn = async (client, file, previous) => {
  const { rows } = await client.query(
    `SELECT coalesce(sum(before), 0)::integer AS before, coalesce(sum((
              SELECT count(*) FROM (
                SELECT shop_id FROM unnest(old_ids) AS id, LATERAL (
                  SELECT * FROM offers WHERE (file_id, listing_id) = ($1, id) OFFSET 0
                ) AS offer WHERE greatest(priced_at, stocked_at) <= $3 AND NOT (${KEPT_SOLD_OUT})
                EXCEPT SELECT shop_id FROM unnest(new_ids) AS id, LATERAL (
                  SELECT shop_id FROM offers WHERE (file_id, listing_id) = ($2, id) OFFSET 0
                ) AS offer
              ) AS gone
            )), 0)::integer AS withdrawn
     FROM (
       SELECT sum(shop_count) FILTER (WHERE file_id = $1) AS before,
              array_agg(id) FILTER (WHERE file_id = $1) AS old_ids,
              array_agg(id) FILTER (WHERE file_id = $2) AS new_ids
       FROM listing_prices,
            LATERAL (SELECT id, pack_id FROM listings WHERE id = listing_id OFFSET 0) AS listings
       WHERE file_id IN ($1, $2) AND pack_id IS NOT NULL GROUP BY pack_id
     ) AS pack`,
    [previous.id, file.id, file.priced_at],
  );
  const [{ before, withdrawn }] = rows;
  return {
    before: before - (await countKeptSoldOut(client, previous)),
    withdrawn,
  };
};

/** How many offers a stored file would withdraw, and why it must be held, if it must. */
export const judgePriceFile = async (client, file, previous) => {
  const { before, withdrawn } = previous
    ? await countWithdrawn(client, file, previous)
    : { before: 0, withdrawn: 0 };
  return {
    withdrawn,
    heldCause:
      previous?.priced_at && withdrawn * 2 > before
        ? `it would withdraw ${withdrawn} of the company's ${before} offers`
        : await findUnitMistake(client, file),
  };
};
