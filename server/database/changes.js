import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'neven_changes';
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 1000;
const MOST_MISSED_BEATS = 4;

/** Tells every server, at commit, that a subject such as `medicines`, `pharmacies` or `offers` changed. */
export const announceChange = (client, subject, detail) =>
  client.query('SELECT pg_notify($1, $2)', [
    CHANNEL,
    JSON.stringify({ subject, detail }),
  ]);

/**
 * A connection that died in silence would leave old prices served for good. Beats are counted
 * rather than timed, so that a pause of our own is not held against the database.
 */
const endWhenSilent = client => {
  let missed = 0;
  const timer = setInterval(() => {
    if (missed++ === 0) {
      client.query('SELECT 1').then(
        () => (missed = 0),
        () => {},
      );
    } else if (missed > MOST_MISSED_BEATS) {
      client.end();
    }
  }, HEARTBEAT_MS);
  client.once('end', () => clearInterval(timer));
};

/**
 * Emits each announced subject with its detail. No detail means that anything may have changed.
 * Its connection is also how a server learns, and tells `db`, that the database is away or back.
 */
export const watchChanges = async (db, log) => {
  const changes = new EventEmitter();
  let client;
  let timer;
  let isClosed = false;

  const reconnectSoon = () => {
    timer = isClosed ? undefined : setTimeout(reconnect, RECONNECT_MS);
  };

  const listen = async () => {
    client = new pg.Client(db.options);
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      const { subject, detail } = JSON.parse(payload);
      changes.emit(subject, detail);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    endWhenSilent(client);
    client.once('end', noteLoss);
  };

  const noteLoss = () => {
    if (!isClosed) {
      log.warn('The connection to the database is lost.');
      reconnectSoon();
    }
  };

  const reconnect = async () => {
    try {
      await listen();
    } catch (error) {
      client.end();
      // A database that is only busy or full still serves the connections that it has.
      if (!isClosed && !(error instanceof pg.DatabaseError) && db.isSilent) {
        db.markAway();
      }
      return reconnectSoon();
    }
    db.markBack();
    log.info('The database is back.');
    changes.eventNames().forEach(subject => changes.emit(subject));
  };

  await listen();
  return {
    on: (subject, listener) => changes.on(subject, listener),
    close: async () => {
      isClosed = true;
      clearTimeout(timer);
      await client.end();
    },
  };
};
