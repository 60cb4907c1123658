import { RowFault } from './report.js';

/** Five digits. Spreadsheets drop the leading zeros, and some files add a district. */
export const readEkatte = text => {
  const [, digits] = /^(\d{1,5})(?:\s*-\s*\d+|[.,]0+)?$/.exec(text) ?? [];
  if (!digits) {
    throw new RowFault(`"${text}" is not a settlement code (EKATTE)`);
  }
  return digits.padStart(5, '0');
};

const isAroundBulgaria = (lat, lng) =>
  lat > 41.2 && lat < 44.25 && lng > 22.3 && lng < 28.7;

export const readPosition = (latText, lngText) => {
  const [lat, lng] = [latText, lngText].map(text =>
    Number(text.replace(',', '.')),
  );
  if (isAroundBulgaria(lng, lat)) {
    throw new RowFault('latitude and longitude are swapped');
  }
  if (!isAroundBulgaria(lat, lng)) {
    throw new RowFault(
      `"${latText}, ${lngText}" is not a position in Bulgaria`,
    );
  }
  return { lat, lng };
};
