import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'neven_changes';
const RECONNECT_MS = 500;

/** Tells every server, at commit, that `medicines`, `pharmacies` or `offers` changed. */
export const announceChange = (client, subject, detail) =>
  client.query('SELECT pg_notify($1, $2)', [
    CHANNEL,
    JSON.stringify({ subject, detail }),
  ]);

/** Emits each announced subject with its detail. No detail means that anything may have changed. */
export const watchChanges = async db => {
  const changes = new EventEmitter();
  let client;
  let retry;
  let closed = false;

  const listen = async () => {
    client = new pg.Client(db.options);
    client.on('error', () => {});
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.on('notification', ({ payload }) => {
      const { subject, detail } = JSON.parse(payload);
      changes.emit(subject, detail);
    });
    client.once('end', reconnectSoon);
  };

  const catchUp = () =>
    changes.eventNames().forEach(subject => changes.emit(subject));

  const reconnectSoon = () => {
    if (!closed) {
      retry = setTimeout(
        () => listen().then(catchUp, reconnectSoon),
        RECONNECT_MS,
      );
    }
  };

  await listen();
  return {
    on: (subject, listener) => changes.on(subject, listener),
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
};
