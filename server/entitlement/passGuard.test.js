import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { PASS_ENV, passHeaders } from '../../test/support/pass.js';
import { createHttpServer } from '../http/createHttpServer.js';
import { createPassGuard } from './passGuard.js';

const NOW = Date.parse('2027-03-01T10:00:00Z');
const clockAt = time => ({ now: () => time });

const startGuarded = async (t, env = PASS_ENV) => {
  const app = await createHttpServer({ env });
  t.after(() => app.close());
  const onRequest = createPassGuard(app, { env, clock: clockAt(NOW) });
  app.post('/guarded', { onRequest }, async () => ({}));
  return headers => app.inject({ method: 'POST', url: '/guarded', headers });
};

test('a fresh pass gets in, and names nobody', async t => {
  const headers = await passHeaders({ clock: clockAt(NOW) });
  assert.equal((await (await startGuarded(t))(headers)).statusCode, 200);
  assert.deepEqual(decodeJwt(headers.authorization.split(' ')[1]), {
    aud: 'lab',
    exp: NOW / 1000 + 3600,
  });
});

test('a missing, expired, foreign or unsigned pass is refused', async t => {
  const ask = await startGuarded(t);
  const unsigned = new UnsecuredJWT({ aud: 'lab', exp: NOW }).encode();
  for (const headers of [
    {},
    { authorization: 'Bearer a.b.c' },
    { authorization: `Bearer ${unsigned}` },
    await passHeaders({ clock: clockAt(NOW - 3600000) }),
    await passHeaders({
      env: { PASS_SECRET: 'x'.repeat(32) },
      clock: clockAt(NOW),
    }),
  ]) {
    const response = await ask(headers);
    assert.equal(response.statusCode, 401);
    assert.equal(response.json().code, 'pass_required');
  }
});

test('without a secret the route is off, and a short secret stops the start', async t => {
  assert.equal((await (await startGuarded(t, {}))({})).statusCode, 503);
  await assert.rejects(startGuarded(t, { PASS_SECRET: 'short' }), {
    code: 'bad_settings',
  });
});
