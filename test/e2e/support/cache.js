import { expect } from './fixtures.js';

/** Calls an IndexedDB method on the cached answers in the browser's key-value store. */
const onCache = (page, methodName) =>
  page.evaluate(async method => {
    const settled = request =>
      new Promise(resolve =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await settled(indexedDB.open('neven'));
    const [name] = database.objectStoreNames;
    const store = database.transaction(name, 'readwrite').objectStore(name);
    return settled(store[method](IDBKeyRange.bound('cache:', 'cache;')));
  }, methodName);

/** Drops the cached answers, as a full cache would. */
export const evictCache = page => onCache(page, 'delete');

/** An answer is shown before it is stored, so a reload has to wait for this. */
export const untilCached = (page, path) =>
  expect
    .poll(async () => String(await onCache(page, 'getAllKeys')))
    .toContain(path);
