import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { Database } from './outage.js';

const SESSION_SETTINGS = [
  // Compiling a query over many packs takes longer than running it.
  'jit=off',
  // A server that vanishes would otherwise keep its locks for two hours.
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

// As psql does. pg alone reads only $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;
// A date is a day, not an instant in the server's zone.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

const migrate = async db => {
  const dbClient = await db.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
};

/** A pool on a migrated database. */
export const openDatabase = async connectionString => {
  const db = new Database({
    connectionString,
    connectionTimeoutMillis: 10000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.end();
    throw error;
  }
};
