import { defineInterface } from './defineInterface';

/** `watch(listener)` calls `listener(isOnline)` now and at each change, and gives a function that stops it. */
export const implementNetwork = defineInterface('Network', ['watch']);
