import { addTo } from '../../collections.js';
import { stableId } from '../../stableId.js';

/**
 * Gives each record the id of the stored row that it continues, so that a renamed or
 * respelled product keeps the id that phones hold. A key is `kind:value`. `kinds` runs
 * from the surest to the weakest, and a record's first key names it when it is new.
 * Its `formerKeys`, which it had while less was known of it, are tried last.
 */
export const assignIds = (records, stored, kinds) => {
  const storedIdsByKey = new Map();
  for (const { id, identity_keys: keys } of stored) {
    keys.forEach(key => addTo(storedIdsByKey, key, id));
  }
  const ids = new Map();
  const claimed = new Set();
  const rounds = [
    ...kinds.map(
      kind =>
        ({ keys }) =>
          keys.filter(key => key.startsWith(`${kind}:`)),
    ),
    ({ formerKeys = [] }) => formerKeys,
  ];
  for (const keysOf of rounds) {
    for (const record of records.filter(candidate => !ids.has(candidate))) {
      const id = keysOf(record)
        .flatMap(key => storedIdsByKey.get(key) ?? [])
        .find(candidate => !claimed.has(candidate));
      if (id) {
        ids.set(record, id);
        claimed.add(id);
      }
    }
  }
  const used = new Set(stored.map(({ id }) => id));
  const newId = seed => {
    const id = stableId(seed);
    return used.has(id) ? newId(id) : id;
  };
  return records.map(record => ({
    ...record,
    id: ids.get(record) ?? newId(record.keys[0]),
  }));
};
