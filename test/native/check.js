import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { after, test } from 'node:test';

const HERMES_BINARIES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const scratch = mkdtempSync(join(tmpdir(), 'neven-native-'));
after(() => rmSync(scratch, { recursive: true }));

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8', stdio: 'pipe' },
  );

test('every library with native code autolinks on both platforms', () => {
  const { dependencies: linked } = JSON.parse(reactNative('config'));
  const native = Object.keys(readJson('package.json').dependencies).filter(
    name => existsSync(`node_modules/${name}/android`),
  );
  assert.ok(native.length > 0);
  assert.deepEqual(
    native.filter(
      name => !linked[name]?.platforms.android || !linked[name].platforms.ios,
    ),
    [],
  );
});

test("codegen accepts every library's specs", () => {
  const output = join(scratch, 'codegen');
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  assert.ok(
    readdirSync(output, { recursive: true }).some(path => /yamap/i.test(path)),
  );
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundles without stand-ins, and compiles with Hermes`, t => {
    const bundle = join(scratch, `${platform}.js`);
    reactNative(
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
      '--sourcemap-output',
      `${bundle}.map`,
    );

    const sources = readJson(`${bundle}.map`).sources.map(path =>
      relative('.', path),
    );
    assert.ok(sources.includes(join('native', 'index.js')));
    assert.deepEqual(
      sources.filter(path =>
        /^(dev|test|bench|server)\b|react-native-web\b/.test(path),
      ),
      [],
    );

    execFileSync(
      `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
      [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        `${bundle}.hbc`,
        bundle,
      ],
    );
    t.diagnostic(
      `${platform} bytecode: ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(2)} MB`,
    );
  });
}
