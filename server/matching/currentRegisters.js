import { loadProducts } from '../catalogue/loadProducts.js';
import { mapInTurns } from '../mapInTurns.js';
import { remembered } from '../medicines/remembered.js';
import { Refusal } from '../refusal.js';
import { createMatcher } from './createMatcher.js';

const REMEMBERED_NAMES = 50000;

let latest = { edition: null };

const prepare = async products => {
  const packs = (
    await mapInTurns(products, product =>
      product.packs.map(pack => ({ ...pack, product })),
    )
  ).flat();
  return {
    matchText: remembered(await createMatcher(products), REMEMBERED_NAMES),
    packsById: new Map(packs.map(pack => [pack.id, pack])),
    packIdByNationalNumber: new Map(
      packs
        .toSorted((a, b) => a.registered - b.registered)
        .flatMap(pack => pack.nationalNumbers.map(number => [number, pack.id])),
    ),
  };
};

/** What matching needs of the registers as they are now. Preparing it takes a second, so it is kept. */
export const currentRegisters = async client => {
  const { rows } = await client.query(
    'SELECT current_database() || max(imported_at) AS edition FROM registers',
  );
  const [{ edition }] = rows;
  if (!edition) {
    throw new Refusal(
      'no_medicines',
      'There are no medicines to match prices to. Import the medicines first.',
    );
  }
  if (latest.edition !== edition) {
    latest = { edition, ...(await prepare(await loadProducts(client))) };
  }
  return latest;
};
