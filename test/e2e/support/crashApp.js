import { press } from './steps.js';

/** Tells the app of an uncaught error, and starts it again from the recovery screen. */
export const crashApp = async (page, message) => {
  await page.evaluate(
    text =>
      window.dispatchEvent(
        new ErrorEvent('error', { error: new TypeError(text) }),
      ),
    message,
  );
  await press(page, 'Стартирай отново');
};
