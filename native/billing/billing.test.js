import { Platform } from 'react-native';
import { SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import * as iap from 'react-native-iap';
import { TRIAL } from '../../test/app/memoryBilling';
import { createBilling } from './createBilling';
import { createPhoneStore } from './phoneStore';

jest.mock('react-native-iap', () => ({
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = {
  id: '1',
  productId: SUBSCRIPTION_ID,
  purchaseToken: TRIAL.receipt,
  purchaseState: 'purchased',
};
const ENDED = { ...TRIAL, active: false, pass: null };
const MONTHLY = { priceAmountMicros: '2990000', formattedPrice: '2,99 €' };
const googleOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const BASE_PLAN = googleOffer('base', MONTHLY);
const FREE_MONTH = googleOffer(
  'free',
  { priceAmountMicros: '0', formattedPrice: 'Free' },
  MONTHLY,
);

const post = jest.fn();

const billingOn = platform => {
  jest.resetAllMocks();
  Platform.OS = platform;
  post.mockResolvedValue({ data: TRIAL });
  iap.fetchProducts.mockResolvedValue([
    {
      displayPrice: '€2.99',
      introductoryPricePaymentModeIOS: 'free-trial',
      subscriptionOffers: [BASE_PLAN, FREE_MONTH],
    },
  ]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getPendingTransactionsIOS.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: () => {} });
  iap.purchaseErrorListener.mockReturnValue({ remove: () => {} });
  endPurchaseWith(iap.purchaseUpdatedListener, PURCHASE);
  return createBilling(createPhoneStore(), { post });
};

const endPurchaseWith = (listen, event) =>
  iap.requestPurchase.mockImplementation(async () =>
    listen.mock.lastCall[0](event),
  );

test("Google's offer is the renewing price, with the free month only when it is listed", async () => {
  const billing = billingOn('android');
  expect(await billing.getOffer()).toMatchObject({
    price: '2,99 €',
    hasFreeMonth: true,
  });
  expect(await billing.purchase()).toEqual(TRIAL);
  expect(
    iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers,
  ).toEqual([{ sku: SUBSCRIPTION_ID, offerToken: 'free' }]);
  expect(post).toHaveBeenCalledWith('/entitlement/verify', {
    store: 'google',
    receipt: TRIAL.receipt,
  });

  iap.fetchProducts.mockResolvedValue([{ subscriptionOffers: [BASE_PLAN] }]);
  expect(await billing.getOffer()).toMatchObject({
    price: '2,99 €',
    hasFreeMonth: false,
  });
});

test.each([true, false])(
  "Apple's free month follows its eligibility: %s",
  async hasFreeMonth => {
    const billing = billingOn('ios');
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(hasFreeMonth);
    expect(await billing.getOffer()).toEqual({ price: '€2.99', hasFreeMonth });
  },
);

test('a purchase is acknowledged only once the server confirms it, and is never bought twice', async () => {
  const billing = billingOn('android');
  post.mockRejectedValueOnce(new Error('500'));
  await expect(billing.purchase()).rejects.toMatchObject({
    kind: 'unconfirmed',
  });
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  expect(await billing.purchase()).toEqual(TRIAL);
  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
  expect(iap.requestPurchase).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'pending',
    'android',
    'purchaseUpdatedListener',
    { ...PURCHASE, purchaseState: 'pending' },
  ],
  ['pending', 'ios', 'purchaseErrorListener', { code: 'deferred-payment' }],
  ['cancelled', 'ios', 'purchaseErrorListener', { code: 'user-cancelled' }],
  [
    'store',
    'android',
    'purchaseErrorListener',
    { code: 'billing-unavailable' },
  ],
])(
  '%s on %s ends the purchase and unlocks nothing',
  async (kind, platform, listener, event) => {
    const billing = billingOn(platform);
    endPurchaseWith(iap[listener], event);
    await expect(billing.purchase()).rejects.toMatchObject({ kind });
    expect(post).not.toHaveBeenCalled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  },
);

test('when the store lists nothing, or is down, the server decides on the last receipt', async () => {
  const billing = billingOn('android');
  expect(await billing.restore()).toBeNull();
  expect(post).not.toHaveBeenCalled();
  expect(await billing.restore(TRIAL)).toEqual(TRIAL);

  iap.initConnection.mockRejectedValue({ code: 'init-connection' });
  expect(await billing.getEntitlement(TRIAL)).toEqual(TRIAL);
  post.mockResolvedValue({ data: ENDED });
  expect(await billing.getEntitlement(TRIAL)).toEqual(ENDED);
});

test('an expired transaction that iOS still holds is finished before a new purchase', async () => {
  const billing = billingOn('ios');
  const stale = { ...PURCHASE, id: '0' };
  iap.getPendingTransactionsIOS.mockResolvedValue([stale]);
  post.mockResolvedValueOnce({ data: ENDED });
  expect(await billing.purchase()).toEqual(TRIAL);
  expect(
    iap.finishTransaction.mock.calls.map(([{ purchase }]) => purchase),
  ).toEqual([stale, PURCHASE]);
});
