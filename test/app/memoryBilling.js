import { SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import { BillingObstacle, implementBilling } from '../../src/services/billing';

export const TRIAL = {
  active: true,
  trial: true,
  expiresAt: '2099-01-01T00:00:00.000Z',
  productId: SUBSCRIPTION_ID,
  pass: 'a-pass',
  receipt: 'a-receipt',
};

/** Billing that answers with its `entitlement`, or fails with its `obstacle`. Set either. */
export const createMemoryBilling = (entitlement = null) => {
  const answer = async () => {
    if (billing.obstacle) {
      throw new BillingObstacle(billing.obstacle);
    }
    return billing.entitlement;
  };
  const billing = implementBilling({
    entitlement,
    obstacle: null,
    getOffer: async () => ({ price: '2,99 €', hasFreeMonth: true }),
    purchase: answer,
    restore: answer,
    getEntitlement: answer,
    watch: () => () => {},
    manage: async () => {},
  });
  return billing;
};
