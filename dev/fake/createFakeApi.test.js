import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { createSmallCatalogue, getJson } from '../../test/support/catalogue.js';
import { serveWeb } from '../web/serveWeb.js';
import { ANSWERS } from './answers/index.js';
import { createFakeApi } from './createFakeApi.js';

const startFake = async t => {
  const { apiUrl, close } = await serveWeb({ sendApi: createFakeApi().handle });
  t.after(close);
  return (path, options) => fetch(apiUrl + path, options);
};

test("every fake answer fits the real server's schema for its route", async t => {
  const { startApp } = await createSmallCatalogue(t);
  const { paths } = await getJson(await startApp(), '/openapi.json');
  const ask = await startFake(t);

  for (const route of Object.keys(ANSWERS)) {
    const [method, path] = route.split(' ');
    const [, success] = Object.entries(
      paths[path][method.toLowerCase()].responses,
    ).find(([status]) => status.startsWith('2'));
    const answer = await (
      await ask(path.replace(/\{\w+\}/g, 'any'), { method })
    ).json();
    assert.equal(
      z
        .fromJSONSchema(success.content['application/json'].schema, {
          defaultTarget: 'openapi-3.0',
        })
        .safeParse(answer).error?.message,
      undefined,
      route,
    );
  }
});

test('the switches fail, drop and delay answers', async t => {
  const ask = await startFake(t);
  await ask('/switches?fail');
  assert.equal((await ask('/products')).status, 500);
  await ask('/switches?offline');
  await assert.rejects(ask('/products'), TypeError);
  await ask('/switches?delay=3000');
  await assert.rejects(ask('/products', { signal: AbortSignal.timeout(50) }), {
    name: 'TimeoutError',
  });
  await ask('/switches');
  assert.equal((await ask('/products')).status, 200);
});
