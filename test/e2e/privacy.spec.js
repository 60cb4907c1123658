import {
  cabinetItem,
  field,
  fillItem,
  reminderTimes,
} from './support/cabinet.js';
import { crashApp } from './support/crashApp.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import {
  addReport,
  bloodTest,
  button,
  chooseFiles,
  openLab,
  readSheet,
  startTrial,
} from './support/labSteps.js';
import { addToList, ANALGIN, openList, watchPack } from './support/lists.js';
import { askToSubscribe, subscribe } from './support/mail.js';
import { openApp } from './support/openApp.js';
import {
  openMedicine,
  openTab,
  press,
  shown,
  shownText,
} from './support/steps.js';

const EMAIL = 'maria@example.com';
const BARCODE = '03800000000010';

// What stands in for the installed app and its PDF maker. A phone makes none of these requests.
const INSTALLED = /^\/(app|print|(fonts\/)?[\w.]+\.(m?js|json|css|ttf))$/;
const STANDARD_HEADER =
  /^(accept(-encoding|-language)?|cache-control|connection|content-(length|type)|host|if-none-match|origin|pragma|referer|sec-.+|user-agent)$/;

/** Every query parameter, JSON field and header of its own that a route may be sent. Other routes get none. */
const ALLOWED = {
  'GET /pharmacies': ['bbox'],
  'GET /products': ['atc', 'counted', 'otc', 'q'],
  'POST /crashes': ['appVersion', 'frames', 'message', 'name', 'platform'],
  'POST /entitlement/verify': ['receipt', 'store'],
  'POST /lab/analyse': ['authorization', 'lang'],
  'POST /newsletter': ['email'],
  'POST /newsletter/status': ['token'],
  'POST /newsletter/unsubscribe': ['token'],
};

const describeRequest = request => ({
  method: request.method(),
  url: new URL(request.url()),
  headers: request.headers(),
  body: /json/.test(request.headers()['content-type'])
    ? request.postDataJSON()
    : {},
});

const fieldsByRoute = calls => {
  const fields = {};
  for (const { method, url, headers, body } of calls) {
    const route = `${method} ${url.pathname.replace('/api', '')}`;
    const sent = [
      ...url.searchParams.keys(),
      ...Object.keys(body),
      ...Object.keys(headers).filter(name => !STANDARD_HEADER.test(name)),
    ];
    if (sent.length > 0 || method !== 'GET') {
      fields[route] = [...new Set([...(fields[route] ?? []), ...sent])].sort();
    }
  }
  return fields;
};

/** Parts of the paths that are neither a route's own word nor something in the catalogue. */
const unknownPathParts = async (calls, db) => {
  const { rows } = await db.query(
    'SELECT id FROM products UNION SELECT id FROM packs',
  );
  const known = new Set([BARCODE, ...rows.map(({ id }) => id)]);
  return calls
    .flatMap(({ url }) => url.pathname.split('/'))
    .filter(part => !/^[a-z-]*$/.test(part) && !known.has(part));
};

const readStorage = async page => {
  const { cookies, origins } = await page
    .context()
    .storageState({ indexedDB: true });
  return {
    cookies,
    records: origins
      .flatMap(({ indexedDB }) => indexedDB)
      .flatMap(({ stores }) => stores)
      .flatMap(({ records }) => records),
    // The store's own account is not the app's to delete.
    other: origins
      .flatMap(({ localStorage }) => localStorage)
      .filter(({ name }) => name !== 'sandbox-store'),
    files: await page.evaluate(() => caches.keys()),
    reminders: await reminderTimes(page),
  };
};

