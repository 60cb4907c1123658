import { parseDecimal } from '@neven/domain/text/decimal';
import { iso1A2Code } from '@rapideditor/country-coder';
import { RowFault } from './report.js';

const THOUSANDS_MARK = /(?<=^\d\d?)(\s|[.,](?!0+$))(?=\d{3}\b)/;

/** Five digits. Spreadsheets drop the leading zeros or mark the thousands, and some files add a district. */
export const readEkatte = text => {
  const [, digits] =
    /^(\d{1,5})(?:\s*-\s*\d+|[.,]0+)?$/.exec(
      text.replace(THOUSANDS_MARK, ''),
    ) ?? [];
  if (!digits) {
    throw new RowFault(`"${text}" is not a settlement code (EKATTE)`);
  }
  return digits.padStart(5, '0');
};

export const isInBulgaria = ({ lat, lng }) => iso1A2Code([lng, lat]) === 'BG';

/** The two numbers of `42.69, 23.32` or `42,69; 23,32`, as text. */
export const splitCoordinates = text =>
  /^(\d+(?:[.,]\d+)?) *[,; ] *(\d+[.,]\d+)$/.exec(text)?.slice(1) ??
  [...text.split(/[,;](.*)/), ''].slice(0, 2);

export const readPosition = (latText, lngText, isInside) => {
  const [lat, lng] = [latText, lngText].map(text =>
    parseDecimal(text.replace(/°? ?[NE]?$/, '')),
  );
  if (lat === null || lng === null) {
    throw new RowFault(
      `"${latText}, ${lngText}" is not a position in decimal degrees`,
    );
  }
  if (!isInside({ lat, lng })) {
    throw new RowFault(
      isInside({ lat: lng, lng: lat })
        ? `latitude and longitude are swapped in ${lat}, ${lng}`
        : `the position ${lat}, ${lng} is outside Bulgaria`,
    );
  }
  return { lat, lng };
};
