import { openApp } from '../support/openApp.js';
import { openTab, press, searchMedicine, shown } from '../support/steps.js';

export const search = async (page, site, guide) => {
  const { stop, stopWhilePending, stopOffline } = guide;
  await openApp(page, site);
  await openTab(page, 'Лекарства');
  await stop('start', 'По симптом');
  await press(page, 'Температура');
  await stop('symptom', 'Бебета и деца');
  await guide.tap('Цени без рецепта');
  await stop('over-the-counter', shown(page, 'medicine'));
  await press(page, 'Назад');
  await press(page, 'Назад');

  await stopWhilePending('results', '**/api/products?*', () =>
    searchMedicine(page, 'paracetamol'),
  );
  await shown(page, 'medicine').first().waitFor();
  await stopOffline('results', /Офлайн/);
  await stopOffline('unsaved', 'Няма връзка с интернет', () =>
    searchMedicine(page, 'aspirin'),
  );
  await searchMedicine(page, 'щщщщщ');
  await stop('empty', 'Няма резултати');
  await searchMedicine(page, 'калпол');
  await stop('missing', shown(page, 'missing-notice'));
  await shown(page, 'medicine').first().click();
  await stop('missing-medicine', 'Накратко за лекарството');
  await press(page, 'Назад');
  await press(page, 'Изчисти');
  await stop('recent', 'Последни търсения');
};

export const medicine = async (page, site, guide) => {
  const { stop, stopInDialog, stopWhilePending, stopOffline } = guide;
  await openApp(page, site);
  await searchMedicine(page, 'paracetamol sopharma');
  await stopWhilePending('offers', '**/api/packs/*/offers*', () =>
    shown(page, 'medicine').first().click(),
  );
  await stop('offers', shown(page, 'best-offer'));
  await stopOffline('offers', /Офлайн/);
  await stopInDialog('leaflet', 'Накратко за лекарството');
  await stopInDialog('price-facts', 'За цената');
  await stopInDialog('filters', 'Филтри');
  await stopInDialog('watch', 'Следи цената');
  await stopInDialog('add-to-list', 'В списъка');
  await openTab(page, 'Заместители');
  await stop('alternatives', shown(page, 'medicine'));
};
