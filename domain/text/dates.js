import { z } from 'zod';

const isoDate = z.iso.date();
const twoDigits = part => String(part).padStart(2, '0');

/** The numbers of a typed date with the year first, and in full. */
const partsOf = text => {
  const parts = text
    .replace(/\s*г?\.?\s*$/i, '')
    .trim()
    .split(/\s*[.,/–-]\s*|\s+/);
  const [year, ...rest] = parts[0].length === 4 ? parts : parts.reverse();
  return [year.length === 2 ? `20${year}` : year, ...rest.map(twoDigits)];
};

/** `7.1.2027`, `07/01/27` or `2027-01-07` as `2027-01-07`. Null for anything else. */
export const parseDay = text =>
  isoDate.safeParse(partsOf(text).join('-')).data ?? null;

/** `03.2027`, `3/27`, `2027-03` or `032027` as `2027-03`. Null for anything else. */
export const parseMonth = text => {
  const month = partsOf(
    text.trim().replace(/^(0\d|1[0-2])((?:20)?\d\d)$/, '$1.$2'),
  ).join('-');
  return isoDate.safeParse(`${month}-01`).success ? month : null;
};

/** An ISO day or month as people here write it: `07.01.2027`, `03.2027`. */
export const writeDate = iso => iso.split('-').reverse().join('.');

/** The ISO day that the device's own clock shows at `time`. */
export const localDayOf = time => {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(twoDigits)
    .join('-');
};
