import { metresToPharmacy } from '@neven/domain/distance';

export const HOME = { lat: 42.69, lng: 23.32 };
const DEGREES_PER_METRE = 1 / 111195;

/**
 * The arguments of `solveBasket`, from shops written as `{prices, stocks, metres, approximate}`.
 * A null price is no offer. A shop's id is `shop-` and its index.
 */
export const basketOf = (
  quantities,
  shops,
  { position = HOME, accepts = () => true } = {},
) => [
  quantities.map((quantity, item) => ({
    quantity,
    offers: shops
      .map(({ prices, stocks }, at) => ({
        pharmacyId: `shop-${at}`,
        priceMinor: prices[item],
        stock: stocks?.[item] ?? 'in_stock',
      }))
      .filter(({ priceMinor }) => priceMinor !== null),
  })),
  {
    position,
    accepts,
    pharmaciesById: new Map(
      shops.map(({ metres = 100, approximate = false }, at) => [
        `shop-${at}`,
        {
          id: `shop-${at}`,
          lat: HOME.lat + metres * DEGREES_PER_METRE,
          lng: HOME.lng,
          approximate,
        },
      ]),
    ),
  },
];

/** Tries every pharmacy and every pair. Gives each pharmacy's `rows`, and the least totals, infinite where there is none. */
export const bruteForce = (items, { pharmaciesById, position, accepts }) => {
  const byId = new Map();
  for (const [id, pharmacy] of pharmaciesById) {
    byId.set(id, {
      pharmacy,
      metres: metresToPharmacy(position, pharmacy),
      costs: new Float64Array(items.length).fill(Infinity),
      isSure: true,
    });
  }
  items.forEach(({ quantity, offers }, at) => {
    for (const { pharmacyId, priceMinor, stock } of offers) {
      const row = byId.get(pharmacyId);
      row.costs[at] = stock === 'out' ? Infinity : priceMinor * quantity;
      row.isSure &&= stock !== 'unknown';
    }
  });
  const rows = [...byId.values()].filter(accepts);

  let oneStop = Infinity;
  let twoStops = Infinity;
  for (let a = 0; a < rows.length; a++) {
    oneStop = Math.min(oneStop, pairTotal(rows[a], rows[a]));
    for (let b = 0; b < a; b++) {
      twoStops = Math.min(twoStops, pairTotal(rows[a], rows[b]));
    }
  }
  return { rows, oneStop, twoStops };
};

export const pairTotal = ({ costs: first }, { costs: second }) => {
  let total = 0;
  for (let at = 0; at < first.length; at++) {
    total += first[at] < second[at] ? first[at] : second[at];
  }
  return total;
};
