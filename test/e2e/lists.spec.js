import { isOpen } from '@neven/domain/pharmacies/openStatus';
import { inSofia } from '@neven/domain/sofiaTime';
import { announceChange } from '../../server/database/changes.js';
import { bruteForce, pairTotal } from '../support/baskets.js';
import { findPack, getJson } from '../support/catalogue.js';
import { cabinetItem, field } from './support/cabinet.js';
import { evictCache } from './support/cache.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import {
  addToList,
  ANALGIN,
  changeOffers,
  NUROFEN,
  openList,
  openLists,
  openPack,
  PARACETAMOL,
} from './support/lists.js';
import { openApp } from './support/openApp.js';
import {
  euro,
  openTab,
  press,
  shown,
  shownText,
  showPanels,
} from './support/steps.js';

const { latitude: lat, longitude: lng } = IN_SOFIA.geolocation;

/** The answers of a brute-force search over what the API serves, for `[medicine, quantity]` pairs. */
const expectedFor = async ({ api }, wanted, accepts) => {
  const items = [];
  for (const [{ query, size }, quantity] of wanted) {
    items.push({ ...(await findPack(api, query, size)), quantity });
  }
  const pharmacies = await getJson(api, '/pharmacies');
  const { rows, oneStop, twoStops } = bruteForce(items, {
    pharmaciesById: new Map(
      pharmacies.map(pharmacy => [pharmacy.id, pharmacy]),
    ),
    position: { lat, lng },
    accepts,
  });
  const [{ pharmacy }] = rows
    .filter(row => pairTotal(row, row) === oneStop)
    .sort((a, b) => a.metres - b.metres);
  return { pharmacy, oneStop, twoStops };
};

test.beforeEach(({ page, site }) => openApp(page, site));

test.describe('with a position', () => {
  test.use(IN_SOFIA);

  test('Shopping list: three medicines go from search to a route', async ({
    page,
    site,
  }) => {
    const wanted = [
      [ANALGIN, 1],
      [PARACETAMOL, 2],
      [NUROFEN, 1],
    ];
    const { pharmacy, oneStop, twoStops } = await expectedFor(
      site,
      wanted,
      ({ metres }) => metres !== null && metres <= 5000,
    );
    const sent = [];
    page.on('request', request => sent.push(request.url(), request.postData()));
    await showPanels(page);

    for (const [medicine, quantity] of wanted) {
      await addToList(page, medicine, quantity);
    }
    await openList(page);
    const cheapest = shown(page, 'cheapest-stop');
    await expect(cheapest).toContainText(pharmacy.address);
    await expect(cheapest).toContainText(euro(oneStop));
    await expect(shownText(page, 'Най-близката с всичко')).toBeVisible();
    await expect(shown(page, 'split')).toContainText(
      `Втората спирка спестява ${euro(oneStop - twoStops)}`,
    );
    await shown(page, 'split').click();
    await expect(shown(page, 'split-stop')).toHaveCount(2);
    await expect(shown(page, 'incomplete-stop').first()).toContainText(
      /за 2 от 3.*Без /,
    );

    await press(page, 'Сподели списъка');
    await expect(page.getByLabel('Shared text')).toContainText(
      /Моят списък.*Парацетамол Софарма.*2 × 20\sтаблетки/,
    );
    await expect(page.getByLabel('Shared text')).toContainText(euro(oneStop));

    await press(page, 'Маршрут');
    await expect(page.getByLabel('Maps app')).toContainText(
      `geo:${pharmacy.lat},${pharmacy.lng}`,
    );

    await cheapest.click();
    await expect(shown(page, 'list-cost')).toContainText(euro(oneStop));
    expect(sent.join()).not.toContain('42.69');
  });

  test('a cheaper pack size and a cheaper alternative are offered, and swapped only on a tap', async ({
    page,
    site,
  }) => {
    for (const [query, size, price] of [
      [PARACETAMOL.query, 20, 300],
      [PARACETAMOL.query, 30, 500],
      [PARACETAMOL.query, 60, 700],
      ['paracetamol ecopharm', 20, 100],
    ]) {
      const { pack } = await findPack(site.api, query, size);
      await changeOffers(site, pack, `price_minor = ${price}`);
    }
    await addToList(page, PARACETAMOL, 3);
    await openList(page);
    await expect(shown(page, 'swap-size')).toContainText(
      /1 × 60\sтаблетки.*Спестявате 2,00/,
    );
    await expect(shown(page, 'swap-alternative')).toContainText(
      /Екофарм.*Спестявате 6,00.*Попитайте лекар или фармацевт/,
    );
    await expect(shown(page, 'cheapest-stop')).toContainText(euro(900));

    await press(shown(page, 'swap-size'), 'Замени в списъка');
    await expect(shown(page, 'cheapest-stop')).toContainText(euro(700));
    await press(page, 'Върни');
    await expect(shown(page, 'cheapest-stop')).toContainText(euro(900));
  });

  test('doubts stay in the total, and the last comparison outlives the cache', async ({
    page,
    site,
    context,
  }) => {
    const { pack } = await findPack(site.api, ANALGIN.query, ANALGIN.size);
    await changeOffers(
      site,
      pack,
      "price_minor = 222, stock = 'unknown', stocked_at = NULL, priced_at = now() - interval '50 hours'",
    );
    await addToList(page, ANALGIN);
    await openList(page);
    const doubtfulTotal =
      /2,22.*Непотвърдена наличност.*Цената може да е променена/;
    await expect(shown(page, 'cheapest-stop')).toContainText(doubtfulTotal);

    await page.route('**/api/**', route => route.abort());
    await evictCache(page);
    await page.reload();
    await openTab(page, 'Лекарства');
    await context.setOffline(true);
    await openList(page);
    await expect(shownText(page, 'Офлайн – данни от')).toBeVisible();
    await expect(shownText(page, 'от последното сравнение')).toBeVisible();
    await expect(shown(page, 'cheapest-stop')).toContainText(doubtfulTotal);

    await page.unrouteAll();
    await context.setOffline(false);
    await expect(shownText(page, 'Офлайн – данни от')).toBeHidden();

    await page.route('**/api/**', route => route.abort());
    await page.clock.setSystemTime(
      inSofia(Date.now()).add(13, 'days').valueOf(),
    );
    await page.reload();
    await openList(page);
    await expect(
      page.getByRole('button', { name: 'Опитай отново' }),
    ).toBeVisible();
    await expect(shown(page, 'cheapest-stop')).toHaveCount(0);
  });
});

