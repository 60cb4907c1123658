import { pharmacySchema } from '@neven/domain/records/pharmacy';
import { backend } from './backend';
import { cachedQuery } from './cachedQuery';

export const { getAllPharmacies } = backend.injectEndpoints({
  endpoints: build => ({
    getAllPharmacies: build.query({
      ...cachedQuery(pharmacySchema.array(), () => ({ url: '/pharmacies' }), {
        isLasting: true,
      }),
      keepUnusedDataFor: 24 * 60 * 60,
    }),
  }),
}).endpoints;
