import {
  addItem,
  cabinetItem,
  field,
  fillItem,
  openCabinet,
  reminderTimes,
} from './support/cabinet.js';
import { expect, test } from './support/fixtures.js';
import {
  openMedicine,
  press,
  shown,
  shownText,
  showPanels,
} from './support/steps.js';

const SYRUP = { label: 'Сироп от бъз', expiry: '01.2027', lead: '7 дни' };

const scan = async (page, code) => {
  await press(page, 'Сканирай опаковка');
  await field(page, 'Code in front of the camera').fill(code);
  await page.keyboard.press('Enter');
};

test.beforeEach(({ page, site }) => openCabinet(page, site));

test('Acceptance 6: an item that expires this month is under Expiring, with a reminder', async ({
  page,
  context,
}) => {
  await expect(shownText(page, 'Аптечката ви е празна')).toBeVisible();
  await context.setOffline(true);
  await addItem(page, SYRUP);
  await expect(shownText(page, 'Изтичат до 30 дни · 1')).toBeVisible();
  await expect(cabinetItem(page, SYRUP.label)).toContainText('24 дни');
  expect(await reminderTimes(page)).toEqual(['2027-01-24T07:00:00.000Z']);

  await page.clock.setSystemTime(new Date('2027-01-31T21:59:30Z'));
  await page.clock.fastForward('01:10');
  await expect(shownText(page, 'С изтекъл срок · 1')).toBeVisible();
});

test('Acceptance 7: a deleted item is gone with its reminder, until undone', async ({
  page,
}) => {
  await addItem(page, SYRUP);
  await cabinetItem(page, SYRUP.label).getByText(SYRUP.label).click();
  await press(page, 'Изтрий от аптечката');
  await press(page, 'Изтрий');
  await expect(shownText(page, 'Аптечката ви е празна')).toBeVisible();
  expect(await reminderTimes(page)).toEqual([]);

  await press(page, 'Върни');
  await expect(cabinetItem(page, SYRUP.label)).toBeVisible();
  await expect.poll(() => reminderTimes(page)).toHaveLength(1);
});

test('the form refuses a bad number, asks before it is left, and counts from the opening', async ({
  page,
}) => {
  await fillItem(page, {
    label: 'Моите капки',
    expiry: '5/28',
    quantity: '5,4x',
    lead: '7 дни',
  });
  await press(page, 'Запази');
  await expect(shownText(page, 'Въведете число, например')).toBeVisible();
  await press(page, 'Назад');
  await press(page, 'Остани');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, 'Количество').fill('7,5');
  await page.getByRole('switch', { name: 'Отворена опаковка' }).click();
  await field(page, 'Дни след отваряне').fill('28');
  await press(page, 'Запази');

  await expect(cabinetItem(page, 'Моите капки')).toContainText('до 04.02.2027');
  expect(await reminderTimes(page)).toEqual(['2027-01-28T07:00:00.000Z']);
  await press(page, 'Намали Моите капки');
  await expect(cabinetItem(page, 'Моите капки')).toContainText('6,5');
});

test('a scan fills in the expiry, asks when unsure, and remembers the pack', async ({
  page,
}) => {
  await scan(page, ']d2010400638133393117270700');
  await expect(field(page, 'Годно до')).toHaveValue('07.2027');
  await expect(shownText(page, 'Не познаваме този код')).toBeVisible();
  await field(page, 'Лекарство').fill('Моят мехлем');
  await press(page, 'Запази');
  await expect(cabinetItem(page, 'Моят мехлем')).toBeVisible();

  await scan(page, '010400638133393110A1728010021B17290300');
  await expect(field(page, 'Лекарство')).toHaveValue('Моят мехлем');
  await expect(field(page, 'Годно до')).toHaveValue('');
  await page.getByRole('radio', { name: '03.2029' }).click();
  await expect(field(page, 'Годно до')).toHaveValue('03.2029');
});

test('a pack that the catalogue knows is filled in, and leads to its prices', async ({
  page,
}) => {
  await scan(page, '010380000000001017270100');
  await expect(field(page, 'Лекарство')).toHaveValue(/Аналгин/);
  await expect(field(page, 'Количество')).toHaveValue('20');
  await press(page, 'Запази');
  await press(page, 'Намери замяна');
  await expect(shown(page, 'best-offer')).toBeVisible();
});

test('a shared reminder opens the list of its items', async ({ page }) => {
  await addItem(page, { label: 'Първо', expiry: '2027-04' });
  await addItem(page, { label: 'Второ', expiry: '4.27' });
  await addItem(page, { label: 'Трето', expiry: '03.2027', lead: '7 дни' });
  expect(await reminderTimes(page)).toEqual([
    '2027-03-24T07:00:00.000Z',
    '2027-03-31T06:00:00.000Z',
  ]);

  await showPanels(page);
  await page.clock.fastForward('00:31');
  await page.getByText('Проверете срока на 2 лекарства').dispatchEvent('click');
  await expect(shown(page, 'cabinet-item')).toHaveText([/Второ/, /Първо/]);
});

test('a medicine is added from its page, and others with its substance then say so', async ({
  page,
}) => {
  await openMedicine(page, 'paracetamol', 'Парацетамол Софарма');
  await press(page, 'В аптечката');
  await field(page, 'Годно до').fill('05.2028');
  await press(page, 'Запази');
  await expect(shownText(page, 'Вече го имате вкъщи')).toBeVisible();
  await press(page, 'Назад');
  await shown(page, 'medicine')
    .filter({ hasText: 'Панадол Бебе' })
    .first()
    .click();
  await expect(shownText(page, 'Вкъщи имате същото вещество')).toBeVisible();
});

test('a save that fails says so and keeps the form', async ({ page }) => {
  await fillItem(page, SYRUP);
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => {
      IDBObjectStore.prototype.put = put;
    };
  });
  await press(page, 'Запази');
  await expect(shownText(page, 'Не успяхме да запазим')).toBeVisible();
  expect(await reminderTimes(page)).toEqual([]);

  await mend.evaluate(run => run());
  await press(page, 'Запази');
  await expect(cabinetItem(page, SYRUP.label)).toHaveCount(1);
});
