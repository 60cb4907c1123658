export const CURRENCY = 'EUR';

// 1.95583 leva a euro, scaled so that the division stays in integers.
const LEVA_PER_100K_EURO = 195583;

export const levaToEuroMinor = stotinki =>
  Math.floor(
    (stotinki * 200000 + LEVA_PER_100K_EURO) / (2 * LEVA_PER_100K_EURO),
  );

const AMOUNT = /^(\d{1,7})(?:[.,](\d*))?$/;
const THOUSANDS_MARK = /(?<=^\d{1,3})(?:\.(?=\d{3},\d)|,(?=\d{3}\.\d))/;

/** Reads `7.46`, `7,46 €` or `1 234,50` as cents, half up. Null when it is no amount. */
export const parseAmountMinor = text => {
  const bare = String(text)
    .replace(/\s|€|eur|евро/gi, '')
    .replace(THOUSANDS_MARK, '');
  const [, whole, fraction = ''] = AMOUNT.exec(bare) ?? [];
  if (whole === undefined) {
    return null;
  }
  const thousandths = Number(fraction.padEnd(3, '0').slice(0, 3));
  return Number(whole) * 100 + Math.floor((thousandths + 5) / 10);
};

const FIRST_EURO_DAY = '2026-01-01';

/** The state's files name no currency: it is the one of their day. */
export const toEuroMinor = (minor, isoDate) =>
  isoDate < FIRST_EURO_DAY ? levaToEuroMinor(minor) : minor;
