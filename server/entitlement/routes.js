import { setTimeout as sleep } from 'node:timers/promises';
import {
  entitlementSchema,
  receiptSchema,
  SUBSCRIPTION_ID,
} from '@neven/domain/records/entitlement';
import { answers } from '../http/schemas.js';
import { switchedOff } from '../http/switchedOff.js';
import { Refusal } from '../refusal.js';
import { createPasses } from './passes.js';
import { STORES } from './receiptCheckers.js';
import { invalidReceipt, storeUnavailable } from './refusals.js';

// Under the app's own 15 seconds. Apple's client has no time limit.
const STORE_TIMEOUT_MS = 10000;

const giveUp = async () => {
  await sleep(STORE_TIMEOUT_MS, null, { ref: false });
  throw storeUnavailable();
};

export const entitlementRoutes = async (app, parts) => {
  const { clock, receiptCheckers = {} } = parts;
  const passes = createPasses(parts);
  const checkers = new Map(Object.entries(receiptCheckers));
  for (const [store, { feature, settings }] of Object.entries(STORES)) {
    if (checkers.get(store) === null) {
      checkers.set(store, switchedOff(app, feature, Object.keys(settings)));
    }
  }

  const askStore = async ({ body: { store, receipt }, log }) => {
    if (!checkers.has(store)) {
      throw invalidReceipt();
    }
    try {
      return await Promise.race([checkers.get(store)(receipt), giveUp()]);
    } catch (error) {
      if (error instanceof Refusal) {
        throw error;
      }
      const status = error.status ?? error.httpStatusCode;
      log.error({ err: error, store, status }, 'store check failed');
      throw storeUnavailable();
    }
  };

  app.post(
    '/entitlement/verify',
    {
      onRequest: passes ? [] : switchedOff(app, 'Billing', ['PASS_SECRET']),
      // Each call spends some of the store's quota.
      config: { rateLimit: { max: 300 } },
      schema: {
        tags: ['Lab results'],
        summary: "Check a store's receipt, and get a pass for analysis",
        body: receiptSchema,
        response: answers(entitlementSchema),
      },
    },
    async (request, reply) => {
      const now = clock.now();
      const { isInForce, isTrial, endsAt } = await askStore(request);
      const active = isInForce && endsAt > now;
      reply.header('cache-control', 'no-store');
      return {
        active,
        trial: active && isTrial,
        expiresAt: new Date(
          active ? endsAt : Math.min(endsAt ?? now, now),
        ).toISOString(),
        productId: SUBSCRIPTION_ID,
        pass: active ? await passes.issue(endsAt) : null,
      };
    },
  );
};
