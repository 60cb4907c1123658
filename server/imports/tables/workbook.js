import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import { Refusal } from '../../refusal.js';

const textOf = cell =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

/** Each sheet of an XLSX file, as rows of text. */
export const readSheets = async file => {
  try {
    const sheets = await readWorkbook(await buffer(await file.open()));
    return sheets.map(({ data }) => data.map(cells => cells.map(textOf)));
  } catch (error) {
    throw new Refusal(
      'unreadable_file',
      `This is not a readable XLSX workbook: ${error.message}`,
    );
  }
};
