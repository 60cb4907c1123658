import { z } from 'zod';
import { buildApp } from '../app.js';
import { refuseDemo } from '../database/demoMark.js';
import { openDatabase } from '../database/open.js';
import { createReceiptCheckers } from '../entitlement/receiptCheckers.js';
import { portNumber, readDatabaseUrl, readSettings } from '../settings.js';
import { runProgram } from './runProgram.js';

await runProgram(async () => {
  const { env } = process;
  const { PORT, HOST } = readSettings(env, {
    PORT: portNumber(3000),
    HOST: z.string().default('0.0.0.0'),
  });
  const db = await openDatabase(readDatabaseUrl(env));
  await refuseDemo(db);

  const app = await buildApp({
    db,
    env,
    receiptCheckers: createReceiptCheckers(env),
    logStream: process.stdout,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(() => db.end()));
  }
  await app.listen({ port: PORT, host: HOST });
});
