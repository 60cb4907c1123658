import { addItem } from './support/cabinet.js';
import { expect, IN_SOFIA, test } from './support/fixtures.js';
import { addReport, bloodTest, startTrial } from './support/labSteps.js';
import {
  addToList,
  ANALGIN,
  NUROFEN,
  openList,
  openPack,
  PARACETAMOL,
} from './support/lists.js';
import { openApp } from './support/openApp.js';
import { sideBySide, untilStill } from './support/pictures.js';
import { openTab, press, searchMedicine, shown } from './support/steps.js';

const MOST_BYTES = 400_000;
const HAEMOGLOBIN = {
  '2026-01-12': '112',
  '2026-04-20': '123',
  '2026-08-03': '133',
  '2026-11-16': '136',
};

const inMonths = count => {
  const date = new Date();
  date.setUTCMonth(date.getUTCMonth() + count, 1);
  return date.toISOString().slice(0, 7);
};

test.skip(!process.env.PICTURE, 'PICTURE names no file to write.');
test.use({
  ...IN_SOFIA,
  viewport: { width: 390, height: 820 },
  deviceScaleFactor: 1.5,
});

test("the README's picture", async ({ page, site }) => {
  const shots = [];
  const shoot = async testId => {
    await shown(page, testId).first().waitFor();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.evaluate(() => document.activeElement.blur());
    await untilStill(page);
    shots.push(
      await page.screenshot({ style: '.leaflet-control { display: none }' }),
    );
  };

  // Most pharmacies are open in the morning.
  await page.clock.install({ time: new Date().setUTCHours(7, 30) });
  await openApp(page, site);
  await searchMedicine(page, 'paracetamol');
  await shoot('medicine');
  await openPack(page, PARACETAMOL);
  await shoot('best-offer');
  await press(page, 'Назад');

  for (const medicine of [ANALGIN, PARACETAMOL, NUROFEN]) {
    await addToList(page, medicine);
  }
  await openList(page);
  await shoot('cheapest-stop');

  await openTab(page, 'Аптечка');
  for (const [label, months, quantity] of [
    ['Но-шпа 40 mg', -2, '6'],
    ['Аналгин 500 mg', 0, '12'],
    ['Нурофен Форте', 16, '18'],
  ]) {
    await addItem(page, { label, expiry: inMonths(months), quantity });
  }
  await shoot('cabinet-item');

  await startTrial(page);
  for (const [at, report] of Object.entries(HAEMOGLOBIN).entries()) {
    await addReport(page, await bloodTest(...report), { isFirst: at === 0 });
    await press(page, 'Назад');
  }
  await openTab(page, 'Показатели');
  await shown(page, 'trend').filter({ hasText: 'Хемоглобин' }).click();
  await shoot('chart-point');

  // The map comes first, but is taken last, when the whole country has loaded.
  await openTab(page, 'Карта');
  await shoot('nearest-open');
  const picture = await sideBySide([shots.pop(), ...shots], 30);
  const { size } = await picture
    .png({ palette: true, dither: 0 })
    .toFile(process.env.PICTURE);
  expect(size).toBeLessThan(MOST_BYTES);
});
