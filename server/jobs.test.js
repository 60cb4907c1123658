import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../test/support/database.js';
import { eventually } from '../test/support/eventually.js';
import { buildApp } from './app.js';

const LEAP_DAY = '0 4 29 2 *';

test('a job runs on one of two servers, and again after it fails', async t => {
  const { db, drop } = await createTestDatabase();
  const apps = await Promise.all([buildApp({ db }), buildApp({ db })]);
  t.after(async () => {
    await Promise.all(apps.map(app => app.close()));
    await drop();
  });

  let runs = 0;
  const failOnce = async () => assert.ok(++runs > 1);
  await Promise.all(
    apps.map(({ jobs }) =>
      jobs.schedule('example', LEAP_DAY, failOnce, {
        retryDelay: 0,
        retryBackoff: false,
      }),
    ),
  );
  await apps[0].jobs.runSoon('example');

  await eventually(async () => {
    const { rows } = await db.query(
      "SELECT state FROM pgboss.job WHERE name = 'example'",
    );
    assert.deepEqual(rows, [{ state: 'completed' }]);
  });
  assert.equal(runs, 2);
});
