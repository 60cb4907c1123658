import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30000;

/** Repeats `check` until it stops throwing. */
export const eventually = async check => {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(25);
    }
  }
};
