import { reportPhoto } from '../../lab/reportPdf.js';
import {
  addReport,
  bloodTest,
  button,
  chooseFiles,
  openLab,
  OTHER_ROWS,
  relaunchIntoLab,
  setSandbox,
  startTrial,
} from '../support/labSteps.js';
import { openApp } from '../support/openApp.js';
import { openTab, press, shown } from '../support/steps.js';

export const newReport = async (page, site, guide) => {
  const { stop, tap, stopInDialog, stopOffline } = guide;
  await openApp(page, site);
  await openLab(page);
  await stop('paywall', /1 месец безплатно/);
  await stopOffline('paywall', 'Свържете се, за да се абонирате.');
  await startTrial(page);
  await stop('no-reports', 'Още няма изследвания');

  await press(page, 'Ново изследване');
  await stop('sources', 'Галерия');
  await chooseFiles(page, 'PDF файл', Buffer.from('no PDF'));
  await stop('refused', 'Файлът не се отваря като PDF');
  await chooseFiles(page, 'PDF файл', await bloodTest(null, '135'));
  await stop('pdf', 'Сменете файла');
  await press(page, 'Назад');
  await press(page, 'Ново изследване');
  await tap('Камера');
  await stop('camera', button(page, 'Снимай'));
  await chooseFiles(page, /^Снимай$/, await reportPhoto({ rows: OTHER_ROWS }));
  await shown(page, 'page').waitFor();
  await stopOffline('pages', /За анализа е нужна връзка/);
  await press(page, 'Виж страница 1');
  await stop('original', shown(page, 'original'));
  await press(page, 'Назад');

  await page.route('**/lab/analyse*', route => route.fulfill({ status: 500 }));
  await stopInDialog('consent', 'Анализирай', 'Съгласявам се');
  await stop('failed', 'Нещо се обърка при нас');
  await page.route('**/lab/analyse*', () => {});
  await press(page, 'Опитай отново');
  await stop('progress', button(page, 'Спри анализа'));
};

export const reports = async (page, site, { stop, stopInDialog }) => {
  await openApp(page, site);
  await startTrial(page);
  await addReport(page, await bloodTest(null, '135', { flag: 'H' }), {
    isFirst: true,
  });
  await stop('doubtful', shown(page, 'marker'));
  await stopInDialog('date', 'Посочете датата', 'Отказ');
  await press(page, 'Сравни с оригинала: Хемоглобин');
  await stop('check', shown(page, 'original').locator('img'));
  await stopInDialog('delete', 'Изтрий показателя', 'Отказ');

  await relaunchIntoLab(page);
  await addReport(page, await bloodTest('2026-03-02', '131'));
  await press(page, 'Назад');
  await addReport(page, await bloodTest('2026-10-12', '112'));
  await stop('report', shown(page, 'marker'));
  await press(page, 'Графика: Хемоглобин');
  await stop('trend', shown(page, 'chart-point'));

  await setSandbox(page, { endsAt: Date.parse('2020-01-01') });
  await relaunchIntoLab(page);
  await stop('lapsed', 'Нямате активен абонамент');
  await openTab(page, 'Показатели');
  await stop('markers', shown(page, 'trend'));
};
