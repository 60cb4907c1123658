import { entitlementRoutes } from '../../server/entitlement/routes.js';
import { createHttpServer } from '../../server/http/createHttpServer.js';
import { PASS_ENV } from '../support/pass.js';

export const NOW = Date.parse('2027-03-01T10:00:00Z');
export const inDays = days => NOW + days * 24 * 60 * 60 * 1000;
export const isoInDays = days => new Date(inDays(days)).toISOString();

/** The verify route alone, at `NOW`. `verify` gives the answer's fields and its `status`. */
export const startVerifyRoute = async (t, receiptCheckers, env = PASS_ENV) => {
  const logLines = [];
  const app = await createHttpServer({
    env,
    logStream: { write: line => logLines.push(line) },
  });
  t.after(() => app.close());
  await app.register(entitlementRoutes, {
    env,
    receiptCheckers,
    clock: { now: () => NOW },
  });
  const verify = async (store, receipt) => {
    const response = await app.inject({
      method: 'POST',
      url: '/entitlement/verify',
      payload: { store, receipt },
    });
    return { status: response.statusCode, ...response.json() };
  };
  return { verify, logLines };
};

/** What tests compare of an entitlement. */
export const gistOf = ({ active, trial, expiresAt, pass }) => [
  active ? (trial ? 'trial' : 'paid') : 'ended',
  expiresAt,
  pass ? 'pass' : 'no pass',
];
