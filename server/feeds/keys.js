import { hash, randomBytes } from 'node:crypto';
import { distinct } from '../collections.js';
import { inTransaction, lock } from '../database/transaction.js';
import { Refusal } from '../refusal.js';

const newKey = () => `neven_${randomBytes(32).toString('base64url')}`;

// A key is 256 random bits, so a quick hash without salt is enough.
const hashOf = key => hash('sha256', key);

const requireKey = ({ rowCount }, name) => {
  if (rowCount === 0) {
    throw new Refusal('not_found', `"${name}" has no key in force.`, 404);
  }
};

/** Two chains' files would withdraw each other's offers, so a company has one key at most. */
const withCompanies = (db, name, eiks, work) =>
  inTransaction(db, async client => {
    const wrong = eiks.find(eik => !/^(\d{9}|\d{13})$/.test(eik));
    if (wrong !== undefined) {
      throw new Refusal(
        'bad_eik',
        `"${wrong}" is not an EIK of 9 or 13 digits.`,
      );
    }
    await lock(client, 'feed-keys');
    const {
      rows: [other],
    } = await client.query(
      `SELECT name, eik FROM feed_keys, unnest(eiks) AS eik
       WHERE revoked_at IS NULL AND name <> $1 AND eik = ANY($2)`,
      [name, eiks],
    );
    if (other) {
      throw new Refusal(
        'company_taken',
        `The key of "${other.name}" already covers ${other.eik}.`,
      );
    }
    return work(client, [name, distinct(eiks)]);
  });

/** Gives the key, which is never seen again. `name` is the chain's, as people know it. */
export const createKey = async (db, name, eiks) => {
  if (!name.trim()) {
    throw new Refusal('no_name', "Give the chain's name.");
  }
  const key = newKey();
  const { rowCount } = await withCompanies(db, name, eiks, (client, values) =>
    client.query(
      `INSERT INTO feed_keys (name, eiks, key_hash) VALUES ($1, $2, $3)
       ON CONFLICT (name) DO UPDATE SET (eiks, key_hash, issued_at, revoked_at) = ($2, $3, now(), NULL)
       WHERE feed_keys.revoked_at IS NOT NULL`,
      [...values, hashOf(key)],
    ),
  );
  if (rowCount === 0) {
    throw new Refusal(
      'key_exists',
      `"${name}" already has a key. Rotate it to get another.`,
    );
  }
  return key;
};

const updateKey = async (db, assignments, values) =>
  requireKey(
    await db.query(
      `UPDATE feed_keys SET ${assignments} WHERE name = $1 AND revoked_at IS NULL`,
      values,
    ),
    values[0],
  );

export const rotateKey = async (db, name) => {
  const key = newKey();
  await updateKey(db, 'key_hash = $2, issued_at = now()', [name, hashOf(key)]);
  return key;
};

export const revokeKey = (db, name) =>
  updateKey(db, 'revoked_at = now()', [name]);

export const setCompanies = (db, name, eiks) =>
  withCompanies(db, name, eiks, (client, values) =>
    updateKey(client, 'eiks = $2', values),
  );

export const listKeys = async db =>
  (
    await db.query(
      'SELECT name, eiks, issued_at AS "issuedAt", revoked_at AS "revokedAt" FROM feed_keys ORDER BY name',
    )
  ).rows;

/** The `{name, eiks}` of a key that is in force. */
export const findChain = async (db, key) =>
  (
    await db.query(
      'SELECT name, eiks FROM feed_keys WHERE key_hash = $1 AND revoked_at IS NULL',
      [hashOf(key)],
    )
  ).rows[0];
