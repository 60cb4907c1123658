import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

// Operators' databases have run these. To change the schema, add a migration and its line.
const RELEASED = {
  '0001_catalogue.sql': '7700c91d119e',
  '0002_pharmacies.sql': '26639d36db45',
  '0003_prices.sql': '5e3c909b2397',
  '0004_matching.sql': '50dedb49df5b',
  '0005_feeds.sql': '604257842862',
  '0007_newsletter.sql': '482c7f5295ae',
  '0008_usage.sql': 'c13e16f80bdf',
  '0009_successors.sql': '78639ab693b9',
  '0010_pulls.sql': '436c72a70f35',
};

test('no released migration is edited or removed', () => {
  const folder = join(import.meta.dirname, 'migrations');
  const digestOf = name =>
    hash(
      'sha1',
      readFileSync(join(folder, name), 'utf8').replaceAll('\r', ''),
    ).slice(0, 12);
  assert.deepEqual(
    Object.fromEntries(readdirSync(folder).map(name => [name, digestOf(name)])),
    RELEASED,
  );
});
