import { verifyReceipt } from '../../src/api/entitlement';
import { problemOf } from '../../src/api/http';
import { BillingObstacle, implementBilling } from '../../src/services/billing';
import { createTurns } from '../../src/utils/createTurns';

/**
 * Billing on a store whose word our server checks. The store has a `name`, `getOffer`, `buy`, `sync`,
 * `watch`, `manage` and `listPurchases`. A purchase is `{receipt, isPending, acknowledge}`.
 */
export const createBilling = (store, http) => {
  const confirm = async ({ receipt, acknowledge }) => {
    const entitlement = await verifyReceipt(http, store.name, receipt);
    // The store lists a purchase until this works, so the next check tries again.
    await acknowledge?.().catch(() => {});
    return entitlement;
  };

  // In turn, so that a slow answer about an old purchase never follows the news of a new one.
  const settle = createTurns()(async (purchases, known) => {
    const paid = purchases.filter(({ isPending }) => !isPending);
    // An empty list may mean a refund or a hiccup. Only the server can tell which.
    const outcomes = await Promise.allSettled(
      (paid.length === 0 && known?.active ? [known] : paid).map(confirm),
    );
    const answers = outcomes.flatMap(({ value }) => value ?? []);
    const active = answers.find(answer => answer.active);
    if (active) {
      return active;
    }
    if (
      outcomes.some(
        ({ reason }) => reason && problemOf(reason).code !== 'invalid_receipt',
      )
    ) {
      throw new BillingObstacle('unconfirmed');
    }
    if (paid.length < purchases.length) {
      throw new BillingObstacle('pending');
    }
    return answers[0] ?? null;
  });

  const getEntitlement = async known => {
    const purchases = await store.listPurchases().catch(() => null);
    if (!purchases && !known?.active) {
      throw new BillingObstacle('store');
    }
    return settle(purchases ?? [], known);
  };

  return implementBilling({
    getOffer: store.getOffer,
    watch: store.watch,
    manage: store.manage,
    getEntitlement,

    restore: async known => {
      await store.sync();
      return getEntitlement(known);
    },

    purchase: async () => {
      // An earlier purchase is finished first, so that nobody pays twice.
      const owned = await getEntitlement();
      const entitlement = owned?.active
        ? owned
        : await settle([await store.buy()]);
      if (!entitlement?.active) {
        throw new BillingObstacle('unconfirmed');
      }
      return entitlement;
    },
  });
};
