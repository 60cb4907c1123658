import { z } from 'zod';
import { createMemoryStore } from '../../test/app/memoryStore';
import { createStorage } from '../storage/createStorage';
import { cachedQuery } from './cachedQuery';

const FAILURE = { error: { kind: 'server', status: 500 } };

let storage;
const ask = (send, schema = z.number()) =>
  cachedQuery(schema, () => ({ url: '/answer' })).queryFn(
    null,
    { extra: { storage } },
    {},
    send,
  );

beforeEach(() => {
  jest.useFakeTimers();
  storage = createStorage(createMemoryStore());
});

test('the last answer stands in for a failure', async () => {
  expect(await ask(async () => FAILURE)).toEqual(FAILURE);
  await ask(async () => ({ data: 7 }));
  expect((await ask(async () => FAILURE)).data).toMatchObject({
    value: 7,
    isFromCache: true,
  });
});

test('the last answer stands in while the API is slow', async () => {
  await ask(async () => ({ data: 7 }));
  const slow = ask(() => new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(4000);
  expect((await slow).data).toMatchObject({ value: 7, isFromCache: true });
});

test('a cached answer of another shape is not shown', async () => {
  await ask(async () => ({ data: 7 }));
  expect(await ask(async () => FAILURE, z.string())).toEqual(FAILURE);
});
