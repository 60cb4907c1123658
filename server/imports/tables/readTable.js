import { pipeline } from 'node:stream';
import chardet from 'chardet';
import { parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { Refusal } from '../../refusal.js';
import {
  byCompleteness,
  fieldsOf,
  findHeader,
  HEADER_SEARCH_ROWS,
  requireColumns,
} from './header.js';
import { readSheets } from './workbook.js';

const HEAD_BYTES = 32 * 1024;
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1251'];
const DELIMITERS = [',', ';', '\t', '|'];
// Shops' software leaves quotes unescaped and puts spaces after commas.
const CSV_OPTIONS = {
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 64 * 1024,
};

const readHead = async file => {
  let head = Buffer.alloc(0);
  for await (const chunk of await file.open()) {
    head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES)]);
    if (head.length >= HEAD_BYTES) {
      break;
    }
  }
  return head;
};

const csvRows = async function* (file, head, columns) {
  const encoding = chardet
    .analyse(head)
    .find(({ name }) => ENCODINGS.includes(name))?.name;
  if (!encoding) {
    throw new Refusal(
      'unreadable_file',
      'This is neither an XLSX workbook nor text in UTF-8 or Windows-1251.',
    );
  }
  const opening = iconv.decode(head, encoding);
  const [header] = DELIMITERS.flatMap(delimiter => {
    const found = findHeader(
      parseText(opening, {
        ...CSV_OPTIONS,
        delimiter,
        to: HEADER_SEARCH_ROWS,
        skip_records_with_error: true,
      }),
      columns,
    );
    return found ? { ...found, delimiter } : [];
  }).sort(byCompleteness);
  requireColumns(header);

  // A failure anywhere in the pipeline surfaces in the loop below.
  const records = pipeline(
    await file.open(),
    iconv.decodeStream(encoding),
    parse({
      ...CSV_OPTIONS,
      delimiter: header.delimiter,
      from: header.index + 2,
      info: true,
    }),
    () => {},
  );
  for await (const { record, info } of records) {
    if (record.some(cell => cell.trim())) {
      const isShifted = record.slice(header.width).some(cell => cell.trim());
      const fault = isShifted
        ? `the row has ${record.length} columns, the header ${header.width}`
        : null;
      yield {
        line: info.lines,
        fields: fieldsOf(record, header),
        fault: record.some(cell => cell.includes('\0'))
          ? 'the row holds binary data'
          : fault,
      };
    }
  }
};

const workbookRows = async function* (file, columns) {
  const [header] = (await readSheets(file))
    .filter(rows => rows.length > 0)
    .map(rows => ({ ...findHeader(rows, columns), rows }))
    .sort(byCompleteness);
  requireColumns(header);
  for (const [index, cells] of header.rows.entries()) {
    if (index > header.index && cells.some(Boolean)) {
      yield { line: index + 1, fields: fieldsOf(cells, header), fault: null };
    }
  }
};

/**
 * The rows under the header of a CSV or XLSX file, as `{line, fields, fault}`.
 * A row with a `fault` can't be trusted. A broken file throws a Refusal.
 */
export const readTable = async function* (file, columns) {
  try {
    const head = await readHead(file);
    yield* head.toString('latin1', 0, 4) === 'PK\x03\x04'
      ? workbookRows(file, columns)
      : csvRows(file, head, columns);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'unreadable_file',
          `The file can't be read: ${error.message}`,
        );
  }
};
