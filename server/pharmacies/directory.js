import { createMirror } from '../database/mirror.js';
import { prepareJson } from '../http/prepared.js';
import { readMaxAgeMs } from '../prices/maxAge.js';
import { loadPharmacies } from './loadPharmacies.js';

// A shop's time may lag its newest offer by a day, and no offer may outlast its pharmacy.
const GRACE_MS = 24 * 60 * 60 * 1000;

/** Gives a function for the current `{pharmacies, country}`, where `country` is the prepared answer. */
export const createDirectory = async (app, { db, clock, env }) => {
  const keptMs = readMaxAgeMs(env) + GRACE_MS;
  const oldestKept = () => new Date(clock.now() - keptMs);

  const mirror = await createMirror(app, ['pharmacies'], async () => {
    const oldest = oldestKept();
    const pharmacies = await loadPharmacies(db, oldest);
    const { rows } = await db.query(
      'SELECT min(updated_at) FROM priced_shops WHERE updated_at >= $1',
      [oldest],
    );
    return {
      pharmacies,
      country: await prepareJson(pharmacies),
      oldestShop: rows[0].min ?? Infinity,
    };
  });

  return async () => {
    if (mirror.value.oldestShop < oldestKept()) {
      // Without the database, the last list is still of use.
      await mirror.refresh().catch(() => {});
    }
    return mirror.value;
  };
};
