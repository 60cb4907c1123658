import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { test } from 'node:test';
import { readJson, readText, scratchFolder } from './project.js';

const GOOD = 'API_URL=https://api.example.org';

/** Runs the Xcode build phase on these settings, with a `plutil` that prints its arguments. */
const applySettings = (t, settings, configuration = 'Release') => {
  const folder = scratchFolder(t);
  writeFileSync(join(folder, 'plutil'), '#!/bin/sh\necho "$@"', {
    mode: 0o755,
  });
  if (settings) {
    writeFileSync(join(folder, '.env'), settings);
  }
  return spawnSync('ios/apply-settings.sh', {
    encoding: 'utf8',
    env: {
      PATH: folder + delimiter + process.env.PATH,
      ENVFILE: join(folder, '.env'),
      CONFIGURATION: configuration,
      SRCROOT: resolve('ios'),
      PODFILE_DIR: resolve('ios'),
      REACT_NATIVE_PATH: resolve('node_modules/react-native'),
    },
  });
};

for (const [fault, settings, message] of [
  ['no settings', null, /missing/],
  ['the example left empty', readText('.env.example'), /API_URL/],
  ['no address', 'YANDEX_MAPKIT_KEY=key', /API_URL/],
  ['plain HTTP', 'API_URL=http://api.example.org', /API_URL/],
  ['a slash after the address', `${GOOD}/`, /slash/],
  ['a comment after a value', `${GOOD} # live`, /comment/],
  ["a server's secret", `${GOOD}\nSMTP_URL=smtp://a:b@localhost`, /SMTP_URL/],
]) {
  test(`a release is refused for ${fault}`, t => {
    const { status, stderr } = applySettings(t, settings);
    assert.equal(status, 1);
    assert.match(stderr, message);
  });
}

test("a release with good settings gets package.json's version, and no plain HTTP", t => {
  for (const settings of [
    readText('.env.example').replace(/^API_URL=$/m, GOOD),
    'export API_URL="https://example.org:8443/api"\r\n',
  ]) {
    const { status, stdout, stderr } = applySettings(t, settings);
    assert.equal(status, 0, stderr);
    assert.ok(stdout.includes(`-string ${readJson('package.json').version}`));
    assert.doesNotMatch(stdout, /NSAppTransportSecurity/);
  }
});

test('a debug build needs no settings, and may reach the local network', t => {
  const { status, stdout } = applySettings(t, null, 'Debug');
  assert.equal(status, 0);
  assert.match(stdout, /NSAllowsLocalNetworking -bool YES/);
});
