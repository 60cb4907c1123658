import { upgradeRecord } from './defineCollection';

// Android can't read back a value of 2 MB, and a character takes up to three bytes.
export const LONGEST_VALUE = 256 * 1024;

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

/** Each record has its own key, so one that is damaged costs no other. `makeRoom` is tried when a write fails. */
export const createRecordStore = (keyValueStore, makeRoom) => ({
  /** Rejects if the phone's storage can't be read: that is not an empty collection. */
  load: async collection => {
    const keys = (await keyValueStore.getAllKeys()).filter(key =>
      key.startsWith(prefixOf(collection)),
    );
    const texts =
      keys.length > 0 ? Object.values(await keyValueStore.getMany(keys)) : [];
    const records = texts.map(text => decode(collection, text)).filter(Boolean);
    return { records, damagedCount: texts.length - records.length };
  },

  /** Writes `[collection, record]` pairs, all or none, and gives the records as stored. */
  save: async pairs => {
    const checked = pairs.map(([collection, record]) => ({
      collection,
      key: prefixOf(collection) + record.id,
      record: collection.schema.parse(record),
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
    await keyValueStore.setMany(entries).catch(async () => {
      await makeRoom();
      await keyValueStore.setMany(entries);
    });
    return checked.map(({ record }) => record);
  },

  remove: (collection, ids) =>
    keyValueStore.removeMany(ids.map(id => prefixOf(collection) + id)),
});
