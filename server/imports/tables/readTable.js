import chardet from 'chardet';
import { Refusal } from '../../refusal.js';
import { csvRecords, parseLoosely, withLineFeeds } from './csvRecords.js';
import { readHead } from './files.js';
import {
  byCompleteness,
  fieldsOf,
  findHeader,
  HEADER_SEARCH_ROWS,
  requireColumns,
} from './header.js';
import { readSheets } from './workbook.js';
import { startsAsZip } from './zip.js';

const UNICODE = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
const DELIMITERS = [',', ';', '\t', '|'];
// The rows of a larger piece outlive the garbage collector's cheap first pass.
const PIECE_BYTES = 32 * 1024;
const MOST_LINES = 12_000_000;

// By their first bytes. Read as text, they would only seem to lack every column.
const OTHER_FORMATS = {
  d0cf11e0:
    'This is an Excel 97–2003 workbook, or one with a password. Save it as XLSX or CSV, without a password.',
  '1f8b08': 'This is a gzip file. Unpack it, or use a ZIP.',
};

const refuseOtherFormats = head => {
  for (const [start, message] of Object.entries(OTHER_FORMATS)) {
    if (head.toString('hex', 0, 4).startsWith(start)) {
      throw new Refusal('unreadable_file', message);
    }
  }
};

const hasText = cell => cell.trim() !== '';

const shiftOf = (cells, { width }) =>
  cells.length > width && cells.slice(width).some(hasText)
    ? `the row has ${cells.length} columns, the header ${width}`
    : null;

const findCsvHeader = (opening, columns) =>
  DELIMITERS.flatMap(delimiter => {
    const rows = parseLoosely(withLineFeeds(opening), {
      delimiter,
      to: HEADER_SEARCH_ROWS,
      info: true,
    });
    const found = findHeader(
      rows.map(({ record }) => record),
      columns,
    );
    return found ? { ...found, ...rows[found.index], delimiter } : [];
  }).sort(byCompleteness)[0];

const textOf = async function* (file, encoding) {
  const decoder = new TextDecoder(encoding);
  for await (const chunk of await file.open()) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      yield decoder.decode(chunk.subarray(at, at + PIECE_BYTES), {
        stream: true,
      });
    }
  }
};

const csvBatches = async function* (file, head, columns) {
  const encoding =
    chardet.analyse(head).find(({ name }) => UNICODE.includes(name))?.name ??
    'windows-1251';
  const header = findCsvHeader(new TextDecoder(encoding).decode(head), columns);
  requireColumns(header);

  for await (const records of csvRecords(
    textOf(file, encoding),
    header.delimiter,
    header.record.length,
  )) {
    if (records.at(-1)?.line > MOST_LINES) {
      throw new Refusal(
        'too_large',
        `The file has over ${MOST_LINES} lines.`,
        413,
      );
    }
    yield records
      .filter(
        ({ line, cells }) => line > header.info.lines && cells.some(hasText),
      )
      .map(({ line, cells, fault }) => ({
        line,
        fields: fieldsOf(cells, header),
        fault: fault ?? shiftOf(cells, header),
      }));
  }
};

const workbookRows = async (file, columns) => {
  const [header] = (await readSheets(file))
    .filter(rows => rows.length > 0)
    .map(rows => ({ ...findHeader(rows, columns), rows }))
    .sort(byCompleteness);
  requireColumns(header);
  return header.rows.flatMap((cells, index) =>
    index > header.index && cells.some(Boolean)
      ? {
          line: index + 1,
          fields: fieldsOf(cells, header),
          fault: null,
        }
      : [],
  );
};

/** `readTable`'s rows in lists, which spares a long file a promise for each row. */
export const readTableBatches = async function* (file, columns) {
  try {
    const head = await readHead(file);
    refuseOtherFormats(head);
    if (startsAsZip(head)) {
      yield await workbookRows(file, columns);
    } else {
      yield* csvBatches(file, head, columns);
    }
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'unreadable_file',
          `The file can't be read: ${error.message}`,
        );
  }
};

/**
 * The rows under the header of a CSV or XLSX file, as `{line, fields, fault}`.
 * A row with a `fault` can't be trusted. A broken file throws a Refusal.
 */
export const readTable = async function* (file, columns) {
  for await (const rows of readTableBatches(file, columns)) {
    yield* rows;
  }
};
