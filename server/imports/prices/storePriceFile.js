import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { upsertRows } from '../../database/upsert.js';

// COPY's binary format, which PostgreSQL takes in little over half the time of text.
const SIGNATURE = Buffer.from(`PGCOPY\n\xff\r\n${'\0'.repeat(9)}`, 'latin1');
const TRAILER = Buffer.from([0xff, 0xff]);
const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
const NULL_LENGTH = -1;
const LONGEST_ROW_BYTES = 70;
const COLUMNS = [
  'file_id',
  'listing_id',
  'shop_id',
  'price_minor',
  'priced_at',
  'stocked_at',
  'stock',
];

const copyRowsOf = ({ id, offers }, file) => {
  const bytes = Buffer.allocUnsafe(offers.length * LONGEST_ROW_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const microseconds = BigInt(file.priced_at - POSTGRES_EPOCH) * 1000n;
  let at = 0;
  const writeWord = value => {
    view.setInt32(at, value);
    at += 4;
  };
  const writeInteger = value => {
    writeWord(4);
    writeWord(value);
  };
  const writeTime = () => {
    writeWord(8);
    view.setBigInt64(at, microseconds);
    at += 8;
  };

  offers.forEach((shop, priceMinor, stock) => {
    view.setInt16(at, COLUMNS.length);
    at += 2;
    writeInteger(file.id);
    writeInteger(id);
    writeInteger(file.shop_ids[shop]);
    writeInteger(priceMinor);
    writeTime();
    if (stock === 'unknown') {
      writeWord(NULL_LENGTH);
    } else {
      writeTime();
    }
    writeWord(stock.length);
    for (let letter = 0; letter < stock.length; letter++) {
      bytes[at++] = stock.charCodeAt(letter);
    }
  });
  return bytes.subarray(0, at);
};

/** Stores a file's offers beside those in force, and gives its row of `price_files`. */
export const storePriceFile = async (
  client,
  {
    company,
    source,
    pricedAt,
    digest,
    rowCount,
    omitsStock,
    listings,
    shopIds,
  },
) => {
  const {
    rows: [file],
  } = await client.query(
    `INSERT INTO price_files (eik, source, brand, priced_at, row_count, shop_ids, omits_stock, digest, held_cause)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'not judged yet') RETURNING *`,
    [
      company.eik,
      source,
      company.brand,
      pricedAt,
      rowCount,
      shopIds,
      omitsStock,
      digest,
    ],
  );
  await pipeline(
    function* () {
      yield SIGNATURE;
      // In the order of the key, so that the index only grows at its end.
      for (const listing of [...listings].sort((a, b) => a.id - b.id)) {
        yield copyRowsOf(listing, file);
      }
      yield TRAILER;
    },
    client.query(
      copyFrom(`COPY offers (${COLUMNS}) FROM STDIN (FORMAT binary)`),
    ),
  );
  await upsertRows(
    client,
    'listing_prices',
    ['listing_id', 'file_id'],
    listings.map(({ id, offers }) => ({
      file_id: file.id,
      listing_id: id,
      ...offers.summarise(),
    })),
  );
  return file;
};
