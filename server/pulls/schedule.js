import { enterPulls } from './pull.js';
import { readPullSettings } from './settings.js';

/** Pulls the addresses in the settings on a schedule, and at once when one is new. */
export const schedulePulls = async (app, { db, env, clock }) => {
  const { pulls, cron, retryDelay, maxAgeMs } = readPullSettings(env);
  if (pulls.length === 0) {
    await enterPulls(db, []);
    return;
  }

  const pull = async () => {
    const outcomes = await app.importWorkers.run('pullAll', {
      pulls,
      maxAgeMs,
      now: clock.now(),
    });
    outcomes.forEach(({ summary, hasFailed }) =>
      app.log[hasFailed ? 'warn' : 'info'](summary),
    );
    if (outcomes.some(({ hasFailed }) => hasFailed)) {
      throw new Error('An address could not be pulled.');
    }
  };
  await app.jobs.schedule('pull', cron, pull, { retryDelay });
  if (await enterPulls(db, pulls)) {
    await app.jobs.runSoon('pull');
  }
};
