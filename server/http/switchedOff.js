import { Refusal } from '../refusal.js';

/** For a feature whose settings are missing: names it in the log now, and gives a hook that answers 503. */
export const switchedOff = (app, feature, settingNames) => {
  app.log.warn(`${feature} is off. Set ${settingNames.join(', ')}.`);
  return async () => {
    throw new Refusal(
      'not_configured',
      `${feature} is not set up on this server.`,
      503,
    );
  };
};
