import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const readText = path => readFileSync(path, 'utf8');
export const readJson = path => JSON.parse(readText(path));

export const NATIVE_LIBRARIES = Object.keys(
  readJson('package.json').dependencies,
).filter(name => existsSync(`node_modules/${name}/android`));

/** Runs a command of React Native's CLI, and gives what it printed. */
export const reactNative = (command, options = {}) =>
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      command,
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { encoding: 'utf8', stdio: 'pipe' },
  );

export const scratchFolder = t => {
  const folder = mkdtempSync(join(tmpdir(), 'neven-native-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
};
