import { storeRecords } from './support/cache.js';
import { expect, test } from './support/fixtures.js';
import {
  button,
  openLab,
  readSandbox,
  relaunchIntoLab,
  setSandbox,
  startTrial,
} from './support/labSteps.js';
import { openApp } from './support/openApp.js';
import { openTab, press, shown, shownText } from './support/steps.js';

test.beforeEach(({ page, site }) => openApp(page, site));

test('Acceptance 8: starting the trial clears the paywall and enables New report', async ({
  page,
  context,
}) => {
  await openLab(page);
  await expect(shown(page, 'example-report')).toContainText('Хемоглобин');
  await expect(
    shownText(page, '1 месец безплатно, после 2,99 € на месец'),
  ).toBeVisible();
  await expect(shownText(page, /подновява всеки месец/)).toBeVisible();

  await context.setOffline(true);
  await expect(button(page, 'Започни безплатния месец')).toBeDisabled();
  await context.setOffline(false);

  await startTrial(page);
  await expect(shown(page, 'example-report')).toBeHidden();
  await openTab(page, 'Още');
  await expect(shownText(page, /Безплатен месец до \d\d\./)).toBeVisible();
});

test('a purchase that the server could not confirm is finished at the next launch, with one charge', async ({
  page,
}) => {
  await page.route('**/entitlement/verify', route =>
    route.fulfill({ status: 500 }),
  );
  await openLab(page);
  await press(page, 'Започни безплатния месец');
  await expect(shownText(page, /Няма да платите втори път/)).toBeVisible();
  expect(await readSandbox(page)).toMatchObject({ isAcknowledged: false });

  await page.unrouteAll();
  await relaunchIntoLab(page);
  await expect(button(page, 'Ново изследване')).toBeEnabled();
  expect(await readSandbox(page)).toMatchObject({
    isAcknowledged: true,
    purchaseCount: 1,
  });
});

test('a pending payment unlocks nothing until it is paid, and after a refund there is no second free month', async ({
  page,
}) => {
  await setSandbox(page, { payment: 'pending' });
  await openLab(page);
  await press(page, 'Започни безплатния месец');
  await expect(shownText(page, /Не е нужно да чакате тук/)).toBeVisible();
  await expect(button(page, 'Ново изследване')).toBeHidden();

  await setSandbox(page, { payment: 'approved' });
  await press(page, 'Провери отново');
  await expect(button(page, 'Ново изследване')).toBeEnabled();

  await setSandbox(page, { isRefunded: true });
  await relaunchIntoLab(page);
  await expect(button(page, 'Абонирай се')).toBeEnabled();
  await expect(shownText(page, /безплатн/)).toBeHidden();
});

test("a store outage and an empty restore don't end the subscription", async ({
  page,
}) => {
  await startTrial(page);
  await setSandbox(page, { isDown: true });
  await page.reload();
  await openTab(page, 'Още');
  await press(page, 'Възстанови покупките');
  await expect(page.getByRole('alert')).toHaveText(
    'Магазинът за приложения не отговаря',
  );

  await setSandbox(page, { isDown: false, endsAt: null });
  await press(page, 'Възстанови покупките');
  await expect(page.getByRole('alert')).toHaveText('Абонаментът е активен.');
  await relaunchIntoLab(page);
  await expect(button(page, 'Ново изследване')).toBeEnabled();
});

test("the paywall hides neither storage that fails nor a report that can't be read", async ({
  page,
}) => {
  await storeRecords(page, { labReports: [{ id: 'damaged' }] });
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (!window.isMended && key.startsWith('record:labReports:')) {
        throw new DOMException('The disk has failed', 'UnknownError');
      }
      return get.call(this, key);
    };
  });
  await relaunchIntoLab(page);
  await expect(
    shownText(page, 'Не можем да прочетем данните ви'),
  ).toBeVisible();

  await page.evaluate(() => (window.isMended = true));
  await press(page, 'Опитай отново');
  await expect(shownText(page, '1 запис не може да се прочете')).toBeVisible();
  await expect(button(page, 'Ново изследване')).toBeDisabled();
});
