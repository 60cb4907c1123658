import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { entitlementSchema } from '@neven/domain/records/entitlement';
import { startSandboxStore } from '../../dev/store/sandboxChecker.js';
import { createSigningChain, newAppleKey } from '../../test/stores/appStore.js';
import { NOW, startVerifyRoute } from '../../test/stores/verifyRoute.js';
import { PASS_ENV } from '../../test/support/pass.js';
import { createPasses } from './passes.js';
import { createReceiptCheckers } from './receiptCheckers.js';

const { receiptCheckers: SANDBOX } = startSandboxStore().parts;
const MINUTE_LEFT = JSON.stringify({
  isInForce: true,
  isTrial: true,
  endsAt: NOW + 60000,
});

test('the pass ends no later than the subscription', async t => {
  const { verify } = await startVerifyRoute(t, SANDBOX);
  const { pass } = entitlementSchema.parse(
    await verify('sandbox', MINUTE_LEFT),
  );
  const isValidAt = time =>
    createPasses({ env: PASS_ENV, clock: { now: () => time } }).isValid(pass);
  assert.equal(await isValidAt(NOW + 59000), true);
  assert.equal(await isValidAt(NOW + 60000), false);
});

test("production's checkers refuse the sandbox store, and name what is not set", async t => {
  const { verify, logLines } = await startVerifyRoute(
    t,
    createReceiptCheckers({}),
  );
  assert.equal((await verify('sandbox', MINUTE_LEFT)).status, 422);
  assert.equal((await verify('constructor', 'x')).status, 422);
  assert.equal((await verify('apple', 'x')).code, 'not_configured');
  assert.equal((await verify('google', 'x')).code, 'not_configured');
  assert.equal((await verify('google', 'x'.repeat(20001))).status, 400);
  assert.match(
    logLines.join(),
    /APPLE_KEY_FILE[^]*GOOGLE_SERVICE_ACCOUNT_FILE/,
  );
});

test('without a secret for passes, no purchase is confirmed', async t => {
  const { verify } = await startVerifyRoute(t, SANDBOX, {});
  assert.equal((await verify('sandbox', MINUTE_LEFT)).status, 503);
});

test('key files are read at start, and a wrong one is named', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(folder, { recursive: true }));
  const write = async (name, content) => {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  };
  const root = await write('root.cer', createSigningChain().root);
  const env = {
    APPLE_ROOT_CERTIFICATE_FILES: `${root}, ${root}`,
    APPLE_APP_ID: '123',
    APPLE_KEY_FILE: await write('key.p8', newAppleKey().privateKey),
    APPLE_KEY_ID: 'key',
    APPLE_ISSUER_ID: 'issuer',
    GOOGLE_SERVICE_ACCOUNT_FILE: await write(
      'account.json',
      '{"client_email": "a@example.test", "private_key": "k"}',
    ),
  };

  const { apple, google } = createReceiptCheckers(env);
  assert.deepEqual([typeof apple, typeof google], ['function', 'function']);
  assert.throws(() => createReceiptCheckers({ ...env, APPLE_KEY_FILE: root }), {
    message: `APPLE_KEY_FILE: cannot read a private key from ${root}`,
  });
});
