import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APP_ID, SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import { invalidReceipt } from './refusals.js';

// A cancelled subscription runs to its end. A refunded one is expired.
const STATES_IN_FORCE = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const TOKEN_SHAPE = /^\w[\x21-\x7e]*$/;

export const createGoogleChecker = (serviceAccount, transporterOptions) => {
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions,
  });
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: credentials,
    retry: false,
  });

  return async token => {
    if (!TOKEN_SHAPE.test(token)) {
      throw invalidReceipt();
    }
    // Apart, because a 400 here is about our key and not about the purchase.
    await credentials.getAccessToken();
    const { data } = await purchases.subscriptionsv2
      .get({ packageName: APP_ID, token })
      .catch(error => {
        throw UNKNOWN_TOKEN_STATUSES.includes(error.status)
          ? invalidReceipt()
          : error;
      });
    const item = data.lineItems?.find(
      ({ productId }) => productId === SUBSCRIPTION_ID,
    );
    if (!item) {
      throw invalidReceipt();
    }
    return {
      isInForce: STATES_IN_FORCE.includes(data.subscriptionState),
      isTrial: Boolean(item.offerPhase?.freeTrial),
      endsAt: item.expiryTime && Date.parse(item.expiryTime),
    };
  };
};
