import { z } from 'zod';
import { buildApp } from '../app.js';
import { refuseDemo } from '../database/demoMark.js';
import { openDatabase } from '../database/open.js';
import { readDatabaseUrl, readSettings } from '../settings.js';
import { runProgram } from './runProgram.js';

await runProgram(async () => {
  const { env } = process;
  const { PORT, HOST } = readSettings(env, {
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default('0.0.0.0'),
  });
  const db = await openDatabase(readDatabaseUrl(env));
  await refuseDemo(db);

  const app = await buildApp({ db, env, logStream: process.stdout });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => db.end()));
  }
  await app.listen({ port: PORT, host: HOST });
});
