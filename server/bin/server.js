import { z } from 'zod';
import { buildApp } from '../app.js';
import { refuseDemo } from '../database/demoMark.js';
import { openDatabase } from '../database/open.js';
import { createReceiptCheckers } from '../entitlement/receiptCheckers.js';
import { portNumber, readDatabaseUrl, readSettings } from '../settings.js';
import { runProgram } from './runProgram.js';

// Longer than a lab report may take. An import that is cut off leaves nothing behind.
const STOP_WITHIN_MS = 120000;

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
  // Heard more than once: npm passes on a signal that its whole group has had.
  const stopAsked = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await app.listen({ port: PORT, host: HOST });

  await stopAsked;
  app.log.info('Stopping, once the requests in hand are answered.');
  setTimeout(() => {
    app.log.error('Stopped with work unfinished.');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  await app.close();
  await db.end();
});
