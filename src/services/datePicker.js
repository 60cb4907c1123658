import { defineInterface } from './defineInterface';

/** `<PastDayPicker title day onPick onCancel />` is open while it is drawn. Days are `YYYY-MM-DD`, up to today. */
export const implementDatePicker = defineInterface('DatePicker', [
  'PastDayPicker',
]);
