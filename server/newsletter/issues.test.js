import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createSmallCatalogue } from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { PUBLIC_URL } from '../../test/support/newsletter.js';
import { upsertRows } from '../database/upsert.js';
import { comingWeek, composeIssue, dueWeek, publishIssue } from './issues.js';
import { issueMessage } from './messages.js';
import { createSubscriptions } from './subscriptions.js';

const NOW = new Date('2027-01-14T08:00Z');
const [LONG_AGO, THIS_WEEK] = ['2026-06-01', '2027-01-12'];

const pharmacy = (name, columns) => ({
  id: name,
  name,
  city: 'София',
  address: 'ул. Рила 1',
  lat: 42.7,
  lng: 23.3,
  approximate: false,
  is_24h: false,
  created_at: THIS_WEEK,
  became_24h_at: null,
  retired_at: null,
  ...columns,
});

test("a week begins on Thursday at 10:00 on Sofia's clock", () => {
  for (const [time, week] of [
    ['2027-01-14T07:59Z', '2027-01-07'],
    ['2027-01-14T08:00Z', '2027-01-14'],
    ['2027-01-17T12:00Z', '2027-01-14'],
    ['2027-04-01T06:59Z', '2027-03-25'],
    ['2027-04-01T07:00Z', '2027-04-01'],
  ]) {
    assert.equal(dueWeek(new Date(time)), week, time);
  }
  assert.equal(comingWeek(NOW), '2027-01-21');
});

test('an issue tells what is new once, names no medicine, and an empty week sends nothing', async t => {
  const { db } = await createSmallCatalogue(t);
  await createSubscriptions({ db, clock: Date }).request('a@example.com', 'bg');
  await db.query('UPDATE newsletter_requests SET confirmed_at = now()');
  await upsertRows(
    db,
    'pharmacies',
    ['id'],
    [
      pharmacy('<b>Нова</b>'),
      pharmacy('Нощна', {
        created_at: LONG_AGO,
        is_24h: true,
        became_24h_at: THIS_WEEK,
      }),
      pharmacy('Стара', { created_at: LONG_AGO, is_24h: true }),
      pharmacy('Закрита', { retired_at: THIS_WEEK }),
      pharmacy('Без място', { approximate: true }),
    ],
  );
  await db.query(
    `INSERT INTO daily_prices (pack_id, day, lowest_minor, median_minor, pharmacy_count)
     SELECT id, day::date, 1, medians[place], 5
     FROM (SELECT id, row_number() OVER () AS place FROM packs LIMIT 3) AS packs,
       (VALUES ('2027-01-06', '{100,200,300}'::int[]), ('2027-01-13', '{90,250,300}')) AS days (day, medians)`,
  );

  const { subject, text, html } = issueMessage(await composeIssue(db, NOW), {
    publicUrl: PUBLIC_URL,
    language: 'bg',
    token: 'abc',
  });
  assert.equal(subject, 'Седмицата в аптеките, 14.01.2027');
  assert.deepEqual(text.split('\n\n').slice(0, -2), [
    'Нови денонощни аптеки\n- София: Нощна, ул. Рила 1',
    'Нови аптеки на картата\n- София: <b>Нова</b>, ул. Рила 1',
    'Как се движат цените\n- Опаковки, чиято обичайна цена сравнихме с миналата седмица: 3\n- Поевтинели: 1\n- Поскъпнали: 1\n- Средна промяна: +4,0%',
  ]);
  assert.match(html, /<li>София: &lt;b&gt;Нова/);

  assert.equal(await publishIssue(db, dueWeek(NOW), NOW), 1);
  assert.equal(
    await publishIssue(db, comingWeek(NOW), new Date('2027-01-21T08:00Z')),
    0,
  );
});

test("the operator's note is checked, previewed and withdrawn", async t => {
  const { url } = await createSmallCatalogue(t);
  const folder = await mkdtemp(join(tmpdir(), 'neven-'));
  t.after(() => rm(folder, { recursive: true }));
  const run = (...args) => runCatalogue(url, 'newsletter', ...args);
  const addNote = async content => {
    await writeFile(join(folder, 'note.md'), content);
    return run('note', join(folder, 'note.md'));
  };

  assert.match((await addNote('Купете **АНАЛГИН**!')).stderr, /names Аналгин/);
  assert.match((await addNote(Buffer.from([0xcd, 0xe5]))).stderr, /UTF-8/);
  await addNote(
    '\ufeff## Празници\r\n\r\n<script>x</script> ![](https://example.com/p.gif)',
  );
  const { stdout } = await run('preview', '--html', '--language', 'en');
  assert.match(stdout, /<h2>Празници<\/h2>[^]*>Unsubscribe</);
  assert.doesNotMatch(stdout, /<script|<img/);

  await run('clear-notes');
  assert.match((await run('preview')).stderr, /nothing to send/);
});
