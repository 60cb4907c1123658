import { DEMO_PACKS } from './medicines.js';
import { createRandom } from './random.js';
import { csvFile } from './tables.js';

const LARGE_SHOP_SHARE = 0.08;

/** A company's КЗП file, from `{ekatte, shop, name, code, price}` rows. */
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
    })),
  );

/** A chain's price rows. Most shops sell only the common packs, and a few sell nearly all. */
export const inventPrices = ({ eik }, pharmacies) => {
  const random = createRandom(eik);
  const level = random.between(0.9, 1.08);
  const range = DEMO_PACKS.filter(pack => pack.reach !== 'none').map(pack => ({
    pack,
    euro: pack.typicalEuro * level * random.between(0.93, 1.07),
  }));
  return pharmacies
    .filter(pharmacy => pharmacy.eik === eik)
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
        }));
    });
};
