import { groupBy } from '../collections.js';
import { readEkatte } from '../imports/places.js';
import {
  readPrice,
  readProduct,
  readStock,
  readText,
} from '../imports/prices/priceRows.js';
import { readRow, RowFault } from '../imports/report.js';
import { changeSchema } from './schemas.js';

const findShop = (fields, shopsByLabel) => {
  const label = readText(fields.shop, 'shop');
  const ekatte = fields.ekatte && readEkatte(fields.ekatte);
  const shops = (shopsByLabel.get(label) ?? []).filter(
    shop => !ekatte || shop.ekatte === ekatte,
  );
  if (shops.length !== 1) {
    throw new RowFault(
      shops.length === 0
        ? `no price file has had the shop "${label}"${ekatte && ` in ${ekatte}`}`
        : `several settlements have a shop "${label}": add "ekatte"`,
    );
  }
  return shops[0];
};

const readChange = (given, messageTime, shopsByLabel) => {
  const { data: fields, error } = changeSchema.safeParse(given);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new RowFault([...path, message].join(': '));
  }
  const at = fields.at ?? messageTime;
  if (!at) {
    throw new RowFault('neither the change nor its message has a time in "at"');
  }
  if (!fields.price && (fields.promotion || !fields.stock)) {
    throw new RowFault(
      fields.promotion
        ? 'a promotion needs its regular price'
        : 'there is neither a price nor a stock',
    );
  }
  return {
    at,
    shopId: findShop(fields, shopsByLabel).id,
    code: readText(fields.code, 'product code'),
    product: fields.name ? readProduct(fields) : null,
    priceMinor: fields.price ? readPrice(fields) : null,
    stock: fields.stock ? readStock(fields.stock) : null,
  };
};

/** A message's usable changes, oldest first. The others go into the report. */
export const readChanges = async (client, eik, message, report) => {
  const { rows: shops } = await client.query(
    'SELECT id, ekatte, label FROM shops WHERE eik = $1',
    [eik],
  );
  const shopsByLabel = groupBy(shops, ({ label }) => label);
  return message.changes
    .flatMap((fields, index) => {
      const line = index + 1;
      const change = readRow(report, { line, fields }, given =>
        readChange(given, message.at, shopsByLabel),
      );
      return change ? { ...change, line } : [];
    })
    .sort((a, b) => a.at - b.at);
};
