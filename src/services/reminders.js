import { defineInterface } from './defineInterface';

/**
 * - `schedule(id, date, {title, body, itemIds})` adds a notification, or replaces the one with that id.
 * - `cancel(id)` removes a pending one, and `erase()` removes all, shown ones too.
 * - `listPending()` resolves to `{id, title, body, itemIds}` for each that has not been shown yet.
 * - `isAllowed({mayAsk})` shows the permission dialog only if `mayAsk`.
 * - `openSettings()` opens the place where a refusal can be undone.
 * - `watchTaps(listener)` calls `listener(itemIds)` for each tap, the one that started the app
 *   included, and gives a function that stops it.
 */
export const implementReminders = defineInterface('Reminders', [
  'schedule',
  'cancel',
  'erase',
  'listPending',
  'isAllowed',
  'openSettings',
  'watchTaps',
]);
