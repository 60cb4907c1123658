import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../refusal.js';
import { limitedTo } from './scratchFile.js';
import { MEGABYTE, openZip } from './zip.js';

// A workbook is unpacked in memory. This holds about 400,000 rows of prices.
const MOST_BYTES = 128 * MEGABYTE;

const textOf = cell =>
  cell instanceof Date
    ? cell.toISOString().slice(0, 10)
    : String(cell ?? '').replaceAll('\0', '');

const checkUnpackedSize = async bytes => {
  for (const entry of (await openZip(bytes, MOST_BYTES)).entries) {
    await finished((await entry.open()).resume());
  }
};

/** Each sheet of an XLSX file, as rows of text. */
export const readSheets = async file => {
  try {
    const bytes = await buffer(limitedTo(MOST_BYTES, await file.open()));
    await checkUnpackedSize(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ data }) => data.map(cells => cells.map(textOf)));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'unreadable_file',
          `This is not a readable XLSX workbook: ${error.message}`,
        );
  }
};
