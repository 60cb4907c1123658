import { createMemoryStore } from '../../test/app/memoryStore';
import { saveSetting, selectSetting } from '../redux/slices/settingsSlice';
import { openSession } from './openSession';

const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));

let keyValueStore;
let kept;
let services;

beforeEach(() => {
  jest.useFakeTimers();
  keyValueStore = createMemoryStore();
  kept = new Set();
  services = {
    keyValueStore,
    files: {
      save: (name, ms = 0) => sleep(ms).then(() => kept.add(name)),
      upload: () => new Promise(() => {}),
      erase: async () => kept.clear(),
    },
  };
});

const erase = async session => {
  const erasing = session.erase();
  await jest.runAllTimersAsync();
  return erasing;
};

test('erasing waits for a write that is under way, and removes it too', async () => {
  const session = openSession(services);
  await session.store.dispatch(saveSetting('language', 'en'));
  session.services.files.save('page.jpg', 3000);

  expect(await erase(session)).toBe(true);
  expect([keyValueStore.values.size, kept.size]).toEqual([0, 0]);
});

test('work that began before erasing can write nothing afterwards, while a new session can', async () => {
  const session = openSession(services);
  const { storage, files } = session.store.dispatch(
    (dispatch, getState, extra) => extra,
  );
  await erase(session);
  const next = openSession(services);
  await next.store.dispatch(saveSetting('language', 'bg'));

  await expect(
    session.store.dispatch(saveSetting('late', true)),
  ).rejects.toThrow('deleted');
  await expect(files.save('sheet.pdf')).rejects.toThrow('deleted');
  await storage.writeCached('/products', []);

  expect([...keyValueStore.values.keys(), ...kept]).toEqual([
    'record:settings:language',
  ]);
  expect(selectSetting(next.store.getState(), 'late')).toBeUndefined();
});

test('a call that never ends does not hold up erasing', async () => {
  const session = openSession(services);
  session.services.files.upload();
  expect(await erase(session)).toBe(true);
});

test('a failure is told, spares nothing else, and can be tried again', async () => {
  const session = openSession(services);
  await session.store.dispatch(saveSetting('language', 'en'));
  kept.add('page.jpg');

  keyValueStore.failsWrites = true;
  expect(await erase(session)).toBe(false);
  expect(kept.size).toBe(0);

  keyValueStore.failsWrites = false;
  expect(await erase(session)).toBe(true);
  expect(keyValueStore.values.size).toBe(0);
});
