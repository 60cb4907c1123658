import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { reportPdf } from '../../test/lab/reportPdf.js';
import { eventually } from '../../test/support/eventually.js';
import { createReader } from './createReader.js';
import { createPool } from './pool.js';

const startPool = t => {
  const pool = createPool(
    join(import.meta.dirname, '../../test/lab/unrulyWorker.js'),
    1,
  );
  t.after(pool.close);
  return (task, signal = new AbortController().signal) =>
    pool.run(task, null, signal);
};

test('a crashed worker fails its own task only, and is replaced', async t => {
  const run = startPool(t);
  const first = await run('pid');
  const [crash, next] = [run('crash'), run('pid')];
  await assert.rejects(crash, { code: 'reader_failed', statusCode: 503 });
  assert.notEqual(await next, first);
});

test('work that is called off is stopped, even if it never yields', async t => {
  const run = startPool(t);
  const pid = await run('pid');
  const caller = new AbortController();
  const tasks = [run('hang', caller.signal), run('hang', caller.signal)];
  setTimeout(() => caller.abort(new Error('left')), 50);
  await Promise.all(tasks.map(task => assert.rejects(task, /left/)));
  await eventually(() => assert.throws(() => process.kill(pid, 0), /ESRCH/));
  assert.notEqual(await run('pid'), pid);
});

test('a report that outlasts its time is answered with a timeout', async t => {
  const reader = createReader({ workers: 1, timeoutMs: 1 });
  t.after(reader.close);
  await assert.rejects(
    reader.read([await reportPdf({ rows: [] })], { language: 'bg' }),
    { code: 'timeout', statusCode: 504 },
  );
});
