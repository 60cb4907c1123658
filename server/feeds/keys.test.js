import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCatalogue } from '../../test/support/commands.js';
import { createTestDatabase } from '../../test/support/database.js';
import { createKey, findChain, rotateKey } from './keys.js';

test('the operator creates, lists, rotates and revokes a key, of which only a hash is kept', async t => {
  const { db, url, drop } = await createTestDatabase();
  t.after(drop);
  const keys = async (...args) =>
    (await runCatalogue(url, 'keys', ...args)).stdout.trim();
  const chain = { name: 'Липа', eiks: ['111111111', '222222222'] };

  const first = await keys('create', 'Липа', '111111111,222222222');
  assert.deepEqual(await findChain(db, first), chain);
  const { rows } = await db.query('SELECT * FROM feed_keys');
  assert.ok(!JSON.stringify(rows).includes(first.slice(-20)));
  for (const [code, ...given] of [
    ['key_exists', 'Липа', ['333333333']],
    ['company_taken', 'Мента', ['222222222']],
    ['bad_eik', 'Мента', ['12']],
  ]) {
    await assert.rejects(createKey(db, ...given), { code });
  }

  const second = await keys('rotate', 'Липа');
  assert.deepEqual(
    [await findChain(db, first), await findChain(db, second)],
    [undefined, chain],
  );

  await keys('revoke', 'Липа');
  assert.equal(await findChain(db, second), undefined);
  assert.match(await keys('list'), /^Липа\trevoked \S+\t111111111 222222222$/);
  await assert.rejects(rotateKey(db, 'Липа'), { code: 'not_found' });
});
