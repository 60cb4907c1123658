import pg from 'pg';
import { openDatabase } from '../../server/database/open.js';

const NO_SUCH_DATABASE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://localhost/neven_dev';

export const databaseNameOf = url =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export const databaseUrlFor = name =>
  Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;

/** Runs a statement, such as CREATE DATABASE, from the server's maintenance database. */
export const administer = async statement => {
  const client = new pg.Client(databaseUrlFor('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

export const openDevDatabase = () =>
  openDatabase(DEV_DATABASE_URL).catch(async error => {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await administer(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseNameOf(DEV_DATABASE_URL))} TEMPLATE template0 ENCODING 'UTF8'`,
    );
    return openDatabase(DEV_DATABASE_URL);
  });
