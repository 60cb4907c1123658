import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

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
  const db = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10000,
    keepAlive: true,
    // Compiling a query over many packs takes longer than running it.
    options: '-c jit=off',
  });
  // A broken connection fails its own query and is replaced. Unheard, its event would end the process.
  db.on('error', () => {});
  db.on('connect', client => client.on('error', () => {}));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.end();
    throw error;
  }
};
