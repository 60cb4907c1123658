import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSmallCatalogue } from '../test/support/catalogue.js';
import { runCatalogue, runScript } from '../test/support/commands.js';
import { createTestDatabase } from '../test/support/database.js';
import { seedDemo } from './demo/seed.js';
import { buildDevApp } from './server/buildDevApp.js';

test('without PostgreSQL, one line says what to do', async () => {
  const { status, stderr } = await runScript('dev/start.js', [], {
    DATABASE_URL: `postgres:///neven?host=${import.meta.dirname}`,
  });
  assert.equal(status, 1);
  assert.match(stderr, /^Start PostgreSQL, or set DATABASE_URL.*\n$/);
});

test('the demo is placed and matched whole, and production commands refuse it', async t => {
  const { db, url, drop } = await createTestDatabase();
  t.after(drop);
  assert.equal(await seedDemo(db), true);

  const count = async from => (await db.query(`SELECT FROM ${from}`)).rowCount;
  assert.ok((await count('pharmacies')) > 3900);
  assert.equal(await count('pharmacies WHERE approximate'), 0);
  assert.equal(await count('listings WHERE pack_id IS NULL'), 0);
  for (const { status, stderr } of [
    await runScript('server/bin/server.js', [], { DATABASE_URL: url }),
    await runCatalogue(url, 'import', 'settlements', 'any.csv'),
  ]) {
    assert.equal(status, 1);
    assert.match(stderr, /holds the demo catalogue/);
  }
});

test('with its stand-ins, the server reports no feature as off', async t => {
  const { db, drop } = await createTestDatabase();
  const logLines = [];
  const app = await buildDevApp({
    db,
    env: { PUBLIC_URL: 'http://localhost:3000' },
    logStream: { write: line => logLines.push(line) },
  });
  t.after(() => app.close().then(drop));
  await app.listen({ port: 0, host: '127.0.0.1' });
  assert.match(logLines.join(), /listening/);
  assert.doesNotMatch(logLines.join(), /is off/);
});

test('a database of real imports gets no demo', async t => {
  const { db } = await createSmallCatalogue(t);
  assert.equal(await seedDemo(db), false);
  assert.equal((await db.query('SELECT FROM pharmacies')).rowCount, 0);
});
