import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';
import { fileOf } from '../../server/imports/tables/files.js';

export const readDemoTable = (name, delimiter) =>
  parse(readFileSync(new URL(name, import.meta.url)), {
    columns: true,
    delimiter,
  });

/** An importer's file, from rows keyed by their headings. */
export const csvFile = (name, rows) =>
  fileOf(name, stringify(rows, { header: true }));

/** An importer's file, from rows of cells. */
export const workbookFile = async (name, rows) =>
  fileOf(
    name,
    await writeXlsxFile(
      rows.map(cells => cells.map(value => ({ value }))),
      { buffer: true },
    ),
  );
