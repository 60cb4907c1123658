import axios, { AxiosError } from 'axios';
import { createMemoryStore } from '../../test/app/memoryStore';
import { toAnswer } from '../hooks/useAnswer';
import { createStore } from '../redux/store';
import { getOffers } from './medicines';

const DAY_MS = 24 * 60 * 60 * 1000;
const START = Date.parse('2027-01-20T10:00Z');

const offer = (priceMinor, daysOld = 0) => ({
  packId: 'twenty',
  pharmacyId: `shop-${priceMinor}`,
  priceMinor,
  currency: 'EUR',
  stock: 'in_stock',
  updatedAt: new Date(START - daysOld * DAY_MS).toISOString(),
});
const OFFERS = [offer(100, 10), offer(120)];

let phone;
let store;
let respond;
let statuses;

axios.defaults.adapter = async config => {
  const response = { headers: {}, ...(await respond(config)) };
  statuses.push(response.status);
  if (response.status !== 200) {
    throw new AxiosError('Failed', '', config, {}, response);
  }
  return response;
};

const serve = (data, delayMs = 0) => {
  const etag = `"${data.map(({ priceMinor }) => priceMinor)}"`;
  respond = async ({ headers }) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return headers.get('if-none-match') === etag
      ? { status: 304 }
      : { status: 200, data, headers: { etag } };
  };
};
const fail = (status = 500, data = '') => {
  respond = () => ({ status, data });
};
const launch = () => {
  store = createStore({ keyValueStore: phone });
};
const shown = () => {
  const { data, error } = getOffers.select('twenty')(store.getState());
  return toAnswer({ currentData: data, error }, true);
};
const ask = async (waitMs = 0) => {
  const asked = store.dispatch(
    getOffers.initiate('twenty', { forceRefetch: true }),
  );
  await jest.advanceTimersByTimeAsync(waitMs);
  await asked;
  await jest.advanceTimersByTimeAsync(0);
  return shown();
};

beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  phone = createMemoryStore();
  statuses = [];
  launch();
  serve(OFFERS);
  await ask();
});

test('the last answer stands in for a failure, with its time', async () => {
  launch();
  fail();
  expect(await ask()).toMatchObject({ value: OFFERS, offlineSince: START });
});

test('the last answer stands in while the API is slow, until that answers', async () => {
  serve([offer(90)], 6000);
  expect(await ask(4000)).toMatchObject({ value: OFFERS, offlineSince: START });
  await jest.advanceTimersByTimeAsync(2000);
  expect(shown()).toMatchObject({ value: [offer(90)], offlineSince: null });
});

test('an unchanged answer is not sent or stored again, and stays the same object', async () => {
  const { value } = shown();
  const writes = jest.spyOn(phone, 'setMany');
  expect((await ask()).value).toBe(value);
  launch();
  expect(await ask()).toMatchObject({ value, offlineSince: null });
  expect(statuses).toEqual([200, 304, 304]);
  expect(writes).not.toHaveBeenCalled();
});

test('an unchanged answer dates from when it was last confirmed', async () => {
  jest.setSystemTime(START + DAY_MS);
  await ask();
  launch();
  fail();
  expect((await ask()).offlineSince).toBe(START + DAY_MS);
});

test('a damaged copy is fetched and kept anew, though its tag is current', async () => {
  phone.values.set('cache:0:/packs/twenty/offers{}', '[{"pack');
  launch();
  expect((await ask(10)).value).toEqual(OFFERS);
  launch();
  fail();
  expect((await ask()).value).toEqual(OFFERS);
  expect(statuses).toEqual([200, 304, 200, 500]);
});

test('an answer that could not be kept never gives way to an older one', async () => {
  phone.failsWrites = true;
  serve([offer(150)]);
  await ask();
  fail();
  expect((await ask()).value).toEqual([offer(150)]);
});

test('what the API says is gone is forgotten', async () => {
  fail(404, { code: 'not_found', message: 'There is no such pack.' });
  expect(await ask()).toMatchObject({
    value: undefined,
    problem: { status: 404 },
  });
  fail();
  expect((await ask()).value).toBeUndefined();
});

test("a proxy's 404 is a failure like any other", async () => {
  fail(404, '<h1>Not Found</h1>');
  expect(await ask()).toMatchObject({ value: OFFERS, offlineSince: START });
});

test('kept offers expire one by one, and the last leaves a problem rather than an empty list', async () => {
  fail();
  jest.setSystemTime(START + 5 * DAY_MS);
  expect((await ask()).value).toEqual([offer(120)]);
  jest.setSystemTime(START + 15 * DAY_MS);
  expect(await ask()).toMatchObject({
    value: undefined,
    problem: { status: 500 },
  });
});

test("offers that expired only by the phone's clock return with the server", async () => {
  fail();
  jest.setSystemTime(START + 5 * DAY_MS);
  await ask();
  serve(OFFERS);
  expect((await ask()).value).toEqual(OFFERS);
});
