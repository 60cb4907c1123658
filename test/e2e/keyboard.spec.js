import { expect, IN_SOFIA, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { untilStill } from './support/pictures.js';
import { openTab, press, shown } from './support/steps.js';

test.use(IN_SOFIA);

/** Tabs from `first` to the tab bar. Gives each stop's name, and whether the screen showed its focus. */
const tabThrough = async (page, first) => {
  const stops = [];
  await first.focus();
  await page.keyboard.press('Tab');
  const focused = page.locator(':focus');
  while ((await focused.getAttribute('role')) !== 'tab') {
    const control = await focused.elementHandle();
    await untilStill(page);
    const withFocus = await page.screenshot();
    await focused.blur();
    await untilStill(page);
    stops.push({
      name: await control.evaluate(own => own.ariaLabel ?? own.textContent),
      isShown: !withFocus.equals(await page.screenshot()),
    });
    await control.press('Tab');
  }
  return stops;
};

const expectAllShown = (stops, names) => {
  expect(stops.filter(({ isShown }) => !isShown)).toEqual([]);
  expect(stops.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
};

test('a keyboard reaches fields, buttons, chips and switches, and its focus can be seen', async ({
  page,
  site,
}) => {
  const button = name => page.getByRole('button', { name });
  await openApp(page, site);
  await openTab(page, 'Лекарства');
  expectAllShown(await tabThrough(page, button('Списъци за пазаруване')), [
    'Лекарство или вещество',
  ]);
  await page.getByRole('searchbox').fill('analgin');
  await shown(page, 'medicine').first().press('Enter');
  await expect(shown(page, 'best-offer')).toBeVisible();

  await openTab(page, 'Аптечка');
  await press(page, 'Добави лекарство');
  expectAllShown(await tabThrough(page, button('Назад')), [
    'Годно до',
    'Напомняне',
    '60 дни',
    'Запази',
  ]);
});
