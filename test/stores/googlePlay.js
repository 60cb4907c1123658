import { createPublicKey } from 'node:crypto';
import { APP_ID } from '@neven/domain/records/entitlement';
import { jwtVerify } from 'jose';
import { createGoogleChecker } from '../../server/entitlement/google.js';
import { newKeyPair, serveOnLoopback } from './loopback.js';

const ACCESS_TOKEN = 'loopback-access';
const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens`;

/** Google's token endpoint and Play Developer API on loopback, and the real checker pointed at them. */
export const startGooglePlay = async t => {
  const key = newKeyPair('rsa', { modulusLength: 2048 });
  const store = { purchases: new Map(), isDown: false, isKeyRevoked: false };

  const url = await serveOnLoopback(t, async server => {
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (request, body) => new URLSearchParams(body),
    );
    server.post('/token', async ({ body }, reply) => {
      await jwtVerify(body.get('assertion'), createPublicKey(key.publicKey));
      return store.isKeyRevoked
        ? reply.code(400).send({ error: 'invalid_grant' })
        : { access_token: ACCESS_TOKEN, expires_in: 3600 };
    });
    server.get(`${PURCHASES}/:token`, async ({ headers, params }, reply) => {
      const fail = code => reply.code(code).send({ error: { code } });
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
        return fail(401);
      }
      return store.isDown
        ? fail(503)
        : (store.purchases.get(params.token) ?? fail(400));
    });
  });

  const fetchImplementation = (address, { method, headers, body }) =>
    fetch(url + new URL(address).pathname, { method, headers, body });
  return Object.assign(store, {
    checker: createGoogleChecker(
      { client_email: 'neven@example.test', private_key: key.privateKey },
      { fetchImplementation },
    ),
  });
};
