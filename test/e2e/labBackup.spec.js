import { readFile } from 'node:fs/promises';
import { field } from './support/cabinet.js';
import { expect, test } from './support/fixtures.js';
import {
  addReport,
  bloodTest,
  chooseFiles,
  openLab,
  readSheet,
  startTrial,
} from './support/labSteps.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

const PASSPHRASE = 'кръвна картина 2026';

test('a backup with lab results is encrypted, and a new phone opens them without their pages', async ({
  page,
  site,
  browser,
}) => {
  await openApp(page, site);
  await startTrial(page);
  await addReport(page, await bloodTest('2026-03-02', '131'), {
    isFirst: true,
  });

  await openTab(page, 'Още');
  await page.getByRole('button', { name: 'Резервно копие' }).click();
  await press(page, 'Запази във файл');
  await expect(field(page, 'Парола')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Парола').fill(PASSPHRASE);
  await field(page, 'Повторете паролата').fill(PASSPHRASE);
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 90000 }),
    press(page, 'Запази във файл'),
  ]);
  const backup = await readFile(await download.path());
  expect(backup.toString()).not.toMatch(/haemoglobin|Хемоглобин|2026-03-02/);

  const newPhone = await browser.newPage();
  await openApp(newPhone, site);
  await openTab(newPhone, 'Още');
  await newPhone
    .getByRole('button', { name: 'Възстановяване от копие' })
    .click();
  await chooseFiles(newPhone, 'Избери файл', backup);
  await field(newPhone, 'Парола').fill(PASSPHRASE);
  await press(newPhone, 'Отключи');
  await press(newPhone, 'Възстанови');

  await openLab(newPhone);
  await expect(shownText(newPhone, 'Нямате активен абонамент')).toBeVisible();
  await shown(newPhone, 'report').click();
  expect((await readSheet(newPhone))[0].text).toContain('Хемоглобин 131');
  await press(newPhone, 'Оригинал · 1 страница');
  await expect(
    shownText(newPhone, 'Страниците не са на този телефон'),
  ).toBeVisible();
  await newPhone.close();
});
