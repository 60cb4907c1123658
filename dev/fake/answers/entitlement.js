import { SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';

export default {
  'POST /entitlement/verify': {
    active: true,
    trial: true,
    expiresAt: '2099-01-01T00:00:00.000Z',
    productId: SUBSCRIPTION_ID,
    pass: 'fake',
  },
};
