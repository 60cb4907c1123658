import { findPhoneNumbersInText } from 'libphonenumber-js/max';

/** The first valid Bulgarian number in a text, as `+359…`. Null if it has none. */
export const readPhone = text =>
  text
    // After a comma or semicolon comes another number, not an extension.
    .split(/[,;]/)
    .flatMap(part => findPhoneNumbersInText(part, 'BG'))
    .find(({ number }) => number.country === 'BG')?.number.number ?? null;
