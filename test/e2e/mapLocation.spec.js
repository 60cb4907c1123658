import { expect, IN_SOFIA, test } from './support/fixtures.js';
import { openApp } from './support/openApp.js';
import { untilStill } from './support/pictures.js';
import { press, shown, shownText } from './support/steps.js';

const UNAVAILABLE = 2;
const TIMED_OUT = 3;

test.use(IN_SOFIA);

const userDot = page => page.getByTestId('marker-user');

/** Keeps the app waiting for its position. The function that it gives answers with an error code, or else truly. */
const holdPosition = async page => {
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const locate = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (succeed, fail) => {
      window.answerPosition = code => {
        window.answerPosition = null;
        return code ? fail({ code }) : locate(succeed, fail);
      };
    };
  });
  return async errorCode => {
    await page.waitForFunction(() => Boolean(window.answerPosition));
    await page.evaluate(code => window.answerPosition(code), errorCode);
  };
};

test('with location switched off, the map says so, and finds the user once it is on', async ({
  page,
  site,
}) => {
  const answer = await holdPosition(page);
  await openApp(page, site);
  await answer(UNAVAILABLE);
  const banner = page.getByRole('button', { name: /е изключено/ });
  await expect(page.getByTestId('marker-cluster').first()).toBeVisible();
  await expect(userDot(page)).toHaveCount(0);

  await banner.click();
  await answer(UNAVAILABLE);
  await expect(page.getByRole('alert')).toContainText('е изключено');

  await banner.click();
  await answer();
  await expect(shown(page, 'nearest-open')).toContainText(/\d\sк?м/);
  await expect(banner).toBeHidden();
});

test('a slow position holds nothing up, and can be asked for again', async ({
  page,
  site,
}) => {
  const answer = await holdPosition(page);
  await openApp(page, site);
  await expect(shownText(page, 'Търсим къде сте')).toBeVisible();
  await press(page, 'Покажи списъка');
  const first = shown(page, 'pharmacy').first();
  await expect(first).toContainText('София');
  await expect(first.getByText(/^[\d,]+\sк?м$/)).toHaveCount(0);

  await answer(TIMED_OUT);
  await page.getByRole('button', { name: 'Не успяхме да ви открием' }).click();
  await answer();
  await expect(first.getByText(/^[\d,]+\sк?м$/)).toBeVisible();
});

test('a dragged map stays put through a new filter and a lost connection, until Near me', async ({
  page,
  site,
  context,
}) => {
  const dotX = async () => {
    await untilStill(page);
    return userDot(page).evaluate(dot => dot.getBoundingClientRect().x);
  };
  await openApp(page, site);
  await expect(shown(page, 'nearest-open')).toBeVisible();
  const start = await dotX();

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(180, 300, { steps: 6 });
  // A pause, so that the map isn't flung.
  await page.waitForTimeout(200);
  await page.mouse.up();
  await expect.poll(dotX).toBeCloseTo(start - 120, -1);
  await expect(shown(page, 'pharmacy-heading')).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Денонощни' }).click();
  await context.setOffline(true);
  await expect(shownText(page, /Офлайн/)).toBeVisible();
  expect(await dotX()).toBeCloseTo(start - 120, -1);

  await press(page, 'Близо до мен');
  await expect.poll(dotX).toBeCloseTo(start, -1);
});
