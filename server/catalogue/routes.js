import {
  offerSchema,
  packSchema,
  productSchema,
} from '@neven/domain/records/catalogue';
import {
  HISTORY_DAYS,
  pricePointSchema,
} from '@neven/domain/records/priceHistory';
import { z } from 'zod';
import { createMirror } from '../database/mirror.js';
import { sendPrepared, sendSmallJson } from '../http/prepared.js';
import { answers, idParams } from '../http/schemas.js';
import { loadHistory } from '../prices/dailyPrices.js';
import { readMaxAgeMs } from '../prices/maxAge.js';
import { Refusal } from '../refusal.js';
import { watchAvailability } from './availability.js';
import { loadProducts } from './loadProducts.js';
import { indexMedicines } from './medicineIndex.js';
import { cacheOffers } from './offers.js';
import { packRecords, productRecord } from './records.js';

const MOST_RELATED = 50;
const tags = ['Catalogue'];
const productList = answers(z.array(productSchema));

const searchQuery = z.object({
  q: z.string().trim().min(2).max(100),
  otc: z
    .stringbool()
    .default(false)
    .describe('Only what needs no prescription'),
  atc: z
    .string()
    .regex(/^[A-Z]\w{0,6}(,[A-Z]\w{0,6}){0,9}$/)
    .optional()
    .describe('Only these ATC groups, such as R02,A01AD'),
  counted: z
    .stringbool()
    .default(true)
    .describe('False keeps the term out of the daily counts'),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

const byLowestPrice = (a, b) =>
  (a.lowestPriceMinor ?? Number.MAX_VALUE) -
  (b.lowestPriceMinor ?? Number.MAX_VALUE);

const found = (record, what) => {
  if (!record) {
    throw new Refusal('not_found', `There is no such ${what}.`, 404);
  }
  return record;
};

export const catalogueRoutes = async (app, { db, clock, env }) => {
  const maxAgeMs = readMaxAgeMs(env);
  const oldestServed = () => new Date(clock.now() - maxAgeMs);

  const [medicines, currentAvailability] = await Promise.all([
    createMirror(app, ['medicines'], async () =>
      indexMedicines(await loadProducts(db)),
    ),
    watchAvailability(app, db, oldestServed),
  ]);
  const offersOf = cacheOffers(app, db, oldestServed);
  const packOf = request =>
    found(medicines.value.packsById.get(request.params.id), 'pack');
  const productOf = request =>
    found(medicines.value.productsById.get(request.params.id), 'product');
  const recordsOf = async products => {
    const byId = await currentAvailability();
    return products.map(product => productRecord(product, byId));
  };

  app.get(
    '/products',
    {
      compress: false,
      schema: {
        tags,
        summary: 'Search by brand or substance, in either script',
        querystring: searchQuery,
        response: productList,
      },
    },
    async ({ query: { q, otc, atc, counted, limit } }, reply) => {
      const byId = await currentAvailability();
      const reachOf = ({ id }) =>
        byId.has(id) ? byId.get(id).pharmacyCount + 1 : 0;
      const groups = atc?.split(',');
      const products = medicines.value.search(q, {
        limit,
        reachOf,
        accepts: ({ rxRequired, atcCode }) =>
          !(otc && rxRequired) &&
          (!groups || groups.some(group => atcCode?.startsWith(group))),
      });
      if (counted) {
        // What a filter hid is not missing from the catalogue.
        app.searchCounts.count(q, products.length === 0 && !otc && !atc);
      }
      return sendSmallJson(
        reply,
        products.map(product => productRecord(product, byId)),
      );
    },
  );

  app.get(
    '/products/:id',
    {
      schema: {
        tags,
        summary: 'One product',
        params: idParams,
        response: answers(productSchema),
      },
    },
    async request =>
      productRecord(productOf(request), await currentAvailability()),
  );

  app.get(
    '/products/:id/packs',
    {
      schema: {
        tags,
        summary: "A product's pack sizes",
        params: idParams,
        response: answers(z.array(packSchema)),
      },
    },
    async request =>
      packRecords(productOf(request), await currentAvailability()),
  );

  app.get(
    '/products/:id/alternatives',
    {
      schema: {
        tags,
        summary: 'The same ingredients, strength and form, cheapest first',
        params: idParams,
        response: productList,
      },
    },
    async request =>
      (await recordsOf(medicines.value.alternativesOf(productOf(request))))
        .sort(byLowestPrice)
        .slice(0, MOST_RELATED),
  );

  app.get(
    '/products/:id/same-substance',
    {
      schema: {
        tags,
        summary:
          'What is offered with the same ingredients, in any strength or form',
        params: idParams,
        response: productList,
      },
    },
    async request => {
      const product = productOf(request);
      const alternatives = new Set(
        medicines.value.alternativesOf(product).map(({ id }) => id),
      );
      return (await recordsOf(medicines.value.sameSubstanceAs(product)))
        .filter(record => record.inCatalogue)
        .sort(
          (a, b) =>
            alternatives.has(b.id) - alternatives.has(a.id) ||
            byLowestPrice(a, b),
        )
        .slice(0, MOST_RELATED);
    },
  );

  app.get(
    '/packs/:id/offers',
    {
      compress: false,
      schema: {
        tags,
        summary: "A pack's price and stock in each pharmacy",
        params: idParams,
        response: answers(z.array(offerSchema)),
      },
    },
    async (request, reply) =>
      sendPrepared(reply, await offersOf(packOf(request).id)),
  );

  app.get(
    '/packs/:id/history',
    {
      schema: {
        tags,
        summary: `A pack's daily prices for ${HISTORY_DAYS} days, oldest first, without the days that have none`,
        params: idParams,
        response: answers(z.array(pricePointSchema)),
      },
    },
    request => loadHistory(db, packOf(request).id, clock.now(), maxAgeMs),
  );
};
