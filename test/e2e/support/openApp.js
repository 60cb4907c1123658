import { press } from './steps.js';

/** Location is then granted or refused, as the test's `permissions` say. `app` is a page or a frame. */
export const passOnboarding = async app => {
  await press(app, 'Разбирам');
  await press(app, 'Продължи');
  await app.getByRole('tab', { name: 'Карта' }).waitFor();
};

/** Opens a fresh install, and goes as far as the tabs. To start it again, reload the page. */
export const openApp = async (page, site) => {
  await page.goto(`${site.url}/app`);
  await passOnboarding(page);
};
