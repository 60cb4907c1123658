import { unexpiredOffers } from '@neven/domain/offers';
import {
  offerSchema,
  packSchema,
  productSchema,
} from '@neven/domain/records/catalogue';
import { pricePointSchema } from '@neven/domain/records/priceHistory';
import { backend } from './backend';
import { cachedQuery } from './cachedQuery';

const products = productSchema.array();

export const {
  searchProducts,
  getProduct,
  getPacks,
  getAlternatives,
  getSameSubstance,
  getOffers,
  getHistory,
} = backend.injectEndpoints({
  endpoints: build => ({
    searchProducts: build.query(
      cachedQuery(products, params => ({ url: '/products', params })),
    ),
    getProduct: build.query(
      cachedQuery(productSchema, id => ({ url: `/products/${id}` })),
    ),
    getPacks: build.query(
      cachedQuery(packSchema.array(), id => ({ url: `/products/${id}/packs` })),
    ),
    getAlternatives: build.query(
      cachedQuery(products, id => ({ url: `/products/${id}/alternatives` })),
    ),
    getSameSubstance: build.query(
      cachedQuery(products, id => ({ url: `/products/${id}/same-substance` })),
    ),
    getOffers: build.query(
      cachedQuery(offerSchema.array(), id => ({ url: `/packs/${id}/offers` }), {
        stillValid: unexpiredOffers,
      }),
    ),
    getHistory: build.query(
      cachedQuery(pricePointSchema.array(), id => ({
        url: `/packs/${id}/history`,
      })),
    ),
  }),
}).endpoints;
