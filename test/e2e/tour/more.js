import { readFile } from 'node:fs/promises';
import { addItem, field, openCabinet } from '../support/cabinet.js';
import { chooseFiles } from '../support/labSteps.js';
import { askToSubscribe } from '../support/mail.js';
import { openApp } from '../support/openApp.js';
import { openTab, press, shown } from '../support/steps.js';

const PASSPHRASE = 'невен и лайка';
const PAGES = {
  disclaimer: 'Медицинска информация',
  terms: 'Условия за ползване',
  privacy: 'Поверителност',
  sources: 'Източници на данни',
};

export const more = async (page, site, guide) => {
  const { stop, stopInDialog, stopOffline } = guide;
  await openApp(page, site);
  await openTab(page, 'Още');
  await stop('start', shown(page, 'newsletter'));
  await stopOffline('start', 'За това е нужна връзка с интернет.');
  await askToSubscribe(page, 'maria@example.com');
  await stop('newsletter', 'Чака потвърждение');
  await stopInDialog('language', 'Език');
  await stopInDialog('erase', 'Изтрий всичките ми данни', 'Отказ');
  for (const [name, title] of Object.entries(PAGES)) {
    await press(page, title);
    await stop(name, page.getByRole('heading', { name: title }));
    await press(page, 'Назад');
  }

  await page.evaluate(() =>
    window.dispatchEvent(new ErrorEvent('error', { error: new TypeError() })),
  );
  await stop('crash', 'Невен спря неочаквано');
};

export const ownData = async (page, site, { stop, tap, stopInDialog }) => {
  await openCabinet(page, site);
  await openTab(page, 'Още');
  await tap('Резервно копие');
  await stop('backup-empty', 'Още няма какво да запазим');
  await press(page, 'Назад');

  await press(page, 'Хора вкъщи');
  await press(page, 'Добави човек');
  await press(page, 'Запази');
  await stop('name-error', 'Въведете име.');
  await field(page, 'Име').fill('Баба Александра');
  await press(page, 'Запази');
  await stop('household', 'Баба Александра');
  await stopInDialog('remove-person', 'Премахни Баба', 'Отказ');
  await press(page, 'Назад');

  await openTab(page, 'Аптечка');
  await addItem(page, { label: 'Мехлем', expiry: '03.2028' });
  await openTab(page, 'Още');
  await tap('Резервно копие');
  await field(page, 'Парола').fill(PASSPHRASE);
  await stop('backup', field(page, 'Парола'));
  await field(page, 'Повторете паролата').fill(PASSPHRASE);
  const saving = page.waitForEvent('download');
  await press(page, 'Запази във файл');
  const backup = await readFile(await (await saving).path());

  await tap('Възстановяване от копие');
  await chooseFiles(page, 'Избери файл', backup.subarray(0, 40));
  await stop('restore-error', /Файлът е повреден/);
  await chooseFiles(page, 'Избери файл', backup);
  await stop('restore-locked', field(page, 'Парола'));
  await field(page, 'Парола').fill(PASSPHRASE);
  await press(page, 'Отключи');
  await stop('restore-preview', /Копие от/);

  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('The disk has failed', 'UnknownError');
    };
  });
  await page.reload();
  await stop('unreadable', 'Не можем да прочетем данните ви');
};
