import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../test/support/property.js';
import { inSofia, startOfSofiaDay } from './sofiaTime.js';

test("the bundled zone agrees with the system's", () => {
  const clock = new Intl.DateTimeFormat('en-GB', {
    timeZone: 'Europe/Sofia',
    timeStyle: 'short',
  });
  holds(
    fc.property(
      fc.integer({ min: Date.UTC(2001), max: Date.UTC(2099) }),
      time => inSofia(time).format('HH:mm') === clock.format(time),
    ),
  );
});

test('a day starts at midnight in Sofia, and an impossible one never', () => {
  assert.equal(
    startOfSofiaDay('13.05.2026').toISOString(),
    '2026-05-12T21:00:00.000Z',
  );
  assert.equal(startOfSofiaDay('2026-02-30'), null);
});
