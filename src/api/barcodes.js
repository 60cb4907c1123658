import { barcodeSchema } from '@neven/domain/records/barcode';
import { backend } from './backend';
import { cachedQuery } from './cachedQuery';
import { getPacks, getProduct } from './medicines';

const { getBarcode } = backend.injectEndpoints({
  endpoints: build => ({
    getBarcode: build.query(
      cachedQuery(barcodeSchema, code => ({ url: `/barcodes/${code}` })),
    ),
  }),
}).endpoints;

/** Resolves to a barcode's `{product, pack}`. Rejects with the API's problem. */
export const findByBarcode = code => async dispatch => {
  const ask = async (endpoint, argument) =>
    (await dispatch(endpoint.initiate(argument, { subscribe: false })).unwrap())
      .value;
  const { productId, packId } = await ask(getBarcode, code);
  const [product, packs] = await Promise.all([
    ask(getProduct, productId),
    ask(getPacks, productId),
  ]);
  return { product, pack: packs.find(({ id }) => id === packId) };
};
