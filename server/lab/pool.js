import pLimit from 'p-limit';
import workerpool from 'workerpool';
import { REFUSAL_CODES, refuse } from './refusals.js';

/**
 * Runs a script's tasks in at most `workers` processes, started on first use. Processes rather than
 * threads, so that a crash in a native engine cannot take the server with it.
 */
export const createPool = (script, workers) => {
  const pool = workerpool.pool(script, {
    workerType: 'process',
    maxWorkers: workers,
    forkOpts: { serialization: 'advanced' },
  });

  // workerpool's own queue stalls after a crash, so tasks wait here.
  const inTurn = pLimit(workers);

  const run = async (task, input, signal) => {
    signal.throwIfAborted();
    const work = pool.exec(task, [input]);
    const cancel = () => work.cancel();
    signal.addEventListener('abort', cancel);
    try {
      return await work;
    } catch (error) {
      signal.throwIfAborted();
      throw REFUSAL_CODES.includes(error.code)
        ? refuse(error.code, error.page)
        : Object.assign(refuse('reader_failed'), { cause: error });
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  };

  return {
    run: (...task) => inTurn(run, ...task),
    close: async () => pool.terminate(true),
  };
};
