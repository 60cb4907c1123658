import { sofiaDate } from '@neven/domain/sofiaTime';
import { distinct, groupBy } from '../collections.js';
import { upsertRows } from '../database/upsert.js';
import {
  listHeldPrices,
  listUnmatched,
} from '../imports/prices/unservedRows.js';
import { createReport, readRow, warnRow } from '../imports/report.js';
import { matchListings, saveListings } from '../matching/listings.js';
import { announcePacks, announcePricedShops } from '../prices/announce.js';
import { updateBounds } from '../prices/bounds.js';
import { summariseOffers } from '../prices/carryOver.js';
import { changingCompany, findFiles } from '../prices/priceFiles.js';
import { findListing, loadListingsByCode } from './knownOffers.js';
import { mergeChange } from './mergeChange.js';
import { readChanges } from './readChanges.js';

const startFeed = async (client, { eik, brand }) => {
  const { rows } = await client.query(
    "INSERT INTO price_files (eik, source, brand) VALUES ($1, 'feed', $2) RETURNING *",
    [eik, brand],
  );
  return rows[0];
};

const saveNewListings = async (client, company, listings) => {
  const added = listings.filter(({ id }) => !id);
  if (added.length > 0) {
    const matched = await matchListings(client, company, added, ({ fed }) =>
      Math.min(...[...fed.values()].map(offer => offer.price_minor)),
    );
    const ids = await saveListings(client, company.eik, matched);
    added.forEach((listing, at) =>
      Object.assign(listing, matched[at], { id: ids[at] }),
    );
  }
};

const offerRow = (file, listing, shopId) => {
  const { price_minor, priced_at, stock, stocked_at, has_state_price } =
    listing.fed.get(shopId);
  return {
    file_id: file.id,
    listing_id: listing.id,
    shop_id: shopId,
    price_minor,
    priced_at,
    stock,
    stocked_at,
    has_state_price,
  };
};

/** Stores the changes that were taken, and gives their listings with the `lines` that changed them. */
const saveTaken = async (client, company, file, taken) => {
  const byListing = [...groupBy(taken, ({ listing }) => listing)];
  await saveNewListings(
    client,
    company,
    byListing.map(([listing]) => listing),
  );
  const offers = byListing.flatMap(([listing, changes]) =>
    distinct(changes.map(({ shopId }) => shopId)).map(shopId =>
      offerRow(file, listing, shopId),
    ),
  );
  await upsertRows(
    client,
    'offers',
    ['file_id', 'listing_id', 'shop_id'],
    offers,
  );
  const hasNewShops = await summariseOffers(client, file.id, offers);

  const { at: latest } = taken.at(-1);
  await client.query(
    'UPDATE price_files SET changed_at = greatest(changed_at, $2) WHERE id = $1',
    [file.id, latest],
  );
  // The list of pharmacies follows which shops have prices, to within a day.
  if (hasNewShops || sofiaDate(latest) > sofiaDate(file.changed_at ?? 0)) {
    await announcePricedShops(client);
  }
  const packIds = distinct(byListing.map(([{ packId }]) => packId));
  await announcePacks(client, packIds, company.eik);
  await updateBounds(client, packIds);
  return byListing.map(([listing, changes]) => ({
    ...listing,
    lines: changes.map(({ line }) => line),
  }));
};

/** Applies a chain's message of changes to price or stock, and reports as the importers do. */
export const applyChanges = (db, message, { company, isDryRun }) =>
  changingCompany(db, { ...company, isDryRun }, async client => {
    const report = createReport({ name: 'changes' });
    const changes = await readChanges(client, company.eik, message, report);
    const byCode = await loadListingsByCode(client, company.eik, changes);
    const { current } = await findFiles(client, company.eik, 'feed');

    const take = change => {
      const listing = findListing(byCode, change);
      const offer = mergeChange(
        {
          fed: listing.fed.get(change.shopId),
          state: listing.state.get(change.shopId),
          filedAt: current?.priced_at,
        },
        change,
      );
      if (!offer) {
        warnRow(
          report,
          change.line,
          'late or repeated: what we have is as new',
        );
        return null;
      }
      listing.fed.set(change.shopId, offer);
      return { ...change, listing };
    };
    const taken = changes.flatMap(
      change =>
        readRow(report, { line: change.line, fields: change }, take) ?? [],
    );

    const listings =
      taken.length === 0
        ? []
        : await saveTaken(
            client,
            company,
            current ?? (await startFeed(client, company)),
            taken,
          );
    return {
      ...report,
      ...(taken.length === 0 && { skipped: 'no change could be taken' }),
      counts: {
        rows: message.changes.length,
        taken: taken.length,
        unmatched: taken.filter(({ listing }) => !listing.packId).length,
        late: report.warningCount,
      },
      unmatched: listUnmatched(listings),
      heldPrices: await listHeldPrices(client, listings),
    };
  });
