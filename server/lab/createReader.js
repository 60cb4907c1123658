import { join } from 'node:path';
import { ANALYSIS_TIMEOUT_MS } from '@neven/domain/lab/limits';
import { sofiaDate } from '@neven/domain/sofiaTime';
import { checkFiles } from './checkFiles.js';
import { createPool } from './pool.js';
import { refuse } from './refusals.js';

const WORKER = join(import.meta.dirname, 'worker.js');

/**
 * Reads reports away from the server's thread. Every report is first opened in one pool, which
 * answers a text PDF and refuses a bad file at once. Only pictures wait for the other.
 */
export const createReader = ({
  workers,
  clock = Date,
  timeoutMs = ANALYSIS_TIMEOUT_MS,
}) => {
  const opening = createPool(WORKER, workers);
  const scanning = createPool(WORKER, workers);

  const read = async (files, { language, signal }) => {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(refuse('timeout')), timeoutMs);
    const stopped = AbortSignal.any([stop.signal, signal].filter(Boolean));
    try {
      const kind = await checkFiles(files);
      const opened = await opening.run('open', { kind, files }, stopped);
      const pages = await Promise.all(
        opened.map(
          (page, i) =>
            page ??
            scanning.run(
              'scan',
              { kind, file: files[kind === 'pdf' ? 0 : i], page: i + 1 },
              stopped,
            ),
        ),
      );
      const today = sofiaDate(clock.now());
      return await opening.run('read', { pages, language, today }, stopped);
    } finally {
      clearTimeout(timer);
      // When one page is refused, the others need not be finished.
      stop.abort();
    }
  };

  return {
    read,
    close: () => Promise.all([opening.close(), scanning.close()]),
  };
};
