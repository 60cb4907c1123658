import { z } from 'zod';
import { positiveInteger, readSettings } from '../settings.js';

// Enough for the largest price file at 4 Mbit/s.
const WHOLE_REQUEST_MS = 10 * 60 * 1000;

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

const SETTINGS = {
  // Trusting every address would let any client name its own.
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .refine(
      addresses =>
        addresses.every(
          address =>
            proxyAddress.safeParse(address).success && !address.endsWith('/0'),
        ),
      "list your proxies' own addresses or ranges, such as 127.0.0.1,10.0.1.0/24",
    )
    .optional(),
  CLIENT_TIMEOUT_SECONDS: positiveInteger(30).pipe(z.number().max(300)),
};

/** Fastify's options for who a client is, and how long it may take. */
export const clientOptions = env => {
  const settings = readSettings(env, SETTINGS);
  const silenceMs = settings.CLIENT_TIMEOUT_SECONDS * 1000;
  return {
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    connectionTimeout: silenceMs,
    requestTimeout: WHOLE_REQUEST_MS,
    http: { headersTimeout: silenceMs, connectionsCheckingInterval: 1000 },
  };
};

function dropUnlessWaitingForUs(socket) {
  if (!this.req.complete || this.headersSent) {
    socket.destroy();
  }
}

/** A silent client is dropped, but not while it waits for an import or a lab report. */
export const spareWaitingClients = app =>
  app.server.on('request', (request, response) =>
    response.on('timeout', dropUnlessWaitingForUs),
  );

/** Node closes only the connections that are idle when it stops, and would wait out the others' keep-alive. */
export const closeConnectionsAsTheyFinish = app =>
  app.addHook('preClose', async () => {
    if (app.server.listening) {
      const timer = setInterval(() => app.server.closeIdleConnections(), 100);
      app.server.once('close', () => clearInterval(timer));
    }
  });
