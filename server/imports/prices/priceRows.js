import { parseAmountMinor } from '@neven/domain/money';
import { foldText, squeezeSpaces } from '@neven/domain/text/fold';
import { parseDecimal } from '@neven/domain/text/decimal';
import { Refusal } from '../../refusal.js';
import { readEkatte } from '../places.js';
import { RowFault } from '../report.js';

const LONGEST_TEXT = 300;
const MOST_PACKS_WHEN_LOW = 3;

export const PRICE_COLUMNS = {
  ekatte: { label: 'Населено място', heading: /^(населено място|екатте)/ },
  shop: { label: 'Търговски обект', heading: /^търговски обект/ },
  name: { label: 'Наименование на продукта', heading: /^наименование/ },
  code: { label: 'Код на продукта', heading: /^код на продукт/ },
  category: { label: 'Категория', heading: /^категория/ },
  price: { label: 'Цена на дребно', heading: /^цена на дребно/ },
  promotion: { heading: /^цена в промоция/, optional: true },
  stock: { heading: /^(наличност|stock)/, optional: true },
  barcode: { heading: /^(бар ?код|barcode|gtin|ean)/, optional: true },
  nationalNumber: {
    heading: /^(национален (номер|№)|national ?number)/,
    optional: true,
  },
};

const STOCK_WORDS = Object.entries({
  in_stock: /^(in[ _]stock|yes|true|да|има|налич(ен|на|но|ни)|в наличност)$/,
  low: /^(low|малко|ограничен[аои]?( наличност| количество)?)$/,
  out: /^(out([ _]of[ _]stock)?|no|false|не|неналич(ен|на|но|ни)|няма( наличност)?|изчерпан[аои]?)$/,
  unknown: /^(unknown)?$/,
});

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

export const isMedicineCategory = text => {
  if (!/^-?\d+([.,]0+)?$/.test(text)) {
    throw new RowFault(`"${text}" is not a category number`);
  }
  const category = parseInt(text, 10);
  return category >= 86 && category <= 101;
};

export const readText = (text, what) => {
  if (!text || text.length > LONGEST_TEXT) {
    throw new RowFault(
      `the ${what} is ${text ? `longer than ${LONGEST_TEXT} characters` : 'empty'}`,
    );
  }
  return squeezeSpaces(text);
};

/** A promotion counts only when it is above zero and below the price. */
export const readPrice = ({ price, promotion }, parse = parseAmountMinor) => {
  const regular = parse(price);
  if (!regular) {
    throw new RowFault(`"${price}" is not a price`);
  }
  const reduced = promotion && parse(promotion);
  return reduced > 0 && reduced < regular ? reduced : regular;
};

/** A stock level, from a word or a number of packs. */
export const readStock = text => {
  const packs = parseDecimal(text.replace(/\s/g, ''));
  if (packs !== null) {
    const someLevel = packs > MOST_PACKS_WHEN_LOW ? 'in_stock' : 'low';
    return packs >= 1 ? someLevel : 'out';
  }
  const folded = squeezeSpaces(foldText(text));
  const [level] = STOCK_WORDS.find(([, words]) => words.test(folded)) ?? [];
  if (!level) {
    throw new RowFault(
      `"${text}" is not a stock: write in_stock, low, out or a number of packs`,
    );
  }
  return level;
};

export const readShop = (fields, settlementCodes) => {
  const ekatte = readEkatte(fields.ekatte);
  if (!settlementCodes.has(ekatte)) {
    throw new RowFault(`no settlement has the code ${ekatte}`);
  }
  return { ekatte, label: readText(fields.shop, 'shop') };
};

/** A spreadsheet may have written it as a number, with thousands marks or `.0`. */
const readIdentifier = (text, what) =>
  text && readText(text, what).replace(/[.,]0{1,2}$|[ .,](?=\d{3}\b)/g, '');

export const readProduct = ({ name, code, barcode, nationalNumber }) => ({
  name: readText(name, 'product name'),
  code: code && readText(code, 'product code'),
  barcode: readIdentifier(barcode, 'barcode'),
  nationalNumber: readIdentifier(nationalNumber, 'national number'),
});
