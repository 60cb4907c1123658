import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ANALGIN_20,
  createSmallCatalogue,
  LINDEN,
} from '../../test/support/catalogue.js';
import { runCatalogue } from '../../test/support/commands.js';
import { minutesAgo, servedAs } from '../../test/support/feed.js';

test('the operator sees each source, accepts a held file and withdraws a source', async t => {
  const { db, url, importRows } = await createSmallCatalogue(t);
  const rows = [1, 2, 3].map(shop => ({ name: ANALGIN_20, price: 2, shop }));
  await importRows(
    LINDEN,
    [...rows, { name: 'НЕПОЗНАТО', price: 1 }],
    minutesAgo(73 * 60),
  );
  await importRows(LINDEN, rows.slice(0, 1));

  const { stdout } = await runCatalogue(url, 'status');
  assert.match(stdout, /^register +bda: .* \d+ rows$/m);
  assert.match(
    stdout,
    /^state +Аптеки Липа 999900001: 3 days old .*, 4 rows, 4 offers, 75\.0% matched$/m,
  );
  assert.match(
    (await runCatalogue(url, 'prices', 'held')).stdout,
    /^state.*HELD: it would withdraw 2 .*\n$/,
  );

  await runCatalogue(url, 'prices', 'accept', 'state', LINDEN.eik);
  assert.equal((await servedAs(db, ANALGIN_20)).length, 1);
  await runCatalogue(url, 'prices', 'withdraw', 'state', LINDEN.eik);
  assert.deepEqual(await servedAs(db, ANALGIN_20), []);
});
