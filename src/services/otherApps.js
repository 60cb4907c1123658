import { defineInterface } from './defineInterface';

/**
 * - `dial(phone)` opens the dialer with the number.
 * - `navigateTo(pharmacy)` opens the maps app.
 * - `shareText(text)` opens the share sheet.
 *
 * Each rejects if the phone has no such app.
 */
export const implementOtherApps = defineInterface('OtherApps', [
  'dial',
  'navigateTo',
  'shareText',
]);
