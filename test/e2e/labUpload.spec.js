import sharp from 'sharp';
import { reportPdf, reportPhoto } from '../lab/reportPdf.js';
import { expect, test } from './support/fixtures.js';
import {
  bloodTest,
  button,
  chooseFiles,
  haemoglobinRow,
  openLab,
  OTHER_ROWS,
  pressAnalyse,
  relaunchIntoLab,
  startTrial,
  waitForReport,
} from './support/labSteps.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

test.beforeEach(async ({ page, site }) => {
  await openApp(page, site);
  await startTrial(page);
  await press(page, 'Ново изследване');
});

const expectFileCount = (page, count) =>
  expect
    .poll(() =>
      page.evaluate(
        async () => (await (await caches.open('lab-pages')).keys()).length,
      ),
    )
    .toBe(count);

test('Acceptance 9: a 6-page PDF is rejected with the 5-page limit', async ({
  page,
}) => {
  for (const [file, message] of [
    [await reportPdf({ rows: OTHER_ROWS, pages: 6 }), 'Най-много 5 страници'],
    [Buffer.alloc(10 * 1024 * 1024 + 1), 'Файлът е над 10 MB'],
    [Buffer.from('no PDF'), 'Файлът не се отваря като PDF'],
  ]) {
    await chooseFiles(page, 'PDF файл', file);
    await expect(shownText(page, message)).toBeVisible();
    await expect(button(page, 'Анализирай')).toBeDisabled();
  }
  await expectFileCount(page, 0);

  await chooseFiles(
    page,
    'PDF файл',
    await reportPdf({ rows: OTHER_ROWS, pages: 5 }),
  );
  await expect(button(page, 'Анализирай')).toBeEnabled();
});

test('Acceptance 12: Analyse is disabled offline', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await chooseFiles(page, 'PDF файл', await bloodTest('2026-05-31', '135'));
  await expect(shownText(page, '1 страница')).toBeVisible();
  await expect(
    shownText(page, 'За анализа е нужна връзка с интернет.'),
  ).toBeVisible();
  await expect(button(page, 'Анализирай')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Анализирай')).toBeEnabled();
});

test('photos are shrunk, limited to five, reordered, retaken and removed', async ({
  page,
}) => {
  const imageOf = width =>
    sharp({ create: { width, height: 600, channels: 3, background: 'white' } })
      .png()
      .toBuffer();
  const expectWidths = widths =>
    expect
      .poll(() =>
        shown(page, 'page')
          .locator('img')
          .evaluateAll(images => images.map(image => image.naturalWidth)),
      )
      .toEqual(widths);

  await chooseFiles(
    page,
    'Галерия',
    ...(await Promise.all([4000, 502, 503, 504, 505, 506].map(imageOf))),
  );
  await expect(shownText(page, 'Най-много 5 страници')).toBeVisible();
  await expectWidths([2000, 502, 503, 504, 505]);

  await press(page, 'Премести страница 1 надолу');
  await press(page, 'Премахни страница 5');
  await press(page, 'Снимай страница 3 отново');
  await chooseFiles(page, /^Снимай$/, await imageOf(700));
  await expectWidths([502, 2000, 700, 504]);
  await expectFileCount(page, 4);
});

test('a photo is read after consent, and deleting the report deletes it', async ({
  page,
}) => {
  const uploads = [];
  page.on(
    'request',
    request => request.url().includes('/lab/') && uploads.push(request),
  );
  await page.getByRole('button', { name: 'Камера' }).click();
  await chooseFiles(
    page,
    /^Снимай$/,
    await reportPhoto({ rows: [haemoglobinRow('135'), ...OTHER_ROWS] }),
  );

  await press(page, 'Анализирай');
  await expect(page.getByRole('dialog')).toContainText(
    'Не пазим нито страниците, нито резултатите',
  );
  await press(page, 'Отказ');
  await expect(page.getByRole('dialog')).toBeHidden();
  await Promise.all([
    page.getByText('Разчитаме резултатите').waitFor(),
    pressAnalyse(page),
  ]);
  await waitForReport(page);
  expect(uploads).toHaveLength(1);
  await expect(
    shown(page, 'marker').filter({ hasText: 'Хемоглобин' }),
  ).toContainText('135 g/L');

  await press(page, 'Изтрий изследването');
  await press(page, 'Изтрий');
  await expect(shownText(page, 'Още няма изследвания')).toBeVisible();
  await expectFileCount(page, 0);
});

test('cancelling, a killed app and a server fault all keep the pages, and withdrawn consent is asked for again', async ({
  page,
}) => {
  await page.route('**/lab/analyse*', () => {});
  await chooseFiles(page, 'PDF файл', await bloodTest('2026-05-31', '135'));
  await Promise.all([
    page.waitForRequest('**/lab/analyse*'),
    pressAnalyse(page),
  ]);
  await press(page, 'Спри анализа');

  await Promise.all([
    page.waitForRequest('**/lab/analyse*'),
    press(page, 'Анализирай'),
  ]);
  await relaunchIntoLab(page);
  await shown(page, 'report').filter({ hasText: 'Неуспешен анализ' }).click();

  await page.route('**/lab/analyse*', route => route.fulfill({ status: 500 }));
  await press(page, 'Опитай отново');
  await expect(shownText(page, 'Нещо се обърка при нас')).toBeVisible();

  await page.unrouteAll();
  await openTab(page, 'Още');
  await page.getByRole('button', { name: 'Оттегли съгласието' }).click();
  await openLab(page);
  await press(page, 'Опитай отново');
  await press(page, 'Съгласявам се');
  await waitForReport(page);
  await expect(shown(page, 'marker')).toHaveCount(3);
});
