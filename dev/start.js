import { parseArgs } from 'node:util';
import { runProgram } from '../server/bin/runProgram.js';
import { Refusal } from '../server/refusal.js';
import { portNumber, readSettings } from '../server/settings.js';
import { startDemoChain } from './demo/demoChain.js';
import { seedDemo } from './demo/seed.js';
import { createFakeApi, SWITCH_LINKS } from './fake/createFakeApi.js';
import { buildDevApp } from './server/buildDevApp.js';
import { openDevDatabase } from './server/databases.js';
import { watchBundle } from './web/bundle.js';
import { serveWeb } from './web/serveWeb.js';

const startFakeApi = () => ({
  sendApi: createFakeApi().handle,
  frame: { note: 'The fake server, with fixed answers.', links: SWITCH_LINKS },
});

const startRealApi = async port => {
  const db = await openDevDatabase().catch(error => {
    throw new Refusal(
      'no_database',
      `Start PostgreSQL, or set DATABASE_URL to its address (${error.message || error.code}).`,
    );
  });
  console.log('Preparing the catalogue…');
  const isDemo = await seedDemo(db);
  const api = await buildDevApp({
    db,
    env: { PUBLIC_URL: `http://localhost:${port}`, ...process.env },
    logStream: process.stderr,
  });
  api.log.level = 'warn';
  const url = await api.listen({ port, host: '127.0.0.1' });
  if (isDemo) {
    await startDemoChain(db, url);
  }
  return {
    url,
    sendApi: api.routing,
    frame: {
      note: isDemo
        ? 'Demo catalogue: its pharmacies and prices are invented.'
        : 'Imported data, shown as it is.',
      links: { 'Mail inbox': '/api/dev/mail' },
    },
  };
};

await runProgram(async () => {
  const { values } = parseArgs({ options: { fake: { type: 'boolean' } } });
  const { PORT, WEB_PORT } = readSettings(process.env, {
    PORT: portNumber(3000),
    WEB_PORT: portNumber(8080),
  });
  const { url, sendApi, frame } = values.fake
    ? startFakeApi()
    : await startRealApi(PORT);
  const web = await serveWeb({
    port: WEB_PORT,
    sendBundle: await watchBundle(),
    sendApi,
    frame,
  });
  console.log(
    `${frame.note}\nAPI: ${url ?? web.apiUrl}\nApp: ${web.url} (the first load takes a minute to bundle)`,
  );
});
