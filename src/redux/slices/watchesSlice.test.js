import { createMemoryStore } from '../../../test/app/memoryStore';
import { watches } from '../../storage/collections/lists';
import { sliceOf } from '../collectionSlice';
import { createStore } from '../store';
import { checkWatch, markSeen, startWatch, stopWatch } from './watchesSlice';

const product = {
  id: 'analgin',
  name: 'Analgin',
  nameBg: null,
  form: 'tablet',
  formBg: null,
  strength: '500 mg',
};
const pack = {
  id: 'twenty',
  size: 20,
  unit: 'tablet',
  content: null,
  rxRequired: false,
};
const offersAt = priceMinor => [
  { priceMinor, stock: 'in_stock', metres: null },
];

let store;
const all = () => sliceOf(watches).selectAll(store.getState());

beforeEach(async () => {
  store = createStore({ keyValueStore: createMemoryStore() });
  await store.dispatch(
    startWatch({ product, pack, town: null, offers: offersAt(300) }, 0),
  );
});

test('a check that comes as a watch is stopped does not bring it back', async () => {
  store.dispatch(stopWatch(pack.id));
  expect(await store.dispatch(checkWatch(pack.id, offersAt(200)))).toBeNull();
  expect(all()).toEqual([]);
});

test('a fall that comes as earlier news is opened is still news', async () => {
  const shown = await store.dispatch(checkWatch(pack.id, offersAt(200)));
  store.dispatch(checkWatch(pack.id, offersAt(100)));
  await store.dispatch(markSeen(shown));
  expect(all()).toMatchObject([
    { seen: { priceMinor: 200 }, latest: { priceMinor: 100 } },
  ]);
});
