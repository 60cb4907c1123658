/** The digit that ends a GTIN whose other digits are `digits`. */
export const checkDigitOf = digits => {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, at) => total + digit * (at % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
};

/**
 * An EAN-8, UPC-A, EAN-13 or GTIN-14 as 14 digits, so that a box's stripes and
 * its DataMatrix give one code. Null for a wrong length or check digit.
 */
export const normaliseBarcode = text => {
  const digits = text.replace(/[\s-]/g, '');
  return /^(\d{8}|\d{12,14})$/.test(digits) &&
    /[1-9]/.test(digits) &&
    digits.endsWith(checkDigitOf(digits.slice(0, -1)))
    ? digits.padStart(14, '0')
    : null;
};
