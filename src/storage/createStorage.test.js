import { z } from 'zod';
import { createMemoryStore } from '../../test/app/memoryStore';
import { createStorage } from './createStorage';
import { defineCollection } from './defineCollection';
import { LONGEST_VALUE } from './records';
import { CACHE_CHARACTERS } from './responseCache';

const notes = defineCollection({
  name: 'notes',
  schema: z.object({ id: z.string(), text: z.string() }),
});
const note = id => ({ id, text: `бележка ${id}` });

let phone;
let storage;
beforeEach(async () => {
  phone = createMemoryStore();
  storage = createStorage(phone);
  await storage.saveRecords([
    [notes, note('a')],
    [notes, note('b')],
  ]);
});

test('a record that fails its schema is not written', async () => {
  await expect(
    storage.saveRecords([
      [notes, note('c')],
      [notes, { id: 'a' }],
    ]),
  ).rejects.toThrow();
  expect((await storage.loadRecords(notes)).records).toEqual([
    note('a'),
    note('b'),
  ]);
});

test('a damaged record costs no other, and is never overwritten', async () => {
  phone.values.set('record:notes:a', '{broken');
  expect(await storage.loadRecords(notes)).toEqual({
    records: [note('b')],
    damagedCount: 1,
  });
  await storage.saveRecords([[notes, note('a')]]);
  expect([...phone.values.values()]).toContain('{broken');
});

test('a failed read is an error, not an empty collection', async () => {
  phone.failsReads = true;
  await expect(storage.loadRecords(notes)).rejects.toThrow();
  await expect(storage.saveRecords([[notes, note('a')]])).rejects.toThrow();
});

test("an earlier release's records are migrated on reading", async () => {
  const later = defineCollection({
    name: 'notes',
    schema: z.object({ id: z.string(), lines: z.array(z.string()) }),
    migrations: [({ id, text }) => ({ id, lines: [text] })],
  });
  expect((await storage.loadRecords(later)).records[0]).toEqual({
    id: 'a',
    lines: ['бележка a'],
  });
});

test('a large answer is kept in small values', async () => {
  const answer = 'аптека 💊'.repeat(150000);
  await storage.writeCached('/pharmacies', answer);
  expect(
    (await createStorage(phone).readCached('/pharmacies', z.string())).value ===
      answer,
  ).toBe(true);
  expect(
    Math.max(...[...phone.values.values()].map(text => text.length)),
  ).toBeLessThanOrEqual(LONGEST_VALUE);
});

test('the cache evicts its oldest answers, and lasting ones last', async () => {
  const answer = 'x'.repeat(CACHE_CHARACTERS * 0.4);
  await storage.writeCached('lasting', answer, { isLasting: true });
  await storage.writeCached('old', answer);
  await storage.writeCached('new', answer);
  const kept = await Promise.all(
    ['lasting', 'old', 'new'].map(key => storage.readCached(key, z.string())),
  );
  expect(kept.map(Boolean)).toEqual([true, false, true]);
});

test("the cache gives way to the user's own record", async () => {
  await storage.writeCached('/prices', 'x'.repeat(5000));
  phone.capacity = 5000;
  await storage.saveRecords([[notes, note('c')]]);
  expect((await storage.loadRecords(notes)).records).toHaveLength(3);
  expect(await storage.readCached('/prices', z.string())).toBeNull();
});

test('a large answer that no longer fits takes no small ones with it', async () => {
  const large = 'x'.repeat(CACHE_CHARACTERS * 0.6);
  await storage.writeCached('small', 'x');
  await storage.writeCached('old', large);
  await storage.writeCached('new', large);
  expect(await storage.readCached('old', z.string())).toBeNull();
  expect((await storage.readCached('small', z.string())).value).toBe('x');
});

test("another release's answer has no tag, and must fit today's schema", async () => {
  await storage.writeCached('/count', 7, { etag: 'seven' });
  const [entry] = JSON.parse(phone.values.get('cache:index'));
  phone.values.set('cache:index', JSON.stringify([{ ...entry, release: '0' }]));

  const later = createStorage(phone);
  expect(await later.readCachedTag('/count')).toBeNull();
  expect((await later.readCached('/count', z.number())).value).toBe(7);
  expect(await later.readCached('/count', z.string())).toBeNull();
});

test("the user's records do not wait for the cache", async () => {
  jest.spyOn(phone, 'getItem').mockReturnValue(new Promise(() => {}));
  storage.writeCached('/prices', []);
  await storage.saveRecords([[notes, note('c')]]);
  expect((await storage.loadRecords(notes)).records).toHaveLength(3);
});
