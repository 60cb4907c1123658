import { crashApp } from './support/crashApp.js';
import { expect, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

test.beforeEach(async ({ page, site }) => {
  await openApp(page, site);
  await openTab(page, 'Още');
});

test("the app's terms and privacy are the server's pages, word for word", async ({
  page,
  context,
  site,
}) => {
  const published = await context.newPage();
  for (const [title, path] of [
    ['Условия за ползване', 'terms'],
    ['Поверителност', 'privacy'],
  ]) {
    await published.goto(`${site.apiUrl}/${path}`);
    const paragraphs = await published.locator('h2 ~ p').allTextContents();
    expect(paragraphs).toContain('privacy@neven.example');
    await press(page, title);
    for (const paragraph of paragraphs) {
      await expect(shownText(page, paragraph)).toBeVisible();
    }
    await press(page, 'Назад');
  }
});

test('sources have their credit and dates, and More has the version', async ({
  page,
}) => {
  await expect(shownText(page, /версия \d+\.\d+\.\d+/)).toBeVisible();
  await press(page, 'Източници на данни');
  await expect(shown(page, 'source')).toContainText([
    /bda\.bg.*Данни към 01\./,
    /ncpr\.bg.*Данни към 01\./,
    /kolkostruva\.bg.*Данни към/,
    /OpenStreetMap.*Данни към/,
  ]);
});

test('a crash is recovered from, and reported only while the switch is on', async ({
  page,
  site,
}) => {
  const reports = page.getByRole('switch', { name: 'Доклади за сривове' });
  for (const [checked, message] of [
    [false, 'Invalid date'],
    [true, 'Invalid length'],
  ]) {
    await openTab(page, 'Още');
    await reports.click();
    await expect(reports).toBeChecked({ checked });
    await crashApp(page, message);
  }
  await expect
    .poll(async () => (await site.db.query('SELECT * FROM crash_counts')).rows)
    .toMatchObject([
      { report: { name: 'TypeError', message: 'Invalid length' }, crashes: 1 },
    ]);
});
