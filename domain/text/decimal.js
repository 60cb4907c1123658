/** A typed number, with a decimal comma or point. Null for anything else. */
export const parseDecimal = text =>
  /^\s*-?(\d+[.,]?\d*|[.,]\d+)\s*$/.test(text)
    ? Number(text.replace(',', '.'))
    : null;
