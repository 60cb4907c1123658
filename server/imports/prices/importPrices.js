import { inSofia, sofiaDate } from '@neven/domain/sofiaTime';
import { matchListings, saveListings } from '../../matching/listings.js';
import { saveShops } from '../../pharmacies/shops.js';
import { reviewPacks } from '../../prices/bounds.js';
import {
  changingCompany,
  findFiles,
  holdFile,
  publishFile,
} from '../../prices/priceFiles.js';
import { Refusal } from '../../refusal.js';
import { createReport, describeEmptiness } from '../report.js';
import { judgePriceFile } from './judgePriceFile.js';
import { companyOfFile } from './priceRows.js';
import { readPriceFile } from './readPriceFile.js';
import { storePriceFile } from './storePriceFile.js';
import { countRows, listHeldPrices, listUnmatched } from './unservedRows.js';

// Other retailers file hand gel and foot cream under medicines, and those match no register.
const PHARMACY_MATCHED_SHARE = 0.25;

const loadSettlementCodes = async db => {
  const { rows } = await db.query('SELECT ekatte FROM settlements');
  if (rows.length === 0) {
    throw new Refusal(
      'no_settlements',
      'Shops are placed by their settlement. Import the settlements first.',
    );
  }
  return new Set(rows.map(({ ekatte }) => ekatte));
};

const isMatched = ({ packId }) => packId !== null;

const looksLikePharmacy = listings =>
  listings.filter(isMatched).length / listings.length >= PHARMACY_MATCHED_SHARE;

/** The packs that a file's new numbers or barcodes take stored listings from, and those that they give them to. */
const findRematchedPacks = async (client, eik, listings) => {
  const { rows } = await client.query(
    `SELECT unnest(ARRAY[pack_id, sent.id]) AS id
     FROM unnest($2::text[], $3::text[], $4::text[]) AS sent (code, name, id) JOIN listings USING (code, name)
     WHERE eik = $1 AND pack_id IS DISTINCT FROM sent.id`,
    [
      eik,
      ...['code', 'name', 'packId'].map(field =>
        listings.map(listing => listing[field]),
      ),
    ],
  );
  return rows.map(({ id }) => id);
};

const takeFile = async (client, read, report) => {
  const { company, source, pricedAt, rowCount, shops } = read;
  const { current, held } = await findFiles(client, company.eik, source);
  if (current?.priced_at > pricedAt) {
    return {
      counts: { rows: rowCount },
      skipped: `prices of ${inSofia(current.priced_at).format('YYYY-MM-DD HH:mm')} are already imported`,
    };
  }
  const isKnownPharmacy = Boolean(current) || source === 'feed';
  if (
    read.listings.length === 0 &&
    (isKnownPharmacy || report.rejectedCount === rowCount)
  ) {
    throw new Refusal(
      'no_rows',
      rowCount > report.rejectedCount
        ? 'No usable row is in the medicine categories, 86 to 101.'
        : describeEmptiness(report),
    );
  }
  const matched = await matchListings(
    client,
    company,
    read.listings,
    ({ offers }) => offers.summarise().median_minor,
  );
  if (!isKnownPharmacy && !looksLikePharmacy(matched)) {
    return {
      skipped: 'not a pharmacy: few of its goods are registered medicines',
    };
  }

  const rematchedPackIds = await findRematchedPacks(
    client,
    company.eik,
    matched,
  );
  const ids = await saveListings(client, company.eik, matched);
  const listings = matched.map((listing, at) => ({ ...listing, id: ids[at] }));
  const shopIds = await saveShops(client, company, shops);
  const file = await storePriceFile(client, { ...read, listings, shopIds });
  const { withdrawn, heldCause } = await judgePriceFile(client, file, current);
  const outcome = {
    counts: {
      rows: rowCount,
      medicines: countRows(listings),
      matched: countRows(listings.filter(isMatched)),
      shops: shops.length,
      withdrawn,
    },
    unmatched: listUnmatched(listings),
  };
  await (heldCause
    ? holdFile(client, file, heldCause, held)
    : publishFile(client, file, { current, held }));
  await reviewPacks(client, rematchedPackIds);
  if (heldCause) {
    return {
      ...outcome,
      held: true,
      skipped: `held for the operator: ${heldCause}`,
    };
  }
  const heldPrices = await listHeldPrices(client, listings);
  return {
    ...outcome,
    counts: { ...outcome.counts, held: heldPrices.length },
    heldPrices,
  };
};

/**
 * Replaces what one source says of one company's offers with a file in the КЗП columns, whose
 * prices held at `pricedAt`. The state's files give their company in their name.
 */
export const importPrices = async (
  db,
  file,
  { pricedAt, source = 'state', company = companyOfFile(file.name), isDryRun },
) => {
  const report = createReport(file);
  const read = await readPriceFile(
    file,
    {
      source,
      date: sofiaDate(pricedAt),
      settlementCodes: await loadSettlementCodes(db),
    },
    report,
  );
  const outcome = await changingCompany(db, { ...company, isDryRun }, client =>
    takeFile(client, { ...read, company, source, pricedAt }, report),
  );
  return { ...report, ...outcome };
};
