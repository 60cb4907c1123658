import { field } from '../support/cabinet.js';
import { evictCache } from '../support/cache.js';
import {
  addToList,
  ANALGIN,
  NUROFEN,
  openList,
  openLists,
  openPack,
  PARACETAMOL,
  watchPack,
} from '../support/lists.js';
import { openApp } from '../support/openApp.js';
import { openTab, press, shown } from '../support/steps.js';

const NAME = 'Месечната рецепта на мама';

export const lists = async (page, site, guide) => {
  const { stop, stopInDialog, stopWhilePending, stopOffline } = guide;
  await openApp(page, site);
  await openLists(page);
  await stop('none', 'Още нямате списък');
  await openTab(page, 'Следени цени');
  await stop('no-watches', 'Не следите нито една цена');
  await openTab(page, 'Списъци');
  await press(page, 'Нов списък');
  await field(page, 'Име на списъка').fill(NAME);
  await stop('name', page.getByRole('dialog'));
  await press(page, 'Запази');
  await stop('empty', /Намерете лекарство/);

  await page.reload();
  for (const medicine of [ANALGIN, PARACETAMOL, NUROFEN]) {
    await addToList(page, medicine, 3);
  }
  await watchPack(page, ANALGIN);
  await openPack(page, ANALGIN);
  await stopInDialog('add-again', 'В списъка');
  await evictCache(page);
  await stopWhilePending('comparison', '**/api/packs/*/offers*', async () => {
    await page.reload();
    await openList(page, NAME);
  });
  await stop('comparison', shown(page, 'cheapest-stop'));
  await stopOffline('comparison', /Офлайн/);
  await shown(page, 'cheapest-stop').click();
  await stop('at-pharmacy', shown(page, 'list-cost'));
  await press(page, 'Назад');
  await guide.tap('Къде да търсим');
  await stop('area', 'В населено място');
  await press(page, 'Назад');
  await openTab(page, 'В списъка · 3');
  await stop('items', shown(page, 'list-item'));
  await press(page, 'Още действия');
  await stop('menu', 'Преименувай');
  await press(page, 'Изтрий списъка');
  await stop('delete', /Да изтрием ли/);

  await page.context().clearPermissions();
  await page.reload();
  await openList(page, NAME);
  await stop('without-location', 'Къде ще пазарувате?');
  await press(page, 'Назад');
  await openTab(page, 'Следени цени');
  await stop('watches', shown(page, 'watch'));
};
