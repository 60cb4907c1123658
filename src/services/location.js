import { defineInterface } from './defineInterface';

/**
 * - `locate({mayAsk})` resolves to `{status, position}`. The status is `found`, with a `{lat, lng}`
 *   position, or `refused`, `off` or `slow`. It shows the permission dialog only if `mayAsk`.
 * - `openSettings()` opens the place where a refusal can be undone.
 */
export const implementLocation = defineInterface('Location', [
  'locate',
  'openSettings',
]);

const STATUS_BY_ERROR_CODE = { 1: 'refused', 3: 'slow' };

/** One `locate` result from anything with the W3C's `getCurrentPosition`. */
export const readGeolocation = geolocation =>
  new Promise(resolve => {
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          position: { lat: coords.latitude, lng: coords.longitude },
        }),
      ({ code }) =>
        resolve({
          status: STATUS_BY_ERROR_CODE[code] ?? 'off',
          position: null,
        }),
      { timeout: 15000, maximumAge: 60000 },
    );
  });
