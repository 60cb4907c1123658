import { normaliseBarcode } from '@neven/domain/barcodes';
import { warnRow } from '../report.js';

// From 4 packs up, either reading is in stock.
const FEW_OR_THOUSANDS = /^[1-3][.,]\d{3}$/;

/** Gives a function that warns of what a spreadsheet may have spoilt in a row that was taken. */
export const createRowWarner = report => {
  let hasWarnedOfStock = false;
  return ({ line, fields: { stock } }, { barcode, rowCount }) => {
    if (!hasWarnedOfStock && FEW_OR_THOUSANDS.test(stock)) {
      hasWarnedOfStock = true;
      warnRow(
        report,
        line,
        `the stock "${stock}", and any like it, is read as low: if it means thousands, write it without the mark`,
      );
    }
    if (rowCount === 1 && barcode && !normaliseBarcode(barcode)) {
      warnRow(
        report,
        line,
        `the barcode "${barcode}" is ignored: send all its digits, with the right check digit`,
      );
    }
  };
};
