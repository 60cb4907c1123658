import { announceChange } from '../../server/database/changes.js';
import { findPack } from '../support/catalogue.js';
import { untilCached } from './support/cache.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import {
  euro,
  openMedicine,
  openTab,
  press,
  searchMedicine,
  shown,
  shownText,
} from './support/steps.js';

test.beforeEach(({ page, site }) => openApp(page, site));

test('Acceptance 4: every pack size is listed, and the lowest price in stock is highlighted', async ({
  page,
  site,
}) => {
  const { pack } = await findPack(site.api, 'paracetamol sopharma', 30);
  await site.db.query(
    "UPDATE offers SET stock = 'out' FROM listings WHERE listings.id = listing_id AND listings.pack_id = $1 AND price_minor <= $2",
    [pack.id, pack.lowestPriceMinor],
  );
  await announceChange(site.db, 'offers');
  const { rows } = await site.db.query(
    "SELECT min(price_minor) FROM pack_offers WHERE pack_id = $1 AND stock <> 'out'",
    [pack.id],
  );
  expect(rows[0].min).toBeGreaterThan(pack.lowestPriceMinor);

  await openMedicine(page, 'paracetamol', 'Парацетамол Софарма');
  await expect(
    page.getByRole('radiogroup', { name: 'Опаковка' }).getByRole('radio'),
  ).toHaveText(['20 таблетки', '30 таблетки', '60 таблетки']);
  await page.getByRole('radio', { name: '30 таблетки' }).click();
  await expect(shown(page, 'best-offer')).toContainText('Най-ниска цена');
  await expect(shown(page, 'best-offer')).toContainText(euro(rows[0].min));
  await expect(shown(page, 'best-offer')).toContainText('€ / табл.');
  await expect(page.getByRole('tab', { name: 'По разстояние' })).toBeHidden();
});

test('Acceptance 5: a registered medicine without offers gets the notice and its substance', async ({
  page,
}) => {
  await searchMedicine(page, 'калпол');
  const notice = shown(page, 'missing-notice');
  await expect(notice).toContainText(
    'регистрирано в България, но го няма в каталозите',
  );
  await expect(notice.getByTestId('medicine').first()).toContainText(
    'Панадол Бебе',
  );

  await notice.getByTestId('medicine').first().click();
  await expect(shown(page, 'best-offer')).toContainText('€ / ml');
});

test('Acceptance 12: offline, Medicines shows cached results under the label', async ({
  page,
  context,
}) => {
  await openMedicine(page, 'аналгин', 'таблетки');
  const [price] = (await shown(page, 'best-offer').innerText()).match(
    /\d+,\d\d\s€/,
  );
  await untilCached(page, '/offers');
  await untilCached(page, '/pharmacies{}');
  await page.reload();
  await openTab(page, 'Лекарства');
  await context.setOffline(true);

  await press(page, 'аналгин');
  await expect(
    shownText(page, /Офлайн – данни от \d\d\.\d\d\.\d{4}/),
  ).toBeVisible();
  await shown(page, 'medicine').filter({ hasText: 'таблетки' }).first().click();
  await expect(shown(page, 'best-offer')).toContainText(price);

  await press(page, 'Назад');
  await searchMedicine(page, 'нурофен');
  await expect(shownText(page, 'Няма връзка с интернет')).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'medicine').first()).toContainText('Нурофен');
});

test('a slow answer to an old query never replaces a newer one', async ({
  page,
}) => {
  const held = new Promise(resolve =>
    page.route('**/products?q=aspirin', resolve),
  );
  await searchMedicine(page, 'aspirin');
  const slow = await held;
  await searchMedicine(page, 'concor');
  await expect(shown(page, 'medicine').first()).toContainText('Конкор');

  await Promise.all([page.waitForEvent('requestfinished'), slow.continue()]);
  await expect(shown(page, 'medicine')).toHaveText([/Конкор/, /Конкор/]);
});

test('a search that finds nothing suggests checking the spelling', async ({
  page,
}) => {
  await searchMedicine(page, 'щщщщщ');
  await expect(shownText(page, 'Проверете изписването')).toBeVisible();
});

test('the language changes everywhere, and is kept', async ({ page }) => {
  await openTab(page, 'Още');
  await page.getByRole('button', { name: 'Език' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('tab', { name: 'Medicines' })).toBeVisible();
  await page.reload();
  await openTab(page, 'Medicines');
  await page.getByRole('searchbox').fill('ксарелто');
  await expect(shown(page, 'medicine').first()).toContainText(
    /Xarelto.*from \d+\.\d\d/,
  );
});

test.describe('with a position', () => {
  test.use(IN_SOFIA);

  test('offers sort by distance, and alternatives and the leaflet open', async ({
    page,
  }) => {
    await openMedicine(page, 'paratsetamol', 'Парацетамол Софарма');
    await expect(shownText(page, 'Най-близо')).toBeVisible();
    await openTab(page, 'По разстояние');
    await expect(shownText(page, /\d0\sм/).first()).toBeVisible();

    await openTab(page, 'Заместители');
    await expect(shown(page, 'medicine')).toHaveText([
      /Екофарм.*\/ табл\./,
      /Панадол/,
      /Акорд/,
    ]);

    await page.getByRole('button', { name: 'Накратко за лекарството' }).click();
    await expect(page.getByRole('dialog')).toContainText('N02BE01');
  });
});
