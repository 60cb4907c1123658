import { randomBytes } from 'node:crypto';

/** The sandbox store's side on the server. Its receipts are unsigned, and state their own terms. */
export const startSandboxStore = () => ({
  env: { PASS_SECRET: randomBytes(32).toString('hex') },
  parts: { receiptCheckers: { sandbox: async receipt => JSON.parse(receipt) } },
});
