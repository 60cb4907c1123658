import pg from 'pg';
import { Refusal } from '../refusal.js';

const SILENCE_MS = 10000;

// SQLSTATE classes: a broken connection, a deadlock, no room, a shutdown. 25006 is a standby's answer.
const PASSING_STATES = /^(08|40|53|57|25006)/;
const NETWORK_CODES =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// pg gives its own errors no code.
const DRIVER_MESSAGES =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

/** Whether work failed only because the database was away, and may be tried again as it is. */
export const isOutage = error =>
  error instanceof pg.DatabaseError
    ? error.severity === 'FATAL' || PASSING_STATES.test(error.code)
    : NETWORK_CODES.test(error.code) || DRIVER_MESSAGES.test(error.message);

export const databaseDown = () =>
  new Refusal(
    'database_down',
    'The database does not answer. Try again shortly.',
    503,
  );

/** A pool that can be told that the database is away, so that nobody waits for it. */
export class Database extends pg.Pool {
  #inUse = new Set();
  #isAway = false;
  #answeredAt = performance.now();

  constructor(options) {
    super(options);
    this.on('acquire', client => this.#inUse.add(client));
    this.on('release', (error, client) => {
      this.#inUse.delete(client);
      if (!error) {
        this.#answeredAt = performance.now();
      }
    });
    // A broken connection fails its own query and is replaced. Unheard, its event would end the process.
    this.on('error', () => {});
    this.on('connect', client => client.on('error', () => {}));
  }

  get isSilent() {
    return performance.now() - this.#answeredAt > SILENCE_MS;
  }

  /** Fails the queries under way, and every new one until `markBack`. */
  markAway() {
    this.#isAway = true;
    this.#inUse.forEach(client => client.end());
  }

  markBack() {
    this.#isAway = false;
  }

  connect(...args) {
    return this.#isAway
      ? Promise.reject(databaseDown())
      : super.connect(...args);
  }

  query(...args) {
    return this.#isAway ? Promise.reject(databaseDown()) : super.query(...args);
  }
}
