import { announceChange } from '../../../server/database/changes.js';
import { expect } from './fixtures.js';
import { openMedicine, openTab, press, shown } from './steps.js';

export const ANALGIN = {
  query: 'analgin 500 tablets',
  title: /Аналгин.*таблетки/,
  size: 20,
};
export const PARACETAMOL = {
  query: 'paracetamol sopharma',
  title: 'Парацетамол Софарма',
  size: 20,
};
export const NUROFEN = {
  query: 'nurofen forte',
  title: 'Нурофен Форте',
  size: 12,
};

export const openPack = async (page, { query, title, size }) => {
  await openMedicine(page, query, title);
  await page.getByRole('radio', { name: `${size} таблетки` }).click();
};

/** Adds a pack to the current list, and returns to the search. */
export const addToList = async (page, medicine, quantity = 1) => {
  await openPack(page, medicine);
  await press(page, 'В списъка');
  const sheet = page.getByRole('dialog');
  for (let count = 1; count < quantity; count++) {
    await press(sheet, 'Една опаковка повече');
  }
  await press(sheet, 'Добави');
  await expect(sheet).toBeHidden();
  await press(page, 'Назад');
};

export const openLists = async page => {
  await openTab(page, 'Лекарства');
  await page.getByRole('button', { name: 'Списъци за пазаруване' }).click();
};

export const openList = async (page, name = 'Моят списък') => {
  await openLists(page);
  await shown(page, 'list').filter({ hasText: name }).click();
};

export const watchPack = async (page, medicine) => {
  await openPack(page, medicine);
  await press(page, 'Следи цената');
  await expect(page.getByRole('dialog')).toContainText(
    'Проверяваме, когато отворите Невен',
  );
  await press(page, 'Започни следенето');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Назад');
};

/** Changes a pack's offers in every pharmacy. `assignments` is the SET clause. */
export const changeOffers = async ({ db }, pack, assignments) => {
  await db.query(
    `UPDATE offers SET ${assignments} FROM listings WHERE listings.id = listing_id AND listings.pack_id = $1`,
    [pack.id],
  );
  await announceChange(db, 'offers');
};