test('without a position, a list is compared in a town, and among open pharmacies', async ({
  page,
  site,
}) => {
  const isInPlovdiv = ({ pharmacy }) => pharmacy.ekatte === '56784';
  const all = await expectedFor(site, [[ANALGIN, 1]], isInPlovdiv);
  const night = inSofia(Date.now()).add(1, 'day').hour(2).valueOf();
  const open = await expectedFor(
    site,
    [[ANALGIN, 1]],
    shop => isInPlovdiv(shop) && isOpen(shop.pharmacy, night),
  );
  expect(open.oneStop).toBeGreaterThan(all.oneStop);
  await page.clock.setSystemTime(night);

  await addToList(page, ANALGIN);
  await openList(page);
  await press(page, 'Изберете град или село');
  await page.getByRole('searchbox', { name: 'Град или село' }).fill('plovdiv');
  await shown(page, 'town').first().click();
  await expect(shown(page, 'cheapest-stop')).toContainText(euro(all.oneStop));
  await page.getByRole('checkbox', { name: 'Отворени' }).click();
  await expect(shown(page, 'cheapest-stop')).toContainText(euro(open.oneStop));
});

test('lists are named, edited, kept and deleted', async ({ page }) => {
  const name = async text => {
    await page.getByRole('textbox', { name: 'Име на списъка' }).fill(text);
    await press(page, 'Запази');
  };
  await addToList(page, NUROFEN);
  await openLists(page);
  await press(page, 'Нов списък');
  await name(' моят  списък');
  await expect(page.getByText('Вече имате списък с това име.')).toBeVisible();
  await name('За мама');
  await press(page, 'Добави лекарство');
  await page.getByRole('searchbox').fill(ANALGIN.query);
  await shown(page, 'medicine').first().click();
  await press(page, 'В списъка');
  await expect(page.getByRole('radio', { name: 'За мама' })).toBeChecked();
  await press(page, 'Добави');
  await press(page.getByRole('alert').filter({ hasText: 'За мама' }), 'Отвори');

  await openTab(page, 'В списъка · 1');
  await press(shown(page, 'list-item'), 'Една опаковка повече');
  await expect(shown(page, 'list-item')).toContainText('2 опаковки');
  await page.getByRole('button', { name: 'Махни Аналгин' }).click();
  await press(page, 'Върни');
  await press(page, 'Още действия');
  await press(page, 'Преименувай');
  await name('Месечна рецепта');
  await expect(page.getByRole('textbox')).toBeHidden();

  await page.reload();
  await openList(page, 'Месечна рецепта');
  await openTab(page, 'В списъка · 1');
  await expect(shown(page, 'list-item')).toContainText(/Аналгин.*2 опаковки/);
  await press(page, 'Още действия');
  await press(page, 'Изтрий списъка');
  await press(page, 'Изтрий');
  await expect(shown(page, 'list')).toHaveText([/Моят списък.*Нурофен Форте/]);
});

test('a medicine goes from the cabinet to a list once its pack is chosen', async ({
  page,
}) => {
  await openPack(page, PARACETAMOL);
  await press(page, 'В аптечката');
  await field(page, 'Годно до').fill('12.2099');
  await press(page, 'Запази');
  await openTab(page, 'Аптечка');
  await cabinetItem(page, 'Парацетамол').getByRole('button').first().click();
  // The covered screen must not draw its thousands of offers.
  expect(await page.getByTestId('offer').count()).toBeLessThan(50);
  await press(page, 'Добави в списък за пазаруване');
  const add = page.getByRole('button', { name: 'Добави', exact: true });
  await expect(add).toBeDisabled();
  await page.getByRole('radio', { name: '60 таблетки' }).click();
  await add.click();
  await press(page, 'Отвори');
  await openTab(page, 'В списъка · 1');
  await expect(shown(page, 'list-item')).toContainText('60 таблетки');
});

test('a listed pack that the registers have merged into another opens as that one', async ({
  page,
  site,
}) => {
  const { product, pack } = await findPack(
    site.api,
    ANALGIN.query,
    ANALGIN.size,
  );
  await addToList(page, ANALGIN);
  // Nobody sells the successor, so the screen would not choose it by itself.
  await site.db.query(
    `WITH successor AS (
       INSERT INTO packs SELECT 'successor', product_id, '{}', true, facts FROM packs WHERE id = $1
     )
     UPDATE packs SET registered = false, successor_id = 'successor' WHERE id = $1`,
    [pack.id],
  );
  await announceChange(site.db, 'medicines');
  await expect
    .poll(() => getJson(site.api, `/products/${product.id}/packs`))
    .not.toContainEqual(pack);

  await page.reload();
  await openList(page);
  await openTab(page, 'В списъка · 1');
  await shown(page, 'list-item')
    .getByText(/Аналгин/)
    .click();
  await expect(page.getByRole('radio', { name: /^20 таблетки/ })).toBeChecked();
});
