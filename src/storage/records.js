import chunk from 'lodash/chunk';
import { compiled } from '../utils/compiled';
import { upgradeRecord } from './defineCollection';

// Android can't read back a value of 2 MB, and a character takes up to three bytes.
export const LONGEST_VALUE = 256 * 1024;

// Touches are answered between two reads, so a long collection doesn't freeze the screen.
const RECORDS_A_READ = 50;

const prefixOf = collection => `record:${collection.name}:`;

const decode = (collection, text) => {
  try {
    const { version, record } = JSON.parse(text);
    return upgradeRecord(collection, version, record);
  } catch {
    return null;
  }
};

const encode = (collection, record) => {
  const text = JSON.stringify({ version: collection.version, record });
  if (text.length > LONGEST_VALUE) {
    throw new RangeError(
      `A record of ${collection.name} is too large to store`,
    );
  }
  return text;
};

/** Each record has its own key, so one that is damaged costs no other. A write that fails is tried again through `withRoom`. */
export const createRecordStore = (keyValueStore, withRoom) => ({
  /** Rejects if the phone's storage can't be read: that is not an empty collection. */
  load: async collection => {
    const keys = (await keyValueStore.getAllKeys()).filter(key =>
      key.startsWith(prefixOf(collection)),
    );
    const records = [];
    for (const some of chunk(keys, RECORDS_A_READ)) {
      const texts = Object.values(await keyValueStore.getMany(some));
      records.push(...texts.flatMap(text => decode(collection, text) ?? []));
    }
    return { records, damagedCount: keys.length - records.length };
  },

  /** Writes `[collection, record]` pairs, all or none, and gives the records as stored. */
  save: async pairs => {
    const checked = pairs.map(([collection, record]) => ({
      collection,
      key: prefixOf(collection) + record.id,
      record: compiled(collection.schema).parse(record),
    }));
    const present = await keyValueStore.getMany(checked.map(({ key }) => key));
    const entries = {};
    for (const { collection, key, record } of checked) {
      entries[key] = encode(collection, record);
      if (present[key] && !decode(collection, present[key])) {
        // What we can't read is set aside, never overwritten.
        entries[`unreadable:${key}:${Date.now()}`] = present[key];
      }
    }
    const write = () => keyValueStore.setMany(entries);
    await write().catch(() => withRoom(write));
    return checked.map(({ record }) => record);
  },

  remove: (collection, ids) =>
    keyValueStore.removeMany(ids.map(id => prefixOf(collection) + id)),
});
