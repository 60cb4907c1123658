import { expect } from '@playwright/test';
import { openApp } from './openApp.js';
import { openTab, press, shown } from './steps.js';

export const field = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

export const cabinetItem = (page, label) =>
  shown(page, 'cabinet-item').filter({ hasText: label });

/** Opens the cabinet at noon on 7 January 2027. */
export const openCabinet = async (page, site) => {
  await page.clock.install({ time: new Date('2027-01-07T10:00Z') });
  await openApp(page, site);
  await openTab(page, 'Аптечка');
};

export const fillItem = async (
  page,
  { label, expiry, quantity = '1', lead = '30 дни' },
) => {
  await press(page, 'Добави лекарство');
  await page.getByRole('radio', { name: lead }).click();
  await field(page, 'Количество').fill(quantity);
  await field(page, 'Годно до').fill(expiry);
  await field(page, 'Лекарство').fill(label);
};

export const addItem = async (page, item) => {
  await fillItem(page, item);
  await press(page, 'Запази');
  await expect(cabinetItem(page, item.label)).toBeVisible();
};

/** When the browser's stand-in will show each reminder. */
export const reminderTimes = page =>
  page.evaluate(() =>
    JSON.parse(localStorage.getItem('dev:reminders') ?? '[]')
      .map(({ date }) => date)
      .sort(),
  );
