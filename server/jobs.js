import PgBoss from 'pg-boss';
import { inTransaction, lock } from './database/transaction.js';

const DEFAULTS = {
  retryLimit: 5,
  retryDelay: 60,
  retryBackoff: true,
  expireInSeconds: 60 * 60,
};

/** Named jobs that run once however many servers share the database. pg-boss starts with the first. */
export const createJobs = (db, log) => {
  const optionsByName = new Map();
  const strictly = { executeSql: (text, values) => db.query(text, values) };
  let starting = null;
  let isStarted = false;

  const boss = new PgBoss({
    db: {
      // pg-boss records a job's end without awaiting it, so a rejection there would end the process.
      executeSql: (text, values) =>
        db.query(text, values).catch(err => {
          if (!isStarted) {
            throw err;
          }
          log.debug({ err }, 'a query of the job queue failed');
        }),
    },
  });
  boss.on('error', err => log.error({ err }, 'the job queue failed'));

  const declare = async (name, cron, options) => {
    isStarted = false;
    await (starting ??= boss.start());
    // At most one run is waiting, and one is under way.
    await boss.createQueue(name, { policy: 'stately' });
    await boss.schedule(name, cron, null, { ...options, tz: 'Europe/Sofia' });
    isStarted = true;
  };

  return {
    /** Calls `run` on a cron in Sofia's time, and again later if it throws. `given` overrides DEFAULTS. */
    schedule: async (name, cron, run, given) => {
      const options = { ...DEFAULTS, ...given };
      optionsByName.set(name, options);
      // Servers that create queues at the same moment would deadlock.
      await inTransaction(db, async client => {
        await lock(client, 'jobs');
        await declare(name, cron, options);
      });
      await boss.work(name, async ([{ data }]) => {
        try {
          await run(data);
        } catch (err) {
          log.error({ err }, `the job ${name} failed`);
          throw err;
        }
      });
    },
    /** Runs a scheduled job within seconds, on any server, and hands it `data`. Waiting runs with the same data are one. */
    runSoon: (name, data) =>
      boss.send(name, data ?? null, {
        ...optionsByName.get(name),
        singletonKey: data && JSON.stringify(data),
        db: strictly,
      }),
    close: () => boss.stop(),
  };
};
