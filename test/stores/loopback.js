import { generateKeyPairSync } from 'node:crypto';
import Fastify from 'fastify';

export const newKeyPair = (type, options) =>
  generateKeyPairSync(type, {
    ...options,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** Serves `routes` on loopback until the test ends, and gives the address. */
export const serveOnLoopback = (t, routes) => {
  const server = Fastify({ forceCloseConnections: true });
  t.after(() => server.close());
  return server.register(routes).listen({ port: 0, host: '127.0.0.1' });
};
