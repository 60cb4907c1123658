import { createTurns } from '../utils/createTurns';
import { createRecordStore } from './records';
import { createResponseCache } from './responseCache';

/** The app's one way to the phone's storage. */
export const createStorage = keyValueStore => {
  // Operations run in the order asked, so that none sees half of another. The cache has its own
  // queue, so that the user's records never wait behind megabytes of answers.
  const inRecordsTurn = createTurns();
  const inCacheTurn = createTurns();

  const cache = createResponseCache(keyValueStore);
  const records = createRecordStore(
    keyValueStore,
    inCacheTurn(write => cache.clear().then(write)),
  );
  // A cache that fails is only a cache that misses.
  const orMiss = operation =>
    inCacheTurn((...args) => operation(...args).catch(() => null));

  return {
    loadRecords: inRecordsTurn(records.load),
    saveRecords: inRecordsTurn(records.save),
    removeRecords: inRecordsTurn(records.remove),
    readCached: orMiss(cache.read),
    readCachedTag: orMiss(cache.readTag),
    writeCached: orMiss(cache.write),
    removeCached: orMiss(cache.remove),
  };
};
