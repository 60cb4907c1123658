import { normaliseBarcode } from '../barcodes.js';

const SEPARATOR = '\u001d';
const LONGEST_CODE = 200;
const DATE = '(\\d\\d)(0[1-9]|1[0-2])(?:[0-2]\\d|3[01])';
const EXPIRY = new RegExp(`^17${DATE}$`);
const BURIED_EXPIRY = new RegExp(`(?=17${DATE}(?:$|01|1[0-5]|21|24|71))`, 'g');
// The GTIN and the dates have fixed lengths. Any other field runs up to a separator.
const FIELD = /01\d{14}|1[1-7]\d{6}|.+/g;

const monthOf = ([, year, month]) => `20${year}-${month}`;

/**
 * Reads a GS1 DataMatrix or an EAN as `{barcode, expiry, possibleExpiries}`, or null if it is neither.
 * A date inside a batch or serial number that no separator ends is only possible, so the user is asked.
 */
export const readPackCode = scanned => {
  if (scanned.length > LONGEST_CODE) {
    return null;
  }
  const text = scanned
    .trim()
    .replace(/^\][A-Za-z]\d/, '')
    .replace(/\((\d{2,4})\)/g, `${SEPARATOR}$1`)
    .replace(/ /g, '');
  const fields = text.split(SEPARATOR).flatMap(run => run.match(FIELD) ?? []);
  const barcode = normaliseBarcode(
    fields.find(field => /^01\d{14}$/.test(field))?.slice(2) ?? fields.join(''),
  );
  if (!barcode) {
    return null;
  }
  const certain = fields.map(field => field.match(EXPIRY)).find(Boolean);
  const buried = fields
    .filter(field => /^(10|21|71)/.test(field))
    .flatMap(field => [...field.slice(3).matchAll(BURIED_EXPIRY)]);
  return {
    barcode,
    expiry: certain ? monthOf(certain) : null,
    possibleExpiries: certain ? [] : [...new Set(buried.map(monthOf))].sort(),
  };
};
