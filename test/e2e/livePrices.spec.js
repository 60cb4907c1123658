import { startDemoChain } from '../../dev/demo/demoChain.js';
import { findPack } from '../support/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { euro, openMedicine, openTab, shown } from './support/steps.js';

test("an open Medicine detail shows a chain's new price, and stops asking when hidden", async ({
  page,
  site,
}) => {
  const lowestPrice = async () =>
    (await findPack(site.api, 'аналгин таблетки', 20)).pack.lowestPriceMinor;
  const before = await lowestPrice();
  await page.clock.install();
  await openApp(page, site);
  await openMedicine(page, 'аналгин', 'таблетки');
  await page.getByRole('radio', { name: '20 таблетки' }).click();
  await expect(shown(page, 'best-offer')).toContainText(euro(before));

  const stopChain = await startDemoChain(site.db, site.apiUrl);
  await stopChain();
  await expect.poll(lowestPrice).toBeLessThan(before);
  await page.clock.fastForward('10');
  await expect(shown(page, 'best-offer')).toContainText(
    euro(await lowestPrice()),
  );

  await openTab(page, 'Още');
  await expect(page.getByRole('button', { name: 'Език' })).toBeVisible();
  const asked = [];
  page.on('request', request => asked.push(request.url()));
  await page.clock.runFor('25');
  await page.evaluate(url => fetch(`${url}/health/ready`), site.apiUrl);
  expect(asked.filter(url => url.endsWith('/offers'))).toEqual([]);
});
