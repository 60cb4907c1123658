import { groupBy } from '../../server/collections.js';
import { createKey } from '../../server/feeds/keys.js';
import { DEMO_CHAINS, inventPharmacies } from './pharmacies.js';
import { inventPrices, inventStock } from './prices.js';
import { createRandom } from './random.js';

const [CHAIN] = DEMO_CHAINS;
const PAUSE_MS = 8000;
const STOCKS_IN_A_MESSAGE = 20;

const issueKey = async db => {
  await db.query('DELETE FROM feed_keys WHERE name = $1 OR $2 = ANY(eiks)', [
    CHAIN.chain,
    CHAIN.eik,
  ]);
  return createKey(db, CHAIN.chain, [CHAIN.eik]);
};

/**
 * A chain that sends changes to the feed, as a real one would. One of its shops undercuts
 * everyone for each pack, so the price that moves is the one at the top. Resolves to `stop`.
 */
export const startDemoChain = async (db, apiUrl) => {
  const key = await issueKey(db);
  const random = createRandom('changes');
  const rows = inventPrices(CHAIN, inventPharmacies());
  const bargains = [...groupBy(rows, ({ code }) => code).values()].map(
    ([first]) => first,
  );
  let timer;
  let sending;

  const nextChanges = () => [
    ...Array.from({ length: STOCKS_IN_A_MESSAGE }, () => {
      const { ekatte, shop, code } = random.pick(rows);
      return { ekatte, shop, code, stock: inventStock(random) };
    }),
    ...bargains.map(({ ekatte, shop, code, price }) => ({
      ekatte,
      shop,
      code,
      price,
      promotion: (price * random.between(0.55, 0.65)).toFixed(2),
      stock: 'in_stock',
    })),
  ];

  const send = async () => {
    try {
      const response = await fetch(`${apiUrl}/feed/changes`, {
        method: 'POST',
        headers: { authorization: `Bearer ${key}` },
        body: JSON.stringify({ at: new Date(), changes: nextChanges() }),
      });
      const answer = await response.json();
      if (answer.status !== 'applied') {
        throw new Error(answer.message ?? answer.reason);
      }
    } catch (error) {
      console.warn(`The demo chain's changes failed: ${error.message}`);
    }
    timer = setTimeout(() => (sending = send()), PAUSE_MS);
  };

  sending = send();
  return async () => {
    await sending;
    clearTimeout(timer);
  };
};
