import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { readSettings } from '../settings.js';

const ALGORITHM = 'HS256';
const AUDIENCE = 'lab';
const LIFETIME_MS = 60 * 60 * 1000;

const SETTINGS = {
  PASS_SECRET: z
    .string()
    .min(32, 'use at least 32 random characters')
    .optional(),
};

/** A pass says only that its bearer had a subscription within the hour. Gives null without `PASS_SECRET`. */
export const createPasses = ({ env, clock }) => {
  const { PASS_SECRET } = readSettings(env, SETTINGS);
  if (!PASS_SECRET) {
    return null;
  }
  const key = new TextEncoder().encode(PASS_SECRET);

  return {
    issue: (notAfter = Infinity) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setAudience(AUDIENCE)
        .setExpirationTime(
          new Date(Math.min(clock.now() + LIFETIME_MS, notAfter)),
        )
        .sign(key),

    isValid: async pass => {
      try {
        await jwtVerify(pass, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
          requiredClaims: ['exp'],
          currentDate: new Date(clock.now()),
        });
        return true;
      } catch (error) {
        if (error instanceof errors.JOSEError) {
          return false;
        }
        throw error;
      }
    },
  };
};
