import { defineInterface } from './defineInterface';

/**
 * - `Viewfinder` is a component that asks for the camera and fills its parent. While `isActive` it calls
 *   `onCode(text)` for each DataMatrix or EAN in sight, and `onProblem(kind)` with `refused` or `failed`.
 * - `openSettings()` opens the place where a refusal can be undone.
 */
export const implementScanner = defineInterface('Scanner', [
  'Viewfinder',
  'openSettings',
]);
