import { randomBytes } from 'node:crypto';
import { administer, databaseUrlFor } from '../../dev/server/databases.js';
import { openDatabase } from '../../server/database/open.js';

/** A migrated, throwaway database: `{db, name, url, drop}`. A template must have no open connection. */
export const createTestDatabase = async (template = 'template0') => {
  const name = `neven_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  const url = databaseUrlFor(name);
  const db = await openDatabase(url);
  const drop = async () => {
    if (!db.ending) {
      await db.end();
    }
    await administer(`DROP DATABASE ${name} WITH (FORCE)`);
  };
  return { db, name, url, drop };
};