const walkMap = async page => {
  await expect(shown(page, 'nearest-open')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Денонощни' }).click();
  await press(page, 'Покажи списъка');
  await shown(page, 'pharmacy').first().click();
  await expect(shown(page, 'pharmacy-heading')).toBeVisible();
  await press(page, 'Маршрут');
};

const walkMedicines = async page => {
  await openTab(page, 'Лекарства');
  await press(page, 'Кашлица');
  await press(page, 'Цени без рецепта: амброксол');
  await expect(shown(page, 'medicine').first()).toBeVisible();
  await page.reload();
  await openMedicine(page, 'paracetamol', 'Парацетамол Софарма');
  await openTab(page, 'По разстояние');
  await openTab(page, 'Заместители');
  await press(page, 'Назад');
  await watchPack(page, ANALGIN);
  await addToList(page, ANALGIN);
  await openList(page);
};

const walkCabinet = async page => {
  await openTab(page, 'Аптечка');
  const suggesting = page.waitForResponse(/counted=false/);
  await fillItem(page, { label: 'Хапчетата на баба', expiry: '12.2098' });
  await suggesting;
  await press(page, 'Запази');
  await expect(cabinetItem(page, 'баба')).toBeVisible();
  await press(page, 'Сканирай опаковка');
  await field(page, 'Code in front of the camera').fill(
    `01${BARCODE}1749010021SERIAL77`,
  );
  await page.keyboard.press('Enter');
  await expect(field(page, 'Лекарство')).toHaveValue(/Аналгин/);
  await press(page, 'Запази');
};

const walkLab = async (page, report) => {
  await startTrial(page);
  await addReport(page, report, { isFirst: true });
  await readSheet(page);
};

const walkMore = async (page, site) => {
  // PostgreSQL's error quotes the address, and gets logged.
  await site.db.query(
    'ALTER TABLE newsletter_addresses ADD CONSTRAINT broken CHECK (false)',
  );
  await askToSubscribe(page, EMAIL);
  await expect(shownText(page, 'Опитайте отново след малко')).toBeVisible();
  await site.db.query(
    'ALTER TABLE newsletter_addresses DROP CONSTRAINT broken',
  );
  await subscribe(page, site, EMAIL);
  await press(page, 'Поверителност');
  await crashApp(page, 'Cannot read Хемоглобин');
};

const deleteWithRequestsInFlight = async (page, report) => {
  const held = [];
  const hold = url => page.route(url, route => held.push(route));
  await hold('**/lab/analyse*');
  await openLab(page);
  await press(page, 'Ново изследване');
  await chooseFiles(page, 'PDF файл', report);
  await press(page, 'Анализирай');
  await expect.poll(() => held.length).toBe(1);

  await openTab(page, 'Още');
  await hold('**/entitlement/verify');
  await press(page, 'Възстанови покупките');
  await expect.poll(() => held.length).toBe(2);

  await press(page, 'Изтрий всичките ми данни');
  await expect(page.getByRole('dialog')).toContainText('абонамент продължава');
  await press(page, 'Изтрий всичко');
  await button(page, 'Разбирам').waitFor({ timeout: 60000 });
  await Promise.all(held.map(route => route.continue()));
  await (await held[1].request().response()).finished();
  // Nothing signals that no write is coming.
  await page.waitForTimeout(1000);
};

test.use(IN_SOFIA);

test('the whole app sends no position or identifier, logs nothing personal, and deletes everything', async ({
  page,
  site,
}) => {
  test.slow();
  const requests = [];
  page.on('request', request => requests.push(describeRequest(request)));
  const report = await bloodTest('2026-03-02', '112');

  await openApp(page, site);
  await walkMap(page);
  await walkMedicines(page);
  await walkCabinet(page);
  await walkLab(page, report);
  await walkMore(page, site);
  const { cookies, ...kept } = await readStorage(page);
  await deleteWithRequestsInFlight(page, report);

  await test.step('every request goes to our API, with only what its route needs', async () => {
    const sent = requests.filter(
      ({ url }) => !/^(blob|data):/.test(url.protocol),
    );
    expect(new Set(sent.map(({ url }) => url.origin))).toEqual(
      new Set([site.url]),
    );
    const calls = sent.filter(({ url }) => !INSTALLED.test(url.pathname));
    expect.soft(fieldsByRoute(calls)).toEqual(ALLOWED);
    expect.soft(await unknownPathParts(calls, site.db)).toEqual([]);
    expect.soft(cookies).toEqual([]);

    const areas = calls.flatMap(({ url }) => url.searchParams.getAll('bbox'));
    expect.soft(new Set(areas)).toEqual(new Set(['23.20,42.45,23.55,42.80']));
    expect
      .soft(
        decodeURI(JSON.stringify(calls)).match(
          /42\.69|23\.32|SERIAL77|Хемоглобин/g,
        ),
      )
      .toBeNull();
  });

  await test.step("the server's log holds no address, search term or IP", () => {
    const log = site.logLines.join('');
    expect.soft(log).toContain('"route":"/newsletter"');
    expect
      .soft(log)
      .not.toMatch(
        /maria|paracetamol|амброксол|%D0|bbox|\d+\.\d+\.\d+\.\d+|::1/i,
      );
  });

  await test.step("searches are counted, and the cabinet's own words are not", async () => {
    await site.api.searchCounts.flush();
    const { rows } = await site.db.query('SELECT term FROM search_counts');
    expect.soft(rows).toContainEqual({ term: 'paracetamol' });
    expect.soft(JSON.stringify(rows)).not.toContain('баба');
  });

  await test.step('storage is empty after deletion', async () => {
    expect.soft(Object.values(kept)).not.toContainEqual([]);
    expect.soft(Object.values(await readStorage(page)).flat()).toEqual([]);
    const { rows } = await site.db.query(
      'SELECT FROM newsletter_addresses UNION ALL SELECT FROM newsletter_requests',
    );
    expect.soft(rows).toEqual([]);
  });
});
