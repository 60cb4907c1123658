import { pharmacyRecord } from '../../support/pharmacyRecord.js';
import { openApp } from '../support/openApp.js';
import { press, shown } from '../support/steps.js';

export const firstLaunch = async (page, site, guide) => {
  const { stop, stopWhilePending, stopOffline } = guide;
  await page.context().clearPermissions();
  await page.goto(`${site.url}/app`);
  await stop('disclaimer', 'Невен не замества лекар');
  await press(page, 'Разбирам');
  await stop('location', 'Аптеките около вас');
  await stopWhilePending('map', '**/api/pharmacies*', () =>
    press(page, 'Продължи'),
  );
  await stop('map-without-location', page.getByTestId('marker-cluster'));
  await stopOffline('map', /Офлайн/);

  await press(page, 'Изберете град или село');
  await stop('finder', /Търсете на кирилица/);
  await page.getByRole('searchbox').fill('щщщщ');
  await stop('finder-empty', 'Няма резултати');
  await page.getByRole('searchbox').fill('blagoevgrad');
  await stop('finder-results', shown(page, 'town'));
  await shown(page, 'town').first().click();
  await stop('town', shown(page, 'nearest-open'));

  await page.route('**/borders.json', route => route.abort());
  await page.reload();
  await stop('map-failed', shown(page, 'pharmacy'));
};

export const map = async (page, site, guide) => {
  const { stop, stopInDialog, stopOffline } = guide;
  await openApp(page, site);
  await stop('nearby', shown(page, 'nearest-open'));
  await stopOffline('nearby', /Офлайн/);
  await press(page, 'Покажи списъка');
  await stop('list', shown(page, 'pharmacy').nth(1));
  await shown(page, 'pharmacy').first().click();
  await stop('pharmacy', shown(page, 'week-hours'));

  const unknown = { hours: [], phone: null, nhifContract: null, lat: 42.694 };
  const json = ['a', 'b', 'c'].map(id =>
    pharmacyRecord({ ...unknown, id, approximate: id === 'c' }),
  );
  await page.route('**/api/pharmacies*', route => route.fulfill({ json }));
  await page.reload();
  await stop('nothing-open', /Не знаем за отворена аптека/);
  await stopInDialog('same-place', '2 аптеки');
  await page.getByRole('checkbox', { name: 'Денонощни' }).click();
  await stop('filtered-empty', 'Няма аптеки с тези филтри');
  await guide.tap('Махни филтрите');
  await press(page, 'Покажи списъка');
  await shown(page, 'pharmacy').nth(2).click();
  await stop('pharmacy-unplaced', 'Не знаем точното място');
};
