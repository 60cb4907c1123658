import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailRoom, HOUR_MS } from '../../test/support/newsletter.js';
import { dueWeek, publishIssue } from './issues.js';
import { saveNote } from './notes.js';
import { createOutbox } from './outbox.js';
import { readMailSettings } from './settings.js';
import { createSubscriptions } from './subscriptions.js';

const READERS = [...'abcdef'].map(name => `${name}@example.com`);

const smtpError = (responseCode, text) =>
  Object.assign(new Error(text), { responseCode });

test('sending an issue', async t => {
  let faults = {};
  const { db, clock, env, messages } = await createMailRoom(t, {
    onConnect: (session, done) => done(faults.connect?.()),
    onRcptTo: ({ address }, session, done) => done(faults.recipient?.(address)),
  });
  const subscriptions = createSubscriptions({ db, clock });
  const tokens = [];
  // The first reader has subscribed from two phones.
  for (const email of [READERS[0], ...READERS]) {
    tokens.push(await subscriptions.request(email, 'bg'));
  }
  await db.query('UPDATE newsletter_requests SET confirmed_at = now()');
  await subscriptions.request('unconfirmed@example.com', 'bg');
  await db.query('DELETE FROM newsletter_outbox');

  const startServer = (database = db) =>
    createOutbox({
      db: database,
      clock,
      settings: readMailSettings(env),
      onFailure: () => {},
    });
  const publish = () =>
    publishIssue(db, dueWeek(clock.time), new Date(clock.time));
  const runServer = async () => {
    await publish();
    await startServer().deliver();
  };
  const runLater = () => {
    faults = {};
    clock.time += HOUR_MS;
    return runServer();
  };
  const reached = () => messages.map(({ to }) => to.text).sort();

  t.beforeEach(async () => {
    messages.length = 0;
    clock.time += 7 * 24 * HOUR_MS;
    await saveNote(db, 'bg', 'Здравейте');
  });

  await t.test('two servers at once reach each subscriber once', async () => {
    await Promise.all([runServer(), runServer()]);
    await saveNote(db, 'bg', 'За следващата седмица');
    await runLater();
    assert.deepEqual(reached(), READERS);
  });

  await t.test('a restart midway goes on where it stopped', async () => {
    const server = startServer();
    faults.recipient = () => {
      if (messages.length === 2) {
        server.close();
      }
    };
    await publish();
    await server.deliver();
    assert.equal(messages.length, 3);
    await runLater();
    assert.deepEqual(reached(), READERS);
  });

  await t.test(
    'a server that dies just after SMTP took a mail repeats only that one, under its own id',
    async () => {
      const dying = {
        query: (...args) =>
          messages.length < 2
            ? db.query(...args)
            : Promise.reject(new Error('dead')),
      };
      await publish();
      await assert.rejects(startServer(dying).deliver(), /dead/);
      await runLater();
      assert.deepEqual([...new Set(reached())], READERS);
      assert.equal(messages.length, READERS.length + 1);
      assert.equal(
        new Set(messages.map(({ messageId }) => messageId)).size,
        READERS.length,
      );
    },
  );

  await t.test(
    'SMTP that goes down, or refuses everyone, skips nobody',
    async () => {
      faults.connect = () => messages.length >= 2 && smtpError(421, 'Down');
      await runServer();
      faults = { recipient: () => smtpError(554, '5.7.1 Relaying denied') };
      await runServer();
      assert.equal(messages.length, 2);
      await runLater();
      assert.deepEqual(reached(), READERS);
    },
  );

  await t.test(
    'a full mailbox is tried again, a missing one is not, and neither holds up the rest',
    async () => {
      faults.recipient = address =>
        ({
          [READERS[0]]: smtpError(550, '5.1.1 No such user'),
          [READERS[1]]: smtpError(452, '4.2.2 Full'),
        })[address];
      await runServer();
      assert.deepEqual(reached(), READERS.slice(2));
      await runLater();
      assert.deepEqual(reached(), READERS.slice(1));
    },
  );

  await t.test(
    'whoever unsubscribes while it waits does not get it',
    async () => {
      await publish();
      await subscriptions.unsubscribe(tokens[0]);
      await runServer();
      assert.deepEqual(reached(), READERS.slice(1));
      assert.equal(await subscriptions.statusOf(tokens[1]), 'unsubscribed');
    },
  );
});
