import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createHttpServer } from './createHttpServer.js';

const listen = async (t, env) => {
  const app = await createHttpServer({ env });
  app.all('/', async () => ({}));
  app.post('/slow', () => sleep(3000, { isDone: true }));
  t.after(() => app.close());
  return new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
};

/** The status of one request with each X-Forwarded-For, where a client may make one. */
const statusesOf = async (t, TRUSTED_PROXIES, forwardedFors) => {
  const url = await listen(t, { TRUSTED_PROXIES, RATE_LIMIT_PER_MINUTE: 1 });
  const statuses = [];
  for (const forwardedFor of forwardedFors) {
    const invented = `198.51.100.${statuses.length}`;
    const headers = {
      'x-forwarded-for': forwardedFor,
      'x-real-ip': invented,
      forwarded: `for=${invented}`,
    };
    statuses.push((await fetch(url, { headers })).status);
  }
  return statuses;
};

test('a header counts for nothing unless a trusted proxy sent it', async t => {
  for (const proxies of [undefined, '10.0.0.0/8']) {
    assert.deepEqual(
      await statusesOf(t, proxies, ['192.0.2.1', '192.0.2.2']),
      [200, 429],
    );
  }
});

test('behind proxies each client has its own limit, whatever it claims', async t => {
  assert.deepEqual(
    await statusesOf(t, '127.0.0.1, 10.0.0.0/8', [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.3, 192.0.2.1',
      '10.0.0.5, 192.0.2.1, 10.0.0.6',
      '::ffff:192.0.2.1',
    ]),
    [200, 200, 429, 429, 429],
  );
});

test('the addresses of one IPv6 network share a limit', async t => {
  assert.deepEqual(
    await statusesOf(t, 'loopback', [
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8:0:1::1',
    ]),
    [200, 429, 200],
  );
});

test('trusting everybody is refused at the start', async () => {
  for (const TRUSTED_PROXIES of ['true', '1', '*', '0.0.0.0/0', '::1,::/0']) {
    await assert.rejects(
      createHttpServer({ env: { TRUSTED_PROXIES } }),
      /TRUSTED_PROXIES: list your proxies/,
    );
  }
});

test(
  'slow clients are dropped, and one that waits for us is not',
  { timeout: 25000 },
  async t => {
    const url = await listen(t, { CLIENT_TIMEOUT_SECONDS: 2 });
    const untilDropped = (opening, drip) =>
      new Promise(resolve => {
        const socket = connect(url.port, url.hostname).on('error', () => {});
        socket.write(opening);
        const timer = drip && setInterval(() => socket.write(drip), 100);
        socket.resume().on('close', () => resolve(clearInterval(timer)));
      });
    const head = 'POST / HTTP/1.1\r\nHost: neven\r\n';

    const [patient] = await Promise.all([
      fetch(new URL('/slow', url), { method: 'POST' }),
      untilDropped(''),
      untilDropped(head, 'X-More: 1\r\n'),
      untilDropped(
        `${head}Content-Type: application/json\r\nContent-Length: 9\r\n\r\n{`,
      ),
    ]);
    assert.deepEqual(await patient.json(), { isDone: true });
  },
);
