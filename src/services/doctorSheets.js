import { defineInterface } from './defineInterface';

export const SHEET_MARGIN_POINTS = 42;

/**
 * - `print(html, name)` makes an A4 PDF with those margins in place of the last one, and resolves to its uri.
 * - `share(uri)` offers it to other apps and to printers.
 */
export const implementDoctorSheets = defineInterface('DoctorSheets', [
  'print',
  'share',
  'erase',
]);
