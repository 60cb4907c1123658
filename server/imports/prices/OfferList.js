import { STOCK_LEVELS } from '@neven/domain/records/catalogue';
import { medianOfSorted } from '../../prices/median.js';

// An offer is one number: shop, whether it can be had, price and stock, in that order of weight.
const PRICE_UNIT = STOCK_LEVELS.length;
const OBTAINABLE_UNIT = PRICE_UNIT * 2 ** 30;
const SHOP_UNIT = OBTAINABLE_UNIT * 2;

const shopOf = offer => Math.floor(offer / SHOP_UNIT);
const remainder = (value, unit) => value - Math.floor(value / unit) * unit;
const priceOf = offer =>
  Math.floor(remainder(offer, OBTAINABLE_UNIT) / PRICE_UNIT);

/** One listing's offers, in eight bytes each, so that ten million fit in memory. */
export class OfferList {
  #offers = new Float64Array(4);
  length = 0;

  add(shop, priceMinor, stock) {
    if (this.length === this.#offers.length) {
      const grown = new Float64Array(Math.ceil(this.length * 1.5));
      grown.set(this.#offers);
      this.#offers = grown;
    }
    this.#offers[this.length++] =
      shop * SHOP_UNIT +
      (stock === 'out' ? 0 : OBTAINABLE_UNIT) +
      priceMinor * PRICE_UNIT +
      STOCK_LEVELS.indexOf(stock);
  }

  /** Keeps one offer a shop: one that can be had, and of those the dearest, which misleads nobody. */
  dropRepeats() {
    const offers = this.#offers.subarray(0, this.length).sort();
    this.length = 0;
    for (let at = 0; at < offers.length; at++) {
      if (
        at + 1 === offers.length ||
        shopOf(offers[at]) !== shopOf(offers[at + 1])
      ) {
        offers[this.length++] = offers[at];
      }
    }
  }

  forEach(visit) {
    for (let at = 0; at < this.length; at++) {
      const offer = this.#offers[at];
      visit(
        shopOf(offer),
        priceOf(offer),
        STOCK_LEVELS[remainder(offer, PRICE_UNIT)],
      );
    }
  }

  summarise() {
    const prices = this.#offers.subarray(0, this.length).map(priceOf).sort();
    return {
      shop_count: prices.length,
      lowest_minor: prices[0],
      median_minor: Math.round(medianOfSorted(prices)),
      highest_minor: prices.at(-1),
    };
  }
}
