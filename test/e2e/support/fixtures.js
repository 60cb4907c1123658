import { test as base, expect } from '@playwright/test';
import { createTestDatabase } from '../../support/database.js';
import { startSite } from './site.js';

export { expect };

/** For `test.use`: a phone in the centre of Sofia that shares its position. */
export const IN_SOFIA = {
  permissions: ['geolocation'],
  geolocation: { latitude: 42.69364, longitude: 23.32123 },
};

export const test = base.extend({
  /** A server of the test's own, on a copy of the demo catalogue. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, provide) => {
    const { db, url, drop } = await createTestDatabase(
      process.env.E2E_TEMPLATE,
    );
    const site = await startSite(db);
    await provide({ ...site, databaseUrl: url });
    await site.close();
    await drop();
  },

  page: async ({ page }, provide) => {
    const uncaught = [];
    page.on('pageerror', error => uncaught.push(error.stack));
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});
