import { announceChange } from '../../database/changes.js';
import { inTransaction, lock } from '../../database/transaction.js';
import { upsertRows } from '../../database/upsert.js';
import { rematchListings } from '../../matching/listings.js';
import { strengthKey } from '../../medicines/quantities.js';
import { createReport } from '../report.js';
import { assignIds } from './assignIds.js';
import { buildProducts } from './buildProducts.js';
import { readRegister } from './readRegister.js';
import { findRetired, handOverToSuccessors } from './successors.js';

const nationalKeys = pack =>
  pack.facts.nationalNumbers.map(number => `national:${number}`);

const sizeKeyIn = (product, size) => `size:${product.id}|${size}`;

const saveRecords = async (client, table, records, keyKinds) => {
  const { rows: stored } = await client.query(
    `SELECT id, identity_keys, successor_id FROM ${table} ORDER BY registered DESC, id`,
  );
  const identified = assignIds(records, stored, keyKinds);
  await upsertRows(
    client,
    table,
    ['id'],
    identified.map(({ id, keys, facts, columns }) => ({
      id,
      identity_keys: keys,
      registered: true,
      successor_id: null,
      facts,
      ...columns,
    })),
  );
  await client.query(
    `UPDATE ${table} SET registered = false, successor_id = "successorId"
     FROM json_to_recordset($1) AS retired (id text, "successorId" text)
     WHERE ${table}.id = retired.id AND (registered OR successor_id IS DISTINCT FROM "successorId")`,
    [JSON.stringify(findRetired(identified, stored))],
  );
  return identified;
};

const rebuildCatalogue = async client => {
  const { rows: registers } = await client.query(
    'SELECT kind, edition, entries FROM registers ORDER BY kind',
  );
  const products = await saveRecords(
    client,
    'products',
    buildProducts(registers).map(product => ({
      ...product,
      keys: [
        `signature:${product.signature}`,
        ...product.packs.flatMap(nationalKeys),
        ...product.registrations.map(
          number =>
            `registration:${number}|${strengthKey(product.facts.strength)}`,
        ),
      ],
    })),
    ['signature', 'national', 'registration'],
  );
  const packs = await saveRecords(
    client,
    'packs',
    products.flatMap(product =>
      product.packs.map(pack => ({
        ...pack,
        keys: [sizeKeyIn(product, pack.sizeKey), ...nationalKeys(pack)],
        formerKeys: pack.bareSizeKeys.map(size => sizeKeyIn(product, size)),
        columns: { product_id: product.id },
      })),
    ),
    ['size', 'national'],
  );
  await handOverToSuccessors(client);
  return { products: products.length, packs: packs.length };
};

/** Stores a workbook as its register's latest edition. The caller holds the `medicines` lock. */
const storeRegister = async (client, { kind, edition, entries }, report) => {
  const { rowCount } = await client.query(
    `INSERT INTO registers (kind, edition, entries) VALUES ($1, $2, $3)
     ON CONFLICT (kind) DO UPDATE SET edition = $2, entries = $3, imported_at = clock_timestamp()
     WHERE (registers.edition > $2) IS NOT TRUE`,
    [kind, edition, JSON.stringify(entries)],
  );
  return rowCount === 0
    ? {
        ...report,
        skipped: 'a newer edition of this register is already imported',
      }
    : { ...report, counts: { rows: entries.length } };
};

/**
 * Runs `work(importFile)`, then derives the catalogue once from all the registers, so that the
 * order of the workbooks does not matter. Gives the catalogue's totals, or null if none was stored.
 */
export const importRegisters = (db, work) =>
  inTransaction(db, async client => {
    let isChanged = false;
    await work(async file => {
      const report = createReport(file);
      const register = await readRegister(file, report);
      await lock(client, 'medicines');
      const outcome = await storeRegister(client, register, report);
      isChanged ||= !outcome.skipped;
      return outcome;
    });
    if (!isChanged) {
      return null;
    }
    const totals = await rebuildCatalogue(client);
    await announceChange(client, 'medicines');
    await rematchListings(client);
    return totals;
  });

/** Imports one workbook, and gives its report. */
export const importMedicines = async (db, file) => {
  let report;
  const totals = await importRegisters(db, async importFile => {
    report = await importFile(file);
  });
  return { ...report, totals };
};
