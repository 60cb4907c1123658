import { defineInterface } from './defineInterface';

/** `watch(listener)` calls `listener(error)` for each error that would end the app, and gives a function that stops it. */
export const implementCrashes = defineInterface('Crashes', ['watch']);
