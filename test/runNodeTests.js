import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Node 20 takes no glob, and Node 22 no folder. Arguments keep only the paths that contain one of them.
const filters = process.argv.slice(2);
const files = ['domain', 'server', 'dev', 'test']
  .flatMap(folder =>
    readdirSync(folder, { recursive: true }).map(name => join(folder, name)),
  )
  .filter(path => path.endsWith('.test.js') && !path.includes('node_modules'))
  .filter(
    path =>
      filters.length === 0 || filters.some(filter => path.includes(filter)),
  );

if (files.length === 0) {
  throw new Error(`No test file's path contains ${filters.join(' or ')}.`);
}
process.exitCode =
  spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...files], {
    stdio: 'inherit',
  }).status ?? 1;
