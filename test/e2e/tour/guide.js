import { expect } from '../support/fixtures.js';
import { press, shownText } from '../support/steps.js';
import { inspect } from './inspect.js';

/** The ways in which a leg of the tour stops. */
export const createGuide = (page, leg) => {
  let count = 0;

  /** Inspects the screen once it shows `sign`, a text or a locator. */
  const stop = async (name, sign) => {
    await (sign.waitFor ? sign : shownText(page, sign)).first().waitFor();
    count += 1;
    await inspect(page, `${leg}-${String(count).padStart(2, '0')}-${name}`);
  };

  /** Presses the button whose name has `name`. */
  const tap = name => page.getByRole('button', { name }).first().click();

  /** Opens a sheet or a dialog, inspects it, and leaves it by the button named `exit`. */
  const stopInDialog = async (name, opener, exit = 'Затвори') => {
    const dialog = page.getByRole('dialog');
    await tap(opener);
    await stop(name, dialog);
    await press(dialog, exit);
    await expect(dialog).toBeHidden();
  };

  /** Inspects what `open` shows while the API keeps `address` waiting and after it fails, then retries. */
  const stopWhilePending = async (name, address, open) => {
    let fail;
    const failing = new Promise(resolve => {
      fail = resolve;
    });
    await page.route(address, route =>
      failing.then(() => route.fulfill({ status: 500 })),
    );
    await open();
    await stop(`${name}-loading`, page.getByRole('progressbar'));
    fail();
    const retry = page.getByRole('button', { name: 'Опитай отново' });
    await stop(`${name}-error`, retry);
    await page.unroute(address);
    await retry.click();
  };

  const stopOffline = async (name, sign, act) => {
    await page.context().setOffline(true);
    await act?.();
    await stop(`${name}-offline`, sign);
    await page.context().setOffline(false);
  };

  return { stop, tap, stopInDialog, stopWhilePending, stopOffline };
};
