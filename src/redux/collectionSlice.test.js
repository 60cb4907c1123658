import { createMemoryStore } from '../../test/app/memoryStore';
import { reportOf } from '../../test/support/labReports';
import { labReports } from '../storage/collections/lab';
import { sliceOf } from './collectionSlice';
import { addPhoto } from './slices/labReportsSlice';
import { createStore } from './store';

const slice = sliceOf(labReports);
const DRAFT = reportOf(null, [], {
  source: 'photo',
  status: 'draft',
  files: ['first.jpg'],
});

let keyValueStore;
const launch = () =>
  createStore({ keyValueStore, labFiles: { remove: async () => {} } });

beforeEach(async () => {
  keyValueStore = createMemoryStore();
  await launch().dispatch(slice.save(DRAFT));
});

test('a collection that several ask for at once is read once', async () => {
  const { dispatch } = launch();
  const reads = jest.spyOn(keyValueStore, 'getAllKeys');
  expect(
    await Promise.all([dispatch(slice.load()), dispatch(slice.load())]),
  ).toEqual([true, true]);
  expect(reads).toHaveBeenCalledTimes(1);
});

test('changes start from what is stored, though nothing has read it yet', async () => {
  const { dispatch, getState } = launch();
  await Promise.all([
    dispatch(addPhoto(DRAFT, 'second.jpg')),
    dispatch(addPhoto(DRAFT, 'third.jpg')),
  ]);
  expect(slice.selectById(getState(), DRAFT.id).files).toEqual([
    'first.jpg',
    'second.jpg',
    'third.jpg',
  ]);
});

test("a collection that can't be listed is not changed as if it were empty", async () => {
  const before = new Map(keyValueStore.values);
  jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValue(new Error());
  await expect(
    launch().dispatch(addPhoto(DRAFT, 'second.jpg')),
  ).rejects.toThrow('could not be read');
  expect(keyValueStore.values).toEqual(before);
});
