import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SUBSCRIPTION_ID } from '@neven/domain/records/entitlement';
import { startGooglePlay } from '../../test/stores/googlePlay.js';
import {
  gistOf,
  isoInDays,
  startVerifyRoute,
} from '../../test/stores/verifyRoute.js';

const TOKEN = 'abcdefgh.AO-J1Oy_secret';

const start = async t => {
  const store = await startGooglePlay(t);
  const { verify, logLines } = await startVerifyRoute(t, {
    google: store.checker,
  });
  const setPurchase = (state, days, item) =>
    store.purchases.set(TOKEN, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [
        {
          productId: SUBSCRIPTION_ID,
          expiryTime: days && isoInDays(days),
          ...item,
        },
      ],
    });
  setPurchase('ACTIVE', 20);
  return {
    store,
    setPurchase,
    logLines,
    verify: token => verify('google', token),
  };
};

test("each of Google's states gives the right entitlement", async t => {
  const { setPurchase, verify } = await start(t);
  const refundedNow = ['ended', isoInDays(0), 'no pass'];
  for (const [purchase, gist] of [
    [
      ['ACTIVE', 20],
      ['paid', isoInDays(20), 'pass'],
    ],
    [
      ['ACTIVE', 20, { offerPhase: { freeTrial: {} } }],
      ['trial', isoInDays(20), 'pass'],
    ],
    [
      ['CANCELED', 5],
      ['paid', isoInDays(5), 'pass'],
    ],
    [
      ['IN_GRACE_PERIOD', 3],
      ['paid', isoInDays(3), 'pass'],
    ],
    [
      ['CANCELED', -1],
      ['ended', isoInDays(-1), 'no pass'],
    ],
    [
      ['ON_HOLD', -4],
      ['ended', isoInDays(-4), 'no pass'],
    ],
    [
      ['EXPIRED', -9],
      ['ended', isoInDays(-9), 'no pass'],
    ],
    [['EXPIRED', 20], refundedNow],
    [['PENDING'], ['ended', isoInDays(0), 'no pass']],
  ]) {
    setPurchase(...purchase);
    assert.deepEqual(gistOf(await verify(TOKEN)), gist, purchase[0]);
  }
});

test("a made-up token, or another product's, is refused", async t => {
  const { setPurchase, verify } = await start(t);
  setPurchase('ACTIVE', 20, { productId: 'other' });
  for (const token of [TOKEN, 'made-up', '..', 'a/../b?c', 'a\0', '\ud800']) {
    const { status, code } = await verify(token);
    assert.deepEqual([status, code], [422, 'invalid_receipt']);
  }
});

for (const fault of ['isDown', 'isKeyRevoked']) {
  test(`${fault} is not blamed on the purchase, and its token is not logged`, async t => {
    const { store, verify, logLines } = await start(t);
    store[fault] = true;
    const { status, code } = await verify(TOKEN);
    assert.deepEqual([status, code], [503, 'store_unavailable']);
    assert.match(logLines.join(), /store check failed/);
    assert.ok(!logLines.join().includes(TOKEN));
  });
}
