import { parseAmountMinor, toEuroMinor } from '@neven/domain/money';
import { Refusal } from '../../refusal.js';
import { readRow } from '../report.js';
import { readTableBatches } from '../tables/readTable.js';
import { createRowWarner } from './createRowWarner.js';
import { OfferList } from './OfferList.js';
import {
  isMedicineCategory,
  PRICE_COLUMNS,
  readPrice,
  readProduct,
  readShop,
  readStock,
} from './priceRows.js';

const MOST_PRODUCTS = 100_000;
const MOST_SHOPS = 10_000;
const MOST_REMEMBERED = 100_000;
const LINES_KEPT_FOR_A_PRODUCT = 20;

const FEED_COLUMNS = {
  ...PRICE_COLUMNS,
  category: { ...PRICE_COLUMNS.category, optional: true },
};

// A cell is a slice of a large piece of the file, and would keep all of that piece in memory.
const detached = structuredClone;

/** Files repeat a few thousand texts millions of times, so each is read once. */
const remembering = read => {
  const known = new Map();
  return text => {
    let value = known.get(text);
    if (value === undefined) {
      value = read(text);
      if (known.size < MOST_REMEMBERED) {
        known.set(detached(text), value);
      }
    }
    return value;
  };
};

const createRegister = (what, most) => {
  const items = new Map();
  const enter = (key, create) => {
    if (!items.has(key)) {
      if (items.size === most) {
        throw new Refusal(
          'too_large',
          `The file has over ${most} different ${what}.`,
          413,
        );
      }
      items.set(detached(key), create(items.size));
    }
    return items.get(key);
  };
  return { enter, list: () => [...items.values()] };
};

const isSameShop = (a, b) => a.shop === b.shop && a.ekatte === b.ekatte;
const isSameProduct = (a, b) =>
  a.name === b.name &&
  a.code === b.code &&
  a.barcode === b.barcode &&
  a.nationalNumber === b.nationalNumber;

/**
 * A price file in memory: its shops, and its listings with their `offers`, `rowCount` and first
 * `lines`. The state's file gives its medicine categories, and a chain's feed every row.
 */
export const readPriceFile = async (
  file,
  { source, date, settlementCodes },
  report,
) => {
  const shops = createRegister('shops', MOST_SHOPS);
  const listings = createRegister('products', MOST_PRODUCTS);
  const isWanted =
    source === 'state' ? remembering(isMedicineCategory) : () => true;
  const amountOf = remembering(parseAmountMinor);
  const stockOf = remembering(readStock);
  const firstRowWithCode = remembering(() => ({ listing: null, fields: null }));
  const warnOfRow = createRowWarner(report);
  let lastShop = null;
  let rowCount = 0;
  let omitsStock = false;

  const enterListing = fields => {
    const product = readProduct(fields);
    const listing = listings.enter(`${product.code}\n${product.name}`, () => ({
      code: detached(product.code),
      name: detached(product.name),
      barcode: '',
      nationalNumber: '',
      offers: new OfferList(),
      rowCount: 0,
      lines: [],
    }));
    for (const field of ['barcode', 'nationalNumber']) {
      listing[field] ||= product[field] && detached(product[field]);
    }
    return listing;
  };

  const listingOf = fields => {
    const first = firstRowWithCode(fields.code || fields.name);
    if (!first.listing) {
      first.listing = enterListing(fields);
      first.fields = detached(fields);
    }
    return isSameProduct(first.fields, fields)
      ? first.listing
      : enterListing(fields);
  };

  const addRow = fields => {
    if (!isWanted(fields.category)) {
      return null;
    }
    if (!lastShop || !isSameShop(lastShop.fields, fields)) {
      lastShop = { fields, shop: readShop(fields, settlementCodes), at: null };
    }
    const priceMinor = toEuroMinor(readPrice(fields, amountOf), date);
    const stock = stockOf(fields.stock);
    const listing = listingOf(fields);
    // Only now, so that a refused row leaves no shop behind.
    const { shop } = lastShop;
    lastShop.at ??= shops.enter(shop.ekatte + shop.label, at => ({
      shop: detached(shop),
      at,
    })).at;
    omitsStock ||= stock === 'unknown';
    listing.offers.add(lastShop.at, priceMinor, stock);
    return listing;
  };

  const columns = source === 'state' ? PRICE_COLUMNS : FEED_COLUMNS;
  for await (const rows of readTableBatches(file, columns)) {
    rowCount += rows.length;
    for (const row of rows) {
      const listing = readRow(report, row, addRow);
      if (listing) {
        if (++listing.rowCount <= LINES_KEPT_FOR_A_PRODUCT) {
          listing.lines.push(row.line);
        }
        warnOfRow(row, listing);
      }
    }
  }
  listings.list().forEach(({ offers }) => offers.dropRepeats());
  return {
    digest: file.digest,
    rowCount,
    omitsStock,
    listings: listings.list(),
    shops: shops.list().map(({ shop }) => shop),
  };
};
