import { openDatabase } from '../database/open.js';
import { databaseDown, isOutage } from '../database/outage.js';
import { takePriceFile, takeShopList } from '../feeds/uploads.js';
import { pullAll } from '../pulls/pull.js';
import { Refusal } from '../refusal.js';
import { yieldToSearches } from '../yieldToSearches.js';

const NICENESS = 10;

// Only on Linux has a thread a priority of its own.
if (process.platform === 'linux') {
  yieldToSearches(NICENESS);
}

const TASKS = { takePriceFile, takeShopList, pullAll };

const run = async ({ task, input, databaseUrl }) => {
  const db = await openDatabase(databaseUrl);
  try {
    return await TASKS[task](db, input);
  } finally {
    await db.end();
  }
};

export default async order => {
  try {
    return { result: await run(order) };
  } catch (failure) {
    const error = isOutage(failure) ? databaseDown() : failure;
    if (!(error instanceof Refusal)) {
      throw error;
    }
    // An error loses its class and its fields between threads.
    return { refusal: [error.code, error.message, error.statusCode] };
  }
};
