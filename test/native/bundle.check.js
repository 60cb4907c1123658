import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BYTECODE_BUDGET_MB, compileRelease } from './bytecode.js';
import { readText } from './project.js';

const STAND_IN = /^(dev|test|bench|server)\/|\/react-native-web\//;

test('both projects minify a release, as the measurement does', () => {
  assert.match(
    readText('android/app/build.gradle'),
    /extraPackagerArgs = \["--minify", "true"\]/,
  );
  assert.match(
    readText('ios/Neven.xcodeproj/project.pbxproj'),
    /EXTRA_PACKAGER_ARGS = "--minify true"/,
  );
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release has no stand-in, and its bytecode is within the budget`, t => {
    const { megabytes, sources } = compileRelease(platform);
    const paths = sources.map(({ path }) => path);
    const size = `${platform} bytecode: ${megabytes.toFixed(2)} MB of ${BYTECODE_BUDGET_MB}`;
    t.diagnostic(size);

    assert.ok(paths.includes('native/index.js'));
    assert.deepEqual(
      paths.filter(path => STAND_IN.test(path)),
      [],
    );
    assert.equal(
      paths.some(path => path.includes('vision-camera-barcode-scanner')),
      platform === 'android',
    );
    assert.ok(megabytes <= BYTECODE_BUDGET_MB, size);
  });
}
