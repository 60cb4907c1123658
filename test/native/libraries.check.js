import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { NATIVE_LIBRARIES, reactNative, scratchFolder } from './project.js';

test('every library with native code autolinks, but for ML Kit on iOS', () => {
  const { dependencies: linked } = JSON.parse(reactNative('config'));
  const unlinkedOn = platform =>
    NATIVE_LIBRARIES.filter(name => !linked[name]?.platforms[platform]);
  assert.deepEqual(unlinkedOn('android'), []);
  assert.deepEqual(unlinkedOn('ios'), [
    'react-native-vision-camera-barcode-scanner',
  ]);
});

test("codegen accepts every library's specs", t => {
  const outputPath = scratchFolder(t);
  reactNative('codegen', { platform: 'all', outputPath });
  assert.ok(
    readdirSync(outputPath, { recursive: true }).some(path =>
      /yamap/i.test(path),
    ),
  );
});
