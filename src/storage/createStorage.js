import { createTurns } from '../utils/createTurns';
import { createRecordStore } from './records';
import { createResponseCache } from './responseCache';

/** The app's one way to the phone's storage. */
export const createStorage = keyValueStore => {
  const cache = createResponseCache(keyValueStore);
  const records = createRecordStore(keyValueStore, cache.clear);

  // One operation at a time, in the order asked, so that none sees half of another.
  const inTurn = createTurns();

  return {
    loadRecords: inTurn(records.load),
    saveRecords: inTurn(records.save),
    removeRecords: inTurn(records.remove),
    // A cache that fails is only a cache that misses.
    readCached: inTurn(key => cache.read(key).catch(() => null)),
    writeCached: inTurn((...args) => cache.write(...args).catch(() => {})),
  };
};
