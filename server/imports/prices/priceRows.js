import { parseAmountMinor, toEuroMinor } from '@neven/domain/money';
import { squeezeSpaces } from '@neven/domain/text/fold';
import { Refusal } from '../../refusal.js';
import { readEkatte } from '../places.js';
import { RowFault } from '../report.js';

const LONGEST_TEXT = 300;

export const PRICE_COLUMNS = {
  ekatte: { label: 'Населено място', heading: /^(населено място|екатте)/ },
  shop: { label: 'Търговски обект', heading: /^търговски обект/ },
  name: { label: 'Наименование на продукта', heading: /^наименование/ },
  code: { label: 'Код на продукта', heading: /^код на продукт/ },
  category: { label: 'Категория', heading: /^категория/ },
  price: { label: 'Цена на дребно', heading: /^цена на дребно/ },
  promotion: { heading: /^цена в промоция/, optional: true },
};

/** Reads `<brand> (<company>)_<EIK>.csv`. */
export const companyOfFile = fileName => {
  const [, brand, eik] =
    /^(.*?) *(?:\(.*\))? *_(\d{9}|\d{13})(?: ?\(\d+\))?\.\w+$/.exec(fileName) ??
    [];
  if (!brand) {
    throw new Refusal(
      'unknown_company',
      'The file name must be "<brand>_<EIK>.csv", as nothing else says whose prices these are.',
    );
  }
  return { brand, eik };
};

const isMedicineCategory = text => {
  if (!/^-?\d+([.,]0+)?$/.test(text)) {
    throw new RowFault(`"${text}" is not a category number`);
  }
  const category = parseInt(text, 10);
  return category >= 86 && category <= 101;
};

const readText = (text, what) => {
  if (!text || text.length > LONGEST_TEXT) {
    throw new RowFault(
      `the ${what} is ${text ? `longer than ${LONGEST_TEXT} characters` : 'empty'}`,
    );
  }
  return squeezeSpaces(text);
};

const readPrice = ({ price, promotion }) => {
  const regular = parseAmountMinor(price);
  if (!regular) {
    throw new RowFault(`"${price}" is not a price`);
  }
  const reduced = parseAmountMinor(promotion);
  return reduced > 0 && reduced < regular ? reduced : regular;
};

/** A medicine's row, in euro cents. Null for other goods. */
export const readPriceRow = (fields, { date, settlementCodes }) => {
  if (!isMedicineCategory(fields.category)) {
    return null;
  }
  const ekatte = readEkatte(fields.ekatte);
  if (!settlementCodes.has(ekatte)) {
    throw new RowFault(`no settlement has the code ${ekatte}`);
  }
  return {
    ekatte,
    label: readText(fields.shop, 'shop'),
    name: readText(fields.name, 'product name'),
    code: fields.code && readText(fields.code, 'product code'),
    priceMinor: toEuroMinor(readPrice(fields), date),
  };
};
