import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../test/support/property.js';
import { crashReportSchema, describeCrash } from './crashReport.js';

test('a Hermes error keeps its kind, its wording and its frames, but no path or quoted text', () => {
  const message = "Cannot read property 'Xanax' of undefined";
  assert.deepEqual(
    describeCrash({
      name: 'TypeError',
      message,
      stack: `TypeError: ${message}
    at ItemCard (address at /var/containers/6F1C-DEVICE/main.jsbundle:1:4521)
    at apply (native)
    at anonymous (address at index.android.bundle:1:77)`,
    }),
    {
      name: 'TypeError',
      message: 'Cannot read property … of undefined',
      frames: ['ItemCard@1:4521', 'anonymous@1:77'],
    },
  );
});

test('nothing that a message quotes is reported, even when it looks like a frame', () => {
  const error = new Error(
    'Invalid value 7,31 for Хемоглобин of maria@example.com\n    at Maria (home:42:23)',
  );
  error.name = 'Maria';
  assert.doesNotMatch(
    JSON.stringify(describeCrash(error)),
    /7,31|Хемоглобин|maria|42:23/i,
  );
});

test('anything thrown gives a report that the server takes as it is', () => {
  const errors = fc.string({ maxLength: 400, size: 'max' }).map(Error);
  holds(
    fc.property(fc.oneof(fc.anything(), errors), thrown => {
      const report = {
        appVersion: '1.0.0',
        platform: 'ios',
        ...describeCrash(thrown),
      };
      assert.deepEqual(crashReportSchema.parse(report), report);
    }),
  );
});
