import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { startMailCatcher } from '../../dev/server/mailCatcher.js';
import { createKey } from '../../server/feeds/keys.js';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
  MINT,
} from '../support/catalogue.js';
import { eventually } from '../support/eventually.js';
import { EFFERALGAN_16, PANADOL_12 } from '../support/feed.js';
import { PUBLIC_URL } from '../support/newsletter.js';
import { startServer } from '../support/serverProcess.js';
import { call, SHOPS_IN_A_FILE, startMixedLoad } from './mixedLoad.js';
import { relayDatabase, startRelay } from './relay.js';

test('two servers on one database, under mixed load', async t => {
  const servers = [];
  let load;
  t.after(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await load?.stop();
  });
  const { db, url, importRows } = await createSmallCatalogue(t);
  const mail = await startMailCatcher();
  const { hostname: host, port } = new URL(mail.env.SMTP_URL);
  const smtp = await startRelay({ host, port });
  const database = await relayDatabase(url);
  t.after(() => Promise.all([smtp.close(), database.close(), mail.close()]));

  const column = async (text, ...values) =>
    (await db.query({ text, values, rowMode: 'array' })).rows.flat();
  const packOf = async name =>
    (await column('SELECT pack_id FROM listings WHERE name = $1', name))[0];
  const importStatePrices = price =>
    importRows(LINDEN, [
      { name: ANALGIN_20, price: 2 },
      { name: EFFERALGAN_16, price },
    ]);
  const start = () =>
    startServer(database.url, {
      ...mail.env,
      SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
      PUBLIC_URL,
    });
  const bothServe = (name, check) =>
    eventually(async () => {
      for (const server of servers) {
        check((await call(server, `/packs/${await packOf(name)}/offers`)).body);
      }
    });
  const untilAllKindsAreAccepted = () => {
    const before = structuredClone(load.accepted);
    return eventually(() =>
      Object.keys(before).forEach(kind =>
        assert.ok(load.accepted[kind].length > before[kind].length + 1, kind),
      ),
    );
  };

  await importStatePrices(4);
  servers.push(...(await Promise.all([start(), start()])));
  load = startMixedLoad(servers, {
    changesKey: await createKey(db, LINDEN.chain, [LINDEN.eik]),
    filesKey: await createKey(db, MINT.chain, [MINT.eik]),
    packId: await packOf(ANALGIN_20),
  });
  await untilAllKindsAreAccepted();

  await t.test('one that is stopped answers the request in hand', async () => {
    const [server] = servers;
    const email = 'last@example.org';
    const inHand = request(`${server.url}/newsletter`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(inHand, 'continue');
    const stopped = server.stop('SIGTERM');
    await eventually(async () =>
      assert.equal((await call(server, '/health')).status, 0),
    );
    inHand.end(JSON.stringify({ email }));
    const [response] = await once(inHand, 'response');
    assert.equal(response.resume().statusCode, 202);
    load.accepted.subscribed.push(email);
    assert.equal(await stopped, 0);
    servers[0] = await start();
  });

  await t.test('when one is killed, the other goes on', async () => {
    const [killed] = servers.splice(1);
    await killed.stop('SIGKILL');
    await untilAllKindsAreAccepted();
    servers.push(await start());
  });

  for (const [fault, priceMinor] of [
    ['cut', 410],
    ['silence', 420],
  ]) {
    await t.test(`they outlast a ${fault} of the database`, async () => {
      await bothServe(EFFERALGAN_16, offers => assert.equal(offers.length, 1));
      database[fault]();
      await importStatePrices(priceMinor / 100);
      for (const server of servers) {
        const json = { email: 'refused@example.org' };
        for (const refused of [['/newsletter', { json }], ['/health/ready']]) {
          const { status, body } = await call(server, ...refused);
          assert.deepEqual([status, body.code], [503, 'database_down']);
        }
        for (const path of ['/health', '/products?q=analgin', '/pharmacies']) {
          assert.equal((await call(server, path)).status, 200, path);
        }
      }
      database.restore();
      // Neither server heard of this price.
      await bothServe(EFFERALGAN_16, ([offer]) =>
        assert.equal(offer.priceMinor, priceMinor),
      );
      await untilAllKindsAreAccepted();
    });
  }

  await t.test('subscriptions are taken while SMTP is down', async () => {
    smtp.cut();
    await untilAllKindsAreAccepted();
    await load.stop();
    assert.ok((await column('SELECT id FROM newsletter_outbox')).length > 0);
    smtp.restore();
  });

  await t.test('nothing that was accepted is lost', async () => {
    const { changes, files, subscribed, unsubscribed } = load.accepted;
    const missing = (wanted, found) => wanted.filter(x => !found.includes(x));

    const codes = await column(
      'SELECT code FROM listings JOIN offers ON listing_id = id',
    );
    assert.deepEqual(missing(changes, codes), []);
    await bothServe(PANADOL_12, offers =>
      assert.deepEqual(
        offers.map(offer => ({ at: offer.updatedAt, minor: offer.priceMinor })),
        Array(SHOPS_IN_A_FILE).fill(files.at(-1)),
      ),
    );

    const kept = await column('SELECT email FROM newsletter_addresses');
    assert.deepEqual(missing(subscribed, kept), []);
    assert.deepEqual(missing(unsubscribed, kept), unsubscribed);
    await eventually(async () => {
      // Stands for the minutes until the next attempt.
      await db.query(
        "UPDATE newsletter_outbox SET due_at = now() - interval '1 minute'",
      );
      await call(servers[0], '/newsletter/resend', {
        json: { token: '0'.repeat(32) },
      });
      const mailed = mail.messages.map(({ to }) => to.text);
      assert.deepEqual(missing(subscribed, mailed), []);
    });
  });

  await t.test(
    'no caller met an error but 503, and both stop well',
    async () => {
      load.statuses.delete(0);
      assert.deepEqual([...load.statuses].sort(), [200, 202, 503]);
      database.cut();
      assert.deepEqual(
        await Promise.all(servers.map(server => server.stop('SIGTERM'))),
        [0, 0],
      );
    },
  );
});
