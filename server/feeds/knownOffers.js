import { addTo, distinct, groupBy } from '../collections.js';
import { RowFault } from '../imports/report.js';

/** The listings on offer under the changes' codes, each with its `fed` and `state` offers by shop id. */
export const loadListingsByCode = async (client, eik, changes) => {
  const { rows: listings } = await client.query(
    `SELECT id, code, name, pack_id AS "packId", cause FROM listings
     WHERE eik = $1 AND code = ANY($2)
       AND EXISTS (SELECT FROM current_listings WHERE listing_id = id OFFSET 0)`,
    [eik, distinct(changes.map(({ code }) => code))],
  );
  const byId = new Map(
    listings.map(listing => [
      listing.id,
      { ...listing, fed: new Map(), state: new Map() },
    ]),
  );
  const byCode = groupBy(byId.values(), ({ code }) => code);
  const wanted = changes.flatMap(({ code, shopId }) =>
    (byCode.get(code) ?? []).map(({ id }) => [id, shopId]),
  );
  const { rows: offers } = await client.query(
    `SELECT source, offer.* FROM price_sources, unnest($2::integer[], $3::integer[]) AS wanted (listing, shop), LATERAL (
       SELECT * FROM offers
       WHERE (file_id, listing_id, shop_id) = (price_sources.file_id, listing, shop) OFFSET 0
     ) AS offer WHERE eik = $1`,
    [eik, wanted.map(([id]) => id), wanted.map(([, shopId]) => shopId)],
  );
  for (const offer of offers) {
    const { fed, state } = byId.get(offer.listing_id);
    (offer.source === 'feed' ? fed : state).set(offer.shop_id, offer);
  }
  return byCode;
};

const quoteNames = listings =>
  listings.map(({ name }) => `"${name}"`).join(', ');

/** The listing that a change means. With a name that is new to the company, it is a new one without an id. */
export const findListing = (byCode, { code, product, shopId }) => {
  const all = byCode.get(code) ?? [];
  const inShop = ['fed', 'state']
    .map(source => all.filter(listing => listing[source].has(shopId)))
    .find(listings => listings.length > 0);

  if (!product) {
    const candidates = inShop ?? all;
    if (candidates.length !== 1) {
      throw new RowFault(
        candidates.length === 0
          ? `no product has the code "${code}": add its "name"`
          : `the code "${code}" stands for ${quoteNames(candidates)}: add "name"`,
      );
    }
    return candidates[0];
  }

  const named = (inShop ?? all).find(({ name }) => name === product.name);
  if (named) {
    return named;
  }
  // A second listing would leave the old price on offer beside the new one.
  if (inShop) {
    throw new RowFault(
      `in this shop the code "${code}" stands for ${quoteNames(inShop)}: only a full file renames it`,
    );
  }
  const listing = { ...product, fed: new Map(), state: new Map() };
  addTo(byCode, code, listing);
  return listing;
};
