import { hash, randomBytes } from 'node:crypto';
import { KEPT_DAYS } from '@neven/domain/retention';
import { inTransaction, lock } from '../database/transaction.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const CONFIRMATIONS_A_DAY = 3;
const CONFIRMATIONS_A_WEEK = 5;

const newToken = () => randomBytes(16).toString('hex');

/** Dots and +tags often lead to one mailbox, so they share its limit. */
const fingerprintOf = email => {
  const [name, host] = email.split('@');
  const mailbox = `${name.replace(/\+.*|\./g, '')}@${host}`;
  return hash('sha256', mailbox).slice(0, 8);
};

const eraseUnwantedAddresses = (client, endedRequests) =>
  client.query(
    'DELETE FROM newsletter_addresses WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM newsletter_requests WHERE address_id = id)',
    [endedRequests.map(request => request.address_id)],
  );

/** Who gets the newsletter. No answer here depends on what others have done with the same address. */
export const createSubscriptions = ({ db, clock }) => {
  const now = () => new Date(clock.now());
  const expiry = () =>
    new Date(clock.now() + KEPT_DAYS.unconfirmedAddress * DAY_MS);
  const inTurn = work =>
    inTransaction(db, async client => {
      await lock(client, 'newsletter');
      return work(client);
    });

  // Past the limit nothing is sent and nothing is said, since a refusal would tell of others' requests.
  const askToConfirm = async (client, token) => {
    const { rows } = await client.query(
      `UPDATE newsletter_requests SET expires_at = $3
       WHERE token = $1 AND confirmed_at IS NULL AND expires_at > $2
       RETURNING address_id, (SELECT email FROM newsletter_addresses WHERE id = address_id)`,
      [token, now(), expiry()],
    );
    if (rows[0]?.email) {
      await client.query(
        `WITH allowed AS (
           INSERT INTO newsletter_confirmations
           SELECT $1, $2 FROM newsletter_confirmations WHERE fingerprint = $1
           HAVING count(*) < ${CONFIRMATIONS_A_WEEK}
             AND count(*) FILTER (WHERE sent_at > $2::timestamptz - interval '24 hours') < ${CONFIRMATIONS_A_DAY}
           RETURNING sent_at
         )
         INSERT INTO newsletter_outbox (address_id, request_token, due_at)
         SELECT $3, $4, sent_at FROM allowed`,
        [fingerprintOf(rows[0].email), now(), rows[0].address_id, token],
      );
    }
  };

  return {
    /** Resolves to the token of a new, pending request. */
    request: (email, language) =>
      inTurn(async client => {
        const token = newToken();
        await client.query(
          `WITH address AS (
             INSERT INTO newsletter_addresses (email, unsubscribe_token) VALUES ($1, $2)
             ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
           )
           INSERT INTO newsletter_requests SELECT $3, $4, id, $5, $6 FROM address`,
          [email, newToken(), token, newToken(), language, expiry()],
        );
        await askToConfirm(client, token);
        return token;
      }),

    resend: token => inTurn(client => askToConfirm(client, token)),

    /** Resolves to whether the link still holds. */
    confirm: confirmToken =>
      inTurn(async client => {
        const { rowCount } = await client.query(
          `UPDATE newsletter_requests SET confirmed_at = coalesce(confirmed_at, $2)
           WHERE confirm_token = $1 AND address_id IS NOT NULL
             AND (confirmed_at IS NOT NULL OR expires_at > $2)`,
          [confirmToken, now()],
        );
        return rowCount > 0;
      }),

    statusOf: async token => {
      const { rows } = await db.query(
        `SELECT CASE WHEN confirmed_at IS NOT NULL THEN 'subscribed' WHEN expires_at > $2 THEN 'pending' END AS status
         FROM newsletter_requests WHERE token = $1`,
        [token, now()],
      );
      return rows[0]?.status ?? 'unsubscribed';
    },

    /** An issue's token or a confirmed request's erases the address. A pending request's ends only itself. */
    unsubscribe: token =>
      inTurn(async client => {
        const { rows } = await client.query(
          `WITH erased AS (
             DELETE FROM newsletter_addresses WHERE unsubscribe_token = $1
               OR id = (SELECT address_id FROM newsletter_requests WHERE token = $1 AND confirmed_at IS NOT NULL)
             RETURNING id
           )
           DELETE FROM newsletter_requests
           WHERE token = $1 OR (confirmed_at IS NOT NULL AND address_id = (SELECT id FROM erased))
           RETURNING address_id`,
          [token],
        );
        await eraseUnwantedAddresses(client, rows);
      }),

    expire: () =>
      inTurn(async client => {
        const { rows } = await client.query(
          `WITH fingerprints AS (
             DELETE FROM newsletter_confirmations WHERE sent_at <= $1::timestamptz - make_interval(days => $2)
           )
           DELETE FROM newsletter_requests WHERE confirmed_at IS NULL AND expires_at <= $1 RETURNING address_id`,
          [now(), KEPT_DAYS.addressFingerprint],
        );
        await eraseUnwantedAddresses(client, rows);
      }),
  };
};
