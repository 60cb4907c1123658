import { OFFER_MAX_AGE_DAYS } from '@neven/domain/offers';
import { positiveInteger, readSettings } from '../settings.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** How long an offer is served after its last update. */
export const readMaxAgeMs = env =>
  readSettings(env, { OFFER_MAX_AGE_DAYS: positiveInteger(OFFER_MAX_AGE_DAYS) })
    .OFFER_MAX_AGE_DAYS * DAY_MS;
