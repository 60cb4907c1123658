import { sofiaDate } from '@neven/domain/sofiaTime';
import { announceChange } from '../../database/changes.js';
import { inTransaction, lock } from '../../database/transaction.js';
import { upsertRows } from '../../database/upsert.js';
import { currentMatcher, saveListings } from '../../matching/listings.js';
import { saveShops } from '../../pharmacies/shops.js';
import { Refusal } from '../../refusal.js';
import { createReport, describeEmptiness } from '../report.js';
import { companyOfFile } from './priceRows.js';
import { stagePrices } from './stagePrices.js';

// Other retailers file hand gel and foot cream under medicines, and those match no register.
const PHARMACY_MATCHED_SHARE = 0.25;

const loadSettlementCodes = async client => {
  const { rows } = await client.query('SELECT ekatte FROM settlements');
  if (rows.length === 0) {
    throw new Refusal(
      'no_settlements',
      'Shops are placed by their settlement. Import the settlements first.',
    );
  }
  return new Set(rows.map(({ ekatte }) => ekatte));
};

const replaceOffers = async (client, eik, listingIds, shopIds, pricedAt) => {
  await client.query(
    'DELETE FROM offers USING listings WHERE listings.id = listing_id AND eik = $1',
    [eik],
  );
  // Of two prices for one item in one shop, the higher is the one that nobody is misled by.
  await client.query(
    `INSERT INTO offers (listing_id, shop_id, price_minor, updated_at)
     SELECT ($1::integer[])[listing], ($2::integer[])[shop], max(price_minor), $3
     FROM staged GROUP BY listing, shop ORDER BY 1, 2`,
    [listingIds, shopIds, pricedAt],
  );
};

/** Replaces one company's offers with those of its КЗП file, whose prices held at `pricedAt`. */
export const importPrices = (db, file, { pricedAt }) =>
  inTransaction(db, async client => {
    const report = createReport(file);
    const company = companyOfFile(file.name);
    await lock(client, 'medicines', { shared: true });
    await lock(client, `prices:${company.eik}`);
    const {
      rows: [source],
    } = await client.query(
      'SELECT priced_at FROM price_sources WHERE eik = $1',
      [company.eik],
    );
    if (source?.priced_at > pricedAt) {
      return {
        ...report,
        skipped: `prices of ${sofiaDate(source.priced_at)} are already imported`,
      };
    }

    const match = await currentMatcher(client);
    const staged = await stagePrices(
      client,
      file,
      {
        date: sofiaDate(pricedAt),
        settlementCodes: await loadSettlementCodes(client),
      },
      report,
    );
    if (
      staged.listings.length === 0 &&
      (source || report.rejectedCount === staged.rowCount)
    ) {
      throw new Refusal('no_rows', describeEmptiness(report));
    }
    const listings = staged.listings.map(listing => ({
      ...listing,
      packId: match(listing.name).packId,
    }));
    const isMatched = listings.map(({ packId }) => packId !== null);
    if (
      !source &&
      !(
        isMatched.filter(Boolean).length / listings.length >=
        PHARMACY_MATCHED_SHARE
      )
    ) {
      return {
        ...report,
        skipped: 'not a pharmacy: few of its goods are registered medicines',
      };
    }

    await replaceOffers(
      client,
      company.eik,
      await saveListings(client, company.eik, listings),
      await saveShops(client, company, staged.shops),
      pricedAt,
    );
    await upsertRows(
      client,
      'price_sources',
      ['eik'],
      [{ ...company, priced_at: pricedAt }],
    );
    await announceChange(client, 'offers');
    const {
      rows: [counts],
    } = await client.query(
      'SELECT count(*)::integer AS medicines, count(*) FILTER (WHERE ($1::boolean[])[listing])::integer AS matched FROM staged',
      [isMatched],
    );
    return {
      ...report,
      counts: { rows: staged.rowCount, ...counts, shops: staged.shops.length },
    };
  });
