import { oneAtATime } from '../oneAtATime.js';

const RETRY_MS = 1000;

/**
 * A value held in memory, and loaded again when one of `subjects` changes. Readers keep the
 * old value meanwhile, changes during a load share the next one, and a failed load is retried.
 */
export const createMirror = async (app, subjects, load) => {
  let retry;
  let isClosed = false;

  const loads = oneAtATime(async () => {
    mirror.value = await load();
  });
  const mirror = { value: null, refresh: loads.run };

  const keepUp = () =>
    mirror.refresh().catch(err => {
      app.log.error({ err }, `reloading ${subjects[0]} failed`);
      clearTimeout(retry);
      retry = isClosed ? undefined : setTimeout(keepUp, RETRY_MS);
    });

  subjects.forEach(subject => app.changes.on(subject, keepUp));
  app.addHook('onClose', async () => {
    isClosed = true;
    clearTimeout(retry);
    await loads.idle();
  });
  await mirror.refresh();
  return mirror;
};
