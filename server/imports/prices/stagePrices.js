import { pipeline } from 'node:stream/promises';
import { from as copyFrom } from 'pg-copy-streams';
import { readRow } from '../report.js';
import { readTable } from '../tables/readTable.js';
import { PRICE_COLUMNS, readPriceRow } from './priceRows.js';

const BATCH_CHARACTERS = 64 * 1024;

const createNumbering = () => {
  const positions = new Map();
  const items = [];
  const positionOf = (key, item) => {
    if (!positions.has(key)) {
      positions.set(key, items.push(item));
    }
    return positions.get(key);
  };
  return { items, positionOf };
};

/**
 * Streams a file's medicine rows into the temporary table `staged`, whose `listing`
 * and `shop` are positions, from 1, in the lists that this gives back.
 */
export const stagePrices = async (client, file, context, report) => {
  const listings = createNumbering();
  const shops = createNumbering();
  let rowCount = 0;

  const copyLines = async function* () {
    let batch = '';
    for await (const tableRow of readTable(file, PRICE_COLUMNS)) {
      rowCount += 1;
      const row = readRow(report, tableRow, fields =>
        readPriceRow(fields, context),
      );
      if (row) {
        const { code, name, ekatte, label, priceMinor } = row;
        batch += `${listings.positionOf(`${code}\n${name}`, { code, name })}\t${shops.positionOf(ekatte + label, { ekatte, label })}\t${priceMinor}\n`;
      }
      if (batch.length > BATCH_CHARACTERS) {
        yield batch;
        batch = '';
      }
    }
    yield batch;
  };

  await client.query(
    'CREATE TEMPORARY TABLE staged (listing integer, shop integer, price_minor integer) ON COMMIT DROP',
  );
  await pipeline(copyLines, client.query(copyFrom('COPY staged FROM STDIN')));
  return { listings: listings.items, shops: shops.items, rowCount };
};
