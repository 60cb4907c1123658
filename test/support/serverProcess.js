import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/**
 * Starts the production server on loopback, in a process of its own: `{url, log, stop}`.
 * `stop(signal)` resolves to its exit code.
 */
export const startServer = async (databaseUrl, env) => {
  const child = spawn(
    process.execPath,
    [join(import.meta.dirname, '../../server/bin/server.js')],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: 0,
        RATE_LIMIT_PER_MINUTE: 1e9,
        NEWSLETTER_REQUESTS_PER_HOUR: 1e9,
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const log = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      log.push(line);
      const [, address] = /listening at ([^"]+)/.exec(line) ?? [];
      if (address) {
        resolve(address);
      }
    });
    exited.then(() => reject(new Error('The server did not start.')));
  });
  const stop = async signal => {
    child.kill(signal);
    return (await exited)[0];
  };
  return { url, log, stop };
};
