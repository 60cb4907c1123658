import { expect, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

const TITLES = [
  'Настинка и грип',
  'Кашлица',
  'Болно гърло',
  'Хрема',
  'Температура',
  'Болка',
];

test.beforeEach(async ({ page, site }) => {
  await openApp(page, site);
  await openTab(page, 'Лекарства');
});

test('all six symptom pages open offline, one tap from their warning signs', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  for (const title of TITLES) {
    await press(page, title);
    await press(page, 'Кога да потърсите лекар или 112');
    await expect(
      page.getByRole('button', { name: 'Обади се на 112' }),
    ).toBeInViewport();
    await expect(shownText(page, 'Бебета и деца')).toBeVisible();
    await expect(shownText(page, 'Информацията е справочна')).toBeVisible();
    await press(page, 'Назад');
  }
});

test('a substance opens its over-the-counter products, and the search can go on from there', async ({
  page,
}) => {
  await press(page, 'Болка');
  await press(page, 'Цени без рецепта: диклофенак');
  await expect(shown(page, 'medicine')).toHaveText([/гел 1%/, /гел 1%/]);

  await page.getByRole('searchbox').fill('аналгин');
  await expect(shown(page, 'medicine').first()).toContainText('Аналгин');
});

test('the emergency button dials 112', async ({ page, site }) => {
  await page.goto(site.url);
  const app = page.frameLocator('iframe');
  await openTab(app, 'Лекарства');
  await press(app, 'Температура');
  await press(app, 'Обади се на 112');
  await expect(page.getByLabel('Dialer')).toContainText('tel:112');
});
