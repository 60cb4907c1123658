import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  findPack,
  LINDEN,
} from '../../test/support/catalogue.js';
import { minutesAgo } from '../../test/support/feed.js';

test('metrics', async t => {
  const { db, importRows, startApp } = await createSmallCatalogue(t);
  await importRows(LINDEN, [{ name: ANALGIN_20, price: 2 }], minutesAgo(120));
  let log = '';
  const app = await startApp({
    env: { METRICS_PORT: '0' },
    logStream: { write: line => (log += line) },
  });
  const { pack } = await findPack(app, 'analgin', 20);
  await app.inject('/private-words');
  const [url] = /http:\S+\/metrics/.exec(log);
  const scrape = async () => (await fetch(url)).text();
  const text = await scrape();
  const valueOf = series =>
    Number(text.split(`\n${series} `)[1]?.split('\n')[0]);

  await t.test('are on loopback, and not on the public port', async () => {
    assert.equal(new URL(url).hostname, '127.0.0.1');
    assert.equal((await app.inject('/metrics')).statusCode, 404);
  });

  await t.test('time requests by pattern, and hold nothing asked for', () => {
    assert.equal(
      valueOf(
        'neven_http_request_duration_seconds_count{method="GET",route="/packs/:id/offers",status="200"}',
      ),
      1,
    );
    assert.doesNotMatch(text, new RegExp(`analgin|private-words|${pack.id}`));
  });

  await t.test("give each feed's age and the lab's queue", () => {
    const age = valueOf(
      `neven_feed_age_seconds{source="state",eik="${LINDEN.eik}"}`,
    );
    assert.equal(Math.round(age / 3600), 2);
    assert.equal(valueOf('neven_lab_reports_in_hand'), 0);
    assert.equal(valueOf('neven_database_up'), 1);
  });

  await t.test('are served while the database is away', async () => {
    db.markAway();
    assert.match(await scrape(), /^neven_database_up 0$/m);
    db.markBack();
  });
});
