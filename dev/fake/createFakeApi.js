import { setTimeout as sleep } from 'node:timers/promises';
import { ANSWERS } from './answers/index.js';

const SWITCHES_PATH = '/switches';

export const SWITCH_LINKS = {
  'Answer normally': `/api${SWITCHES_PATH}`,
  'Answer after 6 seconds': `/api${SWITCHES_PATH}?delay=6000`,
  'Answer 500': `/api${SWITCHES_PATH}?fail`,
  'Go offline': `/api${SWITCHES_PATH}?offline`,
};

const ROUTES = Object.entries(ANSWERS).map(([route, answer]) => ({
  pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`),
  answer,
}));

const sendJson = (response, status, value) =>
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(JSON.stringify(value));

/** Fixed answers for the app's routes. Set `switches` directly, or open one of `SWITCH_LINKS`. */
export const createFakeApi = () => {
  const switches = { delay: 0, fail: false, offline: false };

  const handle = async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    request.resume();
    if (pathname === SWITCHES_PATH) {
      return sendJson(
        response,
        200,
        Object.assign(switches, {
          delay: Number(searchParams.get('delay')),
          fail: searchParams.has('fail'),
          offline: searchParams.has('offline'),
        }),
      );
    }
    const { delay, fail, offline } = switches;
    await sleep(delay);
    if (offline) {
      return response.destroy();
    }
    if (fail) {
      return sendJson(response, 500, {
        code: 'server_error',
        message: 'The fake server is set to fail.',
      });
    }
    const route = ROUTES.find(({ pattern }) =>
      pattern.test(`${request.method} ${pathname}`),
    );
    return route
      ? sendJson(response, 200, route.answer)
      : sendJson(response, 404, {
          code: 'not_found',
          message: 'There is no such route.',
        });
  };

  return { switches, handle };
};
