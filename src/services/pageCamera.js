import { defineInterface } from './defineInterface';

/**
 * - `requestAccess()` resolves to whether the camera may be used, and `openSettings()` undoes a refusal.
 * - `<Viewfinder ref isActive onError style />`. Its ref's `takePhoto()` resolves to a temporary uri, or null.
 */
export const implementPageCamera = defineInterface('PageCamera', [
  'requestAccess',
  'openSettings',
  'Viewfinder',
]);
