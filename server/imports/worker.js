import { openDatabase } from '../database/open.js';
import { takePriceFile, takeShopList } from '../feeds/uploads.js';
import { pullAll } from '../pulls/pull.js';
import { Refusal } from '../refusal.js';

const TASKS = { takePriceFile, takeShopList, pullAll };

export default async ({ task, input, databaseUrl }) => {
  const db = await openDatabase(databaseUrl);
  try {
    return { result: await TASKS[task](db, input) };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    // An error loses its class and its fields between threads.
    return { refusal: [error.code, error.message, error.statusCode] };
  } finally {
    await db.end();
  }
};
