import { BillingObstacle } from '../../src/services/billing';

const KEY = 'sandbox-store';
const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * A store for `createBilling` that charges nothing. `memory` has `getItem` and `setItem`. `change`
 * sets `payment` (`approved`, `pending` or `cancelled`), `isDown`, `isRefunded` or `endsAt`.
 */
export const createSandboxStore = memory => {
  const listeners = new Set();
  const read = async () => JSON.parse(await memory.getItem(KEY)) ?? {};
  const write = async changes =>
    memory.setItem(KEY, JSON.stringify({ ...(await read()), ...changes }));

  const reach = async () => {
    const account = await read();
    if (account.isDown) {
      throw new BillingObstacle('store');
    }
    return account;
  };

  const listPurchases = async () => {
    const { endsAt, isTrial = false, isRefunded, payment } = await reach();
    const purchase = {
      receipt: JSON.stringify({ isInForce: !isRefunded, isTrial, endsAt }),
      isPending: payment === 'pending',
      acknowledge: () => write({ isAcknowledged: true }),
    };
    return endsAt ? [purchase] : [];
  };

  const change = async changes => {
    await write(changes);
    listeners.forEach(listener => listener());
  };

  return {
    name: 'sandbox',
    listPurchases,
    change,
    sync: reach,
    getOffer: async () => ({
      price: '2,99 €',
      hasFreeMonth: !(await reach()).purchaseCount,
    }),
    buy: async () => {
      const { payment, purchaseCount = 0 } = await reach();
      if (payment === 'cancelled') {
        throw new BillingObstacle('cancelled');
      }
      await write({
        purchaseCount: purchaseCount + 1,
        endsAt: Date.now() + MONTH_MS,
        isTrial: purchaseCount === 0,
        isRefunded: false,
        isAcknowledged: false,
      });
      return (await listPurchases())[0];
    },
    // With no page of its own to open, the sandbox cancels at once.
    manage: () => change({ endsAt: Date.now() - 60000 }),
    watch: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
