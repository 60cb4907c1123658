import { setImmediate as pause } from 'node:timers/promises';

const TURN_MS = 0.25;

/** `items.map(change)` for long work on the server's thread: requests are answered between its turns. */
export const mapInTurns = async (items, change) => {
  const results = [];
  let turnStart = performance.now();
  for (const item of items) {
    results.push(change(item, results.length));
    if (performance.now() - turnStart > TURN_MS) {
      await pause();
      turnStart = performance.now();
    }
  }
  return results;
};
