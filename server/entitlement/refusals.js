import { Refusal } from '../refusal.js';

export const invalidReceipt = () =>
  new Refusal(
    'invalid_receipt',
    "The store does not know this as a purchase of the app's subscription.",
    422,
  );

export const storeUnavailable = () =>
  new Refusal(
    'store_unavailable',
    'The store could not be asked. Try again later.',
    503,
  );
