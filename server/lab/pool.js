import { fork } from 'node:child_process';
import { Pool } from 'tarn';
import { REFUSAL_CODES, refuse } from './refusals.js';

const IDLE_MS = 5 * 60 * 1000;

const kill = worker => worker.kill('SIGKILL');

/** A worker's answer. Its exit is a failure, and the signal kills it. */
const ask = (worker, message, signal) =>
  new Promise(resolve => {
    const stop = () => kill(worker);
    const settle = answer => {
      signal.removeEventListener('abort', stop);
      worker.off('message', settle).off('exit', exited);
      resolve(answer);
    };
    const exited = () => settle({ cause: new Error('The worker exited.') });
    signal.addEventListener('abort', stop);
    worker.on('message', settle).on('exit', exited);
    worker.send(message, cause => cause && settle({ cause }));
  });

/**
 * Runs a script's tasks in at most `workers` processes, started on first use. Processes rather
 * than threads, so that a crash in a native engine cannot take the server with it.
 */
export const createPool = (script, workers) => {
  const pool = new Pool({
    min: 0,
    max: workers,
    idleTimeoutMillis: IDLE_MS,
    acquireTimeoutMillis: IDLE_MS,
    create: () =>
      new Promise((resolve, reject) => {
        const worker = fork(script, {
          serialization: 'advanced',
          execArgv: [],
          stdio: 'ignore',
        });
        worker.on('spawn', () => resolve(worker)).on('error', reject);
      }),
    validate: worker =>
      worker.connected &&
      !worker.killed &&
      (worker.exitCode ?? worker.signalCode) === null,
    destroy: kill,
  });

  const run = async (name, input, signal) => {
    signal.throwIfAborted();
    const turn = pool.acquire();
    signal.addEventListener('abort', () => turn.abort());
    const worker = await turn.promise.catch(error => {
      throw signal.reason ?? error;
    });
    const answer = signal.aborted
      ? {}
      : await ask(worker, { name, input }, signal);
    const { result, code = 'reader_failed', page, cause } = answer;
    if (cause) {
      kill(worker);
    }
    pool.release(worker);
    signal.throwIfAborted();
    if (result === undefined) {
      throw Object.assign(refuse(code, page), { cause });
    }
    return result;
  };

  return { run, close: () => pool.destroy() };
};

/** The worker's side: answers each task by name, and ends with the server. */
export const serveTasks = tasks =>
  process
    .on('disconnect', () => process.exit())
    .on('message', async ({ name, input }) => {
      try {
        process.send({ result: await tasks[name](input) });
      } catch (cause) {
        const { code, page } = cause;
        process.send(REFUSAL_CODES.includes(code) ? { code, page } : { cause });
      }
    });
