import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'neven_changes';
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 1000;
const PATIENCE_MS = 4000;

/** Tells every server, at commit, that `medicines`, `pharmacies` or `offers` changed. */
export const announceChange = (client, subject, detail) =>
  client.query('SELECT pg_notify($1, $2)', [
    CHANNEL,
    JSON.stringify({ subject, detail }),
  ]);

/**
 * Emits each announced subject with its detail. No detail means that anything may have changed.
 * Its connection is also how a server learns, and tells `db`, that the database is away or back.
 */
export const watchChanges = async (db, log) => {
  const changes = new EventEmitter();
  let client;
  let timer;
  let isClosed = false;

  const later = (step, milliseconds) => {
    clearTimeout(timer);
    timer = isClosed ? undefined : setTimeout(step, milliseconds);
  };

  // A connection that died in silence would leave old prices served for good.
  const beat = (beating = client) =>
    beating.query('SELECT 1').then(
      () => later(beat, HEARTBEAT_MS),
      () => beating.end(),
    );

  const listen = async connectionTimeoutMillis => {
    client = new pg.Client({
      ...db.options,
      connectionTimeoutMillis,
      query_timeout: PATIENCE_MS,
    });
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      const { subject, detail } = JSON.parse(payload);
      changes.emit(subject, detail);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', () => later(noteLoss, 0));
    later(beat, HEARTBEAT_MS);
  };

  const noteLoss = () => {
    log.warn('The connection to the database is lost.');
    later(reconnect, RECONNECT_MS);
  };

  const reconnect = async () => {
    try {
      await listen(PATIENCE_MS);
    } catch (error) {
      client.end();
      // A database that refuses one more connection still serves those that it has.
      if (!isClosed && !(error instanceof pg.DatabaseError)) {
        db.markAway();
      }
      return later(reconnect, RECONNECT_MS);
    }
    db.markBack();
    log.info('The database is back.');
    changes.eventNames().forEach(subject => changes.emit(subject));
  };

  await listen(db.options.connectionTimeoutMillis);
  return {
    on: (subject, listener) => changes.on(subject, listener),
    close: async () => {
      isClosed = true;
      clearTimeout(timer);
      await client.end();
    },
  };
};
