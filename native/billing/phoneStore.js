import { Platform } from 'react-native';
import {
  APP_ID,
  SUBSCRIPTION_ID as sku,
} from '@neven/domain/records/entitlement';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import { BillingObstacle } from '../../src/services/billing';

const OBSTACLES = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'unconfirmed',
};

const connected = call => async () => {
  try {
    await initConnection();
    return await call();
  } catch (error) {
    throw new BillingObstacle(OBSTACLES[error.code] ?? 'store');
  }
};

const readAppleOffer = async product => ({
  price: product.displayPrice,
  hasFreeMonth:
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    (await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS)),
});

// Google lists only the offers that this user can have. The last phase is the one that renews.
const readGoogleOffer = ({ subscriptionOffers: offers }) => {
  const phasesOf = offer => offer.pricingPhasesAndroid.pricingPhaseList;
  const free = offers.find(
    offer => Number(phasesOf(offer)[0].priceAmountMicros) === 0,
  );
  const chosen = free ?? offers.find(offer => phasesOf(offer).length === 1);
  return {
    price: phasesOf(chosen).at(-1).formattedPrice,
    hasFreeMonth: Boolean(free),
    offerToken: chosen.offerTokenAndroid,
  };
};

const getOffer = async () => {
  const [product] = await fetchProducts({ skus: [sku], type: 'subs' });
  return Platform.OS === 'ios'
    ? readAppleOffer(product)
    : readGoogleOffer(product);
};

const toPurchase = purchase => ({
  receipt: purchase.purchaseToken,
  isPending: purchase.purchaseState === 'pending',
  acknowledge: async () =>
    purchase.isAcknowledgedAndroid ||
    finishTransaction({ purchase, isConsumable: false }),
});

// The outcome comes as an event, not from `requestPurchase`.
const buy = async () => {
  const { offerToken } = await getOffer();
  let listeners = [];
  return new Promise((resolve, reject) => {
    listeners = [
      purchaseUpdatedListener(purchase => resolve(toPurchase(purchase))),
      purchaseErrorListener(reject),
    ];
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku },
        google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] },
      },
    }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
};

// On iOS an expired transaction that was never finished stands in the way of a new purchase.
const listPurchases = async () => {
  const purchases = [
    ...(await getPendingTransactionsIOS()),
    ...(await getAvailablePurchases()),
  ];
  return [
    ...new Map(purchases.map(purchase => [purchase.id, purchase])).values(),
  ]
    .filter(({ productId }) => productId === sku)
    .map(toPurchase);
};

/** The App Store or Google Play, for `createBilling`. */
export const createPhoneStore = () => ({
  name: Platform.OS === 'ios' ? 'apple' : 'google',
  getOffer: connected(getOffer),
  buy: connected(buy),
  listPurchases: connected(listPurchases),
  sync: connected(restorePurchases),
  manage: connected(() =>
    deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: APP_ID }),
  ),
  watch: listener => purchaseUpdatedListener(() => listener()).remove,
});
