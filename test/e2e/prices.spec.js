import { metresToPharmacy } from '@neven/domain/distance';
import { findPack, getJson } from '../support/catalogue.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import {
  ANALGIN,
  changeOffers,
  openLists,
  openPack,
  watchPack,
} from './support/lists.js';
import { openApp } from './support/openApp.js';
import { euro, openTab, press, shown, shownText } from './support/steps.js';

const CONCOR = { query: 'concor 5', title: /\s5\smg/, size: 30 };
const { latitude: lat, longitude: lng } = IN_SOFIA.geolocation;

test.use(IN_SOFIA);
test.beforeEach(({ page, site }) => openApp(page, site));

test("a pack shows the state's maximum, the fund's range, and a chart with gaps", async ({
  page,
  site,
}) => {
  const { pack } = await findPack(site.api, CONCOR.query, CONCOR.size);
  const { minMinor, maxMinor } = pack.reimbursement;
  await site.db.query(
    'DELETE FROM daily_prices WHERE pack_id = $1 AND day BETWEEN current_date - 30 AND current_date - 20',
    [pack.id],
  );
  await openPack(page, CONCOR);
  await expect(shown(page, 'best-offer')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'offer').first()).toBeInViewport({ ratio: 1 });

  await press(page, 'За цената');
  await expect(shown(page, 'ceiling')).toContainText(euro(pack.ceilingMinor));
  await expect(shown(page, 'ceiling')).toContainText(
    pack.ceilingDate.split('-').reverse().join('.'),
  );
  await expect(shown(page, 'fund')).toContainText(
    `${euro(minMinor)} – ${euro(maxMinor)}`,
  );
  await expect(shown(page, 'fund')).toContainText(
    /зависи от диагнозата.*рецепта по НЗОК и аптека с договор/,
  );
  await expect(
    page.getByRole('img', { name: /Най-ниска цена: от.*Обичайна цена/ }),
  ).toBeVisible();
  await expect(shownText(page, 'Линията прекъсва')).toBeVisible();
});

test('when the cheapest pharmacy is closed, one tap shows those that are open', async ({
  page,
  site,
}) => {
  const { offers } = await findPack(site.api, ANALGIN.query, ANALGIN.size);
  const dearest = offers
    .filter(({ stock }) => stock === 'in_stock')
    .sort((a, b) => b.priceMinor - a.priceMinor)[0];
  const inThreeDays = {
    day: (new Date().getDay() + 3) % 7,
    open: '08:00',
    close: '09:00',
  };
  const json = (await getJson(site.api, '/pharmacies')).map(pharmacy => ({
    ...pharmacy,
    hours: [inThreeDays],
    is24h: pharmacy.id === dearest.pharmacyId,
  }));
  await page.route('**/api/pharmacies*', route => route.fulfill({ json }));
  await page.reload();
  await openPack(page, ANALGIN);

  const notice = page.getByRole('button', { name: 'Трябва ви сега?' });
  await notice.click();
  await expect(shown(page, 'best-offer')).toContainText(
    euro(dearest.priceMinor),
  );
  await expect(shown(page, 'offer')).toHaveCount(0);
  await expect(notice).toBeHidden();
});

test('offers are filtered, and the nearest town is named when nothing is near', async ({
  page,
  site,
}) => {
  const { offers } = await findPack(site.api, ANALGIN.query, ANALGIN.size);
  const pharmacies = await getJson(site.api, '/pharmacies');
  const offersAt = accepts => {
    const ids = new Set(pharmacies.filter(accepts).map(({ id }) => id));
    return offers.filter(
      ({ pharmacyId, stock }) => ids.has(pharmacyId) && stock !== 'out',
    );
  };
  const lowestOf = some =>
    euro(Math.min(...some.map(({ priceMinor }) => priceMinor)));

  await openPack(page, ANALGIN);
  await press(page, 'Филтри');
  await page.getByRole('radio', { name: 'До 3 км' }).click();
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: 'НЗОК' })
    .click();
  await page.getByRole('button', { name: /Покажи \d+ аптеки/ }).click();
  await expect(shown(page, 'best-offer')).toContainText('с тези филтри');
  await expect(shown(page, 'best-offer')).toContainText(
    lowestOf(
      offersAt(
        pharmacy =>
          pharmacy.nhifContract &&
          (metresToPharmacy({ lat, lng }, pharmacy) ?? Infinity) <= 3000,
      ),
    ),
  );
  await press(page, 'Махни филтъра НЗОК');

  const inPlovdiv = offersAt(({ city }) => city === 'Пловдив');
  await page.route('**/offers', route =>
    route.fulfill({
      json: [...offersAt(({ city }) => city === 'Варна'), ...inPlovdiv],
    }),
  );
  await shownText(page, 'където се предлага, е Пловдив').click();
  await expect(shown(page, 'best-offer')).toContainText('Пловдив');
  await expect(shown(page, 'best-offer')).toContainText(lowestOf(inPlovdiv));
});

test('a watch tells of a lower price and of a return to stock when the app opens', async ({
  page,
  site,
}) => {
  const { pack } = await findPack(site.api, ANALGIN.query, ANALGIN.size);
  const reopenWith = async assignments => {
    await changeOffers(site, pack, assignments);
    await page.reload();
  };
  await changeOffers(site, pack, "price_minor = 200, stock = 'in_stock'");
  await watchPack(page, ANALGIN);

  await reopenWith('price_minor = 170');
  await press(
    page.getByRole('alert').filter({ hasText: 'поевтиня с 0,30' }),
    'Отвори',
  );
  await expect(shown(page, 'watch')).toContainText(/от 1,70.*София/);

  await reopenWith("stock = 'out'");
  await openLists(page);
  await openTab(page, 'Следени цени');
  await expect(shown(page, 'watch')).toContainText('Не знаем за аптека');

  await reopenWith("stock = 'low', price_minor = 250");
  await openLists(page);
  await openTab(page, 'Следени · 1 новина');
  await shown(page, 'watch').getByText('Вече е налично').click();
  await press(page, 'Следите тази цена');
  await press(page, 'Спри следенето');
  await press(page, 'Назад');
  await expect(shownText(page, 'Не следите нито една цена')).toBeVisible();
});
