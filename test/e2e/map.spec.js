import { announceChange } from '../../server/database/changes.js';
import { getJson } from '../support/catalogue.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import { openApp, passOnboarding } from './support/openApp.js';
import { press, shown, shownText } from './support/steps.js';
import { pharmacyRecord } from '../support/pharmacyRecord.js';

const markers = page => page.getByTestId(/^marker-/);
const pins = app => app.getByTestId('marker-pin').getByRole('button');
const filterBy = (page, name) => page.getByRole('checkbox', { name }).click();
const servePharmacies = (page, json) =>
  page.route('**/api/pharmacies*', route => route.fulfill({ json }));

test('Acceptance 1: with location denied, the map centres on the capital, under the banner, and pins load', async ({
  page,
  site,
}) => {
  await openApp(page, site);
  await expect(
    shownText(page, 'Включете местоположението за аптеки наблизо'),
  ).toBeVisible();
  await expect(
    page.getByTestId('marker-town').filter({ hasText: 'София' }),
  ).toBeAttached();
  await expect(page.getByTestId('marker-cluster').first()).toBeVisible();

  await press(page, 'Изберете град или село');
  await page.getByRole('searchbox').fill('plovdiv');
  await shown(page, 'town').first().click();
  await expect(shown(page, 'nearest-open')).toContainText(
    /, Пловдив.*Отворено/,
  );
});

test('a map that fails gives way to the list', async ({ page, site }) => {
  await page.route('**/borders.json', route => route.abort());
  await openApp(page, site);
  await expect(shownText(page, /Картата не се зареди/)).toBeVisible();
  await expect(shown(page, 'pharmacy').first()).toContainText('София');
});

test.describe('with a position', () => {
  test.use(IN_SOFIA);

  test('Acceptance 2: the 24h filter leaves only pharmacies that never close, each marked open', async ({
    page,
    site,
  }) => {
    await openApp(page, site);
    await filterBy(page, 'Денонощни');
    await expect(shown(page, 'nearest-open')).toContainText(
      'Отворено денонощно',
    );
    await expect(
      pins(page).and(page.getByLabel(/Затворено|Няма данни/)),
    ).toHaveCount(0);

    await press(page, 'Покажи списъка');
    await expect(shown(page, 'pharmacy').nth(3)).toBeVisible();
    await expect(
      shown(page, 'pharmacy').filter({ hasNotText: 'Отворено денонощно' }),
    ).toHaveCount(0);
  });

  test('Acceptance 3: Call opens the dialer with the number, and Navigate the maps app with the coordinates', async ({
    page,
    site,
  }) => {
    await servePharmacies(page, [
      pharmacyRecord({ phone: '+35920100100', lat: 42.694 }),
    ]);
    await page.setViewportSize({ width: 1100, height: 900 });
    await page.goto(site.url);
    const app = page.frameLocator('iframe');
    await passOnboarding(app);
    await pins(app).click();

    await press(app, 'Обаждане');
    await expect(page.getByLabel('Dialer')).toContainText('tel:+35920100100');
    await press(app, 'Маршрут');
    await expect(page.getByLabel('Maps app')).toContainText(
      /geo:42.694,23.3201.*daddr=42.694,23.3201/,
    );
  });

  test('the area loads first, by its grid cell, and the country then works with no API', async ({
    page,
    site,
  }) => {
    const queries = [];
    page.on(
      'request',
      request =>
        request.url().includes('/api/pharmacies') &&
        queries.push(new URL(request.url()).searchParams.get('bbox')),
    );
    await openApp(page, site);
    await press(page, 'Търсене на аптека');
    await page.getByRole('searchbox').fill('варна');
    await shown(page, 'town').first().click();
    await expect(shown(page, 'nearest-open')).toContainText('Варна');
    expect(queries).toEqual(['23.20,42.45,23.55,42.80', null]);

    await page.route('**/api/**', route => route.abort());
    await page.reload();
    await expect(shownText(page, /Офлайн – данни от/)).toBeVisible();
    await expect(pins(page).first()).toBeAttached();
    await press(page, 'Търсене на аптека');
    await page.getByRole('searchbox').fill('burgas');
    await shown(page, 'pharmacy').first().click();
    await expect(shown(page, 'pharmacy-heading')).toContainText('Бургас');
  });

  test('abroad, it shows the capital and says why', async ({
    page,
    site,
    context,
  }) => {
    await context.setGeolocation({ latitude: 51.5, longitude: -0.13 });
    await openApp(page, site);
    await expect(shownText(page, /извън България/)).toBeVisible();
    await press(page, 'Покажи списъка');
    await expect(shown(page, 'pharmacy').first()).toContainText('София');
    await expect(shownText(page, /\d\sкм/)).toHaveCount(0);
  });

  for (const count of [4000, 40000]) {
    test(`${count} pharmacies never mount more than 150 markers`, async ({
      page,
      site,
    }) => {
      await site.db.query('UPDATE pharmacies SET retired_at = now()');
      await site.db.query(
        `INSERT INTO pharmacies (id, name, city, address, lat, lng, approximate)
         SELECT at, 'Аптека', 'София', '', 42.6936 + sin(at) * at / $1 / 4, 23.3212 + cos(at) * at / $1 / 3, false
         FROM generate_series(1, $1::integer) AS at`,
        [count],
      );
      await announceChange(site.db, 'pharmacies');
      await expect
        .poll(async () => (await getJson(site.api, '/pharmacies')).length)
        .toBe(count);
      await page.setViewportSize({ width: 1000, height: 1200 });
      await openApp(page, site);
      for (let step = 0; step < 8; step++) {
        await expect(page.getByTestId('marker-cluster').first()).toBeAttached();
        expect(await markers(page).count()).toBeLessThanOrEqual(150);
        await press(page, 'Zoom out');
      }
    });
  }
});

test.describe('on a phone set to another time zone', () => {
  test.use({ ...IN_SOFIA, timezoneId: 'America/New_York' });

  test("pharmacies in one building open as a list, and a badge follows Sofia's clock and holidays", async ({
    page,
    site,
  }) => {
    const hours = [{ day: 1, open: '14:00', close: '19:30' }];
    await servePharmacies(
      page,
      ['a', 'b'].map(id => pharmacyRecord({ id, hours, lat: 42.694 })),
    );
    await page.clock.install({ time: '2027-05-03T13:50+03:00' });
    await openApp(page, site);
    await press(page, '2 аптеки');
    await page.getByRole('dialog').getByTestId('pharmacy').first().click();

    const heading = shown(page, 'pharmacy-heading');
    await expect(heading).toContainText(/Отваря в 14:00.*Празник/);
    await page.clock.fastForward('10:00');
    await expect(heading).toContainText('Отворено до 19:30');
  });
});
