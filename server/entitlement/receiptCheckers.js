import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { readSettings } from '../settings.js';
import { createAppleChecker } from './apple.js';
import { createGoogleChecker } from './google.js';

/** A path, read at start so that a wrong file is not found by the first buyer. */
const fileOf = (content, read) =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(path.trim()));
    } catch {
      context.addIssue(`cannot read ${content} from ${path}`);
      return z.NEVER;
    }
  });

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
});

export const STORES = {
  apple: {
    feature: 'App Store billing',
    settings: {
      APPLE_ROOT_CERTIFICATE_FILES: z
        .string()
        .transform(paths => paths.split(','))
        .pipe(
          fileOf(
            'a certificate',
            bytes => new X509Certificate(bytes).raw,
          ).array(),
        ),
      APPLE_APP_ID: z.coerce.number().int().positive(),
      APPLE_KEY_FILE: fileOf('a private key', bytes =>
        createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }),
      ),
      APPLE_KEY_ID: z.string(),
      APPLE_ISSUER_ID: z.string(),
    },
    createChecker: settings =>
      createAppleChecker({
        rootCertificates: settings.APPLE_ROOT_CERTIFICATE_FILES,
        appAppleId: settings.APPLE_APP_ID,
        key: settings.APPLE_KEY_FILE,
        keyId: settings.APPLE_KEY_ID,
        issuerId: settings.APPLE_ISSUER_ID,
      }),
  },
  google: {
    feature: 'Google Play billing',
    settings: {
      GOOGLE_SERVICE_ACCOUNT_FILE: fileOf("a service account's key", bytes =>
        serviceAccountSchema.parse(JSON.parse(bytes)),
      ),
    },
    createChecker: settings =>
      createGoogleChecker(settings.GOOGLE_SERVICE_ACCOUNT_FILE),
  },
};

/**
 * Each store's checker, or null where its settings are missing. A checker turns a receipt into `{isInForce, isTrial, endsAt}`,
 * throws `invalidReceipt()` for a false one, and throws anything else when the store cannot be asked.
 */
export const createReceiptCheckers = env =>
  Object.fromEntries(
    Object.entries(STORES).map(([store, { settings, createChecker }]) => [
      store,
      Object.keys(settings).every(name => env[name])
        ? createChecker(readSettings(env, settings))
        : null,
    ]),
  );
