import { Piscina } from 'piscina';
import { Refusal } from '../refusal.js';

/** Runs the tasks of worker.js on threads, started on first use, so that reading a file never delays a search. */
export const createImportWorkers = db => {
  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5 * 60 * 1000,
    // Lets an idle thread finish closing its files.
    atomics: 'disabled',
  });
  return {
    run: async (task, input) => {
      const databaseUrl = db.options.connectionString;
      const { result, refusal } = await pool.run({ task, input, databaseUrl });
      if (refusal) {
        throw new Refusal(...refusal);
      }
      return result;
    },
    close: () => pool.destroy(),
  };
};
