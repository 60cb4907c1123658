import { findPack } from '../support/catalogue.js';
import { createTestDatabase } from '../support/database.js';
import { importSharedData, WITHOUT_SHARED } from '../support/sharedData.js';
import { expect, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { startSite } from './support/site.js';
import { openMedicine, shown } from './support/steps.js';

test("the state's files give 20 tablets of Analgin their real best price", async ({
  page,
}) => {
  test.skip(Boolean(WITHOUT_SHARED), WITHOUT_SHARED || '');
  test.slow();
  const { db, url, drop } = await createTestDatabase();
  await importSharedData(url);
  const site = await startSite(db);
  try {
    await openApp(page, site);
    await openMedicine(page, 'аналгин', /^Аналгин(?! ).*таблетк[аи] 500\smg/);
    await page.getByRole('radio', { name: /^20\sтаблетки/ }).click();
    await expect(shown(page, 'best-offer')).toContainText('1,48 €');

    const { pack } = await findPack(site.api, 'аналгин таблетки 500', 20);
    const { rows } = await db.query(
      'SELECT name FROM listings WHERE pack_id = $1',
      [pack.id],
    );
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.filter(({ name }) => /капки|макс|max/i.test(name))).toEqual([]);
  } finally {
    await site.close();
    await drop();
  }
});
