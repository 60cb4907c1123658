import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Status } from '@apple/app-store-server-library';
import { APP_ID, SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import { UnsecuredJWT } from 'jose';
import {
  createSigningChain,
  startAppStore,
} from '../../test/stores/appStore.js';
import {
  gistOf,
  inDays,
  isoInDays,
  startVerifyRoute,
} from '../../test/stores/verifyRoute.js';

const chain = createSigningChain();
const BOUGHT = {
  originalTransactionId: '2000000123',
  bundleId: APP_ID,
  productId: SUBSCRIPTION_ID,
  environment: 'Production',
  signedDate: inDays(-10),
  expiresDate: inDays(20),
};

const start = async t => {
  const store = await startAppStore(t, chain);
  const route = await startVerifyRoute(t, { apple: store.checker });
  const setLatest = (status, changes, renewal) =>
    store.latest.set(BOUGHT.originalTransactionId, {
      status,
      transaction: { ...BOUGHT, ...changes },
      renewal,
    });
  setLatest(Status.ACTIVE);
  return {
    store,
    setLatest,
    verify: receipt => route.verify('apple', receipt),
  };
};

test("Apple's latest word decides, whatever the phone's transaction says", async t => {
  const { setLatest, verify } = await start(t);
  const receipt = await chain.sign(BOUGHT);
  const answerTo = async (...latest) => {
    setLatest(...latest);
    return gistOf(await verify(receipt));
  };
  const lapsed = { expiresDate: inDays(-2) };
  const ended = ['ended', isoInDays(-2), 'no pass'];

  assert.deepEqual(await answerTo(Status.ACTIVE), [
    'paid',
    isoInDays(20),
    'pass',
  ]);
  assert.deepEqual(
    await answerTo(Status.ACTIVE, {
      offerType: 1,
      offerDiscountType: 'FREE_TRIAL',
    }),
    ['trial', isoInDays(20), 'pass'],
  );
  assert.deepEqual(await answerTo(Status.EXPIRED, lapsed), ended);
  assert.deepEqual(await answerTo(Status.ACTIVE, lapsed), ended);
  assert.deepEqual(await answerTo(Status.BILLING_RETRY, lapsed), ended);
  assert.deepEqual(
    await answerTo(Status.REVOKED, { revocationDate: inDays(-2) }),
    ended,
  );
  assert.deepEqual(
    await answerTo(Status.BILLING_GRACE_PERIOD, lapsed, {
      gracePeriodExpiresDate: inDays(4),
    }),
    ['paid', isoInDays(4), 'pass'],
  );
});

test('an expired transaction finds its renewal', async t => {
  const { verify } = await start(t);
  const old = await chain.sign({ ...BOUGHT, expiresDate: inDays(-10) });
  assert.deepEqual(gistOf(await verify(old)), ['paid', isoInDays(20), 'pass']);
});

test("App Review's sandbox purchase is accepted", async t => {
  const { setLatest, verify } = await start(t);
  setLatest(Status.ACTIVE, { environment: 'Sandbox' });
  const receipt = await chain.sign({ ...BOUGHT, environment: 'Sandbox' });
  assert.equal((await verify(receipt)).active, true);
});

test("a forged transaction, or another app's or product's, is refused", async t => {
  const { verify } = await start(t);
  const [header, , signature] = (await chain.sign(BOUGHT)).split('.');
  const [, longer] = (
    await chain.sign({ ...BOUGHT, expiresDate: inDays(999) })
  ).split('.');

  for (const receipt of [
    [header, longer, signature].join('.'),
    await createSigningChain().sign(BOUGHT),
    new UnsecuredJWT({ ...BOUGHT, environment: 'Xcode' }).encode(),
    await chain.sign({ ...BOUGHT, environment: 'LocalTesting' }),
    await chain.sign({ ...BOUGHT, bundleId: 'bg.other.app' }),
    await chain.sign({ ...BOUGHT, productId: 'other' }),
    'not\0a transaction',
  ]) {
    const { status, code } = await verify(receipt);
    assert.deepEqual([status, code], [422, 'invalid_receipt']);
  }
});

test('an outage at Apple is not an answer about the purchase', async t => {
  const { store, verify } = await start(t);
  store.isDown = true;
  const { status, code } = await verify(await chain.sign(BOUGHT));
  assert.deepEqual([status, code], [503, 'store_unavailable']);
});
