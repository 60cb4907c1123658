import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createSmallCatalogue } from './catalogue.js';

export const PUBLIC_URL = 'https://api.neven.example';
export const HOUR_MS = 60 * 60 * 1000;

/** The confirmation or unsubscribe link in a mail's text. */
export const linkIn = message =>
  message.text.match(/http\S+\/newsletter\/\S+/)[0];

/** A small catalogue with a real SMTP server, the settings that reach it, and a clock whose `time` can be set. */
export const createMailRoom = async (t, smtpOptions) => {
  const catalogue = await createSmallCatalogue(t);
  const { messages, env, close } = await startMailCatcher({ smtpOptions });
  t.after(close);
  const clock = {
    time: Date.parse('2027-01-11T12:00Z'),
    now: () => (clock.time += 1),
  };
  return {
    ...catalogue,
    messages,
    clock,
    env: { ...env, PUBLIC_URL },
    mailTo: email => messages.filter(({ to }) => to.text === email),
  };
};
