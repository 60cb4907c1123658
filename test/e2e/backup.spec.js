import {
  addItem,
  cabinetItem,
  field,
  fillItem,
  openCabinet,
  reminderTimes,
} from './support/cabinet.js';
import { expect, test } from './support/fixtures.js';
import { addToList, ANALGIN, openLists, watchPack } from './support/lists.js';
import { openApp, passOnboarding } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

const openFromMore = async (page, name) => {
  await openTab(page, 'Още');
  await page.getByRole('button', { name }).click();
};

const chooseFile = async (page, file) => {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Избери файл');
  await (await choosing).setFiles(file);
};

test("a backup carries the household's cabinet to a new phone, where reminders start once allowed", async ({
  page,
  site,
  browser,
}) => {
  await openCabinet(page, site);
  await addItem(page, { label: 'Моят мехлем', expiry: '3.27', lead: '7 дни' });
  await fillItem(page, { label: 'Нейни капки', expiry: '4.27' });
  await press(page, 'Добави човек');
  await field(page, 'Име').fill('Мария');
  await press(page.getByRole('dialog'), 'Запази');
  await expect(page.getByRole('radio', { name: 'Мария' })).toBeChecked();
  await press(page, 'Запази');
  await expect(cabinetItem(page, 'Нейни капки')).toContainText('Мария');

  await openFromMore(page, 'Резервно копие');
  await field(page, 'Парола').fill('невен и лайка');
  await field(page, 'Повторете паролата').fill('невен и лайка');
  const saving = page.waitForEvent('download');
  await press(page, 'Запази във файл');
  const path = await (await saving).path();

  const next = await browser.newPage();
  await openCabinet(next, site);
  await next.evaluate(() =>
    localStorage.setItem('dev:reminders:refused', 'yes'),
  );
  await openFromMore(next, 'Възстановяване от копие');
  await chooseFile(next, {
    name: 'cut.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"format":"neven-backup","ver'),
  });
  await expect(shownText(next, 'Файлът е повреден')).toBeVisible();
  await chooseFile(next, path);
  await field(next, 'Парола').fill('друга парола');
  await press(next, 'Отключи');
  await expect(shownText(next, 'Паролата не е вярна')).toBeVisible();
  await field(next, 'Парола').fill('невен и лайка');
  await press(next, 'Отключи');
  await expect(shownText(next, '2 нови или обновени записа')).toBeVisible();
  await press(next, 'Възстанови');

  await openTab(next, 'Аптечка');
  await next.getByRole('radio', { name: 'Мария' }).click();
  await expect(shown(next, 'cabinet-item')).toHaveText([/Нейни капки/]);
  await next.getByRole('radio', { name: 'Всички' }).click();
  await press(next, 'Търси в аптечката');
  await next.getByRole('searchbox').fill('mehlem');
  await expect(shown(next, 'cabinet-item')).toHaveText([/Моят мехлем/]);

  expect(await reminderTimes(next)).toEqual([]);
  await next.getByRole('button', { name: 'Известията са изключени' }).click();
  await expect.poll(() => reminderTimes(next)).toHaveLength(2);
  await next.close();
});

test('lists and watches go with "Delete all my data", and a backup brings them back', async ({
  page,
  site,
}) => {
  await openApp(page, site);
  await addToList(page, ANALGIN);
  await watchPack(page, ANALGIN);
  await openFromMore(page, 'Резервно копие');
  const saving = page.waitForEvent('download');
  await press(page, 'Запази във файл');
  const path = await (await saving).path();

  await page.reload();
  await openFromMore(page, 'Изтрий всичките ми данни');
  await press(page, 'Изтрий всичко');
  await passOnboarding(page);
  await openLists(page);
  await expect(shownText(page, 'Още нямате списък')).toBeVisible();
  await openTab(page, 'Следени цени');
  await expect(shownText(page, 'Не следите нито една цена')).toBeVisible();

  await openFromMore(page, 'Възстановяване от копие');
  await chooseFile(page, path);
  await press(page, 'Възстанови');
  await openTab(page, 'Лекарства');
  await expect(shown(page, 'watch')).toHaveText([/Аналгин/]);
  await openTab(page, 'Списъци');
  await expect(shown(page, 'list')).toHaveText([/Моят списък.*Аналгин/]);
});
