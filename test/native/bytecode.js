import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { reactNative, readJson } from './project.js';

/** What the app's libraries come to by themselves, when each is imported whole. */
export const BYTECODE_BUDGET_MB = 6.1;

const HERMES_BINARIES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles and compiles as Gradle and Xcode do for a release. Each source is `{path, text}`. */
export const compileRelease = platform => {
  const folder = mkdtempSync(join(tmpdir(), 'neven-bytecode-'));
  const bundle = join(folder, 'bundle');
  try {
    reactNative('bundle', {
      platform,
      dev: false,
      minify: true,
      'entry-file': 'index.js',
      'bundle-output': bundle,
      'sourcemap-output': `${bundle}.map`,
    });
    execFileSync(
      `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
      [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        `-out=${bundle}.hbc`,
        bundle,
      ],
    );
    const { sources, sourcesContent } = readJson(`${bundle}.map`);
    return {
      megabytes: statSync(`${bundle}.hbc`).size / 1e6,
      sources: sources.map((path, at) => ({
        path: relative('.', path).replaceAll(sep, '/'),
        text: sourcesContent[at],
      })),
    };
  } finally {
    rmSync(folder, { recursive: true });
  }
};
