import {
  addItem,
  cabinetItem,
  field,
  openCabinet,
} from '../support/cabinet.js';
import { press, shown } from '../support/steps.js';

export const cabinet = async (page, site, { stop, stopInDialog }) => {
  await openCabinet(page, site);
  await stop('empty', 'Аптечката ви е празна');
  await press(page, 'Добави лекарство');
  await stop('form', field(page, 'Годно до'));
  await page.getByRole('switch', { name: 'Отворена опаковка' }).click();
  await press(page, 'Запази');
  await stop('form-errors', page.getByRole('alert'));
  await field(page, 'Лекарство').fill('paracetamol');
  await stop('suggestions', shown(page, 'suggestion'));
  await stopInDialog('unit', 'Мерна единица');
  await stopInDialog('leave', 'Назад', 'Излез без запазване');

  await press(page, 'Сканирай опаковка');
  const code = field(page, 'Code in front of the camera');
  await stop('scanning', code);
  await code.fill('010400638133393110A1728010021B17290300');
  await code.press('Enter');
  await stop('scanned', 'Кой срок пише на опаковката?');
  await page.getByRole('radio', { name: '03.2029' }).click();
  await field(page, 'Лекарство').fill('Ацетилсалицилова киселина 500 mg');
  await press(page, 'Запази');

  await page.evaluate(() =>
    localStorage.setItem('dev:reminders:refused', 'yes'),
  );
  await addItem(page, { label: 'Сироп за кашлица', expiry: '11.2026' });
  await addItem(page, { label: 'Парацетамол', expiry: '01.2027' });
  await stop('items', shown(page, 'cabinet-item'));
  await cabinetItem(page, 'Сироп').getByText('Сироп').click();
  await stop('item', 'Лекарство в аптечката');
  await press(page, 'Назад');
  await stopInDialog('used-up', 'Намали Сироп', 'Изтрий');
  await press(page, 'Търси в аптечката');
  await page.getByRole('searchbox').fill('щщщ');
  await stop('no-match', 'Няма такива лекарства');
};
