import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../../test-results/e2e',
  globalSetup: './support/globalSetup.js',
  // The server runs as Node loads it, not through Playwright's compiler.
  build: { external: ['**/server/**', '**/domain/**', '**/dev/**'] },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '50%',
  fullyParallel: true,
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 800 },
    locale: 'bg-BG',
    timezoneId: 'Europe/Sofia',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
  },
});
