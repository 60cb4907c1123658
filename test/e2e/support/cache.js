import { expect } from './fixtures.js';

/** Puts `[key, text]` entries in the browser's key-value store, and calls an IndexedDB method on its cached answers. */
const onCache = (page, methodName, entries = []) =>
  page.evaluate(
    async ([method, added]) => {
      const settled = request =>
        new Promise(resolve =>
          request.addEventListener('success', () => resolve(request.result)),
        );
      const database = await settled(indexedDB.open('neven'));
      const [name] = database.objectStoreNames;
      const store = database.transaction(name, 'readwrite').objectStore(name);
      added.forEach(([key, text]) => store.put(text, key));
      return settled(store[method](IDBKeyRange.bound('cache:', 'cache;')));
    },
    [methodName, entries],
  );

/** Stores each collection's records, as the first release would have. */
export const storeRecords = (page, collections) =>
  onCache(
    page,
    'count',
    Object.entries(collections).flatMap(([name, records]) =>
      records.map(record => [
        `record:${name}:${record.id}`,
        JSON.stringify({ version: 1, record }),
      ]),
    ),
  );

export const cachedCharacters = async page =>
  (await onCache(page, 'getAll')).join('').length;

/** Drops the cached answers, as a full cache would. */
export const evictCache = page => onCache(page, 'delete');

/** An answer is shown before it is stored, so a reload has to wait for this. */
export const untilCached = (page, path) =>
  expect
    .poll(async () => String(await onCache(page, 'getAllKeys')))
    .toContain(path);
