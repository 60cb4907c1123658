import { randomBytes } from 'node:crypto';
import { createPasses } from '../../server/entitlement/passes.js';

/** Settings for a server that accepts `passHeaders()`. */
export const PASS_ENV = { PASS_SECRET: randomBytes(32).toString('hex') };

export const passHeaders = async ({ env = PASS_ENV, clock = Date } = {}) => ({
  authorization: `Bearer ${await createPasses({ env, clock }).issue()}`,
});
