import { execFile } from 'node:child_process';
import { join } from 'node:path';

/** Runs a script of the project to its end: `{status, stdout, stderr}`. */
export const runScript = (path, args, env) =>
  new Promise(resolve => {
    execFile(
      process.execPath,
      [join(import.meta.dirname, '../..', path), ...args],
      { env: { ...process.env, ...env }, maxBuffer: Infinity },
      (error, stdout, stderr) =>
        resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });

export const runCatalogue = (url, ...args) =>
  runScript('server/bin/catalogue.js', args, { DATABASE_URL: url });
