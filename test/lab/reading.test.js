import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { createReader } from '../../server/lab/createReader.js';
import { runScript } from '../support/commands.js';
import { WITHOUT_SHARED, sharedPath } from '../support/sharedData.js';
import { filesOf, generateReport } from './generateReport.js';
import { TUNING_LAYOUTS } from './layouts.js';
import { reportPhoto } from './reportPdf.js';
import { score } from './score.js';

const reader = createReader({ workers: 1, timeoutMs: 280000 });
after(reader.close);

const read = files => reader.read(files, { language: 'bg' });

const assertRead = (truth, answer, allowedMisses = 0) => {
  const { missed, doubted, silentlyWrong } = score(truth, answer);
  assert.deepEqual(silentlyWrong, []);
  assert.deepEqual(missed.slice(allowedMisses), []);
  assert.deepEqual(doubted.slice(2 * allowedMisses), []);
  assert.equal(answer.testDate, truth.testDate);
};

for (const [name, layout] of Object.entries(TUNING_LAYOUTS)) {
  test(`a text PDF in the ${name} layout is read exactly`, async () => {
    for (const seed of [1, 2, 3]) {
      const { sheets, truth } = generateReport(layout, seed);
      const answer = await read(await filesOf(sheets, 'pdf'));
      assertRead(truth, answer);
      assert.equal(answer.markers.length, truth.markers.length);
      assert.doesNotMatch(JSON.stringify(answer), /Примерова|Primerova|750314/);
    }
  });
}

for (const [what, name, kind, turn] of [
  ['a scanned PDF', 'english', 'scan', 0],
  ['a sideways photo', 'numbered', 'photo', 90],
  ['an upside-down photo', 'striped', 'photo', 180],
]) {
  test(`${what} is read`, async () => {
    const { sheets, truth } = generateReport(TUNING_LAYOUTS[name], 1, {
      share: 0.25,
    });
    assertRead(truth, await read(await filesOf(sheets, kind, { turn })), 1);
  });
}

test('a blurred photo, and one of something else, are refused', async () => {
  const { sheets } = generateReport(TUNING_LAYOUTS.ruled, 1, { share: 0.25 });
  await assert.rejects(read(await filesOf(sheets, 'bad', { blur: 2.5 })), {
    code: 'page_unreadable',
    page: 1,
  });
  await assert.rejects(read([await reportPhoto({ rows: [] })]), {
    code: 'not_a_report',
    page: 1,
  });
});

test('the sample reports are read', { skip: WITHOUT_SHARED }, async () => {
  const load = name => readFileSync(sharedPath('lab', name));
  for (const file of [
    'ilab-1.pdf',
    'ilab-2.pdf',
    'web-1.pdf',
    'web-2.pdf',
    'web-2.photo.jpg',
  ]) {
    const truth = JSON.parse(load(file.replace(/\..*/, '.truth.json')));
    const answer = await read([load(file)]);
    // Their truth leaves out urine rows.
    const markers = answer.markers.filter(({ code }) => code !== 'unknown');
    assertRead(truth, { ...answer, markers }, file.endsWith('.jpg') ? 1 : 0);
  }
});

test('the command prints the answer, or the refusal, without a database', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'neven-lab-'));
  t.after(() => rm(folder, { recursive: true }));
  const run = async content => {
    await writeFile(join(folder, 'report'), content);
    const { status, stdout } = await runScript(
      'server/bin/lab.js',
      [join(folder, 'report')],
      { DATABASE_URL: '' },
    );
    return [status, JSON.parse(stdout)];
  };
  const files = await filesOf(
    generateReport(TUNING_LAYOUTS.ruled, 1).sheets,
    'pdf',
  );
  assert.deepEqual(await run(files[0]), [0, await read(files)]);
  const [status, { code }] = await run('text');
  assert.deepEqual([status, code], [1, 'unsupported_type']);
});
