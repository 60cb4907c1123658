import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import isMatch from 'lodash/isMatch.js';
import { createSmallCatalogue, getJson, LINDEN } from './support/catalogue.js';
import { runCatalogue } from './support/commands.js';
import { eventually } from './support/eventually.js';

const STEP = /```sh\n(?<commands>[^`]*)```\s*```json\n(?<answer>[^`]*)```/g;

test('docs/feeds.md leads from a key to a live price, with each step on the other of two servers', async t => {
  const page = await readFile(
    new URL('../docs/feeds.md', import.meta.url),
    'utf8',
  );
  const steps = [...page.matchAll(STEP)].map(({ groups }) => groups);
  assert.equal(steps.length, page.match(/```sh/g).length);

  const { url, startApp } = await createSmallCatalogue(t);
  const apps = [await startApp(), await startApp()];
  const addresses = await Promise.all(
    apps.map(app => app.listen({ port: 0, host: '127.0.0.1' })),
  );
  const { stdout: key } = await runCatalogue(
    url,
    'keys',
    'create',
    LINDEN.chain,
    LINDEN.eik,
  );
  const cwd = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(cwd, { recursive: true }));
  await writeFile(join(cwd, 'at'), '');

  const follow = async ({ commands, answer }, API) => {
    // Each step has its own shell, so the page's one lasting variable is kept in a file.
    const { stdout } = await promisify(execFile)(
      'sh',
      ['-ec', `AT=$(cat at)\n${commands}\necho "$AT" > at`],
      { cwd, env: { PATH: process.env.PATH, API, KEY: key.trim() } },
    );
    assert.ok(isMatch(JSON.parse(stdout), JSON.parse(answer)), stdout);
    return JSON.parse(stdout);
  };

  const lookUp = steps.pop();
  for (const [at, step] of steps.entries()) {
    await follow(step, addresses[at % 2]);
  }
  for (const [at, app] of apps.entries()) {
    await eventually(async () => {
      const [{ pharmacyId }] = await follow(lookUp, addresses[at]);
      const pharmacies = await getJson(app, '/pharmacies');
      assert.deepEqual(
        pharmacies.map(({ id, approximate }) => [id, approximate]),
        [[pharmacyId, false]],
      );
    });
  }
});
