import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../test/support/eventually.js';
import {
  createMailRoom,
  HOUR_MS,
  linkIn,
} from '../../test/support/newsletter.js';
import { saveNote } from './notes.js';
import { createSubscriptions } from './subscriptions.js';

test('the newsletter routes', async t => {
  const { db, clock, env, messages, mailTo, startApp } =
    await createMailRoom(t);
  const app = await startApp({ env, clock });
  const { expire } = createSubscriptions({ db, clock });

  const post = (url, body, headers) =>
    app.inject({ method: 'POST', url, body, headers });
  const statusOf = async token =>
    (await post('/newsletter/status', { token })).json().status;
  const allSent = () =>
    eventually(async () =>
      assert.equal(
        (await db.query('SELECT FROM newsletter_outbox')).rowCount,
        0,
      ),
    );
  const request = async (email, headers) => {
    const answer = await post('/newsletter', { email }, headers);
    const { token, ...rest } = answer.json();
    assert.deepEqual([answer.statusCode, rest], [202, { status: 'pending' }]);
    await allSent();
    return token;
  };
  const subscribe = async email => {
    const token = await request(email);
    await post(linkIn(mailTo(email).at(-1)));
    return token;
  };
  const isKept = async email =>
    (
      await db.query('SELECT FROM newsletter_addresses WHERE email = $1', [
        email,
      ])
    ).rowCount > 0;

  await t.test(
    'a request is pending until its button is pressed, whatever a scanner opens',
    async () => {
      const token = await request(' Ana@Example.com ', {
        'accept-language': 'en',
      });
      const [mail] = mailTo('ana@example.com');
      assert.match(mail.subject, /^Confirm/);
      assert.match(
        (await app.inject(linkIn(mail))).body,
        /<form method="post"/,
      );
      await app.inject({ method: 'HEAD', url: linkIn(mail) });
      assert.equal(await statusOf(token), 'pending');

      assert.equal(
        (await post(`/newsletter/confirm?token=${token}`)).statusCode,
        410,
      );
      assert.match((await post(linkIn(mail))).body, /You are subscribed/);
      assert.equal(await statusOf(token), 'subscribed');

      await post('/newsletter/unsubscribe', { token });
      assert.equal((await post(linkIn(mail))).statusCode, 410);
      assert.equal(await statusOf(token), 'unsubscribed');
      assert.equal(await isKept('ana@example.com'), false);
    },
  );

  await t.test(
    'a stranger can neither see nor end a subscription',
    async () => {
      const email = 'boris@example.com';
      const earlier = await request(email);
      const own = await subscribe(email);
      const later = await request(email);
      assert.equal(await statusOf(earlier), 'pending');
      assert.equal(await statusOf(later), 'pending');

      await post('/newsletter/unsubscribe', { token: later });
      assert.equal(
        (await post('/newsletter/unsubscribe', { email })).statusCode,
        400,
      );
      assert.equal(await statusOf(own), 'subscribed');

      await post('/newsletter/unsubscribe', { token: own });
      assert.equal(await isKept(email), false);
      assert.deepEqual(
        (await post('/newsletter/resend', { token: earlier })).json(),
        { status: 'pending' },
      );
    },
  );

  await t.test(
    'a mailbox gets three confirmations a day and five a week, however it is asked',
    async () => {
      const before = messages.length;
      const flood = async () => {
        for (const name of ['vera', 've.ra', 'vera+1']) {
          const token = await request(`${name}@example.com`);
          await Promise.all(
            [1, 2, 3].map(() => post('/newsletter/resend', { token })),
          );
          await allSent();
          await post('/newsletter/unsubscribe', { token });
        }
        return messages.length - before;
      };
      assert.equal(await flood(), 3);
      clock.time += 25 * HOUR_MS;
      assert.equal(await flood(), 5);
      clock.time += 8 * 24 * HOUR_MS;
      await expire();
      assert.equal(await flood(), 8);
    },
  );

  await t.test(
    'an unconfirmed address expires, and a confirmed one stays',
    async () => {
      const token = await request('galya@example.com');
      await subscribe('dora@example.com');
      clock.time += 49 * HOUR_MS;
      assert.equal(
        (await post(linkIn(mailTo('galya@example.com')[0]))).statusCode,
        410,
      );
      assert.equal(await statusOf(token), 'unsubscribed');
      await expire();
      assert.equal(await isKept('galya@example.com'), false);
      assert.equal(await isKept('dora@example.com'), true);
    },
  );

  await t.test(
    "the job sends the week's issue, whose one-click address takes either encoding",
    async () => {
      const form = new FormData();
      form.set('List-Unsubscribe', 'One-Click');
      const clicks = {
        'emil@example.com': [form],
        'filip@example.com': [
          'List-Unsubscribe=One-Click',
          { 'content-type': 'application/x-www-form-urlencoded' },
        ],
      };
      const tokens = {};
      for (const email of Object.keys(clicks)) {
        tokens[email] = await subscribe(email);
      }
      await saveNote(db, 'bg', 'Здравейте');
      clock.time += 7 * 24 * HOUR_MS;
      await app.jobs.runSoon('send-newsletter');

      for (const [email, click] of Object.entries(clicks)) {
        await eventually(() => assert.equal(mailTo(email).length, 2));
        const issue = mailTo(email)[1];
        const headers = issue.headerLines.map(({ line }) =>
          line.replace(/\s+/g, ' '),
        );
        assert.ok(headers.includes(`List-Unsubscribe: <${linkIn(issue)}>`));
        assert.ok(
          headers.includes('List-Unsubscribe-Post: List-Unsubscribe=One-Click'),
        );

        await app.inject(linkIn(issue));
        assert.equal(await statusOf(tokens[email]), 'subscribed');
        assert.equal((await post(linkIn(issue), ...click)).statusCode, 200);
        assert.equal(await statusOf(tokens[email]), 'unsubscribed');
        assert.equal(await isKept(email), false);
        assert.equal(
          (await app.inject(linkIn(issue).slice(0, -12))).statusCode,
          400,
        );
      }
    },
  );

  await t.test("refusals are in the caller's language", async () => {
    const strict = await startApp({
      env: { ...env, NEWSLETTER_REQUESTS_PER_HOUR: '2' },
      clock,
    });
    const refusalIn = async language => {
      const answer = await strict
        .inject()
        .post('/newsletter')
        .headers({ 'accept-language': language })
        .body({ email: 'nobody' });
      return `${answer.statusCode} ${answer.json().message}`;
    };
    assert.match(await refusalIn('bg'), /^400 Този имейл/);
    assert.match(await refusalIn('en-GB'), /^400 That e-mail/);
    assert.match(await refusalIn('bg'), /^429 Получихме твърде много/);
  });

  await t.test(
    'without mail settings, subscribing answers 503 and unsubscribing still works',
    async () => {
      const token = await subscribe('hristo@example.com');
      const bare = await startApp({ clock });
      const refused = await bare
        .inject()
        .post('/newsletter')
        .body({ email: 'iva@example.com' });
      assert.equal(refused.statusCode, 503);
      await bare.inject().post('/newsletter/unsubscribe').body({ token });
      assert.equal(await isKept('hristo@example.com'), false);
    },
  );
});
