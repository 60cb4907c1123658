import { getPriority, setPriority } from 'node:os';

/** Lowers the caller's priority. Only root may raise one, so one that is lower already stays. */
export const yieldToSearches = niceness =>
  setPriority(Math.max(getPriority(), niceness));
