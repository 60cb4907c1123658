import { defineInterface } from './defineInterface';

/**
 * - `getOffer()` resolves to `{price, hasFreeMonth}`, with the monthly price as the store writes it.
 * - `purchase()`, `restore(known)` and `getEntitlement(known)` resolve to an Entitlement with its
 *   `receipt`, or to null when there is no purchase. `known` is the last one, if any. They reject
 *   with a BillingObstacle, which says nothing against a known entitlement.
 * - `watch(listener)` calls it when the store has news, and gives a function that stops it.
 * - `manage()` opens the store's page for cancelling.
 */
export const implementBilling = defineInterface('Billing', [
  'getOffer',
  'purchase',
  'restore',
  'getEntitlement',
  'watch',
  'manage',
]);

/** `kind` is `cancelled`, `pending` (not paid yet), `unconfirmed` (by our server) or `store` (out of reach). */
export class BillingObstacle extends Error {
  constructor(kind) {
    super(`Billing: ${kind}`);
    this.kind = kind;
  }
}
