import { z } from 'zod';
import { Refusal } from './refusal.js';

/** Reads the settings that `shape` declares. A blank one counts as unset, and a wrong one is named. */
export const readSettings = (env, shape) => {
  const result = z
    .object(shape)
    .safeParse(
      Object.fromEntries(
        Object.entries(env).filter(([, value]) => value !== ''),
      ),
    );
  if (!result.success) {
    throw new Refusal(
      'bad_settings',
      result.error.issues
        .map(({ path, message }) => `${path[0]}: ${message}`)
        .join('\n'),
    );
  }
  return result.data;
};

export const positiveInteger = fallback =>
  z.coerce.number().int().positive().default(fallback);

export const portNumber = fallback =>
  z.coerce.number().int().min(0).max(65535).default(fallback);

export const readDatabaseUrl = env =>
  readSettings(env, {
    DATABASE_URL: z.string({
      error:
        "set it to PostgreSQL's address, such as postgres://localhost/neven",
    }),
  }).DATABASE_URL;
