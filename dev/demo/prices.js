import { DEMO_PACKS } from './medicines.js';
import { createRandom } from './random.js';
import { csvFile } from './tables.js';

const LARGE_SHOP_SHARE = 0.08;
const OUT_SHARE = 0.07;
const LOW_SHARE = 0.14;

/** A company's КЗП file, from rows with `{ekatte, shop, name, code, price}` and any optional fields. */
export const priceFile = ({ chain, eik }, rows) =>
  csvFile(
    `${chain}_${eik}.csv`,
    rows.map(row => ({
      'Населено място': row.ekatte,
      'Търговски обект': row.shop,
      'Наименование на продукта': row.name,
      'Код на продукта': row.code,
      Категория: row.category ?? 86,
      'Цена на дребно': row.price,
      'Цена в промоция': row.promotion,
      Наличност: row.stock,
      Баркод: row.barcode,
      'Национален номер': row.nationalNumber,
    })),
  );

/** One chain in six is known only from the state's files, which have no stock. */
export const hasFeed = ({ eik }) => eik % 6 !== 0;

export const inventStock = random => {
  if (random.chance(OUT_SHARE)) {
    return 'out';
  }
  return random.chance(LOW_SHARE) ? 'low' : 'in_stock';
};

/** A chain's price rows. Most shops sell only the common packs, and a few sell nearly all. */
export const inventPrices = (chain, pharmacies) => {
  const random = createRandom(chain.eik);
  const stockRandom = createRandom(`stock ${chain.eik}`);
  const level = random.between(0.9, 1.08);
  const range = DEMO_PACKS.filter(pack => pack.reach !== 'none').map(pack => ({
    pack,
    euro: pack.typicalEuro * level * random.between(0.93, 1.07),
  }));
  return pharmacies
    .filter(({ eik }) => eik === chain.eik)
    .flatMap(({ ekatte, name, address }) => {
      const isLarge = random.chance(LARGE_SHOP_SHARE);
      return range
        .filter(({ pack }) =>
          isLarge
            ? random.chance(0.92)
            : pack.reach === 'wide' && random.chance(0.6),
        )
        .map(({ pack, euro }) => ({
          ekatte,
          shop: `${name}, ${address}`,
          name: pack.shopName,
          code: pack.nationalNumber,
          price: (euro * random.between(0.96, 1.04)).toFixed(2),
          ...(hasFeed(chain) && {
            stock: inventStock(stockRandom),
            barcode: pack.barcode,
            nationalNumber: pack.nationalNumber,
          }),
        }));
    });
};
