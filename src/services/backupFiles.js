import { defineInterface } from './defineInterface';

export const LARGEST_BACKUP_BYTES = 50 * 1024 * 1024;

/**
 * - `save(name, text)` lets the user choose a place for a file, and resolves to whether they did.
 * - `pick()` resolves to `{text}` of a file that the user chooses, to `{isTooLarge: true}`
 *   without reading it, or to null if they choose none.
 * - `randomBytes(count)` resolves to a Uint8Array from the system's secure generator.
 */
export const implementBackupFiles = defineInterface('BackupFiles', [
  'save',
  'pick',
  'randomBytes',
]);
