import { buildApp } from '../../server/app.js';
import { DEMO_OPERATOR } from '../demo/operator.js';
import { startSandboxStore } from '../store/sandboxChecker.js';
import { startMailCatcher } from './mailCatcher.js';

/** Each gives `{parts, env, routes, close}`, all optional: what it hands the server, and its own pages. */
const STAND_INS = { store: startSandboxStore, mail: startMailCatcher };

/** The real API with stand-ins for the services outside it. Tests find those in `app.standIns`. */
export const buildDevApp = async ({ env, ...given }) => {
  const standIns = {};
  for (const [name, start] of Object.entries(STAND_INS)) {
    standIns[name] = await start({ env, ...given });
  }
  const started = Object.values(standIns);
  const merged = field =>
    Object.assign({}, ...started.map(standIn => standIn[field]));

  const app = await buildApp({
    ...merged('parts'),
    ...given,
    env: { ...DEMO_OPERATOR, ...merged('env'), ...env },
  });
  started.forEach(
    ({ routes }) => routes && app.register(routes, { prefix: '/dev' }),
  );
  app.addHook('onClose', () =>
    Promise.all(started.map(({ close }) => close?.())),
  );
  return app.decorate('standIns', standIns);
};
