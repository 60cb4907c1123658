import { createMemoryStore } from '../../test/app/memoryStore';
import cabinetV1 from '../../test/fixtures/stored-cabinet-v1.json';
import labV1 from '../../test/fixtures/stored-lab-v1.json';
import listsV1 from '../../test/fixtures/stored-lists-v1.json';
import { COLLECTIONS } from './collections';
import { createStorage } from './createStorage';

// The fixtures are what the first release wrote. Never edit them: add new ones.
test.each([
  ['cabinet', cabinetV1],
  ['lab', labV1],
  ['list', listsV1],
])('%s records stored by version 1 are read whole', async (area, stored) => {
  const keyValueStore = createMemoryStore();
  Object.entries(stored).forEach(([key, value]) =>
    keyValueStore.values.set(key, JSON.stringify(value)),
  );
  const loaded = await Promise.all(
    COLLECTIONS.map(createStorage(keyValueStore).loadRecords),
  );
  expect(new Set(loaded.flatMap(({ records }) => records))).toEqual(
    new Set(Object.values(stored).map(({ record }) => record)),
  );
});
