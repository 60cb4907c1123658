import { pharmacySchema } from '@neven/domain/records/pharmacy';
import { settlementSchema } from '@neven/domain/records/settlement';
import { backend } from './backend';
import { cachedQuery } from './cachedQuery';

// The map and every price wait for these, and they seldom change, so a kept copy steps in early.
const PATIENCE_MS = 700;

const pharmacies = pharmacySchema.array();

const countryQuery = (schema, url) => ({
  ...cachedQuery(schema, () => ({ url }), {
    isLasting: true,
    patienceMs: PATIENCE_MS,
  }),
  keepUnusedDataFor: 24 * 60 * 60,
});

export const { getAllPharmacies, getAreaPharmacies, getSettlements } =
  backend.injectEndpoints({
    endpoints: build => ({
      getAllPharmacies: build.query(countryQuery(pharmacies, '/pharmacies')),
      getAreaPharmacies: build.query(
        cachedQuery(
          pharmacies,
          bbox => ({ url: '/pharmacies', params: { bbox } }),
          { patienceMs: PATIENCE_MS },
        ),
      ),
      getSettlements: build.query(
        countryQuery(settlementSchema.array(), '/settlements'),
      ),
    }),
  }).endpoints;

/** A pharmacy from any area that has loaded, for use until the whole country has. */
export const selectAreaPharmacy = (state, pharmacyId) =>
  backend.util
    .selectCachedArgsForQuery(state, getAreaPharmacies.name)
    .flatMap(bbox => getAreaPharmacies.select(bbox)(state).data?.value ?? [])
    .find(({ id }) => id === pharmacyId);
