import { z } from 'zod';
import { readOperator } from '../legal/operator.js';
import { readSettings } from '../settings.js';

const MAIL_SETTINGS = {
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@').optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
};

/** `missing` names the settings without which no mail can be sent. */
export const readMailSettings = env => {
  const settings = readSettings(env, MAIL_SETTINGS);
  return {
    missing: Object.keys(MAIL_SETTINGS).filter(name => !settings[name]),
    smtpUrl: settings.SMTP_URL,
    from: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, ''),
    operator: readOperator(env),
  };
};
