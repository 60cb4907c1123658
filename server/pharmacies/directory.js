import { LRUCache } from 'lru-cache';
import { createMirror } from '../database/mirror.js';
import { prepareLongList } from '../http/prepared.js';
import { readMaxAgeMs } from '../prices/maxAge.js';
import { loadPharmacies } from './loadPharmacies.js';

// A shop's time may lag its newest offer by a day, and no offer may outlast its pharmacy.
const GRACE_MS = 24 * 60 * 60 * 1000;

const AREAS_BYTES = 32 * 1024 * 1024;

/** Phones ask by the cells of a grid, so the same few areas come again and again. */
const cacheAreas = (pharmacies, country) => {
  const areas = new LRUCache({
    maxSize: AREAS_BYTES,
    sizeCalculation: ({ plain, gzipped }) =>
      plain.length + gzipped.buffer.byteLength,
  });
  const prepare = ([west, south, east, north]) => {
    const inside = pharmacies.filter(
      ({ lat, lng }) =>
        lng >= west && lng <= east && lat >= south && lat <= north,
    );
    return inside.length === pharmacies.length
      ? country
      : prepareLongList(inside);
  };
  return async bbox => {
    const key = bbox.join();
    const answer = areas.get(key) ?? (await prepare(bbox));
    areas.set(key, answer);
    return answer;
  };
};

/** Gives a function for the current prepared answers: `{country, inArea(bbox)}`. */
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
    const country = await prepareLongList(pharmacies);
    return {
      country,
      inArea: cacheAreas(pharmacies, country),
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
