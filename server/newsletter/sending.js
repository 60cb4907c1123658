import { dueWeek, publishIssue } from './issues.js';
import { createOutbox } from './outbox.js';

/** Each minute, publishes the week's issue if it is due and sends what waits. Gives a function that sends now. */
export const startSending = async (app, { db, clock, settings }) => {
  const onFailure = err => app.log.error({ err }, 'sending mail failed');
  const outbox = createOutbox({ db, clock, settings, onFailure });
  // Not awaited: the outbox keeps its own place, and a long list would outlast a request or a job.
  const sendSoon = () => {
    outbox.deliver().catch(onFailure);
  };
  app.addHook('onClose', outbox.close);
  await app.jobs.schedule(
    'send-newsletter',
    '* * * * *',
    async () => {
      const now = new Date(clock.now());
      await publishIssue(db, dueWeek(now), now).finally(sendSoon);
    },
    // A run that dies with its server holds up the next ones until it expires.
    { retryLimit: 0, expireInSeconds: 120 },
  );
  return sendSoon;
};
