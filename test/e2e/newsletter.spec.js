import { dueWeek } from '../../server/newsletter/issues.js';
import { runScript } from '../support/commands.js';
import { expect, test } from './support/fixtures.js';
import { askToSubscribe, openMail, subscribe } from './support/mail.js';
import { openApp } from './support/openApp.js';
import { press, shown } from './support/steps.js';

const EMAIL = 'maria@example.com';

const addressesOn = async ({ db }) =>
  (await db.query('SELECT email FROM newsletter_addresses')).rows;

const sendIssue = async site => {
  const { env, messages } = site.api.standIns.mail;
  const { status, stderr } = await runScript(
    'server/bin/catalogue.js',
    ['newsletter', 'send'],
    {
      ...env,
      PUBLIC_URL: site.apiUrl,
      DATABASE_URL: site.databaseUrl,
    },
  );
  expect(status, stderr).toBe(0);
  await expect.poll(() => messages.length).toBe(2);
  return messages[1];
};

test.beforeEach(async ({ page, site }) => {
  // The last issue went out yesterday, so the demo's pharmacies are news, and no other is due.
  await site.db.query(
    `INSERT INTO newsletter_issues VALUES ($1, now() - interval '1 day')
     ON CONFLICT (week) DO UPDATE SET composed_at = excluded.composed_at`,
    [dueWeek(Date.now())],
  );
  await openApp(page, site);
});

test('from subscribing, through a weekly issue, to one-click unsubscribe', async ({
  page,
  context,
  site,
}) => {
  await subscribe(page, site, ' Maria@Example. com ');
  const issue = await sendIssue(site);
  expect(issue.to.text).toBe(EMAIL);
  expect(issue.text).toContain('Нови денонощни аптеки');

  const mail = await openMail(context, site, 'Седмицата в аптеките');
  await expect(mail.getByRole('main')).toContainText('Нови денонощни аптеки');
  await mail.getByRole('link', { name: 'Отписване' }).click();
  await expect(mail.getByRole('button')).toHaveText('Отпиши ме');
  expect(await addressesOn(site)).toEqual([{ email: EMAIL }]);

  const list = issue.headers.get('list');
  const click = await fetch(list.unsubscribe.url, {
    method: 'POST',
    body: new URLSearchParams(list['unsubscribe-post'].name),
    redirect: 'error',
  });
  expect(click.status).toBe(200);
  expect(await addressesOn(site)).toEqual([]);
  await expect(shown(page, 'newsletter')).toContainText('Не сте абонирани');
});

test("an issue's visible link unsubscribes", async ({
  page,
  context,
  site,
}) => {
  await subscribe(page, site, EMAIL);
  await sendIssue(site);
  const mail = await openMail(context, site, 'Седмицата в аптеките');
  await mail.getByRole('link', { name: 'Отписване' }).click();
  await press(mail, 'Отпиши ме');
  await expect(mail.getByRole('heading')).toHaveText('Отписани сте');
  expect(await addressesOn(site)).toEqual([]);
});

test("the form checks the address, shows the server's refusal, waits offline, and can take a request back", async ({
  page,
  context,
  site,
}) => {
  const card = shown(page, 'newsletter');
  await askToSubscribe(page, 'maria@example');
  await expect(card.getByRole('alert')).toContainText('Въведете имейл');

  await page.route(
    '**/newsletter',
    route => route.continue({ postData: { email: 'spoilt' } }),
    { times: 1 },
  );
  await askToSubscribe(page, EMAIL);
  await expect(card).toContainText('Този имейл адрес не е валиден');

  await context.setOffline(true);
  await expect(card.getByRole('button')).toBeDisabled();
  await context.setOffline(false);
  await press(card, 'Абонирай ме');
  await press(card, 'Откажи заявката');
  await expect(card).toContainText('Не сте абонирани');
  expect(await addressesOn(site)).toEqual([]);
});

test('offline, deleting everything waits for a choice about the address', async ({
  page,
  context,
  site,
}) => {
  await subscribe(page, site, EMAIL);
  await context.setOffline(true);
  await press(page, 'Изтрий всичките ми данни');
  await press(page, 'Изтрий всичко');
  await expect(page.getByRole('dialog')).toContainText('не сме изтрили нищо');

  await page.getByRole('switch', { name: 'адреса ми' }).click();
  await press(page, 'Изтрий всичко');
  await expect(page.getByRole('alert')).toHaveText('Данните ви са изтрити.');
  expect(await addressesOn(site)).toEqual([{ email: EMAIL }]);
});
