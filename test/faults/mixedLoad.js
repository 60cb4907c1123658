import { setTimeout as sleep } from 'node:timers/promises';
import { ANALGIN_20, MINT } from '../support/catalogue.js';
import { PANADOL_12, priceBytes } from '../support/feed.js';

const PAUSE_MS = 200;
export const SHOPS_IN_A_FILE = 5;

/** `{status, body}`, with status 0 if the connection failed. */
export const call = async (server, path, { key, json, body } = {}) => {
  try {
    const response = await fetch(server.url + path, {
      method: json || body ? 'POST' : 'GET',
      headers: {
        ...(key && { authorization: `Bearer ${key}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: body ?? JSON.stringify(json),
    });
    return { status: response.status, body: await response.json() };
  } catch {
    return { status: 0 };
  }
};

/**
 * Phones, readers and two chains, all calling whichever of `servers` is next. `accepted` lists
 * what a server has acknowledged, and `statuses` holds every status met.
 */
export const startMixedLoad = (servers, { changesKey, filesKey, packId }) => {
  const accepted = { changes: [], files: [], subscribed: [], unsubscribed: [] };
  const statuses = new Set();
  let turn = 0;
  let isRunning = true;

  const ask = async (...request) => {
    const answer = await call(servers[turn++ % servers.length], ...request);
    statuses.add(answer.status);
    return answer.body ?? {};
  };
  const subscribe = async email =>
    (await ask('/newsletter', { json: { email } })).token;

  const read = async () => {
    await ask('/products?q=analgin');
    await ask('/pharmacies');
    await ask(`/packs/${packId}/offers`);
    await ask(`/packs/${packId}/history`);
  };

  // Each has a code of its own, so that no later one can hide its loss.
  const change = async round => {
    const code = `code-${round}`;
    const changes = [{ shop: 'ул. Рила 1', name: ANALGIN_20, code, price: 2 }];
    const { status } = await ask('/feed/changes', {
      key: changesKey,
      json: { at: new Date(), changes },
    });
    if (status === 'applied') {
      accepted.changes.push(code);
    }
  };

  const sendFile = async round => {
    const file = { at: new Date().toISOString(), minor: 200 + (round % 10) };
    const rows = Array.from({ length: SHOPS_IN_A_FILE }, (_, shop) => ({
      shop: `ул. Пирин ${shop + 1}`,
      name: PANADOL_12,
      price: file.minor / 100,
    }));
    const { status } = await ask(`/feed/prices?at=${file.at}`, {
      key: filesKey,
      body: await priceBytes(rows, MINT),
    });
    if (status === 'applied') {
      accepted.files.push(file);
    }
  };

  const join = async round => {
    const email = `reader${round}@example.org`;
    if (await subscribe(email)) {
      accepted.subscribed.push(email);
    }
  };

  const leave = async round => {
    const email = `leaver${round}@example.org`;
    const token = await subscribe(email);
    const answer =
      token && (await ask('/newsletter/unsubscribe', { json: { token } }));
    if (answer?.status === 'unsubscribed') {
      accepted.unsubscribed.push(email);
    }
  };

  const callers = [read, change, sendFile, join, leave].map(async act => {
    for (let round = 0; isRunning; round++) {
      await act(round);
      await sleep(PAUSE_MS);
    }
  });

  return {
    accepted,
    statuses,
    stop: () => {
      isRunning = false;
      return Promise.all(callers);
    },
  };
};
