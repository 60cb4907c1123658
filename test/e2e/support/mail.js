import { expect } from './fixtures.js';
import { openTab, press, shown } from './steps.js';

/** Opens the caught mail with this subject from the dev inbox, in a page of its own. */
export const openMail = async (context, site, subject) => {
  const inbox = await context.newPage();
  await inbox.goto(`${site.apiUrl}/dev/mail`);
  await inbox.getByRole('link', { name: subject }).first().click();
  return inbox;
};

export const askToSubscribe = async (page, email) => {
  await openTab(page, 'Още');
  await page.getByRole('textbox', { name: 'Имейл' }).fill(email);
  await press(page, 'Абонирай ме');
};

export const subscribe = async (page, site, email) => {
  await askToSubscribe(page, email);
  await expect(shown(page, 'newsletter')).toContainText('Чака потвърждение');
  const mail = await openMail(page.context(), site, 'Потвърдете');
  await mail.getByRole('link', { name: 'Потвърди абонамента' }).click();
  await press(mail, 'Потвърждавам');
  await expect(mail.getByRole('heading')).toHaveText('Абонирани сте');
  await mail.close();
  await expect(shown(page, 'newsletter')).toContainText('Абонирани сте');
};
